import { updateReminderSettings } from '../storage/reminders';
import { syncReminders } from './syncReminders';

// Reminders that are off only for lack of permission turn on as soon as it is granted.
function needsPermission(settings) {
  const { enabled, isPermissionDenied } = settings.get('reminders');
  return enabled || isPermissionDenied;
}

/** Resolves to whether a missing permission turned reminders off. */
async function applyPermission({ services: { notifications }, settings }, shouldPrompt) {
  if (!needsPermission(settings)) {
    return false;
  }
  const isGranted =
    (await notifications.hasPermission()) ||
    (shouldPrompt && (await notifications.requestPermission()));
  // The user may have turned reminders off during the check.
  if (!needsPermission(settings)) {
    return false;
  }
  const wasEnabled = settings.get('reminders').enabled;
  updateReminderSettings(settings, { enabled: isGranted, isPermissionDenied: !isGranted });
  return wasEnabled && !isGranted;
}

/**
 * Checks the notification permission, or asks for it if `shouldPrompt`, then synchronises.
 * Resolves to 'permissionDenied' or 'schedulingFailed' if the user must be told, and otherwise null.
 */
export async function refreshReminders(app, { shouldPrompt }) {
  let wasTurnedOff;
  try {
    wasTurnedOff = await applyPermission(app, shouldPrompt);
  } catch {
    updateReminderSettings(app.settings, { hasSchedulingFailed: true });
    return 'schedulingFailed';
  }
  if (!(await syncReminders(app))) {
    return 'schedulingFailed';
  }
  return wasTurnedOff ? 'permissionDenied' : null;
}
