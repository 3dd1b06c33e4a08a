import type { Drink, Serving } from '@/types/records';

const ETHANOL_GRAMS_PER_ML = 0.789;

/** volume × ABV / 100 × 0.789 */
export function gramsOf({ volumeMl, abvPct }: Omit<Serving, 'name'>): number {
  return ((volumeMl * abvPct) / 100) * ETHANOL_GRAMS_PER_ML;
}

export function totalGrams(drinks: readonly Drink[]): number {
  return drinks.reduce((sum, drink) => sum + drink.gramsAlcohol, 0);
}
