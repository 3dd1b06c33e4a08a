import type { Reader } from '@/lib/storage/types';
import type { Drink, DrinkPreset, NightLog, Profile } from '@/types/records';

/** What an action works with. Nothing else changes while it runs. */
export interface ActionContext {
  profile: Profile;
  presets: DrinkPreset[];
  /** The nights that bear on tonight. */
  logs: NightLog[];
  /** For any others. */
  reader: Reader;
  nowMs: number;
  newId: () => string;
}

export interface Snapshot {
  profile?: Profile;
  logs?: NightLog[];
  presets?: DrinkPreset[];
}

export interface DrinkDeed {
  verb: 'added' | 'edited' | 'deleted';
  drink: Drink;
}

/** A change as Undo names it. */
export type Deed = DrinkDeed | { verb: 'removed'; preset: DrinkPreset };

/**
 * What an action returns: the records that it touches, as they are and as they should be. The store
 * writes the difference, and swapping the two undoes it.
 */
export interface Change {
  before: Snapshot;
  after: Snapshot;
  /** Offers Undo. */
  deed?: Deed;
  /** A night for History to open. */
  opensNightId?: string;
}

export function changeOfNight(before: NightLog, after: NightLog): Change {
  return { before: { logs: [before] }, after: { logs: [after] } };
}
