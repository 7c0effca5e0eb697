import { compactDatabase, deleteAllRecords } from '../storage/deleteAllRecords';
import { DEFAULT_SETTINGS } from '../storage/settings';
import { clearExports } from './exportFiles';
import { clearNotifications } from './syncReminders';

const RESET_SETTING_NAMES = ['lastBackupAt', 'lastSpinHabitId', 'pressedHabitId', 'reminders'];

function deleteRecordsAndSettings({ database, settings }) {
  settings.set('pendingResetStep', 'records');
  try {
    deleteAllRecords(database);
  } catch (error) {
    // The user keeps working after a failure, so the next launch must not delete anything.
    settings.set('pendingResetStep', null);
    throw error;
  }
  RESET_SETTING_NAMES.forEach(name => settings.set(name, DEFAULT_SETTINGS[name]));
  settings.set('pendingResetStep', 'cleanup');
}

// Deletes no record, so it is safe to repeat after the user has made new ones.
async function removeResidualData(app) {
  await clearNotifications(app);
  await clearExports(app.services);
  compactDatabase(app.database);
  app.settings.set('pendingResetStep', null);
}

/** Deletes everything that the user made. Keeps the content and the appearance. */
export async function resetUserData(app) {
  deleteRecordsAndSettings(app);
  await removeResidualData(app);
}

export async function resumeInterruptedReset(app) {
  if (app.settings.get('pendingResetStep') === 'records') {
    deleteRecordsAndSettings(app);
  }
  if (app.settings.get('pendingResetStep') === 'cleanup') {
    try {
      await removeResidualData(app);
    } catch {
      // The step stays pending for the next launch, and must not prevent this one.
    }
  }
}
