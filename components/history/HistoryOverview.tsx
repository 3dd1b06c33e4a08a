import { useId, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { FadeGradient } from '@/components/chart/FadeGradient';
import { Card } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { COLUMN, SPACE, TARGET } from '@/constants/theme';
import { HISTORY } from '@/constants/wording/history';
import { useProfile } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import { BAC_SYMBOL } from '@/lib/format/numbers';
import { startMsOf } from '@/lib/night/span';
import { keptMaximum } from '@/lib/night/verdict';
import type { EndedNight } from '@/types/records';
import { describePeak, describeVerdict } from './verdict';

interface Props {
  /** Newest first. */
  nights: EndedNight[];
  onOpen: (nightId: string) => void;
}

const PLOT = { height: 112, top: 10, bar: 18, dash: 38 };
const INSET = SPACE.lg + SPACE.sm;

/** The latest nights' peaks, each against its own maximum: as many as a thumb can tell apart. */
export function HistoryOverview({ nights, onOpen }: Props): ReactElement {
  const format = useFormat();
  const { displayUnit } = useProfile();
  const width = Math.min(useWindowDimensions().width, COLUMN.maxWidth) - 2 * INSET;
  const shown = nights.slice(0, Math.floor(width / TARGET)).reverse();

  return (
    <Card testID="history-overview" role="group" aria-label={HISTORY.overview} style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="label" tone="faint">
          {HISTORY.overview}
        </Text>
        <Text variant="caption" tone="faint">
          {HISTORY.overviewKey(BAC_SYMBOL[displayUnit])}
        </Text>
      </View>
      <View style={styles.columns}>
        <Peaks nights={shown} width={width} />
        {shown.map((night) => {
          const verdict = describeVerdict(night, format);
          const date = format.date(startMsOf(night), 'dayOfMonth');
          return (
            <Tappable
              key={night.id}
              testID="overview-night"
              aria-label={`${describePeak(night, format)}, ${date}. ${verdict.text}.`}
              onPress={() => onOpen(night.id)}
              style={styles.column}
            >
              <Text
                variant="caption"
                tone={verdict.tone}
                allowFontScaling={false}
                style={styles.peak}
              >
                {format.bacNumber(night.peakBacPct, night.judgedMaxBacPct)}
              </Text>
              <Text variant="caption" tone="faint" allowFontScaling={false} style={styles.date}>
                {date}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </Card>
  );
}

function Peaks({ nights, width }: { nights: EndedNight[]; width: number }): ReactElement {
  const { colors } = useTheme();
  const fadeId = useId();
  const topPct = Math.max(...nights.flatMap((night) => [night.peakBacPct, night.judgedMaxBacPct]));
  const baseY = PLOT.height - 7;
  const xOf = (index: number): number => ((index + 0.5) * width) / nights.length;
  const yOf = (bacPct: number): number => baseY - ((baseY - PLOT.top) * bacPct) / topPct;
  const bars = nights.map(
    ({ peakBacPct }, index) =>
      `M${xOf(index) - PLOT.bar / 2} ${baseY}V${yOf(peakBacPct)}h${PLOT.bar}V${baseY}Z`,
  );
  const maxima = nights.map(
    ({ judgedMaxBacPct }, index) =>
      `M${xOf(index) - PLOT.dash / 2} ${yOf(judgedMaxBacPct)}h${PLOT.dash}`,
  );

  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={width} height={PLOT.height}>
        <FadeGradient id={fadeId} from={0.55} to={0.1} />
        <Path d={`M0 ${baseY}h${width}`} stroke={colors.divider} />
        <Path d={bars.join('')} fill={`url(#${fadeId})`} />
        <Path d={maxima.join('')} stroke={colors.danger} strokeWidth={1.5} strokeDasharray="6 2" />
        {nights.map((night, index) => (
          <Circle
            key={night.id}
            cx={xOf(index)}
            cy={yOf(night.peakBacPct)}
            r={5}
            fill={colors.card}
            stroke={keptMaximum(night) ? colors.accent : colors.danger}
            strokeWidth={3}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, marginTop: SPACE.sm, padding: SPACE.sm, paddingVertical: SPACE.md },
  heading: { gap: 2, paddingHorizontal: SPACE.sm },
  columns: { flexDirection: 'row' },
  drawing: { position: 'absolute' },
  column: { flex: 1, alignItems: 'center', paddingTop: PLOT.height },
  peak: { fontWeight: '700' },
  date: { fontSize: 11 },
});
