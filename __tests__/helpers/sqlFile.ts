import initSqlJs from 'sql.js';

const engine = initSqlJs();

/** A real SQLite file on sql.js, behind the part of expo-sqlite's API that the app uses. */
export async function createSqlFile(bytes?) {
  const { Database } = await engine;
  let db = new Database(bytes);
  let open = false;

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
    await Promise.resolve();
    if (!open) throw new Error('The connection is closed');
    file.statements.push(sql);
    if (file.failWhen?.(sql, file.statements.length - 1)) throw new Error('Injected failure');
    return run(sql, params);
  };

  const file = {
    statements: [],
    /** Set to `(sql, index) => boolean` to make statements fail. */
    failWhen: null,
    query,
    exec: (sql) => db.exec(sql),
    bytes: () => db.export(),
    rows: () =>
      Object.fromEntries(
        ['profile', 'nights', 'drinks', 'presets'].map((table) => [
          table,
          query(`SELECT * FROM ${table} ORDER BY id`),
        ]),
      ),
    async open() {
      open = true;
      return {
        execAsync: traced((sql) => void db.exec(sql)),
        runAsync: traced((sql, params) => db.run(sql, params)),
        getAllAsync: traced(query),
        async closeAsync() {
          open = false;
          // Closing sql.js would delete its file, so do what closing does to a real connection.
          db.exec('SAVEPOINT closing; ROLLBACK');
          db.exec('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = OFF; PRAGMA query_only = OFF');
        },
      };
    },
    async delete() {
      if (open) throw new Error('Phones refuse to delete an open database');
      db = new Database();
    },
  };
  return file;
}
