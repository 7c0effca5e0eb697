import {
  getSpinResult,
  openSavedAnswers,
  openScienceChallenge,
  pasteList,
  spinWheel,
  typeNewChallenge,
} from './support/gameSteps';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.launch());

test('a second spin lands on a different habit', async ({ app }) => {
  await openScienceChallenge(app);
  const firstHabitTitle = await spinWheel(app);

  await app.pressButton('Spin again');
  await expect(app.getButton('Save answer')).toHaveCount(0);

  expect(await getSpinResult(app)).not.toBe(firstHabitTitle);
});

test('a flick spins the wheel', async ({ app, page }) => {
  await openScienceChallenge(app);
  const { x, y, width } = await page.getByTestId('wheel').boundingBox();

  await app.flickPointer({ x: x + 70, y: y + 80 }, { x: x + width - 70, y: y + 80 });

  await expect(app.getButton('Save answer')).toBeVisible();
});

test('a challenge can be saved once it is long enough', async ({ app }) => {
  await typeNewChallenge(app, 'Why??');
  await expect(app.getButton('Save')).toBeDisabled();

  await app.fillField('Challenge', 'Why is the bus late?');
  await app.pressButton('Save');

  await expect(app.getByRole('radio', 'My challenges')).toBeChecked();
  await expect(app.getButton('Why is the bus late?')).toBeVisible();
});

test('a saved answer is listed after a restart', async ({ app }) => {
  await openScienceChallenge(app);
  await spinWheel(app);
  await app.fillField('Your answer', 'Deer avoid the banks, so willows grow back.');
  await app.pressButton('Save answer');

  await app.relaunch();
  await openSavedAnswers(app);

  await expect(app.getText('Deer avoid the banks, so willows grow back.')).toBeVisible();
});

test('a shared list pastes into a new install as the same list', async ({ app }) => {
  await pasteList(app, '• Why is the bus late?\n\n"The pond is green.\nWhat changed?"');
  await app.pressButton('Add 2 challenges');
  await app.pressButton('Share list');
  const [{ message }] = await app.getShareRequests();

  await app.launch();
  await pasteList(app, message);
  await app.pressButton('Add 2 challenges');

  await expect(app.getButton(/^(Why is|The pond)/)).toHaveText([
    'Why is the bus late?',
    'The pond is green.\nWhat changed?',
  ]);
});
