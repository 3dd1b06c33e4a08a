import type { Drink, DrinkPreset, EndedNight, Night, Profile } from '@/types/records';
import { createSession } from './session';
import type {
  Connection,
  DatabaseFile,
  NightRange,
  RecordIds,
  Records,
  SqlValue,
  Storage,
} from './types';

type ProfileRow = Omit<Profile, 'clock24'> & { clock24: number };
type NightRow = Omit<EndedNight, 'status'> & { status: Night['status'] };

const LIST_TABLES = ['nights', 'drinks', 'presets'] as const;
const IN_RANGE = 'startAt >= ? AND startAt < ? ORDER BY startAt DESC LIMIT ?';

/** '' sorts before every time and '~' after; a limit of −1 is none. */
function rangeParams({ from = '', before = '~', newest = -1 }: NightRange): SqlValue[] {
  return [from, before, newest];
}

function toNight(row: NightRow): Night {
  if (row.status === 'ended') return { ...row, status: 'ended' };
  const { endedAt, peakBacPct, weightKg, sex, eliminationRatePctPerH, autoEndNotice, ...planned } =
    row;
  return { ...planned, status: 'active' };
}

/** Not INSERT OR REPLACE, which would delete a night and cascade to its drinks. */
async function upsert(db: Connection, table: string, row: object): Promise<void> {
  const columns = Object.keys(row);
  const updates = columns
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  await db.runAsync(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO UPDATE SET ${updates.join()}`,
    Object.values(row),
  );
}

async function write(db: Connection, ids: RecordIds, records: Records): Promise<void> {
  await db.execAsync('BEGIN IMMEDIATE');
  if (records.profile) {
    await upsert(db, 'profile', { ...records.profile, clock24: Number(records.profile.clock24) });
  }
  for (const table of LIST_TABLES) {
    for (const id of ids[table] ?? []) await db.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);
    for (const row of records[table] ?? []) await upsert(db, table, row);
  }
  await db.execAsync('COMMIT');
}

export function createSqliteStorage(file: DatabaseFile): Storage {
  const { use: withDatabase, deleteFile } = createSession(file);

  return {
    load: () =>
      withDatabase(async (db) => {
        const [profile] = await db.getAllAsync<ProfileRow>('SELECT * FROM profile', []);
        return {
          profile: profile ? { ...profile, clock24: profile.clock24 === 1 } : null,
          presets: await db.getAllAsync<DrinkPreset>(
            'SELECT * FROM presets ORDER BY lastUsedAt DESC',
            [],
          ),
          notices: await db.getAllAsync<EndedNight>(
            "SELECT * FROM nights WHERE autoEndNotice = 'pending' ORDER BY startAt",
            [],
          ),
        };
      }),

    loadLogs: (range) =>
      withDatabase(async (db) => {
        const params = rangeParams(range);
        const rows = await db.getAllAsync<NightRow>(
          `SELECT * FROM nights WHERE ${IN_RANGE}`,
          params,
        );
        const drinks = await db.getAllAsync<Drink>(
          `SELECT * FROM drinks WHERE nightId IN (SELECT id FROM nights WHERE ${IN_RANGE})
           ORDER BY consumedAt DESC, createdAt DESC`,
          params,
        );
        return rows.reverse().map((row) => ({
          night: toNight(row),
          drinks: drinks.filter(({ nightId }) => nightId === row.id),
        }));
      }),

    loadSummaries: (range) =>
      withDatabase(async (db) => {
        const rows = await db.getAllAsync<EndedNight & { drinkCount: number }>(
          `SELECT *, (SELECT count(*) FROM drinks WHERE nightId = nights.id) AS drinkCount
           FROM nights WHERE status = 'ended' AND ${IN_RANGE}`,
          rangeParams(range),
        );
        return rows.map(({ drinkCount, ...night }) => ({ night, drinkCount }));
      }),

    save: (records) => withDatabase((db) => write(db, {}, records)),

    remove: (ids, alsoSave = {}) => withDatabase((db) => write(db, ids, alsoSave)),

    wipe: () =>
      withDatabase(async (db) => {
        await db.execAsync('BEGIN IMMEDIATE');
        for (const table of ['drinks', 'nights', 'presets', 'profile']) {
          await db.execAsync(`DELETE FROM ${table}`);
        }
        await db.execAsync('COMMIT');
        // The rows are gone and overwritten by now. VACUUM only shrinks the file, so it may fail.
        await db.execAsync('VACUUM').catch(() => undefined);
      }),

    discard: deleteFile,
  };
}
