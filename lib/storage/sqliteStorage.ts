import { createSession } from './session';
import { tablesOn } from './sqliteTables';
import type { DatabaseFile, Storage } from './types';

const OVERWRITE_ROWS = `
  BEGIN IMMEDIATE;
  DELETE FROM drinks; DELETE FROM nights; DELETE FROM presets; DELETE FROM profile;
  COMMIT;`;

export function createSqliteStorage(file: DatabaseFile): Storage {
  const { use: withDatabase, deleteFile } = createSession(file);

  const transaction: Storage['transaction'] = (work) =>
    withDatabase(async (db) => {
      await db.execute('BEGIN IMMEDIATE');
      await work(tablesOn(db));
      await db.execute('COMMIT');
    });

  return {
    transaction,
    load: () => withDatabase((db) => tablesOn(db).load()),
    loadNight: (id) => withDatabase((db) => tablesOn(db).loadNight(id)),
    loadLogs: (range) => withDatabase((db) => tablesOn(db).loadLogs(range)),
    loadEndedNights: (range) => withDatabase((db) => tablesOn(db).loadEndedNights(range)),
    loadNotices: () => withDatabase((db) => tablesOn(db).loadNotices()),
    save: (records) => transaction((tables) => tables.save(records)),
    remove: (ids) => transaction((tables) => tables.remove(ids)),

    async wipe() {
      // Deleting rows overwrites them, which deleting a file does not. A damaged file may refuse
      // that, or hold pages that no table reaches, so the file goes either way.
      await withDatabase((db) => db.execute(OVERWRITE_ROWS)).catch(() => undefined);
      await deleteFile();
    },
  };
}
