import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { MOTION_MS, RADIUS, SPACE } from '@/constants/theme';
import { SIGNAL } from '@/constants/wording/tonight';
import { formatDuration } from '@/lib/format/times';

interface Props {
  fromMs: number;
  nowMs: number;
  untilMs: number;
  ink: string;
}

/** Whole minutes, read from the clock. It has no timer of its own: seconds would only hurry people. */
export function Countdown({ fromMs, nowMs, untilMs, ink }: Props): ReactElement {
  const shareLeft = Math.min(1, (untilMs - nowMs) / (untilMs - fromMs));
  const shown = useSharedValue(shareLeft);
  useEffect(
    () => shown.set(withTiming(shareLeft, { duration: MOTION_MS.calm })),
    [shown, shareLeft],
  );
  const drained = useAnimatedStyle(() => ({ transform: [{ scaleX: shown.get() }] }));

  return (
    <View style={styles.countdown}>
      <Text testID="countdown" variant="strong" style={{ color: ink }}>
        {SIGNAL.toWait(formatDuration(untilMs - nowMs))}
      </Text>
      <View style={[styles.track, { backgroundColor: `${ink}33` }]}>
        <Animated.View style={[styles.left, { backgroundColor: ink }, drained]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: { flex: 1, height: 6, borderRadius: RADIUS.round, overflow: 'hidden' },
  left: { flex: 1, transformOrigin: 'left' },
});
