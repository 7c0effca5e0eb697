import fc from 'fast-check';
import { buildBackup, buildBackupNote } from '../../test/backups';
import version1Backup from '../../test/fixtures/backup-v1.json';
import { readBackupFile, readBackupText } from './readBackupFile';

const BACKUP = buildBackup({ records: { notes: [buildBackupNote({ body: 'One\nTwo' })] } });
const BACKUP_TEXT = JSON.stringify(BACKUP);
const INDENTED_TEXT = JSON.stringify(BACKUP, null, 2);

async function getProblem(json) {
  return (await readBackupText(JSON.stringify(json))).problem;
}

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['time zone offsets', BACKUP_TEXT.replaceAll('09:00:00.000Z', '14:30:00+05:30')],
  ['indentation', INDENTED_TEXT],
  ['Windows line ends', `${INDENTED_TEXT}\n`.replaceAll('\n', '\r\n')],
])('reads the same backup from a file with %s', async (_description, text) => {
  expect(await readBackupText(text)).toEqual({ backup: BACKUP });
});

test.each([
  [0, { kind: 'empty' }],
  [50_000_001, { kind: 'tooLarge', size: 50_000_001 }],
])('refuses a file of %d bytes without reading it', async (size, expectedProblem) => {
  const readText = jest.fn();

  expect(await readBackupFile({ size, readText })).toEqual({ problem: expectedProblem });
  expect(readText).not.toHaveBeenCalled();
});

test('reads a file of exactly 50 MB', async () => {
  const file = { size: 50_000_000, readText: async () => BACKUP_TEXT };

  expect(await readBackupFile(file)).toEqual({ backup: BACKUP });
});

test.each([
  '%PDF-1.7',
  'see understory-backup.json',
  'null',
  '[]',
  '{"format":"other","version":9}',
])('reports %s as foreign', async text => {
  expect(await readBackupText(text)).toEqual({ problem: { kind: 'foreign' } });
});

test('reports a backup that is cut anywhere after its format as truncated', async () => {
  const lengths = fc.integer({ min: BACKUP_TEXT.indexOf(','), max: BACKUP_TEXT.length - 1 });

  await fc.assert(
    fc.asyncProperty(lengths, async length => {
      const { problem } = await readBackupText(BACKUP_TEXT.slice(0, length));

      expect(problem).toEqual({ kind: 'truncated' });
    }),
  );
});

test('reports a later version as newer, whatever its structure', async () => {
  expect(await getProblem({ format: 'understory-backup', version: 2 })).toEqual({ kind: 'newer' });
});

test('reports the path of an invalid value', async () => {
  const notes = [buildBackupNote(), buildBackupNote({ id: 'note-2', body: ' ' })];

  expect(await getProblem(buildBackup({ records: { notes } }))).toEqual({
    kind: 'invalid',
    path: ['records', 'notes', 1, 'body'],
  });
});

test('refuses two records with one id', async () => {
  const notes = [buildBackupNote(), buildBackupNote()];

  expect(await getProblem(buildBackup({ records: { notes } }))).toEqual({
    kind: 'invalid',
    path: ['records', 'notes'],
  });
});

test('refuses a time of day that does not exist', async () => {
  const reminders = { enabled: true, frequency: 'daily', timeOfDay: '24:00' };

  expect(await getProblem(buildBackup({ preferences: { appearance: 'dark', reminders } }))).toEqual(
    {
      kind: 'invalid',
      path: ['preferences', 'reminders', 'timeOfDay'],
    },
  );
});

const TEAM = { name: 'Otters', habitId: 'delays', answer: '' };
const SELF_LINK = { id: 'link-1', fromHabitId: 'delays', toHabitId: 'delays', label: '' };

test.each([
  ['notes', 'an unknown habit', { habitId: 'unknown-habit' }],
  ['notes', 'a title over the limit', { title: 'a'.repeat(81) }],
  ['notes', 'a timestamp without a time zone', { updatedAt: '2026-03-02T09:00:00' }],
  ['noteDrafts', 'a body that is not text', { body: null }],
  ['noteDrafts', 'no text', { title: '', body: '' }],
  ['noteDrafts', 'an unknown habit', { habitId: 'unknown-habit' }],
  ['challenges', 'an unknown context', { context: 'history' }],
  ['gameRounds', 'an answer over the limit', { answer: 'a'.repeat(2001) }],
  ['groupGames', 'one team', { teams: [TEAM] }],
  ['groupGames', 'a habit dealt twice', { teams: [TEAM, { ...TEAM, name: 'Herons' }] }],
  ['sortTopics', 'an empty label', { leftLabel: '' }],
  [
    'sortSessions',
    'a habit in both columns',
    { leftHabitIds: ['delays'], rightHabitIds: ['delays'] },
  ],
  ['maps', 'no cards', { positions: [], links: [] }],
  ['maps', 'a link from a card to itself', { links: [SELF_LINK] }],
])('refuses %s with %s', async (typeName, _description, changes) => {
  const record = { ...version1Backup.records[typeName][0], ...changes };

  const { path } = await getProblem(buildBackup({ records: { [typeName]: [record] } }));

  expect(path.slice(0, 3)).toEqual(['records', typeName, 0]);
});
