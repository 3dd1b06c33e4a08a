import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { BacPoint } from '@/lib/estimate';
import { clamp } from '@/lib/math/range';
import { hourTicks, valueTicks } from './axes';
import { labelChart } from './labels';
import { between, cornersOf, pointAt } from './lines';
import { areaPath, linePath, textWidth, type Point } from './shapes';
import type { Tag } from './tags';
import type { ChartInput, Plot } from './types';

export interface ChartGeometry {
  plot: Plot;
  paths: Record<'past' | 'future' | 'fill' | 'highSide' | 'max' | 'drinks', string>;
  valueTicks: { y: number; text: string }[];
  hourTicks: { x: number; text: string }[];
  endX: number | null;
  now: Point | null;
  peak: Point | null;
  tags: Tag[];
}

const NARROWEST_CHART = 200;

/** The top is kept clear for the dragged reading. */
const MARGIN = { top: 22, right: 2, bottom: 32, label: 6, inner: 10 };
const SHORTEST_SPAN_MS = 3 * HOUR_MS;
/** Room above the highest line, for its labels. */
const HEADROOM = 1.3;

function topPctOf({ maxima, estimate }: ChartInput): number {
  return HEADROOM * Math.max(estimate.highSidePeakBacPct, ...maxima.map(({ bacPct }) => bacPct));
}

function plotFor(input: ChartInput): Plot {
  const { estimate, maxima, startMs: fromMs, nowMs, endMs } = input;
  const line = cornersOf(estimate.curve);
  const last = line.at(-1) ?? { tMs: fromMs, bacPct: 0 };
  // A curve that ends before now has reached zero, and has stayed there.
  if (nowMs !== null && last.tMs < nowMs) line.push({ tMs: nowMs, bacPct: 0 });

  const aheadMs = (nowMs ?? maxima[maxima.length - 1].tMs) + HOUR_MS / 2;
  const toMs = Math.max(fromMs + SHORTEST_SPAN_MS, last.tMs, aheadMs, endMs ?? 0);
  const topPct = topPctOf(input);
  const left = textWidth(input.format.bacNumber(topPct)) + MARGIN.label;
  const area = {
    x: left,
    y: MARGIN.top,
    width: input.width - left - MARGIN.right,
    height: input.height - MARGIN.top - MARGIN.bottom,
  };
  const pxPerMs = (area.width - 2 * MARGIN.inner) / (toMs - fromMs);
  const xOf = (ms: number): number => area.x + MARGIN.inner + (ms - fromMs) * pxPerMs;
  const yOf = (bacPct: number): number => area.y + area.height * (1 - bacPct / topPct);
  const msOf = (x: number): number => fromMs + (x - area.x - MARGIN.inner) / pxPerMs;
  const stepXs = [area.x, ...maxima.slice(1).map(({ tMs }) => xOf(tMs)), area.x + area.width];
  const maxLine = maxima.flatMap(({ bacPct }, index) =>
    [stepXs[index], stepXs[index + 1]].map((x) => ({ x, y: yOf(bacPct) })),
  );
  return { area, fromMs, toMs, line, maxLine, xOf, yOf, msOf };
}

/** A small triangle under the axis for each drink. Those of one round stand side by side. */
function drinkMarks(timesMs: readonly number[], { xOf, area }: Plot): string {
  const y = area.y + area.height + 5;
  let freeFromX = -Infinity;
  const marks = [...timesMs]
    .sort((a, b) => a - b)
    .map((ms) => {
      const x = clamp(freeFromX, xOf(ms), xOf(ms) + MARGIN.inner - 2);
      freeFromX = x + 4;
      return `M${x.toFixed(1)} ${y}l3.5 7h-7Z`;
    });
  return marks.join('');
}

/** Null until there is room to draw: a NaN in a path crashes Android. */
export function layOutChart(input: ChartInput): ChartGeometry | null {
  if (!(input.width >= NARROWEST_CHART)) return null;
  const { estimate, nowMs, endMs, format } = input;
  const plot = plotFor(input);
  const { line, fromMs, toMs, xOf, yOf } = plot;
  const place = ({ tMs, bacPct }: BacPoint): Point => ({ x: xOf(tMs), y: yOf(bacPct) });

  const now =
    nowMs === null ? null : place({ tMs: nowMs, bacPct: estimate.guidance.currentBacPct });
  const peak =
    estimate.peakBacPct > 0 ? place({ tMs: estimate.peakAtMs, bacPct: estimate.peakBacPct }) : null;
  return {
    plot,
    paths: {
      past: linePath(between(line, fromMs, nowMs ?? toMs).map(place)),
      future: nowMs === null ? '' : linePath(between(line, nowMs, toMs).map(place)),
      fill: areaPath(line.map(place), yOf(0)),
      highSide: areaPath(
        between(estimate.highSide, fromMs, plot.msOf(plot.area.x + plot.area.width)).map(place),
        yOf(0),
      ),
      max: linePath(plot.maxLine),
      drinks: drinkMarks(input.drinkTimesMs, plot),
    },
    valueTicks: valueTicks(topPctOf(input) * 0.96).map((pct) => ({
      y: yOf(pct),
      text: format.bacNumber(pct),
    })),
    hourTicks: hourTicks({
      fromMs,
      toMs,
      xOf,
      label: format.hour,
      zone: format.zone,
      chartWidth: input.width,
    }),
    endX: endMs === null ? null : xOf(endMs),
    now,
    peak,
    tags: labelChart(
      input,
      plot,
      [now, peak].filter((marker) => marker !== null),
    ),
  };
}

/** The estimate under a finger. Past a curve that is cut off above zero, nothing is known. */
export function readAt({ line, fromMs, toMs, msOf }: Plot, x: number): BacPoint | null {
  const last = line.at(-1);
  if (!last) return null;
  const minuteMs = Math.round(msOf(x) / MINUTE_MS) * MINUTE_MS;
  const tMs = clamp(minuteMs, fromMs, last.bacPct === 0 ? toMs : last.tMs);
  return pointAt(line, tMs) ?? { tMs, bacPct: 0 };
}
