import { act, screen } from '@testing-library/react-native';
import { buildChallenge } from '../../test/records';
import {
  createAppWithReminders,
  getPendingTriggers,
  saveRemindersSort,
} from '../../test/reminders';
import { renderApp } from '../../test/renderApp';
import { flushLayout, getButton, pressButton, setAppState } from '../../test/userActions';
import { saveChallenge } from '../storage/challenges';
import { updateReminderSettings } from '../storage/reminders';
import { deleteRecord } from '../storage/rows';

async function applyChange(writeChange) {
  await act(async () => writeChange());
  await flushLayout();
}

async function renderAppWithReminders() {
  const { services } = await createAppWithReminders();
  return renderApp({ services });
}

async function returnWithPermission({ services }, permission) {
  await setAppState('background');
  services.notifications.setPermission(permission);
  await setAppState('active');
}

test('does not ask for the permission at launch', async () => {
  const { services } = await renderApp({ fixture: 'sample' });

  expect(services.notifications.exportState().permission).toBe('undetermined');
});

test('asks for the permission and schedules when any writer enables reminders', async () => {
  const app = await renderApp({ fixture: 'sample' });

  await applyChange(() => updateReminderSettings(app.settings, { enabled: true }));

  expect(app.services.notifications.exportState().permission).toBe('granted');
  expect(getPendingTriggers(app)).toHaveLength(50);
});

test('shows Home while scheduling is still in progress', async () => {
  const { services } = await createAppWithReminders();
  jest.spyOn(services.notifications, 'scheduleTrigger').mockReturnValue(new Promise(() => {}));

  await renderApp({ services });

  expect(getButton(/Today’s habit/)).toBeOnTheScreen();
});

test('refills the queue at launch', async () => {
  const { services } = await createAppWithReminders();
  jest.setSystemTime(new Date(2027, 5, 1, 7));

  const app = await renderApp({ services });

  expect(getPendingTriggers(app)[0].id).toBe('reminder-2027-06-01');
});

test('refills the queue on foreground', async () => {
  const app = await renderAppWithReminders();
  jest.setSystemTime(new Date(2027, 5, 1, 7));

  await setAppState('active');

  expect(getPendingTriggers(app)[0].id).toBe('reminder-2027-06-01');
});

test('refills the queue on a delivery in the foreground', async () => {
  const app = await renderAppWithReminders();
  jest.setSystemTime(new Date(2027, 0, 9, 8));

  await applyChange(() => app.services.notifications.deliver('reminder-2027-01-09'));

  expect(getPendingTriggers(app)).toHaveLength(50);
});

test('follows a saved Reminders sort', async () => {
  const app = await renderAppWithReminders();

  await applyChange(() => saveRemindersSort(app.database, ['structure']));

  expect(getPendingTriggers(app).map(({ habitId }) => habitId)).toEqual(
    Array(50).fill('structure'),
  );
});

test('cancels the reminders when the only Reminders sort is deleted', async () => {
  const app = await renderAppWithReminders();

  await applyChange(() => deleteRecord(app.database, 'sort_sessions', 'reminders-sort'));

  expect(getPendingTriggers(app)).toEqual([]);
});

test('ignores unrelated writes', async () => {
  const app = await renderAppWithReminders();
  const readPendingTriggers = jest.spyOn(app.services.notifications, 'getPendingTriggers');

  await applyChange(() => saveChallenge(app.database, buildChallenge()));
  await applyChange(() => app.settings.set('lastSpinHabitId', 'delays'));

  expect(readPendingTriggers).not.toHaveBeenCalled();
});

test.each(['hasPermission', 'scheduleTrigger'])(
  'reports a failure of %s at launch',
  async method => {
    const { services } = await createAppWithReminders();
    jest.spyOn(services.notifications, method).mockRejectedValue(new Error('Service unavailable'));

    await renderApp({ services });

    expect(
      screen.getByText('Reminders couldn’t be updated. Try again in Settings.'),
    ).toBeOnTheScreen();
  },
);

describe('after the permission is revoked', () => {
  let app;

  beforeEach(async () => {
    app = await renderAppWithReminders();
    await returnWithPermission(app, 'denied');
  });

  test('turns reminders off', () => {
    expect(app.settings.get('reminders').enabled).toBe(false);
    expect(getPendingTriggers(app)).toEqual([]);
  });

  test('links to system settings', async () => {
    await pressButton('Open system settings');

    expect(app.services.notifications.openSettingsCount).toBe(1);
  });

  test('says so only once', async () => {
    await pressButton('Not now');

    await returnWithPermission(app, 'denied');

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('resumes once it is granted again', async () => {
    await pressButton('Open system settings');

    await returnWithPermission(app, 'granted');

    expect(getPendingTriggers(app)).toHaveLength(50);
  });
});
