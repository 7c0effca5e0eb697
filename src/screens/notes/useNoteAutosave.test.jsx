import { act, screen } from '@testing-library/react-native';
import { getRouteName, navigateTo, relaunchApp, renderApp } from '../../../test/renderApp';
import { advanceTime, fillField, pressButton, setAppState } from '../../../test/userActions';
import { resetUserData } from '../../actions/resetUserData';
import { countRows } from '../../storage/rows';

let app;

function readStoredBodies() {
  return app.database.execute('SELECT body FROM notes').map(row => row.body);
}

beforeEach(async () => {
  app = await renderApp();
  await navigateTo('NoteEditor', { habitId: 'delays' });
});

describe('typed text', () => {
  beforeEach(() => fillField('Note', 'Give it a term.'));

  test('is not stored within the first second', async () => {
    await advanceTime(999);

    expect(readStoredBodies()).toEqual([]);
  });

  test('is stored one second after typing stops', async () => {
    await advanceTime(1000);

    expect(readStoredBodies()).toEqual(['Give it a term.']);
  });

  test('is labelled "Saving…" and then "Saved"', async () => {
    expect(screen.getByText('Saving…')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  test('is stored by Back 100 ms after the last keystroke', async () => {
    await advanceTime(100);

    await pressButton('Back');

    expect(readStoredBodies()).toEqual(['Give it a term.']);
    expect(getRouteName()).toBe('Home');
  });

  test('is stored when the app goes to the background', async () => {
    await setAppState('background');

    expect(readStoredBodies()).toEqual(['Give it a term.']);
  });

  test('is stored when another screen covers the editor', async () => {
    await navigateTo('Cards');

    expect(readStoredBodies()).toEqual(['Give it a term.']);
  });

  test('is stored when it is shared', async () => {
    await pressButton('Share note');

    expect(readStoredBodies()).toEqual(['Give it a term.']);
  });

  test('is not stored by a save that was pending during Delete', async () => {
    await advanceTime(1000);
    await fillField('Note', 'Give it a year.');

    await pressButton('Delete note');
    await pressButton('Delete');
    await advanceTime(2000);

    expect(readStoredBodies()).toEqual([]);
  });

  test('is not stored by a save that was pending during Reset', async () => {
    await advanceTime(1000);
    await fillField('Note', 'Give it a year.');

    await act(() => resetUserData(app));
    await advanceTime(2000);
    await pressButton('Back');

    expect(readStoredBodies()).toEqual([]);
  });
});

test('a kill during nonstop typing keeps the text up to the last two-second save', async () => {
  for (const text of ['a', 'ab', 'abc', 'abcd', 'abcde', 'abcdef', 'abcdefg', 'abcdefgh']) {
    await fillField('Note', text);
    await advanceTime(600);
  }

  app = await relaunchApp(app);

  expect(readStoredBodies()).toEqual(['abcdefg']);
});

test('a keystroke during a pending save does not render the editor', async () => {
  await fillField('Note', 'a');
  const titleProps = screen.getByLabelText('Title').props;

  await fillField('Note', 'ab');

  expect(screen.getByLabelText('Title').props).toBe(titleProps);
});

test('whitespace alone is not stored', async () => {
  await fillField('Note', ' \n');

  await pressButton('Back');

  expect(readStoredBodies()).toEqual([]);
  expect(countRows(app.database, 'drafts')).toBe(0);
});

describe('a paste over the limit', () => {
  const pastedText = 'a'.repeat(10250);

  beforeEach(() => fillField('Note', pastedText));

  test('says at once how far over it is', () => {
    expect(screen.getByText('250 characters over the limit')).toBeOnTheScreen();
  });

  test('is complete after a relaunch', async () => {
    await relaunchApp(app);

    await navigateTo('Notes');
    await pressButton(/Draft: needs shorter text/);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(pastedText);
  });
});

describe('a full disk during autosave', () => {
  beforeEach(async () => {
    app.services.setDatabaseFull(true);
    await fillField('Note', 'Give it a term.');
    await advanceTime(1000);
  });

  test('keeps the text on screen', () => {
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Give it a term.');
  });

  test('says "Not saved" with the cause', () => {
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test('is retried by "Try again"', async () => {
    app.services.setDatabaseFull(false);

    await pressButton('Try again');

    expect(readStoredBodies()).toEqual(['Give it a term.']);
    expect(screen.queryByText('Not saved')).toBeNull();
  });

  test('is retried when the app returns to the foreground', async () => {
    app.services.setDatabaseFull(false);

    await setAppState('active');

    expect(readStoredBodies()).toEqual(['Give it a term.']);
  });
});
