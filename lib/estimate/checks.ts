import type { Body } from '@/types/records';
import { DISTRIBUTION_RATIO } from './constants';
import type { EstimateInput, Intake } from './types';

// Bad input throws: an error screen is better than a green made from NaN.

function checkFinite(name: string, value: number): void {
  if (!Number.isFinite(value)) throw new RangeError(`${name} must be a finite number`);
}

function checkPositive(name: string, value: number): void {
  checkFinite(name, value);
  if (value <= 0) throw new RangeError(`${name} must be above zero`);
}

export function checkIntake({ atMs, grams }: Intake): void {
  checkFinite('atMs', atMs);
  checkFinite('grams', grams);
  if (grams < 0) throw new RangeError('grams must not be negative');
}

export function checkBody(body: Body): void {
  checkPositive('weightKg', body.weightKg);
  checkPositive('eliminationRatePctPerH', body.eliminationRatePctPerH);
  if (!Number.isFinite(DISTRIBUTION_RATIO[body.sex])) {
    throw new RangeError('sex must be female or male');
  }
}

export function checkPlan(input: EstimateInput): void {
  checkPositive('standardDrinkGrams', input.standardDrinkGrams);
  checkPositive('maxBacPct', input.maxBacPct);
  checkFinite('startMs', input.startMs);
  checkFinite('stepsFromMs', input.stepsFromMs);
  checkFinite('nowMs', input.nowMs);
  if (input.plannedEndMs !== null) checkFinite('plannedEndMs', input.plannedEndMs);
}
