import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { CHART } from '@/constants/wording/chart';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import { readAt } from './geometry';
import type { Plot } from './geometry/types';

interface Props {
  plot: Plot;
  maxBacPct: number;
}

const DOT = 12;

/** Lies over the drawing, so that a drag redraws only the reading. */
export function ChartScrubber({ plot, maxBacPct }: Props): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const [fingerX, setFingerX] = useState<number | null>(null);
  const reading = fingerX === null ? null : readAt(plot, fingerX);

  // Sideways reads the chart. Up or down fails the gesture, and the screen scrolls.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-10, 10])
    .onBegin(({ x }) => setFingerX(x))
    .onUpdate(({ x }) => setFingerX(x))
    .onFinalize(() => setFingerX(null));

  const ink = { backgroundColor: colors.text };
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {reading && (
          <>
            <View
              style={[styles.rule, ink, { left: plot.xOf(reading.tMs), height: plot.yOf(0) }]}
            />
            <View
              style={[
                styles.dot,
                ink,
                { left: plot.xOf(reading.tMs), top: plot.yOf(reading.bacPct) },
              ]}
            />
            <View testID="chart-reading" style={[styles.reading, ink]}>
              <Text variant="caption" tone="card" allowFontScaling={false} style={styles.words}>
                {CHART.reading(format.bac(reading.bacPct, maxBacPct), format.time(reading.tMs))}
              </Text>
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', top: 0, width: 1 },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderRadius: RADIUS.round,
  },
  reading: {
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: 2,
    borderRadius: RADIUS.field,
  },
  words: { fontWeight: '700' },
});
