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

const EVENT_HANDLERS = {
  delivered: syncReminders,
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
