import { MINUTE_MS } from '@/constants/time';
import type { Body } from '@/types/records';
import { ABSORPTION_MINUTES, DISTRIBUTION_RATIO } from './constants';

/** Whole minutes since the epoch: the engine's only unit of time. */
export function minuteOf(ms: number): number {
  return Math.floor(ms / MINUTE_MS);
}

/** Widmark, before any elimination: grams / (r × kg × 1000) × 100. */
export function dosePct(grams: number, body: Body): number {
  return (grams / (DISTRIBUTION_RATIO[body.sex] * body.weightKg * 1000)) * 100;
}

/** Absorption is linear: 1 − minutes since the drink / 30, kept within 0 and 1. */
export function unabsorbedShare(minutesSince: number): number {
  return Math.min(1, Math.max(0, 1 - minutesSince / ABSORPTION_MINUTES));
}

/** The peak of one drink in an otherwise empty body: dose − β × 30 minutes. */
export function lonePeakPct(grams: number, body: Body): number {
  const eliminatedPct = (body.eliminationRatePctPerH * ABSORPTION_MINUTES) / 60;
  return Math.max(0, dosePct(grams, body) - eliminatedPct);
}
