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
