import { createRotation, listUpcomingReminders } from './reminderRotation';

// Notifee documents a limit of 50 on Android. iOS holds 64.
const QUEUE_LENGTH = 50;
const MAX_DELIVERY_DELAY_MS = 24 * 60 * 60 * 1000;

/** Finds the trigger that is too near or too late to schedule again, but may still be delivered. */
function findDueTrigger(rotation, pendingTriggers, now) {
  const [nextReminder] = listUpcomingReminders(rotation, now, 1);
  return (
    nextReminder &&
    pendingTriggers.findLast(
      ({ id, timestamp }) => id < nextReminder.id && now - timestamp < MAX_DELIVERY_DELAY_MS,
    )
  );
}

/** Returns the habits of `rotation` in order, starting with the first that is undelivered. */
function listHabitsInTurn(rotation, dueTrigger, now) {
  const { habitIds } = rotation.preferences;
  const [nextReminder] = listUpcomingReminders(rotation, now, 1);
  const nextIndex = habitIds.indexOf(nextReminder?.habitId ?? rotation.anchorHabitId);
  const startIndex = dueTrigger ? nextIndex - 1 : nextIndex;
  return [...habitIds.slice(startIndex), ...habitIds.slice(0, startIndex)];
}

function continueRotation({ previousRotation, preferences, dueTrigger, now }) {
  const previousHabitIds = previousRotation
    ? listHabitsInTurn(previousRotation, dueTrigger, now)
    : [];
  const nextHabitId = previousHabitIds.find(habitId => preferences.habitIds.includes(habitId));
  return createRotation(preferences, nextHabitId ?? preferences.habitIds[0] ?? null, now);
}

/**
 * Returns the `rotation` to store, the `reminders` that must be pending, and the `staleIds` among
 * `pendingTriggers` to cancel. `previousRotation` is the last result's rotation, or null.
 */
export function buildReminderSchedule({ preferences, previousRotation, pendingTriggers, now }) {
  const dueTrigger = findDueTrigger(previousRotation, pendingTriggers, now);
  const isRefill = JSON.stringify(preferences) === JSON.stringify(previousRotation?.preferences);
  const rotation = isRefill
    ? previousRotation
    : continueRotation({ previousRotation, preferences, dueTrigger, now });

  const retainedTriggers = isRefill && dueTrigger ? [dueTrigger] : [];
  const reminders = listUpcomingReminders(rotation, now, QUEUE_LENGTH - retainedTriggers.length);
  const currentIds = new Set([...retainedTriggers, ...reminders].map(({ id }) => id));
  const staleIds = pendingTriggers.map(({ id }) => id).filter(id => !currentIds.has(id));
  return { rotation, reminders, staleIds };
}
