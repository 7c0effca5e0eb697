import { openNotes, searchNotes, startNote } from './support/noteSteps';
import { expect, test } from './support/test';

test('a note is listed under its habit after a kill two seconds after typing', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.launch();
  await startNote(app);
  await app.getField('Note').pressSequentially('The more they read, the easier it gets.');
  await page.clock.runFor(2000);

  await app.relaunch();
  await openNotes(app);

  await expect(app.getByRole('heading', 'Follow the loop')).toBeVisible();
  await expect(app.getText('The more they read, the easier it gets.')).toBeVisible();
});

test('a search for "cafe" lists only the note about the café', async ({ app }) => {
  await app.launch({ fixture: 'sample' });

  await searchNotes(app, 'cafe');

  await expect(app.getButton(/Monday meeting/)).toBeHidden();
  await expect(app.getButton(/The café queue/)).toBeVisible();
});

test('scrolling loads the habits beyond the first page', async ({ app, page }) => {
  await app.launch({ fixture: 'typical', persist: 0 });
  await openNotes(app);
  await app.getByRole('heading', 'See the whole').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    expect(await app.getByRole('heading', 'Look beneath events').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
});

test('a long note fits the room above the keyboard of a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 294 });
  await app.launch();
  await startNote(app);
  const bodyField = app.getField('Note');
  await bodyField.fill('wordsmith '.repeat(999));

  await bodyField.pressSequentially('end');

  await expect(bodyField).toBeInViewport({ ratio: 1 });
});
