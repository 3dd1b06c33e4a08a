import { MAX_DRINKS_PER_NIGHT } from '@/constants/limits';
import { stampAfter, toIso } from '@/lib/time/instants';
import type { Drink, NightLog, Serving } from '@/types/records';
import { gramsOf } from './alcohol';
import { nameFits, tidyName } from './drinkNames';
import { logsBefore } from './logs';
import { checkRanges, refuseUnless } from './refusal';
import { holding } from './span';

export interface Portion extends Serving {
  /** All of the serving, unless given. */
  share?: number;
}

type Contents = Omit<Drink, 'id' | 'nightId' | 'createdAt' | 'updatedAt'>;

export function gramsDrunk({ share = 1, ...serving }: Portion): number {
  return gramsOf(serving) * share;
}

function contentsOf(portion: Portion, atMs: number): Contents {
  const { name, volumeMl, abvPct, share = 1 } = portion;
  checkRanges({ volumeMl, abvPct, share });
  refuseUnless(nameFits(name), 'out_of_range');
  const gramsAlcohol = gramsDrunk(portion);
  return { name: tidyName(name), volumeMl, abvPct, share, gramsAlcohol, consumedAt: toIso(atMs) };
}

export function makeDrink(
  { night, drinks }: NightLog,
  portion: Portion,
  atMs: number,
  id: string,
  nowMs: number,
): Drink {
  // `createdAt` orders the drinks and changes of one minute, whatever the clock has done.
  const stamps = [
    ...drinks.map(({ createdAt }) => createdAt),
    ...night.maxChanges.map(({ at }) => at),
  ];
  const createdAt = stampAfter(stamps.sort().at(-1), nowMs);
  return {
    id,
    nightId: night.id,
    ...contentsOf(portion, atMs),
    createdAt,
    updatedAt: toIso(nowMs),
  };
}

/** The very same drink if nothing about it differs. */
export function changeDrink(drink: Drink, portion: Portion, atMs: number, nowMs: number): Drink {
  const { gramsAlcohol, ...entered } = contentsOf(portion, atMs);
  const fields = Object.keys(entered) as (keyof typeof entered)[];
  return fields.every((field) => entered[field] === drink[field])
    ? drink
    : { ...drink, ...entered, gramsAlcohol, updatedAt: toIso(nowMs) };
}

export function withDrinks(
  logs: readonly NightLog[],
  { night }: NightLog,
  drinks: Drink[],
  nowMs: number,
): NightLog {
  refuseUnless(drinks.length <= MAX_DRINKS_PER_NIGHT, 'night_full');
  const previousStartAt = logsBefore(logs, night).at(-1)?.night.startAt;
  return holding({ ...night, updatedAt: toIso(nowMs) }, drinks, previousStartAt);
}

/** What Repeat logs: the whole serving of the latest drink. */
export function servingToRepeat({ drinks: [last] }: NightLog): Serving | undefined {
  return last && { name: last.name, volumeMl: last.volumeMl, abvPct: last.abvPct };
}
