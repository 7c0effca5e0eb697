import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigateTo, relaunchApp, renderApp } from '../../../test/renderApp';
import { listCardTitles, moveCard } from '../../../test/sortActions';
import { getButton, pressButton, setAppState } from '../../../test/userActions';
import { countSortSessions, saveSortPlacement } from '../../storage/sortSessions';

const OFFER_TITLE = 'Turn on reminders?';

let app;

function storeRightColumn(topicId, rightHabitIds) {
  const topic = app.content.sortTopics.find(({ id }) => id === topicId);
  return act(async () =>
    saveSortPlacement(app.database, topic, { leftHabitIds: [], rightHabitIds }),
  );
}

beforeEach(async () => {
  app = await renderApp();
});

describe('a topic that was saved today', () => {
  beforeEach(async () => {
    await storeRightColumn('goal', ['delays']);
    await navigateTo('SortBoard', { topicId: 'goal' });
  });

  test('Start again empties the board', async () => {
    await pressButton('Start again');

    expect(listCardTitles('unsorted')).toHaveLength(14);
  });

  test('Start again stores no session', async () => {
    await pressButton('Start again');
    await setAppState('background');

    expect(countSortSessions(app.database, 'goal')).toBe(1);
  });

  test('Start again asks about unsaved changes', async () => {
    await moveCard('See the whole', 'Can wait');

    await pressButton('Start again');

    expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
  });

  test('Start again empties the board after saving its changes', async () => {
    await pressButton('Start again');
    await moveCard('See the whole', 'Can wait');

    await pressButton('Start again');
    await pressButton('Save');

    expect(listCardTitles('unsorted')).toHaveLength(14);
  });

  test('a double tap on Save after Start again adds one session', async () => {
    await pressButton('Start again');
    const saveButton = getButton('Save');

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(countSortSessions(app.database, 'goal')).toBe(2);
  });

  test('unsaved moves return after the app is killed in the background', async () => {
    await moveCard('See the whole', 'Can wait');
    await setAppState('background');

    await relaunchApp(app);
    await navigateTo('SortBoard', { topicId: 'goal' });

    expect(listCardTitles('right')).toEqual(['Allow for delays', 'See the whole']);
  });

  test('Share includes unsaved moves', async () => {
    await moveCard('See the whole', 'Would help now');

    await pressButton('Share sort');

    expect(app.services.share.requests[0].message).toContain('Would help now (1)\n• See the whole');
  });

  test('a failed save stays on the board and names the cause', async () => {
    app.services.setDatabaseFull(true);

    await pressButton('Save');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test('a save offers no reminders', async () => {
    await storeRightColumn('reminders', ['delays']);

    await pressButton('Save');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

describe('the Reminders topic with suggested habits', () => {
  beforeEach(async () => {
    await storeRightColumn('reminders', ['delays', 'iteration']);
    await navigateTo('SortBoard', {
      topicId: 'reminders',
      suggestedRightHabitIds: ['leverage', 'delays'],
    });
  });

  test('adds them to the stored right column', () => {
    expect(listCardTitles('right')).toEqual([
      'Allow for delays',
      'Check and adjust',
      'Find the leverage',
    ]);
  });

  test('treats them as an unsaved change', async () => {
    await pressButton('Back');

    expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
  });

  test('offers reminders after Save', async () => {
    await pressButton('Save');

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test('offers reminders after a save on leaving', async () => {
    await pressButton('Back');
    await pressButton('Save');

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test('offers no reminders after a failed save', async () => {
    app.services.setDatabaseFull(true);

    await pressButton('Save');

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});
