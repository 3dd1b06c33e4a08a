import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Note, Problem } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { EXPLAINER } from '@/constants/wording/explainer';
import { QUIET, SIGNAL, TONIGHT } from '@/constants/wording/tonight';
import { useActions } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { levelOf } from '@/lib/night/advice';
import { carriedIn } from '@/lib/night/forecast';
import { CurrentEstimate } from './CurrentEstimate';
import { Outlook } from './Outlook';
import type { OpensOverlay } from './overlay';
import { SignalBand } from './SignalBand';
import { describeEnd } from './signalWords';
import { useTonight } from './TonightForecast';

// Each part reads the forecast for itself, so that a new drink does not redraw the frame.

export function SignalCard({ onOpen }: OpensOverlay): ReactElement {
  return (
    <Card testID="signal">
      <SignalBand />
      <View style={styles.estimate}>
        <View style={styles.top}>
          <View style={styles.figures}>
            <Figures />
          </View>
          <Button
            iconOnly
            icon="help-outline"
            look="plain"
            label={EXPLAINER.title}
            testID="explain"
            onPress={() => onOpen('explainer')}
          />
        </View>
        <Notes onOpen={onOpen} />
      </View>
    </Card>
  );
}

function Figures(): ReactElement {
  const format = useFormat();
  const tonight = useTonight();
  const { maxBacPct } = tonight.night;
  const { currentBacPct } = tonight.estimate.guidance;
  return (
    <>
      <CurrentEstimate testID="current-bac" bac={format.bac(currentBacPct, maxBacPct)} />
      <Text testID="plan-summary" variant="caption" tone="second" style={styles.plan}>
        {`${SIGNAL.maximum} ${format.bac(maxBacPct)}\n${describeEnd(tonight, format)}`}
      </Text>
    </>
  );
}

function Notes({ onOpen }: OpensOverlay): ReactNode {
  const format = useFormat();
  const tonight = useTonight();
  const carried = carriedIn(tonight);
  return (
    <>
      <Outlook level={levelOf(tonight.estimate)} maxBacPct={tonight.night.maxBacPct} />
      {carried && (
        <Note icon="history">
          {carried.bacPct > 0 ? SIGNAL.carried(format.bac(carried.bacPct, 0)) : SIGNAL.carriedLater}
        </Note>
      )}
      {tonight.quiet && <QuietAnswers onOpen={onOpen} />}
    </>
  );
}

function QuietAnswers({ onOpen }: OpensOverlay): ReactElement {
  const { confirmStillOut } = useActions();
  const { save, problem } = useSave();
  return (
    <View style={styles.answers}>
      <ButtonRow>
        <Button
          small
          look="quiet"
          label={QUIET.stillOut}
          testID="still-out"
          onPress={() => save(confirmStillOut)}
        />
        <Button
          small
          label={TONIGHT.endNight}
          testID="end-night"
          onPress={() => onOpen('end-night')}
        />
      </ButtonRow>
      <Problem>{problem}</Problem>
    </View>
  );
}

const styles = StyleSheet.create({
  estimate: {
    gap: 2,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: 10,
  },
  top: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.md },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  plan: { flexGrow: 1 },
  answers: { gap: SPACE.sm, paddingTop: SPACE.xs },
});
