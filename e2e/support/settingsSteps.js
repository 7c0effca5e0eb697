export function getReminderSwitch(app) {
  return app.getByRole('switch', 'Reminders');
}

export async function turnOnReminders(app) {
  await app.pressButton('Settings');
  await getReminderSwitch(app).click();
}

export async function openSettingsRow(app, name) {
  await app.pressButton('Settings');
  await app.pressButton(name);
}

export function getPendingTriggers(app) {
  return app.page.evaluate(() => window.services.notifications.getPendingTriggers());
}

/** Starts from Settings. */
export async function resetAllData(app) {
  await app.pressButton('Reset all my data');
  await app.pressButton('Skip the backup');
  await app.pressButton('Delete everything');
  await app.getText('All your data has been deleted').waitFor();
}
