import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHART } from '@/constants/wording/chart';
import { useFormat } from '@/hooks/useFormat';
import type { BacPoint } from '@/lib/estimate';
import type { Format } from '@/lib/format/userFormat';
import { clamp } from '@/lib/math/range';
import { intakeOf } from '@/lib/night/carryOver';
import type { Forecast } from '@/lib/night/forecast';
import { latestEndMs } from '@/lib/night/span';
import { toMs } from '@/lib/time/instants';
import { ChartDrawing } from './ChartDrawing';
import { ChartScrubber } from './ChartScrubber';
import { layOutChart } from './geometry';

const HEIGHT = 196;

/** Tonight is paced by its current maximum. A past night shows each that it had. */
function maximaOf({ night, input: { startMs } }: Forecast): BacPoint[] {
  if (night.status === 'active') return [{ tMs: startMs, bacPct: night.maxBacPct }];
  const changes = night.maxChanges.map(({ at, maxBacPct }) => ({
    tMs: clamp(toMs(at), startMs, latestEndMs(night)),
    bacPct: maxBacPct,
  }));
  return [{ tMs: startMs, bacPct: night.firstMaxBacPct }, ...changes];
}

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

  const { night, input, estimate } = forecast;
  const geometry = layOutChart({
    width,
    height: HEIGHT,
    estimate,
    maxima: maximaOf(forecast),
    startMs: input.startMs,
    nowMs: night.status === 'active' ? estimate.nowMs : null,
    endMs: input.plannedEndMs,
    drinkTimesMs: intakeOf(forecast, input.nowMs).map(({ atMs }) => atMs),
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
