import initSqlJs from 'sql.js';

const engine = initSqlJs();
const ON_CLOSING = ['ROLLBACK', 'PRAGMA foreign_keys = OFF', 'PRAGMA query_only = OFF'];

/** A real SQLite file on sql.js, behind the part of expo-sqlite's API that the app uses. */
export async function createSqlFile(bytes?) {
  const { Database } = await engine;
  let db = new Database(bytes && Uint8Array.from(bytes));
  let open = false;
  let given = bytes;
  let stalled;

  /** sql.js exports through SQLite. What that cannot read, it cannot have changed either. */
  function snapshot() {
    try {
      return db.export();
    } catch (error) {
      if (!given) throw error;
      return Uint8Array.from(given);
    }
  }

  function query(sql, params = []) {
    const statement = db.prepare(sql, params);
    const rows = [];
    try {
      while (statement.step()) rows.push(statement.getAsObject());
    } finally {
      statement.free();
    }
    return rows;
  }

  const traced = (run) => async (sql, params) => {
    // Yields as a real call does, so that overlapping callers could interleave.
    await stalled;
    if (!open) throw new Error('The connection is closed');
    file.statements.push(sql);
    if (file.failWhen?.(sql, file.statements.length - 1)) throw new Error('Injected failure');
    return run(sql, params);
  };

  const file = {
    statements: [],
    /** The last hundred. */
    rowsRead: [],
    /** Set to `(sql, index) => boolean` to make statements fail. */
    failWhen: null,
    /** Holds every statement until the function that it returns is called. */
    stall() {
      let resume;
      stalled = new Promise((resolve) => (resume = resolve));
      return resume;
    },
    query,
    /** Gives back the memory, for tests that make thousands. */
    dispose: () => db.close(),
    exec: (sql) => db.exec(sql),
    bytes: snapshot,
    rows: () =>
      Object.fromEntries(
        ['profile', 'nights', 'drinks', 'presets'].map((table) => [
          table,
          query(`SELECT * FROM ${table} ORDER BY id`),
        ]),
      ),
    async open() {
      open = true;
      let unfinalized = 0;
      return {
        execAsync: traced((sql) => void db.exec(sql)),
        async prepareAsync(sql) {
          unfinalized++;
          return {
            async executeAsync(params) {
              const rows = await traced(query)(sql, params);
              file.rowsRead = [...file.rowsRead, ...rows].slice(-100);
              return { getAllAsync: async () => rows };
            },
            finalizeAsync: async () => void unfinalized--,
          };
        },
        async closeAsync() {
          if (unfinalized > 0) throw new Error('SQLite does not close under a prepared statement');
          open = false;
          // Closing sql.js would delete its file, so this does what closing does.
          for (const sql of ON_CLOSING) await (async () => db.exec(sql))().catch(() => {});
        },
      };
    },
    async delete() {
      if (open) throw new Error('Phones refuse to delete an open database');
      db.close();
      db = new Database();
      given = undefined;
    },
  };
  return file;
}
