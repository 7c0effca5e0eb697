import { getPendingTriggers } from './support/settingsSteps';
import { moveCards } from './support/sortSteps';
import { expect, test } from './support/test';

test('a learner’s first week', async ({ app, page }) => {
  const setDate = date => page.clock.setSystemTime(`${date}T17:00:00Z`);

  await test.step('Monday: takes the self-assessment at first launch', async () => {
    await setDate('2027-01-11');
    await app.launch({ fixture: null });
    await app.pressButton('Next');
    await app.pressButton('Next');
    await app.pressButton('Take the self-assessment');
    await moveCards(app, ['See the whole'], 'left');
    await moveCards(app, ['Watch for patterns', 'Follow the loop'], 'right');
    await app.pressButton('Save');

    await expect(app.getButton(/^Sort/)).toContainText('1 of 14 in use');
  });

  await test.step('Monday: asks for reminders of the “Not yet” habits', async () => {
    await app.pressButton('Progress');
    await app.pressButton(/^Remind me/);
    await app.pressButton('Save');
    await app.pressButton('Turn on reminders');

    await expect
      .poll(async () => (await getPendingTriggers(app))[0]?.body)
      .toMatch(/^Habit: Watch for patterns — /);
  });

  await test.step('Wednesday: does the exercise for the suggested habit', async () => {
    await setDate('2027-01-13');
    await app.relaunch();
    await app.pressButton('Progress');
    await app.pressButton(/^Try next Watch for patterns/);
    await app.pressButton('Start in a note');
    await app.fillField('Note', 'My sleep dips every Sunday.');
    await app.pressButton('Back');

    await expect(app.getByRole('radio', 'Notes · 1')).toBeVisible();
  });

  await test.step('Wednesday: tries the habit on a challenge', async () => {
    await app.pressButton('Try it on a challenge');
    await app.pressButton('Surprise me');
    await app.fillField('Your answer', 'It has been rising for years.');
    await app.pressButton('Save answer');

    await expect(app.getText('Answer saved')).toBeVisible();
  });

  await test.step('Sunday: assesses again and sees what moved', async () => {
    await setDate('2027-01-17');
    await app.relaunch();
    await app.pressButton('Progress');
    await app.pressButton('Assess yourself again');
    await moveCards(app, ['Watch for patterns'], 'left');
    await app.pressButton('Save');

    await expect(app.getText('1 more than on 11 January 2027.')).toBeVisible();
    await expect(app.getButton('Watch for patterns, practised 2 times')).toBeVisible();
    await expect(app.getButton(/^Try next/)).toContainText('Follow the loop');
  });
});
