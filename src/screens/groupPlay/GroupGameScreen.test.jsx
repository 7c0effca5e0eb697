import { act, screen } from '@testing-library/react-native';
import { buildGroupGame } from '../../../test/groupGameRecords';
import { getRouteName, navigateTo, relaunchApp, renderApp } from '../../../test/renderApp';
import {
  advanceTime,
  fillField,
  getAnnouncements,
  getButton,
  pressButton,
  setAppState,
} from '../../../test/userActions';
import { saveGroupGame } from '../../storage/groupGames';

const SPIN_DURATION_MS = 3000;

let app;

async function openSetup() {
  await navigateTo('GroupPlay');
  await navigateTo('GroupGame', { challengeText: 'Why is the queue so long?' });
}

/** Presses the button while Math.random selects the first eligible habit. */
async function pressWithFirstEligibleHabit(buttonName) {
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0);
  await pressButton(buttonName);
  randomSpy.mockRestore();
}

async function startDiscussion() {
  await openSetup();
  await pressButton('Deal the habits');
  await pressWithFirstEligibleHabit('Deal all');
}

async function writeFirstAnswer() {
  await pressButton(/^Otters/);
  await fillField('The team’s answer', 'Stagger the bells.');
  await pressButton('Done');
}

async function killAndResume() {
  await setAppState('background');
  await relaunchApp(app);
  await navigateTo('GroupPlay');
  await pressButton('Resume game');
}

beforeEach(async () => {
  app = await renderApp();
});

describe('setup', () => {
  test('offers the teams of the last game', async () => {
    act(() => saveGroupGame(app.database, buildGroupGame()));

    await openSetup();

    const names = screen.getAllByLabelText(/^Name of team/).map(field => field.props.value);
    expect(names).toEqual(['Reds', 'Blues']);
  });

  test('keeps at least two teams', async () => {
    await openSetup();

    await pressButton('Remove team 1');
    await pressButton('Remove team 1');

    expect(getButton('Remove team 1')).toBeDisabled();
    expect(getButton('Remove the last team')).toBeDisabled();
  });

  test('announces the number of teams after a removal', async () => {
    await openSetup();

    await pressButton('Remove the last team');

    expect(getAnnouncements()).toContain('3 teams');
  });

  test('does not start with two teams of one name', async () => {
    await openSetup();

    await fillField('Name of team 2', 'Otters');

    expect(screen.getByText('Another team has this name')).toBeOnTheScreen();
    expect(getButton('Deal the habits')).toBeDisabled();
  });

  test('changing the challenge keeps the typed names', async () => {
    await openSetup();
    await fillField('Name of team 1', 'Reds');

    await pressButton('Change challenge');
    await pressButton(/^A shepherd boy/);

    expect(screen.getByText(/^A shepherd boy/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name of team 1')).toHaveDisplayValue('Reds');
  });

  test('asks before removing a team that has an answer', async () => {
    await startDiscussion();
    await writeFirstAnswer();
    await pressButton('Edit teams and challenge');

    await pressButton('Remove team 1');

    expect(screen.getByText('Remove this team?')).toBeOnTheScreen();
  });
});

describe('dealing', () => {
  beforeEach(async () => {
    await openSetup();
    await pressButton('Deal the habits');
    await pressWithFirstEligibleHabit('Spin');
  });

  test('a spin skips the habit of the previous team', async () => {
    await advanceTime(SPIN_DURATION_MS);

    await pressWithFirstEligibleHabit('Spin');
    await advanceTime(SPIN_DURATION_MS);

    expect(screen.getByLabelText('Otters: See the whole')).toBeOnTheScreen();
    expect(screen.getByLabelText('Herons: Watch for patterns')).toBeOnTheScreen();
  });

  test('"Deal all" is disabled during a spin', () => {
    expect(getButton('Deal all')).toBeDisabled();
  });

  test('the button that replaces "Deal all" enables its native view explicitly', async () => {
    await advanceTime(SPIN_DURATION_MS);
    await pressButton('Spin');
    await advanceTime(SPIN_DURATION_MS);
    await pressButton('Spin');
    await advanceTime(SPIN_DURATION_MS);
    await pressButton('Spin');
    await advanceTime(SPIN_DURATION_MS);

    expect(getButton(/^Start/).props.accessibilityState.disabled).toBe(false);
  });
});

describe('the timer', () => {
  beforeEach(async () => {
    await startDiscussion();
    await pressButton('Start timer');
  });

  test('counts down each second', async () => {
    await advanceTime(2000);

    expect(screen.getByText('4:58')).toBeOnTheScreen();
  });

  test('includes the time spent in the background', async () => {
    await setAppState('background');
    jest.setSystemTime(Date.now() + 130_000);

    await setAppState('active');

    expect(screen.getByText('2:50')).toBeOnTheScreen();
  });

  test('continues after a kill', async () => {
    jest.setSystemTime(Date.now() + 60_000);

    await killAndResume();

    expect(screen.getByText('4:00')).toBeOnTheScreen();
  });

  test('announces its end once', async () => {
    jest.setSystemTime(Date.now() + 299_000);

    await advanceTime(1000);
    await advanceTime(2000);

    expect(getAnnouncements().filter(message => message === 'Time’s up')).toHaveLength(1);
  });
});

test('restores the habits and answers after a kill', async () => {
  await startDiscussion();
  await writeFirstAnswer();

  await killAndResume();
  await pressButton('Otters: See the whole. Answered.');

  expect(screen.getByLabelText('The team’s answer')).toHaveDisplayValue('Stagger the bells.');
});

test('asks before finishing without any answers', async () => {
  await startDiscussion();

  await pressButton('Finish and debrief');

  expect(screen.getByText('Finish without any answers?')).toBeOnTheScreen();
});

test('a failed save keeps the game on screen', async () => {
  await startDiscussion();
  await writeFirstAnswer();
  app.services.setDatabaseFull(true);

  await pressButton('Finish and debrief');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(getRouteName()).toBe('GroupGame');
});

test('a discarded game is not offered again', async () => {
  await startDiscussion();
  await advanceTime(1000);

  await pressButton('Back');
  await pressButton('Discard');

  expect(getButton('New game')).toBeOnTheScreen();
});
