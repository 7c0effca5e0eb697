import { initializeApp } from './initializeApp';
import { syncReminders } from './syncReminders';

function recordPress({ settings }, { habitId }) {
  settings.set('pressedHabitId', habitId);
}

// Android reports the same initial press whenever it recreates the activity from its first intent.
function recordInitialPress(app, event) {
  if (event.id !== app.settings.get('lastInitialPressId')) {
    app.settings.set('lastInitialPressId', event.id);
    recordPress(app, event);
  }
}

// Android fires every missed alarm together after a restart. Only the latest is left on show.
async function handleDelivery(app) {
  const { notifications } = app.services;
  await syncReminders(app);
  const idsByDate = (await notifications.getDeliveredIds()).sort();
  await notifications.dismissDelivered(idsByDate.slice(0, -1));
}

const EVENT_HANDLERS = {
  delivered: handleDelivery,
  initialPress: recordInitialPress,
  press: recordPress,
};

/** Needs no interface, so it also runs in Android's headless task and before the first screen. */
export async function handleNotificationEvent(services, event) {
  // AppProvider reports a failed startup.
  const app = await initializeApp(services).catch(() => null);
  if (app) {
    await EVENT_HANDLERS[event.type](app, event);
  }
}
