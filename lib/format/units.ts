import type { Range } from '@/types/range';
import type { VolumeUnit, WeightUnit } from '@/types/records';

export type Unit = WeightUnit | VolumeUnit | 'dl' | 'l' | 'g' | 'abv';

interface UnitFacts {
  symbol: string;
  /** The unit that it is stored in. */
  base: 'kg' | 'ml' | 'g' | 'abv';
  /** How many of the base unit one of these is. */
  metric: number;
  decimals: number;
  /** How people type the unit after a number. */
  spelling: RegExp;
}

const POUND_KG = 0.45359237;
export const POUNDS_PER_STONE = 14;

function unit(
  symbol: string,
  metric: number,
  base: UnitFacts['base'],
  decimals: number,
  spelling: RegExp,
): UnitFacts {
  return { symbol, metric, base, decimals, spelling };
}

export const UNITS: Record<Unit, UnitFacts> = {
  kg: unit('kg', 1, 'kg', 2, /^(kgs?\.?|kilo(gram)?s?)$/),
  lb: unit('lb', POUND_KG, 'kg', 1, /^(lbs?\.?|pounds?)$/),
  st: unit('st', POUNDS_PER_STONE * POUND_KG, 'kg', 0, /^(st\.?|stones?)$/),
  ml: unit('ml', 1, 'ml', 1, /^(mls?\.?|millilit(re|er)s?)$/),
  cl: unit('cl', 10, 'ml', 2, /^(cls?\.?|centilit(re|er)s?)$/),
  dl: unit('dl', 100, 'ml', 2, /^(dl\.?|decilit(re|er)s?)$/),
  l: unit('l', 1000, 'ml', 3, /^(l\.?|ltr?\.?|lit(re|er)s?)$/),
  floz: unit('fl oz', 29.5735295625, 'ml', 2, /^(us )?(fl\.? ?|fluid )?(oz\.?|ounces?)$/),
  g: unit('g', 1, 'g', 2, /^(gr?\.?|grams?)$/),
  abv: unit('%', 1, 'abv', 2, /^(% ?(abv|vol\.?)?|vol\.? ?%|abv|percent)$/),
};

export const WEIGHT_UNITS: readonly WeightUnit[] = ['kg', 'lb', 'st'];
export const VOLUME_UNITS: readonly VolumeUnit[] = ['ml', 'cl', 'floz'];

/** The units that measure the same thing, this one among them. */
export function unitsLike(name: Unit): Unit[] {
  return (Object.keys(UNITS) as Unit[]).filter((other) => UNITS[other].base === UNITS[name].base);
}

/** A stored amount as a number in that unit, rounded to what the unit shows. */
export function inUnit(metric: number, name: Unit): number {
  const scale = 10 ** UNITS[name].decimals;
  return Math.round((metric * scale) / UNITS[name].metric) / scale;
}

export function inStonesAndPounds(kg: number): { stones: number; pounds: number } {
  const pounds = inUnit(kg, 'lb');
  return {
    stones: Math.floor(pounds / POUNDS_PER_STONE),
    pounds: Number((pounds % POUNDS_PER_STONE).toFixed(UNITS.lb.decimals)),
  };
}

/** `range`, widened to take in its own limits as that unit rounds them: 30 kg shows as 66.1 lb. */
export function typeableRange({ min, max }: Range, name: Unit): Range {
  const finest = name === 'st' ? 'lb' : name;
  const shown = (metric: number): number => inUnit(metric, finest) * UNITS[finest].metric;
  return { min: Math.min(min, shown(min)) - 1e-9, max: Math.max(max, shown(max)) + 1e-9 };
}
