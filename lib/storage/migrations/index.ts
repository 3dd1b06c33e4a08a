import { correctedVerdicts } from '@/lib/night/verdict';
import { tablesOn } from '../sqliteTables';
import { StorageError, type Connection } from '../types';
import { SCHEMA_1 } from './schema1';
import { SCHEMA_2 } from './schema2';

/**
 * Entry n takes the schema from version n to n + 1. A released entry never changes: add another,
 * and a frozen dump of the new version to the tests. Columns are named as in types/records.ts.
 */
export const MIGRATIONS: readonly string[] = [SCHEMA_1, SCHEMA_2];

async function pragma(db: Connection, name: string): Promise<unknown[]> {
  const rows = await db.query<object>(`PRAGMA ${name}`);
  return rows.flatMap(Object.values);
}

/** One transaction: the file ends up current, or stays as it was once the connection is closed. */
export async function migrate(db: Connection, migrations = MIGRATIONS): Promise<void> {
  const version = Number(await pragma(db, 'user_version'));
  if (version > migrations.length) throw new StorageError('newer_version');
  if (version === migrations.length) return;

  // Rebuilding a damaged table would make its losses look like the truth.
  if (String(await pragma(db, 'integrity_check')) !== 'ok') throw new StorageError();
  // With foreign keys on, dropping `nights` erases every drink. No transaction can switch them.
  await db.execute('PRAGMA foreign_keys = OFF');
  await db.execute('BEGIN IMMEDIATE');
  for (const statement of migrations.slice(version).join('').trim().split(/;\n/)) {
    await db.execute(statement);
  }

  // Derived values come last and from today's rules, so that no migration depends on them.
  const tables = tablesOn(db);
  await tables.save({ nights: correctedVerdicts(await tables.loadLogs({}), -Infinity) });
  if ((await pragma(db, 'foreign_key_check')).length > 0) throw new StorageError();
  await db.execute(`PRAGMA user_version = ${migrations.length}`);
  await db.execute('COMMIT');
}
