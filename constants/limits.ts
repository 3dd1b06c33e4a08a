import type { Range } from '@/types/range';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

export const RANGES = {
  weightKg: { min: 30, max: 300 },
  standardDrinkGrams: { min: 5, max: 30 },
  eliminationRatePctPerH: { min: 0.01, max: 0.02 },
  maxBacPct: { min: 0.01, max: 0.15 },
  volumeMl: { min: 1, max: 2000 },
  abvPct: { min: 0.1, max: 96 },
  share: { min: 0.25, max: 1 },
} satisfies Record<string, Range>;

/** Counts in whole thousandths, because adding 0.005 again and again drifts past the limit. */
function inThousandths({ min, max }: Range, step: number): number[] {
  const [first, last] = [min, max].map((pct) => Math.round(pct * 1000));
  const length = (last - first) / step + 1;
  return Array.from({ length }, (_, index) => (first + index * step) / 1000);
}

export const STEPS = {
  maxBacPct: inThousandths(RANGES.maxBacPct, 5),
  eliminationRatePctPerH: inThousandths(RANGES.eliminationRatePctPerH, 1),
};

export const DEFAULTS = { standardDrinkGrams: 14, eliminationRatePctPerH: 0.015 };

export const MAX_NAME_CHARACTERS = 60;
export const MAX_DRINKS_PER_NIGHT = 500;
export const MAX_RECENT_DRINKS = 8;

/** A night ends by itself this long after its start. */
export const LONGEST_NIGHT_HOURS = 24;
export const LONGEST_NIGHT_MS = LONGEST_NIGHT_HOURS * HOUR_MS;

/** How long ago tonight may be said to have started. */
export const BACKDATE_HOURS = 12;
export const PAST_NIGHT_YEARS = 10;

/** How far before a night's start earlier drinks are looked for. */
export const CARRY_OVER_MS = 14 * DAY_MS;

/** A stored time further ahead of the clock than this gets a notice. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;
/** With more nights than this ahead of it, the clock is surely wrong now, and no repair is offered. */
export const MAX_REPAIRABLE_NIGHTS = 2;
