import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHART } from '@/constants/wording/chart';
import { useFormat, type Format } from '@/hooks/useFormat';
import { toMs } from '@/lib/format/instants';
import { plannedEndMsOf, startMsOf } from '@/lib/night/clock';
import { awaitedFitMs, type Forecast } from '@/lib/night/forecast';
import { ChartDrawing } from './ChartDrawing';
import { ChartScrubber } from './ChartScrubber';
import { layOutChart } from './geometry';

const HEIGHT = 204;

function summarise({ night, estimate }: Forecast, format: Format): string {
  const max = format.bac(night.maxBacPct);
  if (estimate.peakBacPct === 0) return CHART.emptySummary(max);
  const peak = format.bac(estimate.peakBacPct, night.maxBacPct);
  const highSide = format.bac(estimate.highSidePeakBacPct, night.maxBacPct);
  return CHART.summary(peak, format.time(estimate.peakAtMs), highSide, max);
}

export function ProjectionChart({ forecast }: { forecast: Forecast }): ReactElement {
  const format = useFormat();
  const [width, setWidth] = useState(0);

  const { night, drinks, estimate } = forecast;
  const active = night.status === 'active';
  const geometry = layOutChart({
    width,
    height: HEIGHT,
    estimate,
    maxBacPct: night.maxBacPct,
    startMs: startMsOf(night),
    nowMs: active ? estimate.nowMs : null,
    endMs: plannedEndMsOf(night),
    nextFitMs: active ? awaitedFitMs(estimate) : null,
    drinkTimesMs: drinks.map(({ consumedAt }) => toMs(consumedAt)),
    format,
  });

  return (
    <View
      testID="chart"
      accessible
      role="img"
      aria-label={summarise(forecast, format)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {geometry && <ChartDrawing geometry={geometry} width={width} height={HEIGHT} />}
      {geometry && <ChartScrubber plot={geometry.plot} maxBacPct={night.maxBacPct} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
