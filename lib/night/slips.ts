import type { Serving } from '@/types/records';
import { gramsOf } from './alcohol';

// Values that are allowed, but more often a slip of the thumb or the unit. The forms ask once.

const SMALLEST_USUAL_GRAMS = 4;
const LARGEST_USUAL_STANDARD_DRINKS = 6;
/** Anything smaller than a glass is usually a spirit. */
const SMALL_AND_WEAK = { volumeMl: 100, abvPct: 15 };
/** Nearly every adult weighs more pounds than this. */
const DOUBTFUL_WEIGHT_KG = 100;

export function drinkSlip(serving: Serving, standardDrinkGrams: number): 'small' | 'large' | null {
  const grams = gramsOf(serving);
  const smallAndWeak =
    serving.volumeMl < SMALL_AND_WEAK.volumeMl && serving.abvPct < SMALL_AND_WEAK.abvPct;
  if (grams < SMALLEST_USUAL_GRAMS || smallAndWeak) return 'small';
  return grams > LARGEST_USUAL_STANDARD_DRINKS * standardDrinkGrams ? 'large' : null;
}

export function isDoubtfulWeight(weightKg: number): boolean {
  return weightKg >= DOUBTFUL_WEIGHT_KG;
}
