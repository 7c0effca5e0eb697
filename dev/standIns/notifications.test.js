import { createNotifications } from './notifications';

const FUTURE_TIMESTAMP = Date.UTC(2100, 0, 1);
const TRIGGER = {
  id: 'first',
  timestamp: FUTURE_TIMESTAMP,
  title: 'Delays',
  body: 'What takes time?',
  habitId: 'delays',
};

let notifications;

beforeEach(async () => {
  notifications = createNotifications();
  await notifications.createChannel({ name: 'Reminders' });
});

test('has no permission until the first request', async () => {
  expect(await notifications.hasPermission()).toBe(false);

  await notifications.requestPermission();

  expect(await notifications.hasPermission()).toBe(true);
});

test('refuses the request when the permission is denied', async () => {
  notifications.setPermission('denied');

  expect(await notifications.requestPermission()).toBe(false);
});

test('rejects a timestamp that is not in the future', async () => {
  const trigger = { ...TRIGGER, timestamp: Date.now() };

  await expect(notifications.scheduleTrigger(trigger)).rejects.toThrow('must be a future time');
});

test('rejects a trigger before the channel exists', async () => {
  await expect(createNotifications().scheduleTrigger(TRIGGER)).rejects.toThrow('createChannel');
});

test('replaces the trigger that has the same id', async () => {
  await notifications.scheduleTrigger(TRIGGER);

  await notifications.scheduleTrigger({ ...TRIGGER, title: 'Leverage' });

  expect(await notifications.getPendingTriggers()).toEqual([
    { id: 'first', timestamp: FUTURE_TIMESTAMP, title: 'Leverage', body: 'What takes time?' },
  ]);
});

test('keeps only the 64 earliest triggers', async () => {
  for (let offset = 65; offset >= 1; offset -= 1) {
    const timestamp = FUTURE_TIMESTAMP + offset;
    await notifications.scheduleTrigger({ ...TRIGGER, id: String(offset), timestamp });
  }

  const pendingTriggers = await notifications.getPendingTriggers();

  expect(pendingTriggers).toHaveLength(64);
  expect(pendingTriggers.at(-1).id).toBe('64');
});

test('sends a press to the subscriber', async () => {
  const listener = jest.fn();
  notifications.subscribe(listener);
  await notifications.scheduleTrigger(TRIGGER);

  await notifications.press('first');

  expect(listener.mock.calls).toEqual([[{ type: 'press', id: 'first', habitId: 'delays' }]]);
});

test('sends a delivery to the background handler when nothing is subscribed', async () => {
  const handler = jest.fn();
  notifications.setBackgroundHandler(handler);
  await notifications.scheduleTrigger(TRIGGER);

  await notifications.deliver('first');

  expect(handler.mock.calls).toEqual([[{ type: 'delivered', id: 'first', habitId: 'delays' }]]);
});

test('reports a press as the initial press when nothing is subscribed', async () => {
  await notifications.scheduleTrigger(TRIGGER);

  await notifications.press('first');

  expect(await notifications.getInitialPress()).toEqual({ id: 'first', habitId: 'delays' });
});
