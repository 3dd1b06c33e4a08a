import type { Body } from '@/types/records';
import { checkIntake } from './checks';
import { dosePct, minuteOf, unabsorbedShare } from './formulas';
import { peakOf, peakWithDose } from './readings';
import { bacAt, onwardFrom, simulate } from './timeline';
import type { Intake } from './types';

// Single answers, for callers that need neither the curve nor the guidance.

export function peakSince(drinks: readonly Intake[], body: Body, fromMs: number): number {
  return peakOf(onwardFrom(simulate(drinks, body), minuteOf(fromMs)), 'bacPct').bacPct;
}

/** Simulates once, then gives the peak that any one more drink would lead to. */
export function whatIf(drinks: readonly Intake[], body: Body): (added: Intake) => number {
  const timeline = simulate(drinks, body);
  return (added) => {
    checkIntake(added);
    return peakWithDose(timeline, minuteOf(added.atMs), dosePct(added.grams, body));
  };
}

export function unabsorbedPct(drinks: readonly Intake[], body: Body, atMs: number): number {
  const grams = drinks.reduce(
    (sum, drink) => sum + drink.grams * unabsorbedShare(minuteOf(atMs) - minuteOf(drink.atMs)),
    0,
  );
  return dosePct(grams, body);
}

/** All that is not yet eliminated: what is in the blood, and what is still on its way there. */
export function remainingPct(drinks: readonly Intake[], body: Body, atMs: number): number {
  return bacAt(simulate(drinks, body), minuteOf(atMs)) + unabsorbedPct(drinks, body, atMs);
}
