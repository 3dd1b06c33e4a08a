import { activeLog } from '@/lib/night/logs';
import type { Drink, DrinkPreset, EndedNight, Night, Profile } from '@/types/records';
import { StorageError, type NightRange, type RecordIds, type Records, type Storage } from './types';

export interface MemoryStorage extends Storage {
  /** While true, every write rejects and changes nothing. */
  failWrites: boolean;
}

interface Contents {
  profile: Profile | null;
  nights: Night[];
  drinks: Drink[];
  presets: DrinkPreset[];
}

const EMPTY: Contents = { profile: null, nights: [], drinks: [], presets: [] };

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

function written(contents: Contents, ids: RecordIds, records: Records): Contents {
  const nights = merged(contents.nights, ids.nights, records.nights);
  const survivors = contents.drinks.filter(({ nightId }) => !ids.nights?.includes(nightId));
  const twoActive = nights.filter(({ status }) => status === 'active').length > 1;
  const orphaned = records.drinks?.some(({ nightId }) => !nights.some(({ id }) => id === nightId));
  if (twoActive || orphaned) throw new StorageError();
  return {
    profile: records.profile ?? contents.profile,
    nights,
    drinks: merged(survivors, ids.drinks, records.drinks),
    presets: merged(contents.presets, ids.presets, records.presets),
  };
}

/** The storage contract without a database, for tests. */
export function createMemoryStorage(): MemoryStorage {
  let contents = EMPTY;
  const ended = (): EndedNight[] => contents.nights.filter((night) => night.status === 'ended');
  const drinksOf = (night: Night): Drink[] =>
    descending(
      contents.drinks.filter(({ nightId }) => nightId === night.id),
      (drink) => drink.consumedAt + drink.createdAt,
    );
  const commit = (next: Contents): void => {
    if (storage.failWrites) throw new StorageError();
    contents = next;
  };

  const storage: MemoryStorage = {
    failWrites: false,
    load: async () => ({
      profile: contents.profile,
      presets: descending(contents.presets, ({ lastUsedAt }) => lastUsedAt),
      active: activeLog(await storage.loadLogs({ newest: 1 })) ?? null,
    }),
    loadNight: async (id) => contents.nights.find((night) => night.id === id),
    loadLogs: async (range) =>
      inRange(contents.nights, range)
        .reverse()
        .map((night) => ({ night, drinks: drinksOf(night) })),
    loadEndedNights: async (range) => inRange(ended(), range),
    loadNotices: async () =>
      inRange(ended(), {})
        .filter(({ autoEndNotice }) => autoEndNotice === 'pending')
        .reverse(),
    save: async (records) => commit(written(contents, {}, records)),
    remove: async (ids) => commit(written(contents, ids, {})),
    wipe: async () => commit(EMPTY),
    async transaction(work) {
      const before = contents;
      try {
        await work(storage);
      } catch (error) {
        contents = before;
        throw error;
      }
    },
  };
  return storage;
}
