import type { Body } from '@/types/records';
import { ABSORPTION_MINUTES } from './constants';
import { dosePct, minuteOf, unabsorbedShare } from './formulas';
import { comingPeakOf } from './readings';
import { bacAt, simulate } from './timeline';
import type { Intake, Level } from './types';

/** The estimate at one moment, for callers that need neither the curve nor the guidance. */
export function levelAt(drinks: readonly Intake[], body: Body, atMs: number): Level {
  const timeline = simulate(drinks, body);
  const minute = minuteOf(atMs);
  return { bacPct: bacAt(timeline, minute), comingPeak: comingPeakOf(timeline, minute) };
}

export function unabsorbedPct(drinks: readonly Intake[], body: Body, atMs: number): number {
  const grams = drinks.reduce(
    (sum, drink) => sum + drink.grams * unabsorbedShare(minuteOf(atMs) - minuteOf(drink.atMs)),
    0,
  );
  return dosePct(grams, body);
}

/** Leaves out the drinks from before the estimate was last surely zero, up to `atMs`. */
export function stillCounting(drinks: readonly Intake[], body: Body, atMs: number): Intake[] {
  const inOrder = [...drinks].sort((a, b) => a.atMs - b.atMs);
  const minutesPerGram = (dosePct(1, body) / body.eliminationRatePctPerH) * 60;
  // As if no drink began to clear until it was all absorbed, which can only be later.
  let clearedByMin = -Infinity;
  let first = 0;
  inOrder.forEach((drink, index) => {
    const minute = minuteOf(drink.atMs);
    if (clearedByMin <= Math.min(minute, minuteOf(atMs))) first = index;
    clearedByMin =
      Math.max(clearedByMin, minute + ABSORPTION_MINUTES) + drink.grams * minutesPerGram;
  });
  return clearedByMin <= minuteOf(atMs) ? [] : inOrder.slice(first);
}
