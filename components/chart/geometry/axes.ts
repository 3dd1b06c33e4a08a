import { HOUR_MS } from '@/constants/time';
import { ceilToLocalHour, clockTimeOf } from '@/lib/time/localTime';
import { textWidth } from './shapes';

const VALUE_STEPS = [0.005, 0.01, 0.02, 0.05];
const HOUR_STEPS = [1, 2, 3, 4, 6, 8, 12];
const MAX_VALUE_STEPS = 4;
const LABEL_GAP = 8;

/** Round values from zero up to `topPct`. */
export function valueTicks(topPct: number): number[] {
  const enough = (step: number): boolean => topPct / step < MAX_VALUE_STEPS + 1;
  let steps = VALUE_STEPS;
  while (!steps.some(enough)) steps = steps.map((step) => step * 10);
  const step = Math.min(...steps.filter(enough));
  return Array.from({ length: Math.floor(topPct / step) + 1 }, (_, index) => index * step);
}

interface HourAxis {
  fromMs: number;
  toMs: number;
  xOf: (ms: number) => number;
  label: (ms: number) => string;
  zone: string;
  chartWidth: number;
}

/** Round local hours, as many as fit without touching each other or the edges. */
export function hourTicks({
  fromMs,
  toMs,
  xOf,
  label,
  zone,
  chartWidth,
}: HourAxis): { x: number; text: string }[] {
  const widest = textWidth('00:00') + LABEL_GAP;
  const hourWidth = xOf(fromMs + HOUR_MS) - xOf(fromMs);
  const step = HOUR_STEPS.find((hours) => hours * hourWidth >= widest + LABEL_GAP) ?? 24;

  const ticks = [];
  let freeFromX = 0;
  for (
    let ms = ceilToLocalHour(fromMs, zone);
    ms <= toMs;
    ms = ceilToLocalHour(ms + HOUR_MS, zone)
  ) {
    const { hours, minutes } = clockTimeOf(ms, zone);
    if (hours % step !== 0 || minutes !== 0) continue;
    const tick = { x: xOf(ms), text: label(ms) };
    const half = textWidth(tick.text) / 2;
    // Daylight saving can bring two ticks an hour closer than the step.
    if (tick.x - half < freeFromX || tick.x + half > chartWidth) continue;
    ticks.push(tick);
    freeFromX = tick.x + half + LABEL_GAP;
  }
  return ticks;
}
