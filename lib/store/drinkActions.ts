import { toIso } from '@/lib/format/instants';
import { stampAfter } from '@/lib/night/clock';
import { applyChange, makeDrink, type DrinkChange, type DrinkEntry } from '@/lib/night/drinks';
import { correctedPeaks } from '@/lib/night/ending';
import { findLog, isActive, withReplaced } from '@/lib/night/logs';
import { findPreset, withNewest } from '@/lib/night/presets';
import { refuseUnless } from '@/lib/night/refusal';
import type { Drink, DrinkPreset, Night, NightLog, Profile, VolumeUnit } from '@/types/records';
import { loadAround } from './nearbyNights';
import { reflect } from './reflect';
import type { Update, Workspace } from './workspace';

/** A night as it is stored now, among the nights that a change to it can affect. */
interface Located {
  log: NightLog;
  logs: NightLog[];
}

async function locate({ state, storage }: Workspace, night: Night): Promise<Located> {
  const known = findLog(state.recent, night.id);
  const around = known?.night ?? night;
  // The active night carries into no other, so logging a drink needs no read.
  const logs = isActive(known) ? state.recent : await loadAround(storage, around);
  const log = findLog(logs, night.id);
  refuseUnless(log, 'no_longer_there');
  return { log, logs };
}

function storedDrink({ log }: Located, drinkId: string): Drink {
  const drink = log.drinks.find(({ id }) => id === drinkId);
  refuseUnless(drink, 'no_longer_there');
  return drink;
}

/** What else one change to a drink stores with it. */
interface SideEffects {
  presets?: DrinkPreset[];
  profile?: Profile;
}

async function commit(
  { state, storage, nowMs }: Workspace,
  { log, logs }: Located,
  change: DrinkChange,
  { presets = state.presets, profile }: SideEffects = {},
): Update {
  const edited = applyChange(log, change, nowMs);
  const corrected = correctedPeaks(withReplaced(logs, [edited]), log.night.startAt);
  const changed = findLog(corrected, log.night.id) ? corrected : [edited, ...corrected];
  const absentFrom = (list: DrinkPreset[]) => (preset: DrinkPreset) =>
    !list.some(({ id }) => id === preset.id);

  await storage.remove(
    {
      drinks: change.before && !change.after ? [change.before.id] : [],
      presets: state.presets.filter(absentFrom(presets)).map(({ id }) => id),
    },
    {
      profile,
      nights: changed.map(({ night }) => night),
      drinks: change.after ? [change.after] : [],
      presets: presets.filter((preset) => !state.presets.includes(preset)),
    },
  );
  const newPresetId = presets.find(absentFrom(state.presets))?.id ?? null;
  return {
    ...reflect(state, changed),
    presets,
    profile: profile ?? state.profile,
    undoable: { ...change, night: edited.night, newPresetId, clockMs: state.clockMs },
  };
}

/** A typed drink becomes a recent one. A tapped drink that already is one moves to the front. */
function presetsAfter(work: Workspace, drink: Drink, typed: boolean): DrinkPreset[] {
  const { presets } = work.state;
  const { name, volumeMl, abvPct } = drink;
  const known = findPreset(presets, drink);
  if (!known && !typed) return presets;
  const lastUsedAt = stampAfter(presets[0]?.lastUsedAt, work.nowMs);
  return withNewest(presets, { id: work.newId(), name, volumeMl, abvPct, ...known, lastUsedAt });
}

function profileAfter({ state, nowMs }: Workspace, typedIn?: VolumeUnit): Profile | undefined {
  if (!state.profile || !typedIn || typedIn === state.profile.volumeUnit) return undefined;
  return { ...state.profile, volumeUnit: typedIn, updatedAt: toIso(nowMs) };
}

/** `typedIn` is given for a drink from the form, and is the unit that the form remembers. */
export async function addDrink(
  work: Workspace,
  night: Night,
  entry: DrinkEntry,
  typedIn?: VolumeUnit,
): Update {
  const located = await locate(work, night);
  const after = makeDrink(located.log.night, entry, { id: work.newId() }, work.nowMs);
  const presets = presetsAfter(work, after, typedIn !== undefined);
  const profile = profileAfter(work, typedIn);
  return commit(work, located, { before: null, after }, { presets, profile });
}

export async function editDrink(
  work: Workspace,
  night: Night,
  drinkId: string,
  entry: DrinkEntry,
  typedIn?: VolumeUnit,
): Update {
  const located = await locate(work, night);
  const before = storedDrink(located, drinkId);
  const after = makeDrink(located.log.night, entry, before, work.nowMs);
  return commit(work, located, { before, after }, { profile: profileAfter(work, typedIn) });
}

export async function deleteDrink(work: Workspace, night: Night, drinkId: string): Update {
  const located = await locate(work, night);
  return commit(work, located, { before: storedDrink(located, drinkId), after: null });
}

export async function undo(work: Workspace): Update {
  refuseUnless(work.state.undoable, 'no_longer_there');
  const { night, before, after, newPresetId } = work.state.undoable;
  const presets = work.state.presets.filter(({ id }) => id !== newPresetId);
  const located = await locate(work, night);
  const next = await commit(work, located, { before: after, after: before }, { presets });
  return { ...next, undoable: null };
}

export async function removePreset({ state, storage }: Workspace, presetId: string): Update {
  await storage.remove({ presets: [presetId] });
  return { presets: state.presets.filter(({ id }) => id !== presetId) };
}
