import { screen } from '@testing-library/react-native';
import { buildChallenge } from '../../../test/records';
import { getRouteName, navigateTo, relaunchApp, renderApp } from '../../../test/renderApp';
import {
  advanceTime,
  fillField,
  getAnnouncements,
  getButton,
  pressButton,
  setAppState,
} from '../../../test/userActions';

const SPIN_DURATION_MS = 3000;

let app;

async function openSpin(parameters) {
  await navigateTo('GameSetup');
  await navigateTo('Spin', { challenge: buildChallenge(), ...parameters });
}

/** Presses the button while Math.random selects the first eligible habit. */
async function spinToFirstEligibleHabit(buttonName = 'Spin') {
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0);
  await pressButton(buttonName);
  randomSpy.mockRestore();
  await advanceTime(SPIN_DURATION_MS);
}

function listStoredRounds() {
  return app.database.execute('SELECT habit_id AS habitId, answer FROM game_rounds ORDER BY rowid');
}

beforeEach(async () => {
  app = await renderApp();
});

test('the Spin button has an explicit label while it is busy', async () => {
  await openSpin();

  await pressButton('Spin');

  expect(screen.getByLabelText('Spin')).toBeBusy();
});

test('announces the habit that the wheel lands on', async () => {
  await openSpin();

  await spinToFirstEligibleHabit();

  expect(getAnnouncements()).toEqual(['The wheel landed on See the whole']);
});

test('a tap during a spin does not restart it', async () => {
  await openSpin();
  await pressButton('Spin');
  await advanceTime(2000);

  await pressButton('Spin');
  await advanceTime(1000);

  expect(getButton('Save answer')).toBeOnTheScreen();
});

test('does not repeat the habit of the previous challenge', async () => {
  await openSpin();
  await spinToFirstEligibleHabit();
  await pressButton('New challenge');

  await pressButton('Surprise me');
  await spinToFirstEligibleHabit();

  expect(screen.getByRole('heading', { name: 'Watch for patterns' })).toBeOnTheScreen();
});

test('saving twice updates one round', async () => {
  await openSpin();
  await spinToFirstEligibleHabit();
  await pressButton('Save answer');

  await fillField('Your answer', 'Second thought');
  await pressButton('Save answer');

  expect(listStoredRounds()).toEqual([{ habitId: 'big-picture', answer: 'Second thought' }]);
});

test('each spin is its own round', async () => {
  await openSpin();
  await spinToFirstEligibleHabit();
  await pressButton('Save answer');

  await spinToFirstEligibleHabit('Spin again');
  await pressButton('Save answer');

  expect(listStoredRounds().map(round => round.habitId)).toEqual([
    'big-picture',
    'change-over-time',
  ]);
});

test.each(['Spin again', 'New challenge'])('%s asks about an unsaved answer', async buttonName => {
  await openSpin();
  await spinToFirstEligibleHabit();
  await fillField('Your answer', 'Unfinished');

  await pressButton(buttonName);

  expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
  expect(getRouteName()).toBe('Spin');
});

test('restores the habit and the unsaved answer after a kill', async () => {
  await openSpin();
  await spinToFirstEligibleHabit();
  await fillField('Your answer', 'Unfinished');
  await setAppState('background');

  await relaunchApp(app);
  await openSpin();

  expect(screen.getByRole('heading', { name: 'See the whole' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Unfinished');
});

test('says how far an answer is over the limit and disables saving', async () => {
  await openSpin({ habitId: 'delays' });

  await fillField('Your answer', 'a'.repeat(2003));

  expect(screen.getByText('3 characters over the limit')).toBeOnTheScreen();
  expect(getButton('Save answer')).toBeDisabled();
});

test('saves a round for a fixed habit without a spin', async () => {
  await openSpin({ habitId: 'delays' });

  await pressButton('Save answer');

  expect(listStoredRounds()).toEqual([{ habitId: 'delays', answer: '' }]);
});
