import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import type { BacPoint } from '@/lib/estimate';
import { hourTicks, valueTicks } from './axes';
import { labelChart } from './labels';
import { between, cornersOf, pointAt } from './lines';
import { areaPath, clamp, linePath, textWidth, type Point } from './shapes';
import type { Tag } from './tags';
import type { ChartInput, Plot } from './types';

export interface ChartGeometry {
  plot: Plot;
  paths: { past: string; future: string; fill: string; highSide: string; drinks: string };
  valueTicks: { y: number; text: string }[];
  hourTicks: { x: number; text: string }[];
  maxY: number;
  endX: number | null;
  nextFitX: number | null;
  now: Point | null;
  peak: Point | null;
  tags: Tag[];
}

const NARROWEST_CHART = 200;

const MARGIN = { top: 2, right: 2, bottom: 32, label: 6, inner: 10 };
const SHORTEST_SPAN_MS = 3 * HOUR_MS;
/** Room above the highest line, for its labels. */
const HEADROOM = 1.32;

function topPctOf({ maxBacPct, estimate }: ChartInput): number {
  return HEADROOM * Math.max(maxBacPct, estimate.highSidePeakBacPct);
}

function plotFor(input: ChartInput): Plot {
  const { estimate, startMs: fromMs, nowMs, endMs, nextFitMs } = input;
  const line = cornersOf(estimate.curve);
  const last = line.at(-1) ?? { tMs: fromMs, bacPct: 0 };
  // A curve that ends before now has reached zero, and has stayed there.
  if (nowMs !== null && last.tMs < nowMs) line.push({ tMs: nowMs, bacPct: 0 });

  const aheadMs = (nowMs ?? fromMs) + HOUR_MS / 2;
  const toMs = Math.max(fromMs + SHORTEST_SPAN_MS, last.tMs, aheadMs, endMs ?? 0, nextFitMs ?? 0);
  const topPct = topPctOf(input);
  const left = textWidth(input.format.bacNumber(topPct)) + MARGIN.label;
  const area = {
    x: left,
    y: MARGIN.top,
    width: input.width - left - MARGIN.right,
    height: input.height - MARGIN.top - MARGIN.bottom,
  };
  const pxPerMs = (area.width - 2 * MARGIN.inner) / (toMs - fromMs);
  return {
    area,
    fromMs,
    toMs,
    line,
    xOf: (ms) => area.x + MARGIN.inner + (ms - fromMs) * pxPerMs,
    yOf: (bacPct) => area.y + area.height * (1 - bacPct / topPct),
    msOf: (x) => fromMs + (x - area.x - MARGIN.inner) / pxPerMs,
  };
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
  const { estimate, nowMs, endMs, nextFitMs, format } = input;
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
      drinks: drinkMarks(input.drinkTimesMs, plot),
    },
    valueTicks: valueTicks(topPctOf(input) * 0.96).map((pct) => ({
      y: yOf(pct),
      text: format.bacNumber(pct),
    })),
    hourTicks: hourTicks({ fromMs, toMs, xOf, label: format.hour, chartWidth: input.width }),
    maxY: yOf(input.maxBacPct),
    endX: endMs === null ? null : xOf(endMs),
    nextFitX: nextFitMs === null ? null : xOf(nextFitMs),
    now,
    peak,
    tags: labelChart(
      input,
      plot,
      [now, peak].filter((marker) => marker !== null),
    ),
  };
}

/** The estimate under a finger: the nearest whole minute that is drawn. */
export function readAt({ line, msOf }: Plot, x: number): BacPoint | null {
  if (line.length === 0) return null;
  const minuteMs = Math.round(msOf(x) / MINUTE_MS) * MINUTE_MS;
  return pointAt(line, clamp(minuteMs, line[0].tMs, line[line.length - 1].tMs));
}
