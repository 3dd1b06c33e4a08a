import { HOUR_MS, LONGEST_NIGHT_MS } from '@/constants/time';
import type { Range } from '@/lib/format/units';

export const RANGES = {
  weightKg: { min: 30, max: 300 },
  standardDrinkGrams: { min: 5, max: 30 },
  eliminationRatePctPerH: { min: 0.01, max: 0.02 },
  maxBacPct: { min: 0.01, max: 0.15 },
  volumeMl: { min: 1, max: 2000 },
  abvPct: { min: 0.1, max: 96 },
} satisfies Record<string, Range>;

export const STEPS = { maxBacPct: 0.005, eliminationRatePctPerH: 0.001 };

export const DEFAULTS = { standardDrinkGrams: 14, eliminationRatePctPerH: 0.015 };

export const MOST_NAME_CHARACTERS = 60;
export const MOST_DRINKS_A_NIGHT = 500;
export const MOST_PRESETS = 8;

/** One entry with more standard drinks than this is likely a typing slip, so the form asks. */
export const UNUSUAL_STANDARD_DRINKS = 6;

export const EARLIEST_START_MS = 12 * HOUR_MS;
export const CARRY_OVER_MS = 48 * HOUR_MS;

/** Nights whose starts are further apart than this cannot carry into one another. */
export const CARRY_REACH_MS = CARRY_OVER_MS + LONGEST_NIGHT_MS;
