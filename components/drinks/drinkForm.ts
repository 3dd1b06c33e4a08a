import type { TimeValue } from '@/components/ui/TimeField';
import { RANGES } from '@/constants/limits';
import { TIME_PROBLEMS } from '@/constants/wording/common';
import { readAmount, storedAmount, typedAmount, type Amount } from '@/lib/format/amount';
import type { Format } from '@/lib/format/userFormat';
import type { Portion } from '@/lib/night/drinks';
import type { Placement } from '@/lib/night/placement';
import { toMs } from '@/lib/time/instants';
import type { Drink, VolumeUnit } from '@/types/records';

export interface DrinkTime extends TimeValue {
  /** The user has agreed that the night starts at this time, if it is earlier. */
  movesStart?: boolean;
}

export interface DrinkForm {
  name: string;
  volume: Amount<VolumeUnit>;
  abv: Amount<'abv'>;
  share: number;
  time: DrinkTime;
}

export function emptyDrinkForm(unit: VolumeUnit): DrinkForm {
  return {
    name: '',
    volume: typedAmount('', unit),
    abv: typedAmount('', 'abv'),
    share: 1,
    time: { ms: null },
  };
}

export function drinkFormOf(drink: Drink, unit: VolumeUnit): DrinkForm {
  return {
    name: drink.name,
    volume: storedAmount(drink.volumeMl, unit),
    abv: storedAmount(drink.abvPct, 'abv'),
    share: drink.share,
    time: { ms: toMs(drink.consumedAt) },
  };
}

/** Null until both numbers are valid. */
export function readPortion({ name, volume, abv, share }: DrinkForm): Portion | null {
  const volumeMl = readAmount(volume, RANGES.volumeMl).value;
  const abvPct = readAmount(abv, RANGES.abvPct).value;
  return volumeMl === undefined || abvPct === undefined ? null : { name, volumeMl, abvPct, share };
}

/** Why the night cannot stretch to that time, if it cannot. */
export function outOfReach(
  placement: Placement,
  format: Format,
  nowMs: number,
): string | undefined {
  const { occasion, range, atMs } = placement;
  if (atMs > range.max) {
    return atMs > nowMs
      ? TIME_PROBLEMS.notYet
      : TIME_PROBLEMS.outsidePastNight('latest', format.datedTime(range.max));
  }
  if (atMs >= range.min) return undefined;
  return occasion === 'forgotten'
    ? TIME_PROBLEMS.outsidePastNight('earliest', format.datedTime(range.min))
    : TIME_PROBLEMS.tooEarlyTonight(format.datedTime(range.min));
}
