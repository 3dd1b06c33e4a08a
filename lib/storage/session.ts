import { connectTo } from './connection';
import { migrate } from './migrations';
import { createQueue } from './queue';
import { asStorageError, type Connection, type DatabaseFile } from './types';

/**
 * One connection behind one queue. expo-sqlite's own transaction helpers let other statements in,
 * which can store half of a write.
 */
export interface Session {
  use<Result>(work: (db: Connection) => Promise<Result>): Promise<Result>;
  deleteFile(): Promise<void>;
}

// The default rollback journal stays: with WAL, deleted text remains readable on disk.
// On iOS a commit reaches the disk only with `fullfsync`.
const PRAGMAS = 'PRAGMA secure_delete = ON; PRAGMA synchronous = EXTRA; PRAGMA fullfsync = ON';

export function createSession(file: DatabaseFile): Session {
  const enqueue = createQueue();
  let connection: Connection | null = null;

  async function close(): Promise<void> {
    const open = connection;
    connection = null;
    await open?.close();
  }

  return {
    use: (work) =>
      enqueue(async () => {
        try {
          if (!connection) {
            connection = connectTo(await file.open().catch(asStorageError));
            await connection.execute(PRAGMAS);
            await migrate(connection);
            await connection.execute('PRAGMA foreign_keys = ON');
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
        await file.delete().catch(asStorageError);
      }),
  };
}
