import type { Drink, DrinkPreset, EndedNight, Night, Profile } from '@/types/records';
import type { NightRange, RecordIds, Records, Storage } from './types';

export interface MemoryStorage extends Storage {
  /** While true, every write rejects and changes nothing. */
  failWrites: boolean;
}

interface Tables {
  profile: Profile | null;
  nights: Night[];
  drinks: Drink[];
  presets: DrinkPreset[];
}

const EMPTY: Tables = { profile: null, nights: [], drinks: [], presets: [] };

function merged<Row extends { id: string }>(
  rows: Row[],
  removed: readonly string[] = [],
  saved: readonly Row[] = [],
): Row[] {
  const replaced = new Set([...removed, ...saved.map(({ id }) => id)]);
  return [...rows.filter(({ id }) => !replaced.has(id)), ...saved];
}

function descending<Row>(rows: Row[], key: (row: Row) => string): Row[] {
  return [...rows].sort((a, b) => (key(a) > key(b) ? -1 : 1));
}

function inRange<N extends Night>(nights: N[], { from = '', before, newest }: NightRange): N[] {
  const matches = nights.filter(({ startAt }) => startAt >= from && (!before || startAt < before));
  return descending(matches, ({ startAt }) => startAt).slice(0, newest);
}

function written(tables: Tables, ids: RecordIds, records: Records): Tables {
  const nights = merged(tables.nights, ids.nights, records.nights);
  const survivors = tables.drinks.filter(({ nightId }) => !ids.nights?.includes(nightId));
  if (nights.filter(({ status }) => status === 'active').length > 1) {
    throw new Error('Only one night may be active');
  }
  if (records.drinks?.some(({ nightId }) => !nights.some(({ id }) => id === nightId))) {
    throw new Error('A drink needs its night');
  }
  return {
    profile: records.profile ?? tables.profile,
    nights,
    drinks: merged(survivors, ids.drinks, records.drinks),
    presets: merged(tables.presets, ids.presets, records.presets),
  };
}

/** The storage contract without a database, for tests. */
export function createMemoryStorage(): MemoryStorage {
  let tables = EMPTY;
  const ended = (): EndedNight[] => tables.nights.filter((night) => night.status === 'ended');
  const drinksOf = (night: Night): Drink[] =>
    descending(
      tables.drinks.filter(({ nightId }) => nightId === night.id),
      (drink) => drink.consumedAt + drink.createdAt,
    );
  const commit = (next: Tables): void => {
    if (storage.failWrites) throw new Error('Writes are set to fail');
    tables = next;
  };

  const storage: MemoryStorage = {
    failWrites: false,
    load: async () => ({
      profile: tables.profile,
      presets: descending(tables.presets, ({ lastUsedAt }) => lastUsedAt),
      notices: inRange(ended(), {})
        .filter(({ autoEndNotice }) => autoEndNotice === 'pending')
        .reverse(),
    }),
    loadLogs: async (range) =>
      inRange(tables.nights, range)
        .reverse()
        .map((night) => ({ night, drinks: drinksOf(night) })),
    loadSummaries: async (range) =>
      inRange(ended(), range).map((night) => ({ night, drinkCount: drinksOf(night).length })),
    save: async (records) => commit(written(tables, {}, records)),
    remove: async (ids, alsoSave = {}) => commit(written(tables, ids, alsoSave)),
    wipe: async () => commit(EMPTY),
    discard: async () => commit(EMPTY),
  };
  return storage;
}
