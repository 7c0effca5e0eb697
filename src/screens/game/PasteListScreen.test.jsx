import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, getButton, pressButton, selectOption } from '../../../test/userActions';
import { countRows } from '../../storage/rows';

const PASTED_LIST = '1. Why is the bus late?\r\n2. Why?\r\n3. Why is the bin full, again?';

let app;

beforeEach(async () => {
  app = await renderApp();
  await navigateTo('GameSetup', { context: 'custom' });
  await pressButton('Paste a list');
  await fillField('Your list', PASTED_LIST);
});

test('names a skipped line with its reason', () => {
  expect(
    screen.getByText('Line 2 is too short: it needs at least 10 characters'),
  ).toBeOnTheScreen();
});

test('stores the new challenges under the chosen subject', async () => {
  await selectOption('Science');

  await pressButton('Add 2 challenges');

  expect(app.database.execute('SELECT context FROM challenges')).toEqual([
    { context: 'science' },
    { context: 'science' },
  ]);
});

test('shares the added challenges in the pasted order', async () => {
  await pressButton('Add 2 challenges');

  await pressButton('Share list');

  expect(app.services.share.requests).toEqual([
    { message: 'Why is the bus late?\nWhy is the bin full, again?' },
  ]);
});

test('a double tap adds each challenge once', async () => {
  const addButton = getButton('Add 2 challenges');

  await act(async () => {
    fireEvent.press(addButton);
    fireEvent.press(addButton);
  });

  expect(countRows(app.database, 'challenges')).toBe(2);
});

test('refuses more than 1,000 lines', async () => {
  await fillField('Your list', 'Why is the bus late?\n'.repeat(1001));

  expect(screen.getByText(/has 1,001 lines, and the limit is 1,000/)).toBeOnTheScreen();
  expect(getButton('Add challenges')).toBeDisabled();
});
