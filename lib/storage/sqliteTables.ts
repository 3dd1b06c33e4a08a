import { isActive } from '@/lib/night/logs';
import type { Drink, DrinkPreset, NightLog } from '@/types/records';
import { checkAgainstTimes, checkAgainstTotals, checkProfile } from './damage';
import {
  COLUMNS,
  toEndedNight,
  toNight,
  toProfile,
  toSqlValue,
  type NightRow,
  type ProfileRow,
} from './rows';
import type { Connection, NightRange, Tables } from './types';

const LIST_TABLES = ['nights', 'drinks', 'presets'] as const;
const IN_RANGE = 'startAt >= ? AND startAt < ? ORDER BY startAt DESC LIMIT ?';
/** Well within SQLite's limit on a statement's parameters. */
const ROWS_PER_STATEMENT = 200;

/** '' sorts before every time and '~' after; a limit of −1 is none. */
function bounds({ from = '', before = '~', newest = -1 }: NightRange): [string, string, number] {
  return [from, before, newest];
}

async function readLogs(db: Connection, range: NightRange): Promise<NightLog[]> {
  const params = bounds(range);
  const [rows, drinks] = await Promise.all([
    db.query<NightRow>(`SELECT * FROM nights WHERE ${IN_RANGE}`, params),
    db.query<Drink>(
      `SELECT * FROM drinks WHERE nightId IN (SELECT id FROM nights WHERE ${IN_RANGE})
       ORDER BY consumedAt DESC, createdAt DESC`,
      params,
    ),
  ]);
  const logs = rows.reverse().map((row): NightLog => ({ night: toNight(row), drinks: [] }));
  const byId = new Map(logs.map((log) => [log.night.id, log]));
  for (const drink of drinks) byId.get(drink.nightId)?.drinks.push(drink);
  logs.forEach(checkAgainstTotals);
  return logs;
}

/** Not INSERT OR REPLACE, which would delete a night and cascade to its drinks. */
async function upsert(
  db: Connection,
  table: keyof typeof COLUMNS,
  records: readonly object[] = [],
): Promise<void> {
  const columns = COLUMNS[table];
  const blanks = `(${columns.map(() => '?').join()})`;
  const updates = columns
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  for (let first = 0; first < records.length; first += ROWS_PER_STATEMENT) {
    const batch = records.slice(first, first + ROWS_PER_STATEMENT);
    await db.run(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => blanks).join()}
       ON CONFLICT (id) DO UPDATE SET ${updates.join()}`,
      batch.flatMap((record) => columns.map((name) => toSqlValue(Reflect.get(record, name)))),
    );
  }
}

/** The app's SQL. The caller supplies the transaction. */
export function tablesOn(db: Connection): Tables {
  return {
    async load() {
      const [[row], presets, [latest]] = await Promise.all([
        db.query<ProfileRow>('SELECT * FROM profile'),
        db.query<DrinkPreset>('SELECT * FROM presets ORDER BY lastUsedAt DESC'),
        readLogs(db, { newest: 1 }),
      ]);
      const profile = row ? toProfile(row) : null;
      checkProfile(profile, Boolean(latest));
      return { profile, presets, active: isActive(latest) ? latest : null };
    },

    async loadNight(id) {
      const [row] = await db.query<NightRow>('SELECT * FROM nights WHERE id = ?', [id]);
      return row && toNight(row);
    },

    async loadLogs(range) {
      const logs = await readLogs(db, range);
      const [from, before] = bounds(range);
      const cutShort = logs.length === range.newest;
      await checkAgainstTimes(db, logs, cutShort ? logs[0].night.startAt : from, before);
      return logs;
    },

    async loadEndedNights(range) {
      const sql = `SELECT * FROM nights WHERE status = 'ended' AND ${IN_RANGE}`;
      return (await db.query<NightRow>(sql, bounds(range))).map(toEndedNight);
    },

    async loadNotices() {
      const sql = "SELECT * FROM nights WHERE autoEndNotice = 'pending' ORDER BY startAt";
      return (await db.query<NightRow>(sql)).map(toEndedNight);
    },

    async save(records) {
      await upsert(db, 'profile', records.profile && [records.profile]);
      for (const table of LIST_TABLES) await upsert(db, table, records[table]);
    },

    async remove(ids) {
      for (const table of LIST_TABLES) {
        for (const id of ids[table] ?? []) {
          await db.run(`DELETE FROM ${table} WHERE id = ?`, [id]);
        }
      }
    },
  };
}
