import { openContext } from './support/gameSteps';
import {
  getPendingTriggers,
  getReminderSwitch,
  openSettingsRow,
  resetAllData,
  turnOnReminders,
} from './support/settingsSteps';
import { completeSort, getZoneCards, moveCards, openSortBoard } from './support/sortSteps';
import { expect, test } from './support/test';

const CHOSEN_TITLES = ['See the whole', 'Watch for patterns', 'Make connections'];
const EXPECTED_BODIES = [
  'Habit: See the whole — What would you see from ten steps further back?',
  'Habit: Watch for patterns — What has been quietly rising or falling lately?',
  'Habit: Make connections — What else moves when one thing changes?',
];

const londonTimeFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/London',
  timeStyle: 'short',
});

async function waitForFullQueue(app) {
  await expect.poll(() => getPendingTriggers(app)).toHaveLength(50);
  return getPendingTriggers(app);
}

async function getDistinctTimes(app) {
  const triggers = await getPendingTriggers(app);
  return [...new Set(triggers.map(({ timestamp }) => londonTimeFormat.format(timestamp)))];
}

test('daily reminders at 08:00 rotate through the three sorted habits', async ({ app }) => {
  await app.launch();
  await completeSort(app, 'Reminders', { right: CHOSEN_TITLES });

  await app.pressButton('Turn on reminders');

  const triggers = await waitForFullQueue(app);
  expect(triggers.map(({ body }) => body)).toEqual(
    triggers.map((_trigger, index) => EXPECTED_BODIES[index % 3]),
  );
  expect(await getDistinctTimes(app)).toEqual(['08:00']);
});

test('reminders that were turned on first start once a habit is chosen', async ({ app, page }) => {
  await app.launch();
  await turnOnReminders(app);

  await app.pressButton(/^Choose habits in the Reminders sort/);
  await moveCards(app, ['See the whole'], 'right');
  await app.pressButton('Save');

  await expect(page.getByRole('listitem')).toHaveText(/^See the whole\s*Next, /);
  await waitForFullQueue(app);
});

test('a denied permission turns the switch off and points to system settings', async ({
  app,
  page,
}) => {
  await app.launch({ fixture: 'sample', permission: 'denied' });

  await turnOnReminders(app);

  await expect(page.getByRole('alert')).toContainText(
    'allow notifications for Understory in system settings',
  );
  await expect(getReminderSwitch(app)).not.toBeChecked();
  expect(await getPendingTriggers(app)).toEqual([]);
});

test('a new time moves every reminder', async ({ app, page }) => {
  await app.launch({ fixture: 'sample' });
  await turnOnReminders(app);

  await app.pressButton(/^Time/);
  await page.getByLabel('Time of day').fill('19:30');
  await app.pressButton('Save');

  await expect.poll(() => getDistinctTimes(app)).toEqual(['19:30']);
});

test('a tap on a reminder opens its card', async ({ app, page }) => {
  await app.launch();
  await completeSort(app, 'Reminders', { right: ['Watch for patterns'] });
  await app.pressButton('Turn on reminders');
  const [trigger] = await waitForFullQueue(app);

  await page.evaluate(id => window.services.notifications.press(id), trigger.id);

  await expect(app.getByRole('heading', /\b2 of 14/)).toBeVisible();
});

test('the appearance survives a relaunch', async ({ app }) => {
  await app.launch();
  await openSettingsRow(app, /^Appearance/);
  await app.selectOption('Dark');

  await app.relaunch();

  await expect(app.getByRole('heading', 'Understory')).toHaveCSS('color', 'rgb(241, 245, 249)');
});

test('a reset leaves no records and no pending notifications', async ({ app }) => {
  await app.launch({ fixture: 'sample' });
  await turnOnReminders(app);
  await waitForFullQueue(app);

  await resetAllData(app);

  expect(await getPendingTriggers(app)).toEqual([]);
  await app.pressButton('Back');
  await app.pressButton(/^Notes/);
  await expect(app.getText('No notes yet — pick a habit to start.')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton(/^Connect/);
  await expect(app.getText('No maps yet.')).toBeVisible();
  await app.pressButton('Back');
  await openContext(app, 'My challenges');
  await expect(app.getText('Write your own challenge.')).toBeVisible();
  await app.pressButton('Back');
  await openSortBoard(app, 'Self-assessment');
  await expect(getZoneCards(app, 'unsorted')).toHaveCount(14);
});
