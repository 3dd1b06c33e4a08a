import { CHART } from '@/constants/wording/chart';
import { pointAt } from './lines';
import type { Point } from './shapes';
import { placeTags, type Obstacle, type Tag, type TagRequest } from './tags';
import type { ChartInput, Plot } from './types';

const CURVE_SAMPLES = 40;
const COVER_COST = { marker: 200, maxLine: 30, upright: 8, curve: 7 };

function around({ x, y }: Point, radius: number, cost: number): Obstacle {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius, cost };
}

/** Decides which labels the chart has, and what they should keep clear of. */
export function labelChart(input: ChartInput, plot: Plot, markers: readonly Point[]): Tag[] {
  const { estimate, format, maxima, endMs } = input;
  const { area, maxLine, xOf, yOf } = plot;
  const maxAtPeakPct = (maxima.findLast(({ tMs }) => tMs <= estimate.peakAtMs) ?? maxima[0]).bacPct;
  const levels = maxima.map(({ bacPct }, index) => {
    const [from, to] = maxLine.slice(2 * index);
    return { ...from, width: to.x - from.x, height: 0, bacPct, cost: COVER_COST.maxLine };
  });
  const requests: TagRequest[] = [];
  const obstacles: Obstacle[] = [
    ...markers.map((marker) => around(marker, 3, COVER_COST.marker)),
    ...levels,
  ];

  // The high side is topmost, so it chooses first.
  if (estimate.highSidePeakBacPct > 0) {
    const anchor = { x: xOf(estimate.highSidePeakAtMs), y: yOf(estimate.highSidePeakBacPct) };
    const text = CHART.highSide(format.bac(estimate.highSidePeakBacPct, maxAtPeakPct));
    requests.push({ kind: 'highSide', text, anchors: [anchor] });
    obstacles.push(around(anchor, 1, COVER_COST.marker));
  }
  if (estimate.peakBacPct > 0) {
    const anchors = [{ x: xOf(estimate.peakAtMs), y: yOf(estimate.peakBacPct) }];
    requests.push({
      kind: 'peak',
      text: CHART.peak(format.bac(estimate.peakBacPct, maxAtPeakPct)),
      anchors,
    });
  }
  const longest = levels.reduce((found, level) => (level.width > found.width ? level : found));
  requests.push({
    kind: 'max',
    text: CHART.max(format.bac(longest.bacPct)),
    anchors: [0.97, 0.6, 0.03].map((share) => ({
      x: longest.x + share * longest.width,
      y: longest.y,
    })),
  });
  if (endMs !== null)
    obstacles.push({ ...area, x: xOf(endMs), width: 0, cost: COVER_COST.upright });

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
