import { within } from '@/lib/math/range';
import {
  changeDrink,
  makeDrink,
  servingToRepeat,
  withDrinks,
  type Portion,
} from '@/lib/night/drinks';
import { finishNight } from '@/lib/night/ending';
import { isActive } from '@/lib/night/logs';
import { NOW, occasionOfEdit, placeDrink, type Occasion, type When } from '@/lib/night/placement';
import { findPreset, sameServing, withNewest } from '@/lib/night/presets';
import { refuseUnless } from '@/lib/night/refusal';
import { toMs } from '@/lib/time/instants';
import type { Drink, DrinkPreset, NightLog, Profile, VolumeUnit } from '@/types/records';
import { changeOfNight, type ActionContext, type Change } from './action';
import { locate } from './nearbyNights';
import { profileWith } from './profileActions';

export interface DrinkEntry extends Portion {
  when: When;
  /** Makes it a recent drink. */
  remember?: boolean;
  /** The unit that the form was left in. */
  typedIn?: VolumeUnit;
}

function storedDrink({ drinks }: NightLog, drinkId: string): Drink {
  const drink = drinks.find(({ id }) => id === drinkId);
  refuseUnless(drink, 'no_longer_there');
  return drink;
}

function profileAfter(context: ActionContext, { typedIn }: DrinkEntry): Profile {
  return profileWith(context, typedIn ? { volumeUnit: typedIn } : {});
}

export async function addDrink(
  context: ActionContext,
  nightId: string,
  entry: DrinkEntry,
  occasion: Occasion,
): Promise<Change> {
  const { profile, presets, newId, nowMs } = context;
  const { when } = entry;
  const seen = await locate(context, nightId);
  const logs = occasion === 'forgotten' ? seen.logs : context.logs;
  const placed = placeDrink(logs, seen.log, { occasion, when }, newId, nowMs);
  refuseUnless('agoMs' in when || within(placed.atMs, placed.range), 'time_out_of_range');

  const drink = makeDrink(placed.log, entry, placed.atMs, newId(), nowMs);
  const filled = withDrinks(logs, placed.log, [drink, ...placed.log.drinks], nowMs);
  const startsNight = placed.occasion === 'new_night';
  const ending = startsNight ? logs.filter(isActive) : [];
  const isRecent = entry.remember || findPreset(presets, drink);
  return {
    deed: { verb: 'added', drink },
    before: { profile, presets, logs: startsNight ? ending : [placed.log] },
    after: {
      profile: profileAfter(context, entry),
      presets: isRecent ? withNewest(presets, drink, newId, nowMs) : presets,
      logs: [...ending.map((log) => finishNight(log, profile, nowMs)), filled],
    },
  };
}

export async function repeatDrink(
  context: ActionContext,
  nightId: string,
  occasion: Occasion,
): Promise<Change> {
  const serving = servingToRepeat((await locate(context, nightId)).log);
  refuseUnless(serving, 'no_longer_there');
  return addDrink(context, nightId, { ...serving, when: NOW }, occasion);
}

/** A correction reaches the drink's recent tile. The old tile stays if another drink still is one. */
function presetsAfterEdit(
  { presets, newId, nowMs }: ActionContext,
  logs: readonly NightLog[],
  was: Drink,
  drink: Drink,
): DrinkPreset[] {
  const tile = findPreset(presets, was);
  if (!tile || sameServing(tile, drink)) return presets;
  const others = logs.flatMap(({ drinks }) => drinks).filter((other) => other !== was);
  const stillUsed = others.some((other) => sameServing(tile, other));
  const kept = presets.filter((preset) => preset !== tile || stillUsed);
  return withNewest(kept, drink, newId, nowMs);
}

export async function editDrink(
  context: ActionContext,
  { nightId, id }: Drink,
  entry: DrinkEntry,
): Promise<Change> {
  const { profile, presets, newId, nowMs } = context;
  const { log, logs } = await locate(context, nightId);
  const was = storedDrink(log, id);
  const asked = { occasion: occasionOfEdit(log), when: entry.when };
  const { atMs, range } = placeDrink(logs, log, asked, newId, nowMs);
  refuseUnless(atMs === toMs(was.consumedAt) || within(atMs, range), 'time_out_of_range');

  const drink = changeDrink(was, entry, atMs, nowMs);
  const after = { profile: profileAfter(context, entry) };
  if (drink === was) return { before: { profile }, after };
  const drinks = log.drinks.map((other) => (other === was ? drink : other));
  return {
    deed: { verb: 'edited', drink },
    before: { profile, presets, logs: [log] },
    after: {
      ...after,
      presets: presetsAfterEdit(context, logs, was, drink),
      logs: [withDrinks(logs, log, drinks, nowMs)],
    },
  };
}

export async function deleteDrink(context: ActionContext, { nightId, id }: Drink): Promise<Change> {
  const { log, logs } = await locate(context, nightId);
  const drink = storedDrink(log, id);
  const others = log.drinks.filter((other) => other !== drink);
  const change = changeOfNight(log, withDrinks(logs, log, others, context.nowMs));
  return { ...change, deed: { verb: 'deleted', drink } };
}

export function removePreset({ presets }: ActionContext, presetId: string): Change {
  const preset = presets.find(({ id }) => id === presetId);
  refuseUnless(preset, 'no_longer_there');
  return { before: { presets: [preset] }, after: {}, deed: { verb: 'removed', preset } };
}
