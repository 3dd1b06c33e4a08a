import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { MOTION_MS, RADIUS, SPACE } from '@/constants/theme';
import { SIGNAL } from '@/constants/wording/tonight';
import { formatDuration } from '@/lib/format/times';
import { countdownUntilMs } from '@/lib/night/advice';
import { useDeferredTonight } from './TonightForecast';

/** Whole minutes, read from the clock. It has no timer of its own: seconds would only hurry people. */
export function Countdown({ leftMs, ink }: { leftMs: number; ink: string }): ReactElement {
  return (
    <View style={styles.countdown}>
      <Text testID="countdown" variant="strong" style={{ color: ink }}>
        {SIGNAL.toWait(formatDuration(leftMs))}
      </Text>
      <Bar ink={ink} />
    </View>
  );
}

function Bar({ ink }: { ink: string }): ReactElement {
  const { input, estimate } = useDeferredTonight();
  const transitionDuration = useReducedMotion() ? 0 : MOTION_MS.calm;
  const untilMs = countdownUntilMs(estimate);
  const scaleX = untilMs && Math.min(1, (untilMs - estimate.nowMs) / (untilMs - input.stepsFromMs));
  return (
    <View style={[styles.track, { backgroundColor: `${ink}33` }]}>
      {scaleX !== null && (
        <Animated.View
          style={[
            styles.left,
            { backgroundColor: ink, transform: [{ scaleX }] },
            { transitionProperty: 'transform', transitionDuration },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: { flex: 1, height: 6, borderRadius: RADIUS.round, overflow: 'hidden' },
  left: { flex: 1, transformOrigin: 'left' },
});
