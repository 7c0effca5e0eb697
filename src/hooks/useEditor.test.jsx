import { act, fireEvent, screen } from '@testing-library/react-native';
import { getRouteName, navigateTo, relaunchApp, renderApp } from '../../test/renderApp';
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  setAppState,
} from '../../test/userActions';
import { countRows } from '../storage/rows';

// The challenge editor stands for every screen that is built on useEditor.
const TYPED_TEXT = 'Why is the queue so long?';

let app;

async function openEditor() {
  await navigateTo('GameSetup');
  await pressButton('New challenge');
}

beforeEach(async () => {
  app = await renderApp();
  await openEditor();
  await fillField('Challenge', TYPED_TEXT);
});

describe('leaving with unsaved changes', () => {
  beforeEach(async () => {
    await advanceTime(1000);
    await pressButton('Back');
  });

  test('Save stores the value and leaves', async () => {
    await pressButton('Save');

    expect(countRows(app.database, 'challenges')).toBe(1);
    expect(getRouteName()).toBe('GameSetup');
  });

  test('Discard leaves neither a record nor a draft', async () => {
    await pressButton('Discard');

    expect(countRows(app.database, 'challenges')).toBe(0);
    expect(countRows(app.database, 'drafts')).toBe(0);
    expect(getRouteName()).toBe('GameSetup');
  });

  test('Keep editing stays with the text', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Challenge')).toHaveDisplayValue(TYPED_TEXT);
  });

  test('a failed Save stays on the screen', async () => {
    app.services.setDatabaseFull(true);

    await pressButton('Save');

    expect(getRouteName()).toBe('ChallengeEditor');
  });
});

test('restores the draft after the app is killed in the background', async () => {
  await setAppState('background');

  await relaunchApp(app);
  await openEditor();

  expect(screen.getByLabelText('Challenge')).toHaveDisplayValue(TYPED_TEXT);
});

test('a double tap on Save stores one record', async () => {
  const saveButton = getButton('Save');

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(countRows(app.database, 'challenges')).toBe(1);
});

describe('after a failed write', () => {
  beforeEach(async () => {
    app.services.setDatabaseFull(true);
    await pressButton('Save');
  });

  test('keeps the typed text', () => {
    expect(screen.getByLabelText('Challenge')).toHaveDisplayValue(TYPED_TEXT);
  });

  test('names the cause', () => {
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test('a retry succeeds', async () => {
    app.services.setDatabaseFull(false);

    await pressButton('Save');

    expect(countRows(app.database, 'challenges')).toBe(1);
  });
});
