import { buildReminderSchedule } from '../domain/reminderSchedule';
import { t } from '../localization/i18n';
import { getChosenHabitIds, updateReminderSettings } from '../storage/reminders';

const queueTailsByApp = new WeakMap();
// Android's pending list outlives its alarms, so only triggers that this process wrote are trusted.
const writtenTriggersByApp = new WeakMap();

/** Runs `operation` after every earlier operation of `app` has settled. */
function enqueueOperation(app, operation) {
  const queueTail = Promise.resolve(queueTailsByApp.get(app)).then(operation, operation);
  queueTailsByApp.set(app, queueTail);
  return queueTail;
}

function buildTriggers(reminders, habitsById) {
  return reminders.map((reminder, index) => {
    const { title, questions } = habitsById[reminder.habitId];
    const isLast = index === reminders.length - 1;
    return {
      ...reminder,
      title: t(isLast ? 'reminders.notification.lastTitle' : 'reminders.notification.title'),
      body: t('reminders.notification.body', { title, question: questions[0] }),
    };
  });
}

async function writeChangedTriggers(app, triggers, pendingTriggers) {
  const { notifications } = app.services;
  const pendingIds = new Set(pendingTriggers.map(({ id }) => id));
  const writtenTriggers = writtenTriggersByApp.get(app) ?? new Map();
  writtenTriggersByApp.set(app, writtenTriggers);

  const changedTriggers = triggers.filter(
    trigger =>
      !pendingIds.has(trigger.id) || writtenTriggers.get(trigger.id) !== JSON.stringify(trigger),
  );
  if (changedTriggers.length > 0) {
    await notifications.createChannel({ name: t('reminders.notification.channelName') });
  }
  for (const trigger of changedTriggers) {
    await notifications.scheduleTrigger(trigger);
    writtenTriggers.set(trigger.id, JSON.stringify(trigger));
  }
}

async function applySchedule(app) {
  const { services, settings, database, content } = app;
  const pendingTriggers = await services.notifications.getPendingTriggers();
  const { enabled, frequency, timeOfDay, rotation: previousRotation } = settings.get('reminders');
  const habitIds = getChosenHabitIds(database);
  const { rotation, reminders, staleIds } = buildReminderSchedule({
    preferences: { enabled, frequency, timeOfDay, habitIds },
    previousRotation,
    pendingTriggers,
    now: new Date(),
  });
  const scheduledIds = reminders.map(({ id }) => id);
  updateReminderSettings(settings, { habitIds, rotation, scheduledIds });

  // Cancelling last could exceed iOS's limit of 64 pending triggers when the dates change.
  await services.notifications.cancelTriggers(staleIds);
  await writeChangedTriggers(app, buildTriggers(reminders, content.habitsById), pendingTriggers);
}

/**
 * Makes the pending notifications match the settings and the latest Reminders sort. Resolves to
 * whether it succeeded, and records a failure in `hasSchedulingFailed`.
 */
export function syncReminders(app) {
  return enqueueOperation(app, async () => {
    try {
      await applySchedule(app);
      updateReminderSettings(app.settings, { hasSchedulingFailed: false });
      return true;
    } catch {
      updateReminderSettings(app.settings, { hasSchedulingFailed: true });
      return false;
    }
  });
}

/** Removes pending and delivered notifications, after any synchronisation in progress. */
export function clearNotifications(app) {
  return enqueueOperation(app, () => app.services.notifications.cancelAll());
}
