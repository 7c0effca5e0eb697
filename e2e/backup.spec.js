import { chooseBackup, confirmRestore, downloadBackup } from './support/backupSteps';
import { expect, test } from './support/test';

function getReminderBodies(page) {
  return page.evaluate(async () => {
    const triggers = await window.services.notifications.getPendingTriggers();
    return [...new Set(triggers.map(trigger => trigger.body))].sort();
  });
}

test('a change of phone by backup, reset and restore', async ({ app, page }) => {
  const expectedReminderBodies = await test.step('use the old phone', async () => {
    await app.launch({ fixture: 'sample' });
    await app.pressButton('Settings');
    await app.getByRole('switch', 'Reminders').click();
    await expect.poll(() => getReminderBodies(page)).toHaveLength(3);
    return getReminderBodies(page);
  });

  const file = await test.step('back it up and reset it', async () => {
    await app.pressButton('Reset all my data');
    const savedFile = await downloadBackup(app, 'Save a backup first');
    await app.pressButton('Delete everything');
    await expect.poll(() => getReminderBodies(page)).toEqual([]);
    await app.pressButton('Back');
    await expect(app.getButton(/^Notes/)).not.toContainText('12');
    return savedFile;
  });

  await test.step('restore on the new phone', async () => {
    // The preview keeps its settings in localStorage. Without them it starts as a new install.
    await page.evaluate(() => localStorage.clear());
    await app.relaunch();
    await app.pressButton('Skip');
    await app.pressButton('Settings');
    await chooseBackup(app, file);
    await expect(app.getText('12 new')).toBeVisible();
    await confirmRestore(app);
    await expect.poll(() => getReminderBodies(page)).toEqual(expectedReminderBodies);
  });

  await test.step('find every record after a restart', async () => {
    await app.relaunch();
    await expect(app.getButton(/^Notes/)).toContainText('12');
    await app.pressButton('Settings');
    const { text } = await downloadBackup(app);
    expect(JSON.parse(text).records).toEqual(JSON.parse(file.text).records);
  });
});

test('a backup of this phone has nothing new to restore', async ({ app }) => {
  await app.launch({ fixture: 'sample' });
  await app.pressButton('Settings');

  await chooseBackup(app, await downloadBackup(app));

  await expect(app.getText('Nothing new to restore')).toBeVisible();
});
