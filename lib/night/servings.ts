import { SERVING_NAMES } from '@/constants/wording/drinks';
import { UNITS } from '@/lib/format/units';
import type { Drink, Serving } from '@/types/records';
import { MOST_NAME_CHARACTERS, UNUSUAL_STANDARD_DRINKS } from './limits';

const ETHANOL_GRAMS_PER_ML = 0.789;
const COCKTAIL = { volumeMl: 150, standardDrinks: 1.5 };

/** volume × ABV / 100 × 0.789 */
export function gramsOf({ volumeMl, abvPct }: Omit<Serving, 'name'>): number {
  return ((volumeMl * abvPct) / 100) * ETHANOL_GRAMS_PER_ML;
}

export function totalGrams(drinks: readonly Drink[]): number {
  return drinks.reduce((sum, drink) => sum + drink.gramsAlcohol, 0);
}

export function standardDrinksIn(grams: number, standardDrinkGrams: number): number {
  return grams / standardDrinkGrams;
}

export function isUnusuallyLarge(grams: number, standardDrinkGrams: number): boolean {
  return standardDrinksIn(grams, standardDrinkGrams) > UNUSUAL_STANDARD_DRINKS;
}

/** Pasted line breaks and control characters become spaces. An empty name becomes "Drink". */
export function tidyName(name: string): string {
  return name.replace(/[\s\0-\x1f\x7f]+/g, ' ').trim() || SERVING_NAMES.unnamed;
}

export function nameFits(name: string): boolean {
  return [...tidyName(name)].length <= MOST_NAME_CHARACTERS;
}

export interface Tile {
  id: string;
  serving: Serving;
}

function tile(
  id: string,
  name: keyof typeof SERVING_NAMES,
  volumeMl: number,
  abvPct: number,
): Tile {
  return { id, serving: { name: SERVING_NAMES[name], volumeMl, abvPct } };
}

export function mainTiles(standardDrinkGrams: number): Tile[] {
  const gramsPerPct = gramsOf({ volumeMl: COCKTAIL.volumeMl, abvPct: 1 });
  const cocktailAbvPct = (COCKTAIL.standardDrinks * standardDrinkGrams) / gramsPerPct;
  return [
    tile('beer', 'beer', 330, 5),
    tile('wine', 'wine', 150, 12),
    tile('shot', 'shot', 40, 40),
    tile('cocktail', 'cocktail', COCKTAIL.volumeMl, cocktailAbvPct),
  ];
}

export const OTHER_SIZES: Tile[] = [
  tile('beer-500', 'largeBeer', 500, 5),
  tile('pint', 'pint', 568, 5),
  tile('beer-12oz', 'beer12oz', 12 * UNITS.floz.metric, 5),
  tile('us-pint', 'usPint', 16 * UNITS.floz.metric, 5),
  tile('large-wine', 'largeWine', 250, 12),
  tile('double', 'double', 80, 40),
];
