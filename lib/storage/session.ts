import { MIGRATIONS } from './migrations';
import { createQueue } from './queue';
import { OpenError, type Connection, type DatabaseFile } from './types';

type Work<Result> = (db: Connection) => Promise<Result>;

/**
 * One connection behind one queue. expo-sqlite's own transaction helpers let other statements in,
 * which can store half of a write.
 */
export interface Session {
  use<Result>(work: Work<Result>): Promise<Result>;
  deleteFile(): Promise<void>;
}

// The default rollback journal stays: with WAL, deleted text remains readable on disk.
const PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA synchronous = EXTRA;';

async function prepare(db: Connection): Promise<void> {
  await db.execAsync(PRAGMAS);
  const [{ user_version: version }] = await db.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (version > MIGRATIONS.length) throw new OpenError('newer_version');
  for (let from = version; from < MIGRATIONS.length; from++) {
    await db.execAsync(`BEGIN; ${MIGRATIONS[from]} PRAGMA user_version = ${from + 1}; COMMIT;`);
  }
}

export function createSession(file: DatabaseFile): Session {
  const enqueue = createQueue();
  let connection: Connection | null = null;

  async function close(): Promise<void> {
    const open = connection;
    connection = null;
    await open?.closeAsync();
  }

  return {
    use: (work) =>
      enqueue(async () => {
        try {
          if (!connection) {
            connection = await file.open();
            await prepare(connection);
          }
          return await work(connection);
        } catch (error) {
          // Closing rolls back whatever was begun, in any state. The next call opens afresh.
          await close();
          throw error;
        }
      }),
    deleteFile: () =>
      enqueue(async () => {
        await close();
        await file.delete();
      }),
  };
}
