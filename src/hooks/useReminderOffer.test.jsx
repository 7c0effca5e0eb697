import { screen } from '@testing-library/react-native';
import { createAppWithReminders, getPendingTriggers } from '../../test/reminders';
import { navigateTo, renderApp } from '../../test/renderApp';
import { getButton, pressButton } from '../../test/userActions';

async function saveRemindersBoard(suggestedRightHabitIds) {
  await navigateTo('SortBoard', { topicId: 'reminders', suggestedRightHabitIds });
  await pressButton('Save');
}

test('accepting schedules reminders after the board has closed', async () => {
  const app = await renderApp();
  await saveRemindersBoard(['delays']);

  await pressButton('Turn on reminders');

  expect(getPendingTriggers(app)).toHaveLength(50);
});

test('declining leaves reminders off', async () => {
  const { settings } = await renderApp();
  await saveRemindersBoard(['delays']);

  await pressButton('Not now');

  expect(settings.get('reminders').enabled).toBe(false);
});

test('accepting without the permission points to system settings', async () => {
  const { services } = await renderApp();
  services.notifications.setPermission('denied');
  await saveRemindersBoard(['delays']);

  await pressButton('Turn on reminders');

  expect(getButton('Open system settings')).toBeOnTheScreen();
});

test('makes no offer when no habit is chosen', async () => {
  await renderApp();

  await saveRemindersBoard([]);

  expect(screen.getByText('Sort saved')).toBeOnTheScreen();
  expect(screen.queryByText('Turn on reminders?')).toBeNull();
});

test('makes no offer when reminders are already on', async () => {
  const { services } = await createAppWithReminders();
  await renderApp({ services });

  await saveRemindersBoard(['structure']);

  expect(screen.getByText('Sort saved')).toBeOnTheScreen();
  expect(screen.queryByText('Turn on reminders?')).toBeNull();
});
