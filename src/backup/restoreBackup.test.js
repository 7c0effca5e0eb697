import { buildBackup, buildBackupNote, dumpDatabase } from '../../test/backups';
import { createTestApp } from '../../test/createTestApp';
import version1Backup from '../../test/fixtures/backup-v1.json';
import { buildTimestamps } from '../../test/records';
import { deleteChallenge } from '../storage/challenges';
import { getDraftValue, saveDraft } from '../storage/drafts';
import { getGameRound } from '../storage/gameRounds';
import { getNote, saveNote } from '../storage/notes';
import { createBackup } from './createBackup';
import { previewRestore, restoreBackup } from './restoreBackup';

const EARLIER = buildTimestamps('2026-03-01T09:00:00.000Z');
const SAME_TIME = buildTimestamps('2026-03-02T09:00:00.000Z');
const LATER = buildTimestamps('2026-03-03T09:00:00.000Z');
const NOTE_BACKUP = buildBackup({
  records: { notes: [buildBackupNote({ body: 'backup', ...SAME_TIME })] },
});
const NOTE_DRAFT_BACKUP = buildBackup({
  records: { noteDrafts: [buildBackupNote({ title: 'backup', body: '', ...SAME_TIME })] },
});
const LOCAL_DRAFT = { id: 'note-1', habitId: 'delays', title: 'local', body: '' };

let app;
let database;

beforeEach(async () => {
  app = await createTestApp();
  database = app.database;
});

describe('records', () => {
  test.each([
    ['earlier', 'backup', EARLIER],
    ['simultaneous', 'local', SAME_TIME],
    ['later', 'local', LATER],
  ])('when the local edit is %s, keeps the %s text', (_description, expectedBody, timestamps) => {
    saveNote(database, buildBackupNote({ body: 'local' }), timestamps);

    restoreBackup(app, NOTE_BACKUP);

    expect(getNote(database, 'note-1').body).toBe(expectedBody);
  });

  test('keeps a record that the backup lacks', () => {
    saveNote(database, buildBackupNote({ id: 'note-2', body: 'local' }), EARLIER);

    restoreBackup(app, NOTE_BACKUP);

    expect(getNote(database, 'note-2').body).toBe('local');
  });

  test('keeps the rounds of a challenge that it updates', () => {
    restoreBackup(app, version1Backup);
    const challenge = {
      ...version1Backup.records.challenges[0],
      updatedAt: '2027-01-05T09:00:00.000Z',
    };

    restoreBackup(app, buildBackup({ records: { challenges: [challenge] } }));

    expect(getGameRound(database, 'round-a')).not.toBeNull();
  });

  test('links a restored round to its challenge, so that they are deleted together', () => {
    restoreBackup(app, version1Backup);

    deleteChallenge(database, 'challenge-a');

    expect(getGameRound(database, 'round-a')).toBeNull();
  });
});

describe('drafts', () => {
  test.each([
    'note:note-a',
    'challenge:challenge-a',
    'answer:round-a',
    'groupGame:game-a',
    'sortTopic:topic-a',
    'map:map-a',
  ])('drops the draft %s when the restored record is a later edit', draftId => {
    saveDraft(database, { id: draftId, value: LOCAL_DRAFT }, EARLIER);

    restoreBackup(app, version1Backup);

    expect(getDraftValue(database, draftId)).toBeNull();
  });

  test('keeps a draft that is later than the restored record', () => {
    saveDraft(database, { id: 'note:note-1', value: LOCAL_DRAFT }, LATER);

    restoreBackup(app, NOTE_BACKUP);

    expect(getDraftValue(database, 'note:note-1').title).toBe('local');
  });

  test('keeps an unsaved answer to a restored challenge', () => {
    saveDraft(database, { id: 'spin:challenge-a:wheel', value: { answer: 'local' } }, EARLIER);

    restoreBackup(app, version1Backup);

    expect(getDraftValue(database, 'spin:challenge-a:wheel')).toEqual({ answer: 'local' });
  });

  test.each([
    ['earlier', 'backup', EARLIER],
    ['later', 'local', LATER],
  ])(
    'when the local note draft is %s, keeps the %s draft',
    (_description, expectedTitle, timestamps) => {
      saveDraft(database, { id: 'note:note-1', value: LOCAL_DRAFT }, timestamps);

      restoreBackup(app, NOTE_DRAFT_BACKUP);

      expect(getDraftValue(database, 'note:note-1').title).toBe(expectedTitle);
    },
  );

  test('skips the draft of a note that has been finished since', () => {
    saveNote(database, buildBackupNote(), LATER);

    restoreBackup(app, NOTE_DRAFT_BACKUP);

    expect(getDraftValue(database, 'note:note-1')).toBeNull();
  });
});

test('merges the reminder preferences into the state of this device', () => {
  app.settings.set('reminders', { ...app.settings.get('reminders'), scheduledIds: ['trigger-1'] });

  restoreBackup(app, version1Backup);

  expect(app.settings.get('reminders')).toMatchObject({
    enabled: true,
    frequency: 'weekdays',
    timeOfDay: '07:30',
    scheduledIds: ['trigger-1'],
  });
});

test('changes nothing when the disk fills partway', async () => {
  const { records } = createBackup(await createTestApp({ fixture: 'typical' }));
  const rowsBefore = dumpDatabase(database);
  database.execute(
    `PRAGMA max_page_count = ${database.getRow('PRAGMA page_count').page_count + 20}`,
  );

  expect(() => restoreBackup(app, { ...version1Backup, records })).toThrow('disk is full');

  expect(dumpDatabase(database)).toEqual(rowsBefore);
  expect(app.settings.get('appearance')).toBe('system');
});

describe('previewRestore', () => {
  test('counts added, updated and kept records', () => {
    saveNote(database, buildBackupNote({ id: 'note-1' }), EARLIER);
    saveNote(database, buildBackupNote({ id: 'note-2' }), LATER);
    const notes = ['note-1', 'note-2', 'note-3', 'note-4'].map(id =>
      buildBackupNote({ id, ...SAME_TIME }),
    );
    const backup = buildBackup({ records: { notes, maps: version1Backup.records.maps } });

    expect(previewRestore(database, backup)).toEqual({
      total: { added: 3, updated: 1, kept: 1 },
      byType: { notes: { added: 2, updated: 1, kept: 1 }, maps: { added: 1, updated: 0, kept: 0 } },
    });
  });

  test('finds nothing to change in a backup that has been restored', () => {
    restoreBackup(app, version1Backup);

    expect(previewRestore(database, version1Backup).total).toEqual({
      added: 0,
      updated: 0,
      kept: 8,
    });
  });
});
