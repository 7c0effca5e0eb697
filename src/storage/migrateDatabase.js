import { CORE_TABLES } from './migrations/001-core';
import { GAME_TABLES } from './migrations/002-game';
import { NOTE_TABLES } from './migrations/003-notes';
import { SORT_TABLES } from './migrations/004-sorts';
import { MAP_TABLES } from './migrations/005-maps';
import { GROUP_GAME_TABLES } from './migrations/006-group-games';

/** The statements at index N raise user_version to N + 1. Never edit a released migration. */
const MIGRATIONS = [
  CORE_TABLES,
  GAME_TABLES,
  NOTE_TABLES,
  SORT_TABLES,
  MAP_TABLES,
  GROUP_GAME_TABLES,
];

export class NewerDatabaseError extends Error {}

export function migrateDatabase(database) {
  const storedVersion = database.getRow('PRAGMA user_version').user_version;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`,
    );
  }
  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version += 1) {
    database.runTransaction(() => {
      MIGRATIONS[version - 1].forEach(statement => database.execute(statement));
      database.execute(`PRAGMA user_version = ${version}`);
    });
  }
}
