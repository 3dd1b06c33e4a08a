import { createQueue, type Queue } from './queue';
import {
  asStorageError,
  type Connection,
  type Database,
  type SqlValue,
  type Statement,
} from './types';

/**
 * Prepares each statement once, which halves a tap's calls to SQLite. It also marks what SQLite
 * itself throws, so that a bug in the code around it is not mistaken for that.
 */
export function connectTo(db: Database): Connection {
  // A statement has one cursor, so its uses take turns.
  const prepared = new Map<string, { statement: Promise<Statement>; enqueue: Queue }>();

  function withStatement<Result>(
    sql: string,
    work: (statement: Statement) => Promise<Result>,
  ): Promise<Result> {
    const entry = prepared.get(sql) ?? { statement: db.prepareAsync(sql), enqueue: createQueue() };
    prepared.set(sql, entry);
    return entry.enqueue(() => entry.statement.then(work)).catch(asStorageError);
  }

  async function close(): Promise<void> {
    // Finalizing repeats a statement's last error, which has been reported.
    await Promise.allSettled(
      [...prepared.keys()].map((sql) =>
        withStatement(sql, (statement) => statement.finalizeAsync()),
      ),
    );
    await db.closeAsync().catch(asStorageError);
  }

  return {
    execute: (sql) => db.execAsync(sql).catch(asStorageError),
    run: (sql, params) => withStatement(sql, (statement) => statement.executeAsync(params)),
    query: <Row>(sql: string, params: SqlValue[] = []) =>
      withStatement(sql, async (statement) =>
        (await statement.executeAsync<Row>(params)).getAllAsync(),
      ),
    close,
  };
}
