import { migrateDatabase } from './migrateDatabase';

// A search can scan every note. Ten years of records take 14 MB, and the default cache holds 2 MB.
const PAGE_CACHE_KIB = 16000;

/** Adds transactions and change notification to a synchronous SQLite connection. */
export function createDatabase(connection) {
  const listeners = new Set();
  let revision = 0;
  let isInTransaction = false;

  function rollBackTransaction() {
    try {
      connection.execute('ROLLBACK');
    } catch {
      // On a full disk SQLite has already rolled back. The caller needs the original error.
    }
  }

  function commitOperation(operation) {
    connection.execute('BEGIN IMMEDIATE');
    isInTransaction = true;
    try {
      const result = operation();
      connection.execute('COMMIT');
      return result;
    } catch (error) {
      rollBackTransaction();
      throw error;
    } finally {
      isInTransaction = false;
    }
  }

  return {
    execute: (sql, parameters) => connection.execute(sql, parameters),
    getRow: (sql, parameters) => connection.execute(sql, parameters)[0] ?? null,

    /** Runs a synchronous operation atomically. A nested call joins the outer transaction. */
    runTransaction(operation) {
      if (isInTransaction) {
        return operation();
      }
      const result = commitOperation(operation);
      revision += 1;
      listeners.forEach(listener => listener());
      return result;
    },

    /** Runs many reads under one file lock. Outside a transaction each statement takes its own. */
    runReadTransaction(operation) {
      connection.execute('BEGIN');
      try {
        return operation();
      } finally {
        rollBackTransaction();
      }
    },

    getRevision: () => revision,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function openMigratedDatabase(services) {
  const database = createDatabase(services.openDatabase());
  // SQLite disables foreign keys on every new connection.
  database.execute('PRAGMA foreign_keys = ON');
  // Android 12 and earlier give SQLite no directory for temporary files.
  database.execute('PRAGMA temp_store = MEMORY');
  // SQLite reads a negative cache_size as KiB.
  database.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  migrateDatabase(database);
  return database;
}
