import { DRINKS } from '@/constants/wording/drinks';
import { formatAmount, formatBac, formatBacNumber, formatGrams } from '@/lib/format/numbers';
import { formatHour, formatTime } from '@/lib/format/times';
import { shownAgainst } from '@/lib/night/forecast';
import { standardDrinksIn } from '@/lib/night/servings';
import type { Serving } from '@/types/records';
import { useProfile } from './useAppState';

export interface Format {
  /** With `limitPct`, a value above that limit is never shown equal to it. */
  bac: (bacPct: number, limitPct?: number) => string;
  bacNumber: (bacPct: number) => string;
  time: (ms: number) => string;
  hour: (ms: number) => string;
  weight: (kg: number) => string;
  size: (serving: Serving) => string;
  standardDrinks: (grams: number) => string;
  /** Grams and standard drinks together. */
  alcohol: (grams: number) => string;
}

/** Formatting in the user's own units and clock. */
export function useFormat(): Format {
  const { displayUnit, clock24, weightUnit, volumeUnit, standardDrinkGrams } = useProfile();
  const standardDrinks = (grams: number): string =>
    standardDrinksIn(grams, standardDrinkGrams).toFixed(1);
  return {
    bac: (bacPct, limitPct = Infinity) => formatBac(shownAgainst(bacPct, limitPct), displayUnit),
    bacNumber: (bacPct) => formatBacNumber(bacPct, displayUnit),
    time: (ms) => formatTime(ms, clock24),
    hour: (ms) => formatHour(ms, clock24),
    weight: (kg) => formatAmount(kg, weightUnit),
    size: ({ volumeMl, abvPct }) =>
      `${formatAmount(volumeMl, volumeUnit)} · ${formatAmount(abvPct, 'abv')}`,
    standardDrinks,
    alcohol: (grams) => `${formatGrams(grams)} · ${DRINKS.standardLong(standardDrinks(grams))}`,
  };
}
