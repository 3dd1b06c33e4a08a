import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NightRow } from '@/components/history/NightRow';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Note, Problem } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { SIGNAL, TONIGHT } from '@/constants/wording/tonight';
import { useActions } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { toThousandths } from '@/lib/format/numbers';
import { isVeryHigh } from '@/lib/night/advice';
import type { MorningAfter } from '@/lib/night/ending';
import { CurrentEstimate } from './CurrentEstimate';
import { Outlook } from './Outlook';
import type { OpensOverlay } from './overlay';

interface Props extends OpensOverlay, MorningAfter {
  onShowNight: (nightId: string) => void;
}

export function LastNightCard(props: Props): ReactElement {
  const { night, level, canResume, onOpen, onShowNight } = props;
  const format = useFormat();
  const { resumeNight } = useActions();
  const { save, problem } = useSave();
  const outlookSaysZero = !level.comingPeak && toThousandths(level.bacPct) === 0;
  return (
    <Card testID="last-night">
      <View style={styles.part}>
        <Text role="heading" aria-level={2} variant="label" tone="faint">
          {TONIGHT.lastNight}
        </Text>
        <CurrentEstimate testID="left-bac" bac={format.bac(level.bacPct, night.maxBacPct)} />
        <Outlook level={level} maxBacPct={night.maxBacPct} />
        {isVeryHigh(level) && (
          <Note icon="warning" tone="danger" spoken>
            {SIGNAL.emergency}
          </Note>
        )}
        {!outlookSaysZero && <Note tone="faint">{SIGNAL.zeroLater}</Note>}
      </View>
      <NightRow testID="last-night-open" night={night} onOpen={onShowNight} />
      <View style={[styles.part, styles.buttons]}>
        <ButtonRow>
          <Button
            small
            look="quiet"
            label={TONIGHT.addForgotten}
            testID="last-night-add"
            onPress={() => onOpen({ nightId: night.id, occasion: 'forgotten' })}
          />
          {canResume && (
            <Button
              small
              look="quiet"
              label={TONIGHT.resume}
              testID="night-resume"
              onPress={() => save(resumeNight)}
            />
          )}
        </ButtonRow>
        <Problem>{problem}</Problem>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  part: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  buttons: { padding: SPACE.md, paddingHorizontal: SPACE.md, paddingTop: 0 },
});
