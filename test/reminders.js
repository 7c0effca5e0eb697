import { syncReminders } from '../src/actions/syncReminders';
import { REMINDERS_TOPIC_ID } from '../src/domain/sortTopicIds';
import { updateReminderSettings } from '../src/storage/reminders';
import { saveSortSession } from '../src/storage/sortSessions';
import { createTestApp } from './createTestApp';

const FRIDAY_NOON = new Date(2027, 0, 8, 12);
const CHOSEN_HABIT_IDS = ['leverage', 'accumulations', 'delays'];

export function saveRemindersSort(database, rightHabitIds = CHOSEN_HABIT_IDS) {
  saveSortSession(database, {
    id: 'reminders-sort',
    topicId: REMINDERS_TOPIC_ID,
    topicTitle: 'Reminders',
    leftLabel: 'Not now',
    rightLabel: 'Remind me',
    leftHabitIds: [],
    rightHabitIds,
  });
}

export function getPendingTriggers({ services }) {
  return services.notifications.exportState().pendingTriggers;
}

/** Returns an app with three chosen habits, reminders on, and the clock at FRIDAY_NOON. */
export async function createAppWithReminders() {
  const app = await createTestApp();
  jest.useFakeTimers({ now: FRIDAY_NOON });
  app.services.notifications.setPermission('granted');
  saveRemindersSort(app.database);
  updateReminderSettings(app.settings, { enabled: true });
  await syncReminders(app);
  return app;
}
