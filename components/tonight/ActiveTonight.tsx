import { useEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ProjectionChart } from '@/components/chart/ProjectionChart';
import { DrinkList } from '@/components/drinks/DrinkList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScreenScroll, ScreenTitle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { TABS } from '@/constants/wording/common';
import { TONIGHT } from '@/constants/wording/tonight';
import { useFormat } from '@/hooks/useFormat';
import { awaitedFitMs } from '@/lib/night/advice';
import { Dock } from './Dock';
import { LogButtons } from './LogButtons';
import { Notices, useClockCheck } from './Notices';
import type { OpensOverlay } from './overlay';
import { SignalCard } from './SignalCard';
import { TonightForecast, useDeferredTonight } from './TonightForecast';

export function ActiveTonight({ onOpen }: OpensOverlay): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const canEstimate = useClockCheck() !== 'beyond_repair';
  const actions = <NightActions onOpen={onOpen} hasCard={canEstimate} />;
  return (
    <TonightForecast>
      <ScreenScroll ref={scroller}>
        <ScreenTitle icon="nightlight" title={TABS.Tonight} action={actions} />
        {canEstimate && <SignalCard onOpen={onOpen} />}
        <Notices />
        {canEstimate && <Chart />}
        <Drinks onOpen={onOpen} />
      </ScreenScroll>
      <ScrollToNewSignal scroller={scroller} />
      <Dock>
        <LogButtons onOpen={onOpen} />
      </Dock>
    </TonightForecast>
  );
}

function NightActions({ onOpen, hasCard }: OpensOverlay & { hasCard: boolean }): ReactElement {
  const cardOffersEnd = useDeferredTonight().quiet && hasCard;
  const look = { small: true, look: 'groundPlain', style: styles.action } as const;
  return (
    <View style={styles.actions}>
      <Button
        {...look}
        label={TONIGHT.editPlan}
        testID="plan-edit"
        onPress={() => onOpen('edit-plan')}
      />
      {!cardOffersEnd && (
        <Button
          {...look}
          label={TONIGHT.endNight}
          testID="end-night"
          onPress={() => onOpen('end-night')}
        />
      )}
    </View>
  );
}

function Chart(): ReactElement {
  return (
    <Card style={styles.chart}>
      <ProjectionChart forecast={useDeferredTonight()} />
    </Card>
  );
}

function Drinks({ onOpen }: OpensOverlay): ReactElement {
  const format = useFormat();
  const { night, drinks } = useDeferredTonight();
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="label" tone="onGroundFaint">
          {TONIGHT.drinks}
        </Text>
        {drinks.length > 0 && (
          <Text testID="night-total" variant="caption" tone="onGroundFaint">
            {format.alcohol(night.totalGrams)}
          </Text>
        )}
      </View>
      <DrinkList
        drinks={drinks}
        empty={TONIGHT.noDrinks}
        onEdit={(drink) => onOpen({ nightId: drink.nightId, drink })}
      />
    </>
  );
}

function ScrollToNewSignal({ scroller }: { scroller: RefObject<ScrollView | null> }): ReactNode {
  const { estimate } = useDeferredTonight();
  const advice = `${estimate.reason} ${awaitedFitMs(estimate)}`;
  const animated = !useReducedMotion();
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated }), [advice, animated, scroller]);
  return null;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, marginRight: -SPACE.sm },
  action: { paddingHorizontal: SPACE.sm },
  chart: { paddingHorizontal: SPACE.md, paddingTop: 2, paddingBottom: SPACE.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
});
