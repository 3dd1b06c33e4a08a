import { LONGEST_NIGHT_MS } from '@/constants/limits';
import { MINUTE_MS } from '@/constants/time';
import { exceeds } from '@/lib/math/exceeds';
import type { Body } from '@/types/records';
import { checkIntake, checkPlan } from './checks';
import { ABSORPTION_MINUTES, PACING_STEP_MINUTES } from './constants';
import { dosePct, lonePeakPct, minuteOf } from './formulas';
import { peakWithDose } from './readings';
import { bacAt, firstWhere, simulate, type Timeline } from './timeline';
import type { EstimateInput, Guidance, Reason } from './types';

export function standardDrinkCanFit(
  person: Body & { standardDrinkGrams: number },
  maxBacPct: number,
): boolean {
  return !exceeds(lonePeakPct(person.standardDrinkGrams, person), maxBacPct);
}

export function endHasPassed({ plannedEndMs, nowMs }: EstimateInput): boolean {
  return plannedEndMs !== null && minuteOf(nowMs) > minuteOf(plannedEndMs);
}

/** The first minute, from now to the night's end, at which a drink of `grams` keeps the maximum. */
function findNextFit(timeline: Timeline, input: EstimateInput, grams: number): number | null {
  const nowMin = minuteOf(input.nowMs);
  const endMin = minuteOf(input.plannedEndMs ?? input.startMs + LONGEST_NIGHT_MS);

  // Steps count from a fixed time, not from now, so that a promised time does not wander.
  const originMin = minuteOf(input.stepsFromMs);
  const stepAt = (minute: number): number => Math.floor((minute - originMin) / PACING_STEP_MINUTES);
  const minuteAt = (step: number): number => originMin + step * PACING_STEP_MINUTES;
  const addedPct = dosePct(grams, input);
  const fits = (step: number): boolean =>
    !exceeds(peakWithDose(timeline, minuteAt(step), addedPct), input.maxBacPct);

  // Once every drink has begun, a step that fits is followed only by steps that fit, so those can
  // be bisected. Any steps before that are tried one by one.
  const lastDrinkMin = timeline[timeline.length - 1].fromMin - ABSORPTION_MINUTES;
  const pastEnd = stepAt(endMin) + 1;
  let step = stepAt(nowMin);
  while (step < pastEnd && minuteAt(step) < lastDrinkMin && !fits(step)) step++;
  if (minuteAt(step) >= lastDrinkMin) step = firstWhere(step, pastEnd, fits);

  const fitMin = Math.max(nowMin, minuteAt(step));
  return fitMin <= endMin ? fitMin : null;
}

/** Simulates once, then gives the signal's search for a drink of any size. Null is no time at all. */
export function fitTimes(input: EstimateInput): (grams: number) => number | null {
  checkPlan(input);
  const timeline = simulate(input.drinks, input);
  return (grams) => {
    checkIntake({ atMs: input.nowMs, grams });
    const fitMin = findNextFit(timeline, input, grams);
    return fitMin === null ? null : fitMin * MINUTE_MS;
  };
}

function whyNothingFits(input: EstimateInput): Reason {
  if (endHasPassed(input)) return 'end_passed';
  if (!standardDrinkCanFit(input, input.maxBacPct)) return 'standard_drink_too_much';
  return input.plannedEndMs === null ? 'wait_outlasts_night' : 'wait_outlasts_end';
}

export function advise(
  timeline: Timeline,
  input: EstimateInput,
  nowMin: number,
): { guidance: Guidance; reason: Reason } {
  const currentBacPct = bacAt(timeline, nowMin);
  const fitMin = findNextFit(timeline, input, input.standardDrinkGrams);

  let state: Guidance['state'] = 'wait';
  if (exceeds(currentBacPct, input.maxBacPct)) state = 'above_max';
  else if (fitMin === null) state = 'none_before_end';
  else if (fitMin === nowMin) state = 'fits';

  const nextFitAt = fitMin === null ? null : new Date(fitMin * MINUTE_MS).toISOString();
  return {
    guidance: { state, nextFitAt, currentBacPct },
    reason: state === 'none_before_end' ? whyNothingFits(input) : state,
  };
}
