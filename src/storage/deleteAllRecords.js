/** Empties every table but `habits`. The names come from the schema, so new tables are included. */
export function deleteAllRecords(database) {
  const tables = database.execute(
    `SELECT name FROM sqlite_schema
     WHERE type = 'table' AND name <> 'habits' AND name NOT GLOB 'sqlite_*'`,
  );
  database.runTransaction(() => {
    // Makes the order of the deletes irrelevant. SQLite turns it off when the transaction ends.
    database.execute('PRAGMA defer_foreign_keys = ON');
    tables.forEach(({ name }) => database.execute(`DELETE FROM ${name}`));
  });
}

/** Rewrites the file without its free pages, which still hold the text of deleted rows. */
export function compactDatabase(database) {
  database.execute('VACUUM');
}
