import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, NativeModules, Platform } from 'react-native';
import { createNotifications } from './notifications';

// Only the native module is mocked, so every payload passes through Notifee's own validators.
jest.mock('@notifee/react-native', () => {
  const methodNames = [
    'addListener',
    'cancelAllNotifications',
    'cancelAllNotificationsWithIds',
    'cancelDisplayedNotification',
    'cancelTriggerNotification',
    'cancelTriggerNotifications',
    'createChannel',
    'createTriggerNotification',
    'getDisplayedNotifications',
    'getInitialNotification',
    'getNotificationSettings',
    'getTriggerNotifications',
    'isChannelBlocked',
    'openNotificationSettings',
    'removeListeners',
    'requestPermission',
  ];
  require('react-native').NativeModules.NotifeeApiModule = Object.fromEntries(
    methodNames.map(name => [name, jest.fn(async () => {})]),
  );
  return jest.requireActual('@notifee/react-native');
});

const IS_ANDROID = Platform.OS === 'android';
const TIMESTAMP = Date.UTC(2100, 0, 1);
const TRIGGER = { id: 'a', timestamp: TIMESTAMP, title: 'Delays', body: 'Why?', habitId: 'delays' };
const NOTIFICATION = { id: 'a', title: 'Delays', body: 'Why?', data: { habitId: 'delays' } };
const MARKUP_TEXT = '<b>\n&lt;';
const NATIVE_MARKUP_TEXT = IS_ANDROID ? '&lt;b&gt;<br>&amp;lt;' : MARKUP_TEXT;

const nativeModule = NativeModules.NotifeeApiModule;
const notifications = createNotifications();

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.isChannelBlocked.mockResolvedValue(false);
});

describe.each([
  ['requestPermission', nativeModule.requestPermission],
  ['hasPermission', nativeModule.getNotificationSettings],
])('%s', (methodName, nativeMethod) => {
  test.each([
    ['NOT_DETERMINED', false],
    ['DENIED', false],
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
  ])('maps the status %s to %s', async (statusName, expected) => {
    nativeMethod.mockResolvedValue({ authorizationStatus: AuthorizationStatus[statusName] });

    expect(await notifications[methodName]()).toBe(expected);
  });

  test('treats a blocked channel as a denial on Android only', async () => {
    nativeMethod.mockResolvedValue({ authorizationStatus: AuthorizationStatus.AUTHORIZED });
    nativeModule.isChannelBlocked.mockImplementation(async id => id === 'reminders');

    expect(await notifications[methodName]()).toBe(!IS_ANDROID);
  });
});

test('requests alerts and sounds only', async () => {
  const requestPermission = jest.spyOn(notifee, 'requestPermission');
  nativeModule.requestPermission.mockResolvedValue({});

  await notifications.requestPermission();

  expect(requestPermission.mock.calls).toEqual([
    [{ alert: true, sound: true, badge: false, carPlay: false }],
  ]);
});

test('opens the notification settings on Android and the app settings on iOS', async () => {
  await notifications.openSettings();

  expect(nativeModule.openNotificationSettings.mock.calls).toEqual(IS_ANDROID ? [[null]] : []);
  expect(Linking.openSettings).toHaveBeenCalledTimes(IS_ANDROID ? 0 : 1);
});

test('creates a channel with the default sound', async () => {
  const createChannel = jest.spyOn(notifee, 'createChannel');

  await notifications.createChannel({ name: 'Reminders' });

  expect(createChannel.mock.calls).toEqual([
    [
      {
        id: 'reminders',
        name: 'Reminders',
        importance: AndroidImportance.DEFAULT,
        sound: 'default',
      },
    ],
  ]);
});

