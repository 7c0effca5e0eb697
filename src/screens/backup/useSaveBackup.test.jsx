import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { flushLayout, getButton, pressButton } from '../../../test/userActions';
import { saveDraft } from '../../storage/drafts';

let app;
let documents;

beforeEach(async () => {
  app = await renderApp({ fixture: 'single' });
  documents = app.services.documents;
  await navigateTo('Settings');
});

test('saves a JSON file that is named after the local time', async () => {
  jest.setSystemTime(new Date(2027, 0, 2, 23, 5, 9));

  await pressButton('Save a backup');

  expect(documents.savedFiles).toMatchObject([
    { fileName: 'understory-backup-2027-01-02-230509.json', mimeType: 'application/json' },
  ]);
});

test('shows the date of the last backup', async () => {
  await pressButton('Save a backup');

  expect(screen.getByText('Last: Today')).toBeOnTheScreen();
});

test('a double tap saves one file', async () => {
  fireEvent.press(getButton(/^Save a backup/));
  fireEvent.press(getButton(/^Save a backup/));
  await flushLayout();

  expect(documents.savedFiles).toHaveLength(1);
});

test('records no backup when saving is cancelled', async () => {
  documents.cancelNextSave();

  await pressButton('Save a backup');

  expect(app.settings.get('lastBackupAt')).toBeNull();
});

test('names the cause of a failed save', async () => {
  jest.spyOn(documents, 'saveFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Save a backup');

  expect(screen.getByText(/^Backup not saved\. This device’s storage is full/)).toBeOnTheScreen();
});

describe('when a restore would refuse the file', () => {
  beforeEach(async () => {
    act(() => saveDraft(app.database, { id: 'note:note-9', value: { habitId: 'unknown-habit' } }));
    await pressButton('Save a backup');
  });

  test('says so before saving', () => {
    expect(screen.getByText(/^Item 1 under “Draft notes” can’t be read/)).toBeOnTheScreen();
    expect(documents.savedFiles).toEqual([]);
  });

  test('saves a copy on request without counting it as a backup', async () => {
    await pressButton('Save anyway');

    expect(documents.savedFiles).toHaveLength(1);
    expect(app.settings.get('lastBackupAt')).toBeNull();
  });
});
