import type { TimeValue } from '@/components/ui/TimeField';
import { readAmount, storedAmount, typedAmount, type Amount } from '@/lib/format/amount';
import { toMs } from '@/lib/format/instants';
import type { DrinkEntry } from '@/lib/night/drinks';
import { RANGES } from '@/lib/night/limits';
import type { Drink, VolumeUnit } from '@/types/records';

export interface DrinkForm {
  name: string;
  volume: Amount<VolumeUnit>;
  abv: Amount<'abv'>;
  time: TimeValue;
}

export function emptyDrinkForm(unit: VolumeUnit): DrinkForm {
  return {
    name: '',
    volume: typedAmount('', unit),
    abv: typedAmount('', 'abv'),
    time: { ms: null },
  };
}

export function drinkFormOf(drink: Drink, unit: VolumeUnit): DrinkForm {
  return {
    name: drink.name,
    volume: storedAmount(drink.volumeMl, unit),
    abv: storedAmount(drink.abvPct, 'abv'),
    time: { ms: toMs(drink.consumedAt) },
  };
}

/** Null until both numbers are valid. */
export function readDrinkForm({ name, volume, abv, time }: DrinkForm): DrinkEntry | null {
  const volumeMl = readAmount(volume, RANGES.volumeMl).value;
  const abvPct = readAmount(abv, RANGES.abvPct).value;
  return volumeMl === undefined || abvPct === undefined
    ? null
    : { name, volumeMl, abvPct, atMs: time.ms };
}
