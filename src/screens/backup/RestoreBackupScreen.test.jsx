import { fireEvent, screen } from '@testing-library/react-native';
import { buildBackup, buildBackupNote } from '../../../test/backups';
import version1Backup from '../../../test/fixtures/backup-v1.json';
import { getRouteName, navigateTo, renderApp } from '../../../test/renderApp';
import { flushLayout, getAnnouncements, getButton, pressButton } from '../../../test/userActions';
import { getNote } from '../../storage/notes';
import { countRows } from '../../storage/rows';

const BACKUP_TEXT = JSON.stringify(version1Backup);
const DAMAGED_TEXT = JSON.stringify(
  buildBackup({
    records: { notes: [buildBackupNote(), buildBackupNote({ id: 'note-2', body: 7 })] },
  }),
);

let app;

async function chooseFile(file) {
  app.services.documents.setNextFile({ name: 'backup.json', text: BACKUP_TEXT, ...file });
  await pressButton(/^Choose (a|another) file$/);
}

beforeEach(async () => {
  app = await renderApp();
  await navigateTo('Settings');
  await pressButton('Restore a backup');
});

test('previews the number of records that it adds', async () => {
  await chooseFile();

  expect(screen.getByText('8')).toBeOnTheScreen();
});

test('previews the settings that it changes', async () => {
  await chooseFile();

  expect(screen.getByText(/^Weekdays at 0?7:30/)).toBeOnTheScreen();
  expect(screen.getByText('Dark')).toBeOnTheScreen();
});

test('writes nothing before Restore is pressed', async () => {
  await chooseFile();

  expect(countRows(app.database, 'notes')).toBe(0);
});

test('shows a busy state in place of the button during the restore', async () => {
  await chooseFile();

  fireEvent.press(getButton('Restore'));

  expect(screen.getByRole('progressbar', { name: 'Restoring…' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  await flushLayout();
});

test('announces a finished restore', async () => {
  await chooseFile();

  await pressButton('Restore');

  expect(getAnnouncements().at(-1)).toBe('Backup restored');
});

test('reminders follow the restored sort', async () => {
  await chooseFile();

  await pressButton('Restore');

  const triggers = await app.services.notifications.getPendingTriggers();
  expect(new Set(triggers.map(({ body }) => body.split(' — ')[0]))).toEqual(
    new Set(['Habit: Find the leverage', 'Habit: Allow for delays']),
  );
});

test('Done returns to Settings', async () => {
  await chooseFile();
  await pressButton('Restore');

  await pressButton('Done');

  expect(getRouteName()).toBe('Settings');
});

test('offers no restore of a backup that changes nothing', async () => {
  await chooseFile({ text: JSON.stringify(buildBackup()) });

  expect(screen.getByText('Nothing new to restore')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

test('keeps the preview when choosing another file is cancelled', async () => {
  await chooseFile();

  await pressButton('Choose another file');

  expect(getButton('Restore')).toBeOnTheScreen();
});

test.each([
  ['This file is empty', { text: '' }],
  ['This isn’t an Understory backup', { text: '{"recipes":[]}' }],
  ['This backup is incomplete', { text: BACKUP_TEXT.slice(0, 500) }],
  ['This backup needs a newer Understory', { text: JSON.stringify(buildBackup({ version: 2 })) }],
  [/^It is 50.1 MB, and the limit is 50 MB\./, { size: 50_000_001 }],
  [/^Item 2 under “Notes” can’t be read\./, { text: DAMAGED_TEXT }],
])('names the cause of a refusal: %s', async (expectedText, file) => {
  await chooseFile(file);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows an error from the file picker', async () => {
  jest.spyOn(app.services.documents, 'pickFile').mockRejectedValue(new Error('Provider offline'));

  await pressButton('Choose a file');

  expect(screen.getByText(/Provider offline/)).toBeOnTheScreen();
});

describe('when storage is full', () => {
  beforeEach(async () => {
    await chooseFile();
    app.services.setDatabaseFull(true);
    await pressButton('Restore');
  });

  test('names the cause', () => {
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test('restores on a second attempt without reading the file again', async () => {
    app.services.setDatabaseFull(false);

    await pressButton('Restore');

    expect(getNote(app.database, 'note-a').title).toBe('New timetable');
  });
});
