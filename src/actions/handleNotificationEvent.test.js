import { createAppWithReminders } from '../../test/reminders';
import { handleNotificationEvent } from './handleNotificationEvent';

test('leaves only the latest of several reminders that arrive together', async () => {
  const { services } = await createAppWithReminders();
  const { notifications } = services;
  notifications.setBackgroundHandler(event => handleNotificationEvent(services, event));
  jest.setSystemTime(new Date(2027, 0, 11, 9));

  await Promise.all(
    ['reminder-2027-01-11', 'reminder-2027-01-09', 'reminder-2027-01-10'].map(
      notifications.deliver,
    ),
  );

  expect(await notifications.getDeliveredIds()).toEqual(['reminder-2027-01-11']);
});
