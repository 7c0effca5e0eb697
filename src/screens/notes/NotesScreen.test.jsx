import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildNote } from '../../../test/noteRecords';
import { getRouteName, navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, getButton, pressButton, selectOption } from '../../../test/userActions';
import { saveNoteOrDraft } from '../../storage/notes';

async function openNotes(notes) {
  const { database } = await renderApp();
  act(() => notes.forEach(note => saveNoteOrDraft(database, note)));
  await navigateTo('Notes');
}

test('an empty list says how to start', async () => {
  await openNotes([]);

  expect(screen.getByText('No notes yet — pick a habit to start.')).toBeOnTheScreen();
});

test('a new note is listed under the picked habit after one Back', async () => {
  await openNotes([]);
  await pressButton('New note');
  await pressButton('Allow for delays');

  await fillField('Note', 'Give it a term.');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Allow for delays' })).toBeOnTheScreen();
  expect(screen.getByText('Give it a term.')).toBeOnTheScreen();
});

test('a double tap in the picker opens one editor', async () => {
  await openNotes([]);
  await pressButton('New note');
  const habitButton = getButton('Allow for delays');

  await act(async () => {
    fireEvent.press(habitButton);
    fireEvent.press(habitButton);
  });
  await pressButton('Back');

  expect(getRouteName()).toBe('Notes');
});

test('a search shows a match from the end of a long note', async () => {
  await openNotes([buildNote({ body: `${'wordsmith '.repeat(900)}Café` })]);

  await fillField('Search notes', 'cafe');

  expect(screen.getByText('…wordsmith wordsmith wordsmith Café')).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await openNotes([buildNote()]);

  await fillField('Search notes', '_');

  expect(screen.getByText('No notes match')).toBeOnTheScreen();
});

test.each([
  ['Draft: needs some text', { body: '' }],
  ['Draft: needs shorter text', { body: 'a'.repeat(10001) }],
  ['Draft: needs a shorter title', { title: 'a'.repeat(81) }],
])('a row can say "%s"', async (expectedLabel, overrides) => {
  await openNotes([buildNote(overrides)]);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

describe('with more than a page of notes before the last habit', () => {
  beforeEach(async () => {
    const earlierNotes = Array.from({ length: 60 }, (_note, index) =>
      buildNote({ id: `earlier-${index}` }),
    );
    await openNotes([...earlierNotes, buildNote({ habitId: 'iteration', title: 'Last habit' })]);
    await selectOption('Check and adjust');
  });

  test('the filter reaches that habit', () => {
    expect(screen.getByText('Last habit')).toBeOnTheScreen();
  });

  test('a filtered search without a match can be widened', async () => {
    await fillField('Search notes', 'nights');

    await pressButton('Search all habits');

    expect(screen.getByRole('heading', { name: 'Follow the loop' })).toBeOnTheScreen();
  });

  test('deleting the only note of the selected habit clears the filter', async () => {
    await pressButton(/Last habit/);

    await pressButton('Delete note');
    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'Follow the loop' })).toBeOnTheScreen();
  });
});
