import { act, screen } from '@testing-library/react-native';
import { buildTimestamps } from '../../../test/records';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { listCardTitles } from '../../../test/sortActions';
import { pressButton } from '../../../test/userActions';
import { saveSortSession } from '../../storage/sortSessions';

let app;

function storeSession(localTime, rightHabitIds) {
  const session = {
    id: localTime,
    topicId: 'reminders',
    topicTitle: 'Reminders',
    leftLabel: 'Not now',
    rightLabel: 'Remind me',
    leftHabitIds: [],
    rightHabitIds,
  };
  saveSortSession(app.database, session, buildTimestamps(new Date(localTime).toISOString()));
}

beforeEach(async () => {
  app = await renderApp();
  await act(async () => {
    storeSession('2025-03-01T12:00', ['delays']);
    storeSession('2025-04-01T12:00', ['leverage']);
  });
  await navigateTo('SortBoard', { topicId: 'reminders' });
  await pressButton('Earlier sorts');
  await pressButton(/^1 April 2025/);
});

test('shares the session under its title and date', async () => {
  await pressButton('Share sort');

  expect(app.services.share.requests[0].message).toContain(
    'Reminders\n1 April 2025\n\nNot now (0)\n\nRemind me (1)\n• Find the leverage\n\nNot sorted (13)',
  );
});

test('the delete confirmation says how reminders are affected', async () => {
  await pressButton('Delete sort');

  expect(screen.getByText(/Reminders follow the latest sort that remains/)).toBeOnTheScreen();
});

test('a deleted session leaves the history', async () => {
  await pressButton('Delete sort');
  await pressButton('Delete');

  expect(screen.getByText('1 saved sort')).toBeOnTheScreen();
});

test('the board shows the previous session once the latest is deleted', async () => {
  await pressButton('Delete sort');
  await pressButton('Delete');

  await pressButton('Back');

  expect(listCardTitles('right')).toEqual(['Allow for delays']);
});
