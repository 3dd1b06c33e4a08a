import { CHART } from '@/constants/wording/chart';
import { pointAt } from './lines';
import type { Box, Point } from './shapes';
import { placeTags, type Obstacle, type Tag, type TagRequest } from './tags';
import type { ChartInput, Plot } from './types';

const CURVE_SAMPLES = 40;
const COVER_COST = { marker: 200, maxLine: 30, upright: 8, curve: 7 };

function around({ x, y }: Point, radius: number, cost: number): Obstacle {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius, cost };
}

/** Decides which labels the chart has, and what they should keep clear of. */
export function labelChart(input: ChartInput, plot: Plot, markers: readonly Point[]): Tag[] {
  const { estimate, format, maxBacPct, endMs, nextFitMs } = input;
  const { area, xOf, yOf } = plot;
  const maxY = yOf(maxBacPct);
  const requests: TagRequest[] = [];
  const obstacles: Obstacle[] = [
    ...markers.map((marker) => around(marker, 3, COVER_COST.marker)),
    { ...area, y: maxY, height: 0, cost: COVER_COST.maxLine },
  ];

  if (estimate.peakBacPct > 0) {
    const anchors = [{ x: xOf(estimate.peakAtMs), y: yOf(estimate.peakBacPct) }];
    requests.push({
      kind: 'peak',
      text: CHART.peak(format.bac(estimate.peakBacPct, maxBacPct)),
      anchors,
    });
  }
  if (estimate.highSidePeakBacPct > 0) {
    const anchor = { x: xOf(estimate.highSidePeakAtMs), y: yOf(estimate.highSidePeakBacPct) };
    const text = CHART.highSide(format.bac(estimate.highSidePeakBacPct, maxBacPct));
    requests.push({ kind: 'highSide', text, anchors: [anchor] });
    obstacles.push(around(anchor, 1, COVER_COST.marker));
  }
  requests.push({
    kind: 'max',
    text: CHART.max(format.bac(maxBacPct)),
    anchors: [0.97, 0.6, 0.03].map((share) => ({ x: area.x + share * area.width, y: maxY })),
  });

  for (const [kind, ms] of [
    ['end', endMs],
    ['nextFit', nextFitMs],
  ] as const) {
    if (ms === null) continue;
    const line: Box = { ...area, x: xOf(ms), width: 0 };
    const anchors = [0.05, 0.17, 0.3, 0.6, 0.85].map((share) => ({
      x: line.x,
      y: line.y + share * line.height,
    }));
    requests.push({ kind, text: CHART[kind](format.time(ms)), anchors });
    obstacles.push({ ...line, cost: COVER_COST.upright });
  }

  for (let sample = 0; sample <= CURVE_SAMPLES; sample++) {
    const point = pointAt(
      plot.line,
      plot.fromMs + ((plot.toMs - plot.fromMs) * sample) / CURVE_SAMPLES,
    );
    if (point)
      obstacles.push(around({ x: xOf(point.tMs), y: yOf(point.bacPct) }, 1, COVER_COST.curve));
  }
  return placeTags(requests, { ...area, height: area.height - 4 }, obstacles);
}
