import { migrate } from './migrations';
import { createQueue } from './queue';
import { StorageError, type Connection, type DatabaseFile } from './types';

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

function asStorageError(error: unknown): never {
  throw error instanceof StorageError ? error : new StorageError('unreadable', error);
}

/** Marks what SQLite itself throws, so that a bug in the code around it is not mistaken for that. */
function withStorageErrors(db: Connection): Connection {
  return {
    execAsync: (sql) => db.execAsync(sql).catch(asStorageError),
    runAsync: (sql, params) => db.runAsync(sql, params).catch(asStorageError),
    getAllAsync: <Row>(...query: Parameters<Connection['getAllAsync']>) =>
      db.getAllAsync<Row>(...query).catch(asStorageError),
    closeAsync: () => db.closeAsync().catch(asStorageError),
  };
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
            connection = withStorageErrors(await file.open().catch(asStorageError));
            await connection.execAsync(PRAGMAS);
            await migrate(connection);
            await connection.execAsync('PRAGMA foreign_keys = ON');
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
