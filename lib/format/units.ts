import type { VolumeUnit, WeightUnit } from '@/types/records';

export type Unit = WeightUnit | VolumeUnit | 'g' | 'abv';

interface UnitFacts {
  symbol: string;
  /** How many of the stored unit (kg, ml, g or %) one of these is. */
  metric: number;
  decimals: number;
  /** How people type the unit after a number. */
  spelling: RegExp;
}

export const UNITS: Record<Unit, UnitFacts> = {
  kg: { symbol: 'kg', metric: 1, decimals: 2, spelling: /^(kgs?\.?|kilo(gram)?s?)$/ },
  lb: { symbol: 'lb', metric: 0.45359237, decimals: 1, spelling: /^(lbs?\.?|pounds?)$/ },
  ml: { symbol: 'ml', metric: 1, decimals: 1, spelling: /^(mls?\.?|millilit(re|er)s?)$/ },
  floz: {
    symbol: 'fl oz',
    metric: 29.5735295625,
    decimals: 2,
    spelling: /^(us )?(fl\.? ?|fluid )?(oz\.?|ounces?)$/,
  },
  g: { symbol: 'g', metric: 1, decimals: 2, spelling: /^(gr?\.?|grams?)$/ },
  abv: {
    symbol: '%',
    metric: 1,
    decimals: 2,
    spelling: /^(% ?(abv|vol\.?)?|vol\.? ?%|abv|percent)$/,
  },
};

/** Inclusive. */
export interface Range {
  min: number;
  max: number;
}

export function within(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

/** A stored amount as a number in `unit`, rounded to what that unit shows. */
export function inUnit(metric: number, unit: Unit, round = Math.round): number {
  const scale = 10 ** UNITS[unit].decimals;
  return round((metric * scale) / UNITS[unit].metric) / scale;
}

/** Rounded inward, so that the limits that a message states are themselves accepted. */
export function rangeInUnit({ min, max }: Range, unit: Unit): Range {
  return { min: inUnit(min, unit, Math.ceil), max: inUnit(max, unit, Math.floor) };
}
