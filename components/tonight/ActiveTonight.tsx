import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ProjectionChart } from '@/components/chart/ProjectionChart';
import { DrinkList } from '@/components/drinks/DrinkList';
import { DrinkSheet, type DrinkTarget } from '@/components/drinks/DrinkSheet';
import { UndoBar } from '@/components/drinks/UndoBar';
import { PlanSheet } from '@/components/plan/PlanSheet';
import { ExplainerSheet } from '@/components/safety/ExplainerSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScreenScroll, ScreenTitle } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SPACE } from '@/constants/theme';
import { TABS } from '@/constants/wording/common';
import { TONIGHT } from '@/constants/wording/tonight';
import { useForecast } from '@/hooks/useForecast';
import { plannedEndMsOf } from '@/lib/night/clock';
import { awaitedFitMs } from '@/lib/night/forecast';
import type { ActiveNight, NightLog } from '@/types/records';
import { Dock } from './Dock';
import { EndNightDialog } from './EndNightDialog';
import { LogButtons } from './LogButtons';
import { Notice, Notices } from './Notices';
import { SignalCard } from './SignalCard';

interface Props {
  recent: NightLog[];
  log: NightLog<ActiveNight>;
}

export function ActiveTonight({ recent, log }: Props): ReactElement {
  const forecast = useForecast(recent, log);
  // The signal is drawn first. Everything else follows a frame later.
  const unhurried = useDeferredValue(forecast);
  const [overlay, setOverlay] = useState<'plan' | 'explainer' | 'end' | null>(null);
  const [drinkTarget, setDrinkTarget] = useState<DrinkTarget>(null);
  const close = (): void => setOverlay(null);

  const advice = `${unhurried.estimate.reason} ${awaitedFitMs(unhurried.estimate)}`;
  const endPassed = forecast.estimate.nowMs > (plannedEndMsOf(log.night) ?? Infinity);
  const endButton = (
    <Button
      small
      look={endPassed ? 'quiet' : 'groundQuiet'}
      label={TONIGHT.endNight}
      testID="end-night"
      onPress={() => setOverlay('end')}
    />
  );
  const planButton = (
    <Button
      small
      look="groundPlain"
      icon="tune"
      label={TONIGHT.editPlan}
      testID="plan-edit"
      onPress={() => setOverlay('plan')}
    />
  );

  return (
    <>
      <ScreenScroll backToTopOn={advice}>
        <ScreenTitle icon="nightlight" title={TABS.Tonight} action={planButton} />
        <SignalCard forecast={forecast} onExplain={() => setOverlay('explainer')} />
        {endPassed && <Notice text={TONIGHT.endPassed} action={endButton} />}
        <Notices />
        <Card style={styles.chart}>
          <ProjectionChart forecast={unhurried} />
        </Card>
        <Section onGround title={TONIGHT.drinks}>
          <DrinkList drinks={unhurried.drinks} empty={TONIGHT.noDrinks} onEdit={setDrinkTarget} />
        </Section>
        {!endPassed && endButton}
      </ScreenScroll>

      <Dock>
        <UndoBar nightId={log.night.id} />
        <LogButtons forecast={unhurried} onAdd={() => setDrinkTarget('new')} />
      </Dock>

      <DrinkSheet forecast={unhurried} target={drinkTarget} onClose={() => setDrinkTarget(null)} />
      {overlay === 'plan' && <PlanSheet current={log.night} onClose={close} />}
      {overlay === 'explainer' && <ExplainerSheet forecast={forecast} onClose={close} />}
      {overlay === 'end' && <EndNightDialog onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
