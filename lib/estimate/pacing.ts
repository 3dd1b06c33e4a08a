import { LONGEST_NIGHT_MS, MINUTE_MS } from '@/constants/time';
import type { Body } from '@/types/records';
import { ABSORPTION_MINUTES, PACING_STEP_MINUTES } from './constants';
import { dosePct, exceeds, lonePeakPct, minuteOf } from './formulas';
import { peakWithDose } from './readings';
import { bacAt, firstWhere, type Timeline } from './timeline';
import type { EstimateInput, Guidance, Reason } from './types';

export function standardDrinkCanFit(
  person: Body & { standardDrinkGrams: number },
  maxBacPct: number,
): boolean {
  return !exceeds(lonePeakPct(person.standardDrinkGrams, person), maxBacPct);
}

/** The first minute, from now to the night's end, at which a standard drink keeps the maximum. */
function findNextFit(timeline: Timeline, input: EstimateInput, nowMin: number): number | null {
  const endMin = minuteOf(input.plannedEndMs ?? input.startMs + LONGEST_NIGHT_MS);
  if (nowMin > endMin) return null;

  // Steps count from the last change, not from now, so that a promised time does not wander.
  const originMin = minuteOf(input.stepsFromMs);
  const stepAt = (minute: number): number => Math.floor((minute - originMin) / PACING_STEP_MINUTES);
  const minuteAt = (step: number): number => originMin + step * PACING_STEP_MINUTES;
  const standardPct = dosePct(input.standardDrinkGrams, input);
  const fits = (step: number): boolean =>
    !exceeds(peakWithDose(timeline, minuteAt(step), standardPct), input.maxBacPct);

  // Once every drink has begun, a step that fits is followed only by steps that fit, so those can
  // be bisected. Any steps before that are tried one by one.
  const lastDrinkMin = timeline[timeline.length - 1].fromMin - ABSORPTION_MINUTES;
  const pastEnd = stepAt(endMin) + 1;
  let step = stepAt(nowMin);
  while (step < pastEnd && minuteAt(step) < lastDrinkMin && !fits(step)) step++;
  if (minuteAt(step) >= lastDrinkMin) step = firstWhere(step, pastEnd, fits);

  return step < pastEnd ? Math.max(nowMin, minuteAt(step)) : null;
}

function whyNothingFits(input: EstimateInput, nowMin: number): Reason {
  if (input.plannedEndMs !== null && nowMin > minuteOf(input.plannedEndMs)) return 'end_passed';
  if (!standardDrinkCanFit(input, input.maxBacPct)) return 'standard_drink_too_much';
  return input.plannedEndMs === null ? 'wait_outlasts_night' : 'wait_outlasts_end';
}

export function advise(
  timeline: Timeline,
  input: EstimateInput,
  nowMin: number,
): { guidance: Guidance; reason: Reason } {
  const currentBacPct = bacAt(timeline, nowMin);
  const fitMin = findNextFit(timeline, input, nowMin);

  let state: Guidance['state'] = 'wait';
  if (exceeds(currentBacPct, input.maxBacPct)) state = 'above_max';
  else if (fitMin === null) state = 'none_before_end';
  else if (fitMin === nowMin) state = 'fits';

  const nextFitAt = fitMin === null ? null : new Date(fitMin * MINUTE_MS).toISOString();
  return {
    guidance: { state, nextFitAt, currentBacPct },
    reason: state === 'none_before_end' ? whyNothingFits(input, nowMin) : state,
  };
}
