import { createTestApp } from '../../test/createTestApp';
import { buildChallenge, buildGameRound } from '../../test/records';
import { saveChallenge } from './challenges';
import { openMigratedDatabase } from './database';
import { saveGameRound } from './gameRounds';
import { NewerDatabaseError } from './migrateDatabase';
import { saveNote } from './notes';
import { countRows } from './rows';

test('rolls back every write of a transaction that throws', async () => {
  const { database } = await createTestApp();

  expect(() =>
    database.runTransaction(() => {
      saveChallenge(database, buildChallenge());
      throw new Error('interrupted');
    }),
  ).toThrow('interrupted');

  expect(countRows(database, 'challenges')).toBe(0);
});

test('notifies a subscriber once for nested transactions', async () => {
  const { database } = await createTestApp();
  const listener = jest.fn();
  database.subscribe(listener);

  database.runTransaction(() => {
    saveChallenge(database, buildChallenge());
    saveGameRound(database, buildGameRound());
  });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a full disk instead of the failed rollback', async () => {
  const { database } = await createTestApp();
  database.execute('PRAGMA max_page_count = 1');

  expect(() =>
    saveNote(database, { id: 'note-1', habitId: 'delays', title: '', body: 'a'.repeat(10_000) }),
  ).toThrow('database or disk is full');
});

test('enforces foreign keys', async () => {
  const { database } = await createTestApp();

  expect(() => saveGameRound(database, buildGameRound({ habitId: 'unknown' }))).toThrow(
    'FOREIGN KEY',
  );
});

test('leaves a database from a newer release untouched', async () => {
  const { database, services } = await createTestApp({ fixture: 'single' });
  database.execute('PRAGMA user_version = 999');
  const originalBytes = services.exportDatabase();

  expect(() => openMigratedDatabase(services)).toThrow(NewerDatabaseError);

  expect(Buffer.compare(services.exportDatabase(), originalBytes)).toBe(0);
});
