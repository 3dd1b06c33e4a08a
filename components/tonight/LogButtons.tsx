import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeWait } from '@/components/drinks/describeWait';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Problem } from '@/components/ui/Note';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { DRINKS } from '@/constants/wording/drinks';
import { useActions } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { usePaint } from '@/hooks/usePaint';
import { formatGrams } from '@/lib/format/numbers';
import { gramsOf } from '@/lib/night/alcohol';
import type { OpensOverlay } from './overlay';
import { useDeferredTonight, useTonight } from './TonightForecast';

export function LogButtons({ onOpen }: OpensOverlay): ReactElement {
  const paint = usePaint();
  const { repeatDrink } = useActions();
  const { save, problem } = useSave();
  const { night, quiet, repeat } = useTonight();
  const nightId = night.id;
  const canRepeat = repeat !== undefined;

  function logAgain(): void {
    if (quiet) onOpen({ nightId, repeat: true });
    else void save(() => repeatDrink(nightId, 'same_night'));
  }

  return (
    <>
      {problem && (
        <Card padded style={styles.problem}>
          <Problem>{problem}</Problem>
        </Card>
      )}
      <View style={styles.buttons}>
        {canRepeat && (
          <Tappable
            testID="repeat-drink"
            onPress={logAgain}
            style={[styles.repeat, paint.fill.groundFill]}
          >
            <RepeatWords />
          </Tappable>
        )}
        <Button
          look="ground"
          label={DRINKS.add}
          testID="add-drink"
          onPress={() => onOpen({ nightId })}
          style={styles.add}
        />
      </View>
    </>
  );
}

/** Drawn a frame after the signal, while the shield is still up. */
function RepeatWords(): ReactNode {
  const format = useFormat();
  const { estimate, repeat } = useDeferredTonight();
  if (!repeat) return null;
  const { serving, wait } = repeat;
  return (
    <>
      <Text variant="row" tone="onGround" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {DRINKS.repeat(serving.name)}
      </Text>
      <Text variant="caption" tone="onGroundFaint" maxFontSizeMultiplier={1.3}>
        {describeWait(wait, format, estimate.nowMs) ?? formatGrams(gramsOf(serving))}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  problem: { marginBottom: SPACE.sm },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  repeat: { flex: 6, justifyContent: 'center', paddingHorizontal: 10, borderRadius: RADIUS.button },
  add: { flex: 5, paddingHorizontal: SPACE.xs },
});
