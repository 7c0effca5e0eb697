import timers from 'node:timers/promises';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openStoredMap } from '../../../test/mapActions';
import { MAP_HABIT_IDS } from '../../../test/mapRecords';
import { navigateTo, relaunchApp, renderApp } from '../../../test/renderApp';
import {
  fillField,
  flushLayout,
  getAnnouncements,
  getButton,
  pressButton,
  pressElement,
  selectOption,
  setAppState,
} from '../../../test/userActions';
import { getMap, listMaps } from '../../storage/maps';
import { countRows } from '../../storage/rows';

async function openNewMap() {
  const app = await renderApp();
  await navigateTo('Maps');
  await navigateTo('MapCanvas', { mapId: 'map-1', habitIds: MAP_HABIT_IDS });
  return app;
}

async function pressCards(...names) {
  for (const name of names) {
    await pressElement(screen.getByRole('checkbox', { name }));
  }
}

async function fireGesture(testId, events) {
  // GestureDetector installs new callbacks in a setImmediate that fake timers do not control.
  await timers.setImmediate();
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await flushLayout();
}

/** Drags from the centre of the top card to the bottom card. */
function dragTopCardDown(finalState) {
  return fireGesture('drag-change-over-time', [
    { state: State.BEGAN, x: 46, y: 48, absoluteX: 195, absoluteY: 240 },
    { state: State.ACTIVE, absoluteX: 195, absoluteY: 250 },
    { state: State.ACTIVE, absoluteX: 195, absoluteY: 600 },
    { state: finalState, absoluteX: 195, absoluteY: 600 },
  ]);
}

async function openLinkSheet() {
  await selectOption('List');
  await pressButton(/Allow for delays – Test assumptions/);
}

test('a whole map can be made by activating named controls', async () => {
  const { database } = await renderApp();
  await navigateTo('MapPicker');

  await pressCards('See the whole', 'Follow the loop', 'Test assumptions');
  await pressCards('Take your time', 'Notice your lens', 'Allow for delays');
  await pressButton('Next');
  await fillField('Map title', 'Sleep');
  await pressCards('Allow for delays', 'Test assumptions');
  await openLinkSheet();
  await fillField('Label', 'takes weeks');
  await pressButton('Done');
  await pressButton('Save');

  expect(listMaps(database, { limit: 50, offset: 0 })).toMatchObject([
    {
      title: 'Sleep',
      links: [{ fromHabitId: 'delays', toHabitId: 'assumptions', label: 'takes weeks' }],
    },
  ]);
});

test('announces both steps of linking by taps', async () => {
  await openNewMap();

  await pressCards('Follow the loop', 'Find the leverage');

  expect(getAnnouncements()).toEqual([
    'Now tap the card to link it to.',
    'Linked: Follow the loop – Find the leverage',
  ]);
});

test('a dragged line gives a haptic when it snaps and when it is dropped', async () => {
  const { services } = await openNewMap();

  await dragTopCardDown(State.END);

  expect(services.haptics.events).toEqual(['selection', 'impact']);
});

test('a drag that the system cancels changes nothing', async () => {
  await openNewMap();

  await dragTopCardDown(State.CANCELLED);

  expect(getButton('Undo')).toBeDisabled();
});

test('a tap on a card and then on a free point moves the card', async () => {
  const { database } = await openStoredMap();
  await selectOption('Move');

  await pressCards('Watch for patterns');
  await fireGesture('canvas-tap', [
    { state: State.BEGAN },
    { state: State.ACTIVE, x: 179, y: 239 },
  ]);
  await pressButton('Save');

  expect(getMap(database, 'map-1').positions[0].y).toBeCloseTo(0.5);
});

test('undo reverts all the typing of one visit to the sheet', async () => {
  await openStoredMap();
  await openLinkSheet();
  await fillField('Label', 'takes');
  await fillField('Label', 'takes weeks');
  await pressButton('Done');

  await pressButton('Undo');

  expect(getButton(/hides the cause/)).toBeOnTheScreen();
});

test('undo restores a deleted link with its label', async () => {
  await openStoredMap();
  await openLinkSheet();
  await pressButton('Delete link');
  expect(screen.getByText('No links yet.')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(getButton(/hides the cause/)).toBeOnTheScreen();
});

test('a label over the limit blocks Save and is named', async () => {
  await openStoredMap();
  await openLinkSheet();

  await fillField('Label', 'x'.repeat(61));
  await pressButton('Close');

  expect(getButton('Save')).toBeDisabled();
  expect(
    screen.getByText('Shorten the label on Allow for delays – Test assumptions to 60 characters.'),
  ).toBeOnTheScreen();
});

test.each(['Save', 'Share'])('%s needs a title', async buttonName => {
  await openStoredMap();

  await fillField('Map title', '  ');

  expect(getButton(buttonName)).toBeDisabled();
});

test.each([
  ['Save anyway', 1],
  ['Keep editing', 0],
])('"%s" in the warning about no links stores %i maps', async (buttonName, expectedCount) => {
  const { database } = await openNewMap();
  await fillField('Map title', 'Sleep');

  await pressButton('Save');
  await pressButton(buttonName);

  expect(countRows(database, 'maps')).toBe(expectedCount);
});

test('a new map with only its cards is recovered after the app is killed', async () => {
  const app = await openNewMap();
  await setAppState('background');

  await relaunchApp(app);
  await navigateTo('Maps');
  await pressButton(/Untitled map/);

  expect(screen.getAllByRole('checkbox')).toHaveLength(6);
});

test('a discarded new map is not listed', async () => {
  await openNewMap();
  await setAppState('background');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByText('No maps yet.')).toBeOnTheScreen();
});

test('deleting the only map shows the empty state', async () => {
  await openStoredMap();

  await pressButton('Delete map');
  await pressButton('Delete');

  expect(screen.getByText('No maps yet.')).toBeOnTheScreen();
});

test('the leave dialog also warns about a map with no links', async () => {
  await openNewMap();
  await fillField('Map title', 'Sleep');

  await pressButton('Back');

  expect(screen.getByText(/^This map has no links yet/)).toBeOnTheScreen();
});
