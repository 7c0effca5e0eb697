import { act, screen } from '@testing-library/react-native';
import { buildGameRound } from '../../../test/records';
import { getRouteName, navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, pressButton, selectOption } from '../../../test/userActions';
import { saveGameRound } from '../../storage/gameRounds';

let database;

beforeEach(async () => {
  ({ database } = await renderApp());
  await navigateTo('CardDetail', { habitId: 'delays' });
  await pressButton('Practise');
});

test('lists only the answers for its habit', async () => {
  act(() => {
    saveGameRound(database, buildGameRound({ id: 'own', answer: 'About delays' }));
    saveGameRound(
      database,
      buildGameRound({ id: 'other', habitId: 'leverage', answer: 'About leverage' }),
    );
  });

  await selectOption('Answers · 1');

  expect(screen.getByText('About delays')).toBeOnTheScreen();
  expect(screen.queryByText('About leverage')).toBeNull();
});

test('a listed answer opens for editing', async () => {
  act(() => saveGameRound(database, buildGameRound()));
  await selectOption(/^Answers/);

  await pressButton(/The bell rings/);

  expect(getRouteName()).toBe('Answer');
});

test('a challenge opens with the habit and no wheel', async () => {
  await pressButton('Try it on a challenge');
  await pressButton('Surprise me');

  expect(screen.getByRole('heading', { name: 'Allow for delays' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Spin' })).toBeNull();
});

test('a note written for the exercise is listed on return', async () => {
  await pressButton('Start in a note');
  await fillField('Note', 'The heating takes an hour.');

  await pressButton('Back');

  expect(screen.getByText('The heating takes an hour.')).toBeOnTheScreen();
});
