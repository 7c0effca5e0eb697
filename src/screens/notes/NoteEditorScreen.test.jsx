import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { buildNote } from '../../../test/noteRecords';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, getButton, pressButton } from '../../../test/userActions';
import { navigationRef } from '../../navigation/navigationRef';
import { countNotesByHabit, saveNote } from '../../storage/notes';

const FIRST_QUESTION = 'What would you see from ten steps further back?';

let app;

function setKeyboardHeight(height) {
  useKeyboardState.mockReturnValue({ isVisible: height > 0, height });
}

beforeEach(async () => {
  setKeyboardHeight(0);
  app = await renderApp();
});

describe('a new note', () => {
  beforeEach(() => navigateTo('NoteEditor', { habitId: 'big-picture' }));

  test('shows the questions of its habit', () => {
    expect(screen.getByText(FIRST_QUESTION)).toBeOnTheScreen();
  });

  test('collapses the questions when the body gains focus', () => {
    fireEvent(screen.getByLabelText('Note'), 'focus');

    expect(screen.queryByText(FIRST_QUESTION)).toBeNull();
  });

  test('collapses the questions when their heading is pressed', async () => {
    await pressButton(/Questions to ask/);

    expect(getButton(/Questions to ask/)).toBeCollapsed();
  });

  test('has nothing to share or delete', () => {
    expect(getButton('Share note')).toBeDisabled();
    expect(getButton('Delete note')).toBeDisabled();
  });

  test('is shared as literal text with its habit', async () => {
    await fillField('Title', '<b>{{title}}</b>');
    await fillField('Note', 'Q&A $t(notes.title)');

    await pressButton('Share note');

    expect(app.services.share.requests[0].message).toBe(
      '<b>{{title}}</b>\n\nQ&A $t(notes.title)\n\nHabit: See the whole',
    );
  });

  test('gives the native input the typed text when the theme changes', async () => {
    await fillField('Note', 'Step back.');

    act(() => app.settings.set('appearance', 'dark'));

    expect(screen.getByLabelText('Note')).toHaveProp('defaultValue', 'Step back.');
  });

  test('is not reused by "Add note" on a card above it', async () => {
    await fillField('Note', 'First');
    await navigateTo('CardDetail', { habitId: 'big-picture' });

    await pressButton('Add note');
    await fillField('Note', 'Second');
    await pressButton('Back');

    expect(countNotesByHabit(app.database)).toEqual({ 'big-picture': 2 });
  });

  test('is not reused when its own route is opened again', async () => {
    await fillField('Note', 'First');

    await navigateTo('NoteEditor', { habitId: 'big-picture' });
    await fillField('Note', 'Second');
    await pressButton('Back');

    expect(countNotesByHabit(app.database)).toEqual({ 'big-picture': 2 });
  });
});

describe('an exercise', () => {
  beforeEach(() => navigateTo('NoteEditor', { habitId: 'big-picture', isExercise: true }));

  test('stays visible when the body gains focus', () => {
    fireEvent(screen.getByLabelText('Note'), 'focus');

    expect(screen.getByText(/^Write one thing that is bothering you/)).toBeOnTheScreen();
  });

  test('stores nothing when it is left untouched', async () => {
    await pressButton('Back');

    expect(countNotesByHabit(app.database)).toEqual({});
  });
});

test('a keyboard that leaves little room replaces the habit panel with Done', async () => {
  setKeyboardHeight(550);

  await navigateTo('NoteEditor', { habitId: 'big-picture' });

  expect(screen.queryByText('Questions to ask')).toBeNull();
  expect(getButton('Done')).toBeOnTheScreen();
});

describe('an editor below a second editor of the same note', () => {
  beforeEach(async () => {
    act(() => saveNote(app.database, buildNote()));
    await navigateTo('NoteEditor', { noteId: 'note-1' });
    await act(async () =>
      navigationRef.dispatch(StackActions.push('NoteEditor', { noteId: 'note-1' })),
    );
  });

  test('shows the edit that was made above it', async () => {
    await fillField('Note', 'Rested.');

    await pressButton('Back');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Rested.');
  });

  test('says that the note was deleted above it', async () => {
    await pressButton('Delete note');

    await pressButton('Delete');

    expect(screen.getByText('This note has been deleted')).toBeOnTheScreen();
  });
});
