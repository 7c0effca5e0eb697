import { resetUserData } from '../src/actions/resetUserData';
import { restoreBackup } from '../src/backup/restoreBackup';
import { addChallenges, deleteChallenge, saveChallenge } from '../src/storage/challenges';
import { createDatabase } from '../src/storage/database';
import { deleteDraft, saveDraft } from '../src/storage/drafts';
import { deleteGameRound, saveGameRound } from '../src/storage/gameRounds';
import { deleteGroupGame, saveGroupGame } from '../src/storage/groupGames';
import { deleteMap, saveMap } from '../src/storage/maps';
import { migrateDatabase } from '../src/storage/migrateDatabase';
import { deleteNote, saveNoteOrDraft } from '../src/storage/notes';
import { createSettings } from '../src/storage/settings';
import { deleteSortSession, saveSortPlacement } from '../src/storage/sortSessions';
import { deleteSortTopic, saveSortTopic } from '../src/storage/sortTopics';
import { dumpDatabase } from './backups';
import { createTestApp, relaunchTestApp } from './createTestApp';
import { createTestServices } from './createTestServices';
import backup from './fixtures/backup-v1.json';
import { buildGroupGame } from './groupGameRecords';
import { buildMap } from './mapRecords';
import { buildNote } from './noteRecords';
import { buildChallenge, buildGameRound } from './records';

jest.mock('react-native-uuid', () => ({ v4: () => 'generated-id' }));

const INJECTED_ERROR = new Error('disk I/O error');
const TOPIC = { id: 'topic-0', title: 'Meetings', leftLabel: 'Often', rightLabel: 'Rarely' };
const PLACEMENT = { leftHabitIds: ['delays'], rightHabitIds: ['leverage'] };

const WRITES = {
  'saving a challenge': ({ database }) =>
    saveChallenge(database, buildChallenge({ id: 'challenge-0' })),
  'adding a pasted list': ({ database }) =>
    addChallenges(database, {
      context: 'custom',
      texts: ['The first challenge', 'The second challenge'],
    }),
  'saving a round': ({ database }) => saveGameRound(database, buildGameRound()),
  'saving a note': ({ database }) => saveNoteOrDraft(database, buildNote({ id: 'note-0' })),
  'saving a draft': ({ database }) => saveDraft(database, { id: 'map:new', value: {} }),
  'saving a topic': ({ database }) => saveSortTopic(database, TOPIC),
  'saving a sort': ({ database }) =>
    saveSortPlacement(database, TOPIC, { ...PLACEMENT, newSessionId: 'second' }),
  'saving a map': ({ database }) => saveMap(database, buildMap({ id: 'map-0' })),
  'saving a group game': ({ database }) =>
    saveGroupGame(database, buildGroupGame({ id: 'game-0' })),
  'deleting a challenge': ({ database }) => deleteChallenge(database, 'challenge-0'),
  'deleting a round': ({ database }) => deleteGameRound(database, 'round-0'),
  'deleting a note': ({ database }) => deleteNote(database, 'note-0'),
  'deleting a draft': ({ database }) => deleteDraft(database, 'note:note-0'),
  'deleting a topic': ({ database }) => deleteSortTopic(database, 'topic-0'),
  'deleting a sort': ({ database }) => deleteSortSession(database, 'assessment-0'),
  'deleting a map': ({ database }) => deleteMap(database, 'map-0'),
  'deleting a group game': ({ database }) => deleteGroupGame(database, 'game-0'),
  'restoring a backup': app => restoreBackup(app, backup),
  resetting: resetUserData,
};

/** Returns a database file in which each parent record has children. */
async function createDatabaseBytes() {
  const { database, services } = await createTestApp({ fixture: 'single' });
  saveGameRound(database, buildGameRound({ id: 'custom-round', challengeId: 'challenge-0' }));
  saveNoteOrDraft(database, buildNote({ id: 'note-0', body: '' }));
  saveSortPlacement(database, TOPIC, PLACEMENT);
  return services.exportDatabase();
}

/** Runs `write` with its statement at `failureIndex` failing, then reads the data after a relaunch. */
async function runWrite(write, databaseBytes, failureIndex) {
  const services = await createTestServices({ fixture: null, databaseBytes });
  const connection = services.openDatabase();
  connection.execute('PRAGMA foreign_keys = ON');
  let statementCount = 0;
  const database = createDatabase({
    execute(sql, parameters) {
      statementCount += 1;
      if (statementCount - 1 === failureIndex) {
        throw INJECTED_ERROR;
      }
      return connection.execute(sql, parameters);
    },
  });

  let error = null;
  try {
    await write({ services, database, settings: createSettings(services.keyValueStore) });
  } catch (writeError) {
    error = writeError;
  }
  const data = dumpDatabase((await relaunchTestApp(services)).database);
  return { statementCount, error, data };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
});

test.each(Object.entries(WRITES))(
  '%s is whole or absent whichever statement fails',
  async (_name, write) => {
    const databaseBytes = await createDatabaseBytes();
    const before = await runWrite(() => {}, databaseBytes);
    const after = await runWrite(write, databaseBytes);
    expect(after.data).not.toEqual(before.data);

    for (let failureIndex = 0; failureIndex < after.statementCount; failureIndex += 1) {
      const { error, data } = await runWrite(write, databaseBytes, failureIndex);

      expect(error).toBe(INJECTED_ERROR);
      expect([before.data, after.data]).toContainEqual(data);
    }
  },
);

test('the next launch completes the migrations whichever statement fails', async () => {
  const runMigrations = ({ database }) => migrateDatabase(database);
  const migrated = await runWrite(runMigrations);

  for (let failureIndex = 0; failureIndex < migrated.statementCount; failureIndex += 1) {
    const { error, data } = await runWrite(runMigrations, undefined, failureIndex);

    expect(error).toBe(INJECTED_ERROR);
    expect(data).toEqual(migrated.data);
  }
});
