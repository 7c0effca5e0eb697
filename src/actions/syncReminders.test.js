import { relaunchTestApp } from '../../test/createTestApp';
import { createAppWithReminders, getPendingTriggers } from '../../test/reminders';
import { updateReminderSettings } from '../storage/reminders';
import { handleNotificationEvent } from './handleNotificationEvent';
import { syncReminders } from './syncReminders';

let app;
let scheduleTrigger;

beforeEach(async () => {
  app = await createAppWithReminders();
  scheduleTrigger = jest.spyOn(app.services.notifications, 'scheduleTrigger');
});

test('names the habit and its first question', () => {
  expect(getPendingTriggers(app)[0].body).toBe(
    'Habit: Find the leverage — Which one small change would make several things easier?',
  );
});

test('asks the user to open the app in the last of 50 reminders', () => {
  expect(getPendingTriggers(app).map(({ title }) => title)).toEqual([
    ...Array(49).fill('A question for today'),
    'Open Understory to keep reminders coming',
  ]);
});

test('stores the chosen habits and the scheduled ids', () => {
  expect(app.settings.get('reminders')).toMatchObject({
    habitIds: ['leverage', 'accumulations', 'delays'],
    scheduledIds: getPendingTriggers(app).map(({ id }) => id),
  });
});

test('writes no trigger when nothing changed', async () => {
  await syncReminders(app);

  expect(scheduleTrigger).not.toHaveBeenCalled();
});

test('writes every trigger again in a new process', async () => {
  await syncReminders(await relaunchTestApp(app.services));

  expect(scheduleTrigger).toHaveBeenCalledTimes(50);
});

test('cancels the 15 weekend triggers before it writes weekday ones', async () => {
  const pendingCounts = [];
  scheduleTrigger.mockImplementation(async () =>
    pendingCounts.push(getPendingTriggers(app).length),
  );
  updateReminderSettings(app.settings, { frequency: 'weekdays' });

  await syncReminders(app);

  expect(pendingCounts[0]).toBe(35);
});

test('ends with the latest settings when calls overlap', async () => {
  updateReminderSettings(app.settings, { timeOfDay: '19:00' });
  const firstSynchronisation = syncReminders(app);
  await new Promise(resolve => {
    jest.spyOn(app.services.notifications, 'createChannel').mockImplementationOnce(resolve);
  });
  updateReminderSettings(app.settings, { enabled: false });

  await Promise.all([firstSynchronisation, syncReminders(app)]);

  expect(getPendingTriggers(app)).toEqual([]);
});

test('completes an interrupted change on the next call', async () => {
  scheduleTrigger.mockRejectedValueOnce(new Error('Alarm limit reached'));
  updateReminderSettings(app.settings, { timeOfDay: '07:00' });
  await syncReminders(app);

  await syncReminders(app);

  const hours = getPendingTriggers(app).map(({ timestamp }) => new Date(timestamp).getHours());
  expect(hours).toEqual(Array(50).fill(7));
});

test('a delivery to a killed app refills the queue', async () => {
  const services = { ...app.services };
  services.notifications.setBackgroundHandler(event => handleNotificationEvent(services, event));
  jest.setSystemTime(new Date(2027, 0, 9, 8));

  await services.notifications.deliver('reminder-2027-01-09');

  expect(getPendingTriggers(app).slice(48)).toMatchObject([
    { id: 'reminder-2027-02-27', title: 'A question for today' },
    { id: 'reminder-2027-02-28', title: 'Open Understory to keep reminders coming' },
  ]);
});
