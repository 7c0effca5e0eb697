import { act, screen } from '@testing-library/react-native';
import { buildNote } from '../../../test/noteRecords';
import { getRouteName, navigateTo, renderApp } from '../../../test/renderApp';
import { advanceTime, fillField, pressButton } from '../../../test/userActions';
import { getLatestNoteVersion, saveNote } from '../../storage/notes';

let app;

function readStoredNote() {
  return getLatestNoteVersion(app.database, 'note-1');
}

beforeEach(async () => {
  app = await renderApp();
  act(() => saveNote(app.database, buildNote()));
  await navigateTo('NoteEditor', { noteId: 'note-1' });
});

test('a confirmed Delete removes the note and leaves', async () => {
  await pressButton('Delete note');
  await pressButton('Delete');

  expect(readStoredNote()).toBeNull();
  expect(getRouteName()).toBe('Home');
});

test('a cancelled Delete lets the pending save finish', async () => {
  await fillField('Note', 'Rested.');

  await pressButton('Delete note');
  await pressButton('Cancel');
  await advanceTime(1000);

  expect(readStoredNote().body).toBe('Rested.');
});

describe('leaving an emptied note', () => {
  beforeEach(async () => {
    await fillField('Note', '');
    await advanceTime(1000);
    await fillField('Title', '');
    await advanceTime(1000);
    await pressButton('Back');
  });

  test('Delete removes it', async () => {
    await pressButton('Delete');

    expect(readStoredNote()).toBeNull();
    expect(getRouteName()).toBe('Home');
  });

  test('"Keep last saved text" leaves it as it was', async () => {
    await pressButton('Keep last saved text');

    expect(readStoredNote()).toMatchObject({
      title: 'Late nights',
      body: 'Tired, so I work slower.',
    });
    expect(getRouteName()).toBe('Home');
  });

  test('"Keep editing" stays in the editor', async () => {
    await pressButton('Keep editing');

    expect(getRouteName()).toBe('NoteEditor');
  });

  test('a failed Delete says so and stays in the editor', async () => {
    app.database.execute('PRAGMA query_only = ON');

    await pressButton('Delete');

    expect(screen.getByText(/^Not deleted/)).toBeOnTheScreen();
    expect(getRouteName()).toBe('NoteEditor');
  });
});

describe('leaving while a pending save fails', () => {
  beforeEach(async () => {
    app.services.setDatabaseFull(true);
    await fillField('Note', 'Rested.');
    await pressButton('Back');
  });

  test('"Keep editing" stays with the text', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Rested.');
  });

  test('Discard leaves the stored note unchanged', async () => {
    app.services.setDatabaseFull(false);

    await pressButton('Discard');

    expect(readStoredNote().body).toBe('Tired, so I work slower.');
    expect(getRouteName()).toBe('Home');
  });
});
