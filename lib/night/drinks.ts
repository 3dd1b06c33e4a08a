import { floorToMinute, toIso, toMs } from '@/lib/format/instants';
import { within, type Range } from '@/lib/format/units';
import type { Drink, Night, NightLog, Serving } from '@/types/records';
import { latestEndMs, stampAfter, startMsOf } from './clock';
import { MOST_DRINKS_A_NIGHT } from './limits';
import { newestFirst } from './logs';
import { checkRanges, refuseUnless } from './refusal';
import { gramsOf, nameFits, tidyName } from './servings';

export interface DrinkEntry extends Serving {
  /** Null means as late as the night allows: now, or a past night's end. */
  atMs: number | null;
}

/** An add has no `before`, and a delete no `after`. Swapping the two undoes any change. */
export interface DrinkChange {
  before: Drink | null;
  after: Drink | null;
}

export function drinkTimeRange(night: Night, nowMs: number): Range {
  const endMs = night.status === 'ended' ? toMs(night.endedAt) : latestEndMs(night);
  return { min: startMsOf(night), max: floorToMinute(Math.min(nowMs, endMs)) };
}

export function makeDrink(
  night: Night,
  entry: DrinkEntry,
  identity: { id: string; createdAt?: string },
  nowMs: number,
): Drink {
  const { volumeMl, abvPct } = entry;
  const range = drinkTimeRange(night, nowMs);
  const atMs = floorToMinute(entry.atMs ?? range.max);
  checkRanges({ volumeMl, abvPct });
  refuseUnless(nameFits(entry.name), 'out_of_range');
  refuseUnless(within(atMs, range), 'time_out_of_range');

  const updatedAt = stampAfter(night.updatedAt, nowMs);
  return {
    id: identity.id,
    nightId: night.id,
    name: tidyName(entry.name),
    volumeMl,
    abvPct,
    gramsAlcohol: gramsOf(entry),
    consumedAt: toIso(atMs),
    createdAt: identity.createdAt ?? updatedAt,
    updatedAt,
  };
}

export function applyChange(
  log: NightLog,
  { before, after }: DrinkChange,
  nowMs: number,
): NightLog {
  const drinks = log.drinks.filter(({ id }) => id !== before?.id);
  if (after) drinks.unshift(after);
  refuseUnless(drinks.length <= MOST_DRINKS_A_NIGHT, 'night_full');
  return {
    night: { ...log.night, updatedAt: stampAfter(log.night.updatedAt, nowMs) },
    drinks: drinks.sort(newestFirst),
  };
}
