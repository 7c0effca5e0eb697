import { fireEvent, screen } from '@testing-library/react-native';
import { createAppWithReminders, getPendingTriggers } from '../../../../test/reminders';
import { navigateTo, renderApp } from '../../../../test/renderApp';
import {
  fillField,
  flushLayout,
  getAnnouncements,
  getButton,
  pressButton,
  pressElement,
  selectOption,
} from '../../../../test/userActions';

function getSwitch() {
  return screen.getByRole('switch', { name: 'Reminders' });
}

function getFirstReminderTime(app) {
  return new Date(getPendingTriggers(app)[0].timestamp);
}

async function openSettings(options) {
  const app = await renderApp(options);
  await navigateTo('Settings');
  return app;
}

async function openSettingsWithReminders(serviceOverrides) {
  const { services } = await createAppWithReminders();
  return openSettings({ services: { ...services, ...serviceOverrides } });
}

test('starts off, daily, at 8:00 AM', async () => {
  await openSettings();

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByRole('radio', { name: 'Daily' })).toBeChecked();
  expect(getButton(/8:00 AM/)).toBeOnTheScreen();
});

test('follows a 24-hour clock', async () => {
  await openSettingsWithReminders({ locale: { uses24HourClock: () => true } });

  expect(getButton(/08:00$/)).toBeOnTheScreen();
});

test('asks for habits when it is turned on without any', async () => {
  await openSettings();

  await pressElement(getSwitch());

  expect(screen.getByText('Choose habits in the Reminders sort')).toBeOnTheScreen();
});

test('turning it off cancels the reminders', async () => {
  const app = await openSettingsWithReminders();

  await pressElement(getSwitch());

  expect(getPendingTriggers(app)).toEqual([]);
});

test('marks the habit of the next reminder', async () => {
  await openSettingsWithReminders();

  expect(screen.getByRole('listitem', { name: /Next, tomorrow/ })).toHaveTextContent(
    /^Find the leverage/,
  );
});

test('Weekdays moves the next reminder from Saturday to Monday', async () => {
  const app = await openSettingsWithReminders();

  await selectOption('Weekdays');

  expect(screen.getByText('Next, Monday')).toBeOnTheScreen();
  expect(getFirstReminderTime(app)).toEqual(new Date(2027, 0, 11, 8));
});

describe('a denied permission', () => {
  let app;

  beforeEach(async () => {
    app = await openSettings({ fixture: 'sample' });
    app.services.notifications.setPermission('denied');
    await pressElement(getSwitch());
  });

  test('returns the switch to off and schedules nothing', () => {
    expect(getSwitch()).not.toBeChecked();
    expect(getPendingTriggers(app)).toEqual([]);
  });

  test('is announced', () => {
    expect(getAnnouncements()).toEqual([
      'Notifications are off. To get reminders, allow notifications for Understory in system settings.',
    ]);
  });

  test('links to system settings', async () => {
    await pressButton('Open system settings');

    expect(app.services.notifications.openSettingsCount).toBe(1);
  });
});

describe('a scheduling failure', () => {
  let app;

  beforeEach(async () => {
    app = await openSettings({ fixture: 'sample' });
    jest
      .spyOn(app.services.notifications, 'scheduleTrigger')
      .mockRejectedValueOnce(new Error('Alarm limit reached'));
    await pressElement(getSwitch());
  });

  test('is shown in place of the next reminder', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/^Reminders couldn’t be updated/);
    expect(screen.queryByText(/^Next, /)).toBeNull();
  });

  test('can be retried', async () => {
    await pressButton('Try again');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(getPendingTriggers(app)).toHaveLength(50);
  });
});

describe('the inline time picker', () => {
  let app;

  beforeEach(async () => {
    app = await openSettingsWithReminders({ timePickerPresentation: 'inline' });
    await pressButton(/^Time/);
    await fillField('Time of day', '19:30');
  });

  test('reschedules on Save', async () => {
    await pressButton('Save');

    expect(getFirstReminderTime(app)).toEqual(new Date(2027, 0, 8, 19, 30));
  });

  test('keeps the time on Close', async () => {
    await pressButton('Close');

    expect(getButton(/8:00 AM/)).toBeOnTheScreen();
  });
});

describe('the dialog time picker', () => {
  let app;

  beforeEach(async () => {
    app = await openSettingsWithReminders({ timePickerPresentation: 'dialog' });
    await pressButton(/^Time/);
  });

  test('reschedules as soon as it reports a time', async () => {
    await fillField('Time of day', '19:30');
    await flushLayout();

    expect(getFirstReminderTime(app)).toEqual(new Date(2027, 0, 8, 19, 30));
  });

  test('unmounts when it is dismissed', () => {
    fireEvent(screen.getByLabelText('Time of day'), 'dismiss');

    expect(screen.queryByLabelText('Time of day')).toBeNull();
  });
});
