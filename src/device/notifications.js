import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { decodeNotificationText, encodeNotificationText } from './notificationText';

const CHANNEL_ID = 'reminders';
const SMALL_ICON_COLOR = '#2F6F3F';
const GRANTED_STATUSES = [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL];
const EVENT_TYPE_NAMES = { [EventType.PRESS]: 'press', [EventType.DELIVERED]: 'delivered' };

async function canDisplayNotifications({ authorizationStatus }) {
  return (
    GRANTED_STATUSES.includes(authorizationStatus) && !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

function buildNotification({ id, title, body, habitId }) {
  const encodedBody = encodeNotificationText(body);
  return {
    id,
    title: encodeNotificationText(title),
    body: encodedBody,
    data: { habitId },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: SMALL_ICON_COLOR,
      // Without a pressAction, a tap does not open the app.
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: encodedBody },
    },
    ios: { sound: 'default' },
  };
}

function getIdentifiers(notification) {
  return { id: notification.id, habitId: notification.data.habitId };
}

function createObserver(listener) {
  // Android ends its background task when the returned promise settles.
  return async function observeEvent({ type, detail }) {
    if (type in EVENT_TYPE_NAMES) {
      await listener({ type: EVENT_TYPE_NAMES[type], ...getIdentifiers(detail.notification) });
    }
  };
}

export function createNotifications() {
  return {
    async requestPermission() {
      const settings = await notifee.requestPermission({
        alert: true,
        sound: true,
        badge: false,
        carPlay: false,
      });
      return canDisplayNotifications(settings);
    },

    async hasPermission() {
      return canDisplayNotifications(await notifee.getNotificationSettings());
    },

    openSettings() {
      // openNotificationSettings does nothing on iOS.
      return Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings();
    },

    async createChannel({ name }) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name,
        importance: AndroidImportance.DEFAULT,
        sound: 'default',
      });
    },

    async scheduleTrigger(trigger) {
      await notifee.createTriggerNotification(buildNotification(trigger), {
        type: TriggerType.TIMESTAMP,
        timestamp: trigger.timestamp,
        // The only alarm type that fires in Doze without the exact alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },

    async getPendingTriggers() {
      const entries = await notifee.getTriggerNotifications();
      return entries
        .map(({ notification, trigger }) => ({
          id: notification.id,
          timestamp: trigger.timestamp,
          title: decodeNotificationText(notification.title),
          body: decodeNotificationText(notification.body),
        }))
        .sort((first, second) => first.timestamp - second.timestamp);
    },

    async cancelTriggers(ids) {
      // The plural cancelTriggerNotifications cancels every trigger when its list is missing.
      await Promise.all(ids.map(id => notifee.cancelTriggerNotification(id)));
    },

    async getDeliveredIds() {
      return (await notifee.getDisplayedNotifications()).map(({ id }) => id);
    },

    async dismissDelivered(ids) {
      await Promise.all(ids.map(id => notifee.cancelDisplayedNotification(id)));
    },

    cancelAll() {
      return notifee.cancelAllNotifications();
    },

    async getInitialPress() {
      const initialNotification = await notifee.getInitialNotification();
      return initialNotification ? getIdentifiers(initialNotification.notification) : null;
    },

    subscribe(listener) {
      return notifee.onForegroundEvent(createObserver(listener));
    },

    setBackgroundHandler(handler) {
      notifee.onBackgroundEvent(createObserver(handler));
    },
  };
}
