import { act, fireEvent, screen } from '@testing-library/react-native';
import seedrandom from 'seedrandom';
import { createSampler } from '../dev/fixtures/createSampler';
import { createBackup } from '../src/backup/createBackup';
import { readBackupText } from '../src/backup/readBackupFile';
import { navigationRef } from '../src/navigation/navigationRef';
import { getChosenHabitIds } from '../src/storage/reminders';
import backup from './fixtures/backup-v1.json';
import { getPendingTriggers } from './reminders';
import { navigateTo, relaunchApp, renderApp } from './renderApp';
import { advanceTime, pressAndroidBack, pressElement, setAppState } from './userActions';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVBORw0KGgo=' }));

const ACTION_COUNT = 200;
// Each run returns to its route from Home, so that it explores one feature in depth.
const START_ROUTES = [
  'Home',
  'Cards',
  'GameSetup',
  'SavedAnswers',
  'GroupPlay',
  'SortTopics',
  'Maps',
  'Notes',
  'Progress',
  'Settings',
];
const TEXTS = [
  '',
  '  \n',
  'e',
  'Why is the café queue so long?',
  '🌳 مرحبا\r\n"Quoted" <b>& {{count}}</b>',
  "'; DROP TABLE notes; --\0\uD83D",
  'x'.repeat(10_001),
];

async function pressRandomControl({ sampler }) {
  const controls = screen.queryAllByRole(/^(button|checkbox|link|radio|switch)$/, {
    disabled: false,
  });
  // The footer's buttons come last, and would be outnumbered by the rows of a list.
  await pressElement(sampler.pickItem(sampler.pickItem([controls, controls, controls.slice(-2)])));
}

async function typeRandomText(run) {
  const inputs = screen.queryAllByLabelText(/./).filter(element => element.type === 'TextInput');
  if (inputs.length === 0) {
    return pressRandomControl(run);
  }
  await act(async () =>
    fireEvent.changeText(run.sampler.pickItem(inputs), run.sampler.pickItem(TEXTS)),
  );
}

async function pressBack() {
  if (navigationRef.canGoBack()) {
    await pressAndroidBack();
  }
}

async function switchAppAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

async function killAndRelaunch(run) {
  run.app = await relaunchApp(run.app);
}

async function pressWithFullDisk(run) {
  run.app.services.setDatabaseFull(true);
  await pressRandomControl(run);
  run.app.services.setDatabaseFull(false);
}

const WEIGHTED_ACTIONS = [
  [pressRandomControl, 60],
  [typeRandomText, 20],
  [pressBack, 6],
  [() => advanceTime(4000), 8],
  [pressWithFullDisk, 3],
  [switchAppAndReturn, 2],
  [killAndRelaunch, 1],
].flatMap(([action, weight]) => Array(weight).fill(action));

async function listBrokenInvariants(app) {
  const chosenHabitIds = app.settings.get('reminders').enabled
    ? getChosenHabitIds(app.database)
    : [];
  const triggers = getPendingTriggers(app);
  // The backup schema states the rules of every record type.
  const { problem } = await readBackupText(JSON.stringify(createBackup(app)));
  return [
    problem,
    ...app.database.execute('PRAGMA foreign_key_check'),
    triggers.find(trigger => !chosenHabitIds.includes(trigger.habitId)),
    chosenHabitIds.length > 0 && triggers.length !== 50 && `${triggers.length} pending triggers`,
  ].filter(Boolean);
}

// A crash reaches the error boundary, whose console error fails the test.
test.each(START_ROUTES)(
  `${ACTION_COUNT} random actions from %s break no invariant`,
  async routeName => {
    jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
    jest.spyOn(Math, 'random').mockImplementation(seedrandom(routeName));
    const run = { app: await renderApp({ fixture: 'sample' }), sampler: createSampler(routeName) };

    for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
      if (screen.queryByText('Today’s habit')) {
        await navigateTo(routeName);
      }
      run.app.services.documents.setNextFile({ name: 'backup.json', text: JSON.stringify(backup) });
      await run.sampler.pickItem(WEIGHTED_ACTIONS)(run);

      expect(await listBrokenInvariants(run.app)).toEqual([]);
    }
  },
  600_000,
);
