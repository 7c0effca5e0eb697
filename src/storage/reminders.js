import { REMINDERS_TOPIC_ID } from '../domain/sortTopicIds';
import { getLatestSortSession } from './sortSessions';

/** Returns the right-hand column of the latest Reminders sort. */
export function getChosenHabitIds(database) {
  return getLatestSortSession(database, REMINDERS_TOPIC_ID)?.rightHabitIds ?? [];
}

/** Merges `changes` into the `reminders` setting. Writes nothing if no value differs. */
export function updateReminderSettings(settings, changes) {
  const previousValue = settings.get('reminders');
  const value = { ...previousValue, ...changes };
  if (JSON.stringify(value) !== JSON.stringify(previousValue)) {
    settings.set('reminders', value);
  }
}