describe('scheduleTrigger', () => {
  test('schedules a one-shot inexact alarm', async () => {
    const createTriggerNotification = jest.spyOn(notifee, 'createTriggerNotification');

    await notifications.scheduleTrigger(TRIGGER);

    expect(createTriggerNotification).toHaveBeenCalledWith(
      {
        ...NOTIFICATION,
        android: {
          channelId: 'reminders',
          smallIcon: 'ic_notification',
          color: '#2F6F3F',
          pressAction: { id: 'default' },
          style: { type: AndroidStyle.BIGTEXT, text: 'Why?' },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: TIMESTAMP,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
    expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  test('escapes HTML on Android only', async () => {
    await notifications.scheduleTrigger({ ...TRIGGER, title: MARKUP_TEXT, body: MARKUP_TEXT });

    const [notification] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(notification).toMatchObject({ title: NATIVE_MARKUP_TEXT, body: NATIVE_MARKUP_TEXT });
  });

  test('rejects when a validator throws', async () => {
    const trigger = { ...TRIGGER, timestamp: 1 };

    await expect(notifications.scheduleTrigger(trigger)).rejects.toThrow('must be in the future');
  });
});

describe('getPendingTriggers', () => {
  test('lists the triggers in time order', async () => {
    nativeModule.getTriggerNotifications.mockResolvedValue([
      { notification: { ...NOTIFICATION, id: 'b' }, trigger: { timestamp: 2000 } },
      { notification: NOTIFICATION, trigger: { timestamp: 1000 } },
    ]);

    expect(await notifications.getPendingTriggers()).toEqual([
      { id: 'a', timestamp: 1000, title: 'Delays', body: 'Why?' },
      { id: 'b', timestamp: 2000, title: 'Delays', body: 'Why?' },
    ]);
  });

  test('returns the text as it was before escaping', async () => {
    const notification = { id: 'a', title: NATIVE_MARKUP_TEXT, body: NATIVE_MARKUP_TEXT };
    nativeModule.getTriggerNotifications.mockResolvedValue([{ notification, trigger: {} }]);

    expect(await notifications.getPendingTriggers()).toMatchObject([
      { title: MARKUP_TEXT, body: MARKUP_TEXT },
    ]);
  });
});

describe('cancellation', () => {
  test('cancels each given trigger', async () => {
    const cancelTriggerNotification = jest.spyOn(notifee, 'cancelTriggerNotification');

    await notifications.cancelTriggers(['a', 'b']);

    expect(cancelTriggerNotification.mock.calls).toEqual([['a'], ['b']]);
  });

  test('does not cancel every trigger for an empty list', async () => {
    await notifications.cancelTriggers([]);

    expect(nativeModule.cancelTriggerNotifications).not.toHaveBeenCalled();
  });

  test('cancels all pending and delivered notifications', async () => {
    await notifications.cancelAll();

    expect(nativeModule.cancelAllNotifications.mock.calls).toEqual([[]]);
  });
});

test('lists the ids of the delivered notifications', async () => {
  nativeModule.getDisplayedNotifications.mockResolvedValue([
    { id: 'a', notification: NOTIFICATION },
  ]);

  expect(await notifications.getDeliveredIds()).toEqual(['a']);
});

test('dismisses a delivered notification by its id', async () => {
  await notifications.dismissDelivered(['a']);

  expect(nativeModule.cancelDisplayedNotification.mock.calls).toEqual(IS_ANDROID ? [] : [['a']]);
  expect(nativeModule.cancelAllNotificationsWithIds.mock.calls).toEqual(
    IS_ANDROID ? [[['a'], 1, undefined]] : [],
  );
});

describe('getInitialPress', () => {
  test('returns the notification that launched the app', async () => {
    nativeModule.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });

    expect(await notifications.getInitialPress()).toEqual({ id: 'a', habitId: 'delays' });
  });

  test.each([null, undefined])('returns null for the native result %s', async result => {
    nativeModule.getInitialNotification.mockResolvedValue(result);

    expect(await notifications.getInitialPress()).toBeNull();
  });
});

describe.each([
  ['subscribe', 'onForegroundEvent'],
  ['setBackgroundHandler', 'onBackgroundEvent'],
])('%s', (methodName, notifeeMethodName) => {
  function registerListener(listener) {
    const registerObserver = jest.spyOn(notifee, notifeeMethodName);
    notifications[methodName](listener);
    return registerObserver.mock.lastCall[0];
  }

  test.each([
    ['press', EventType.PRESS],
    ['delivered', EventType.DELIVERED],
  ])('translates a %s event', async (expectedType, type) => {
    const listener = jest.fn();
    const emitEvent = registerListener(listener);

    await emitEvent({ type, detail: { notification: NOTIFICATION } });

    expect(listener.mock.calls).toEqual([[{ type: expectedType, id: 'a', habitId: 'delays' }]]);
  });

  test('ignores other events', async () => {
    const listener = jest.fn();
    const emitEvent = registerListener(listener);

    await emitEvent({ type: EventType.APP_BLOCKED, detail: { blocked: true } });

    expect(listener).not.toHaveBeenCalled();
  });

  test('settles with the promise of the listener', async () => {
    const emitEvent = registerListener(() => Promise.reject(new Error('listener failed')));

    const result = emitEvent({ type: EventType.PRESS, detail: { notification: NOTIFICATION } });

    await expect(result).rejects.toThrow('listener failed');
  });
});

test('subscribe returns the function that unsubscribes', () => {
  const unsubscribe = jest.fn();
  jest.spyOn(notifee, 'onForegroundEvent').mockReturnValueOnce(unsubscribe);

  expect(notifications.subscribe(jest.fn())).toBe(unsubscribe);
});
