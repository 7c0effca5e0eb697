// export() reopens the sql.js connection, which resets these pragmas.
const CONNECTION_PRAGMAS = ['foreign_keys', 'max_page_count', 'query_only'];
const GROWTH_PATTERN = /^\s*(CREATE|INSERT|UPDATE)\b/i;
const SELECT_PATTERN = /^\s*SELECT\b/i;

function assertBindable(value, index) {
  if (value !== null && typeof value !== 'string' && typeof value !== 'number') {
    throw new TypeError(
      `parameters[${index}] must be a string, a number or null, received ${typeof value}`,
    );
  }
}

function executeStatement(database, sql, parameters) {
  parameters.forEach(assertBindable);
  const statement = database.prepare(sql);
  try {
    if (statement.getSQL().trim() !== sql.trim()) {
      throw new Error(`sql must contain one statement, received: ${sql}`);
    }
    statement.bind(parameters);
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

export function createDatabase({ SQL, bytes, onChange }) {
  let database = null;
  let isFull = false;

  function execute(sql, parameters = []) {
    if (isFull && GROWTH_PATTERN.test(sql)) {
      throw new Error('database or disk is full');
    }
    const rows = executeStatement(database, sql, parameters);
    if (!SELECT_PATTERN.test(sql)) {
      onChange?.();
    }
    return rows;
  }

  /** A repeated call acts as a relaunch: committed data remains and pragmas are reset. */
  function openDatabase() {
    const committedBytes = exportDatabase();
    database?.close();
    // sql.js writes into the array that it receives, so the caller's bytes are copied.
    database = new SQL.Database(committedBytes && new Uint8Array(committedBytes));
    return { execute };
  }

  /** Returns the bytes of the database file. Throws while a write transaction is open. */
  function exportDatabase() {
    if (database === null) {
      return bytes;
    }
    const restoreStatements = CONNECTION_PRAGMAS.map(name => {
      const [row] = executeStatement(database, `PRAGMA ${name}`, []);
      return `PRAGMA ${name} = ${row[name]}`;
    });
    const exportedBytes = database.export();
    restoreStatements.forEach(sql => database.run(sql));
    return exportedBytes;
  }

  /** While full, each statement that could grow the file fails with SQLite's message. */
  function setDatabaseFull(value) {
    isFull = value;
  }

  return { openDatabase, exportDatabase, setDatabaseFull };
}
