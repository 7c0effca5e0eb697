import { createBackup } from '../src/backup/createBackup';
import { readBackupText } from '../src/backup/readBackupFile';
import { restoreBackup } from '../src/backup/restoreBackup';
import { buildTimestamps } from './records';

export function buildBackupNote(overrides) {
  return {
    id: 'note-1',
    ...buildTimestamps('2026-03-02T09:00:00.000Z'),
    habitId: 'delays',
    title: 'Timetable',
    body: 'Give it a full term.',
    ...overrides,
  };
}

/** Returns a version 1 backup with the default preferences and only the given `records`. */
export function buildBackup({ records, ...overrides } = {}) {
  return {
    format: 'understory-backup',
    version: 1,
    createdAt: '2026-03-09T12:00:00.000Z',
    preferences: {
      appearance: 'system',
      reminders: { enabled: false, frequency: 'daily', timeOfDay: '08:00' },
    },
    records: {
      notes: [],
      noteDrafts: [],
      challenges: [],
      gameRounds: [],
      groupGames: [],
      sortTopics: [],
      sortSessions: [],
      maps: [],
      ...records,
    },
    ...overrides,
  };
}

/** Saves a backup of `sourceApp` as text, and restores that text into `targetApp`. */
export async function transferBackup(sourceApp, targetApp) {
  const { backup, problem } = await readBackupText(JSON.stringify(createBackup(sourceApp)));
  if (problem) {
    throw new Error(`readBackupText refused the backup: ${JSON.stringify(problem)}`);
  }
  restoreBackup(targetApp, backup);
}

/** Returns the rows of every table, keyed by table name. */
export function dumpDatabase(database) {
  const tables = database.execute("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.execute(`SELECT * FROM ${name} ORDER BY rowid`)]),
  );
}
