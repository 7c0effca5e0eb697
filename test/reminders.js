import { REMINDERS_TOPIC_ID } from '../src/domain/sortTopicIds';
import { saveSortSession } from '../src/storage/sortSessions';

export const FRIDAY_NOON = new Date(2027, 0, 8, 12);
export const CHOSEN_HABIT_IDS = ['leverage', 'accumulations', 'delays'];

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
