import { DISPLAYS } from './support/previewConfig';
import { expect, test } from './support/test';

async function openFirstIdea(app) {
  await app.pressButton(/^Ideas/);
  await app.pressButton(/Graph a character’s courage/);
}

test.beforeEach(({ app }) => app.launch());

test('a card leads to the ideas for its habit', async ({ app }) => {
  await app.pressButton(/^Cards/);
  await app.pressButton(/Allow for delays/);

  await app.pressButton('Ideas for this habit');

  await expect(app.getByRole('radio', 'Allow for delays')).toBeInViewport();
  await expect(app.getButton(/\d+ min/)).toHaveText([/Pass it round the room/, /Share one sea/]);
});

test('changing the filter returns to the top of the list', async ({ app, page }) => {
  await app.pressButton(/^Ideas/);
  await app.getButton(/Graph a character’s courage/).hover();
  await page.mouse.wheel(0, 900);
  await expect(app.getButton(/Walk in, walk out/)).toBeInViewport();

  await app.selectOption('Watch for patterns');

  await expect(app.getButton(/Graph a character’s courage/)).toBeInViewport({ ratio: 1 });
});

test('a linked habit opens its card', async ({ app }) => {
  await openFirstIdea(app);

  await app.pressButton(/^Change your view/);

  await expect(app.getButton(/Tap for questions/)).toContainText('Change your view');
});

test('Back from a linked habit returns to the idea', async ({ app }) => {
  await openFirstIdea(app);
  await app.pressButton(/^Change your view/);

  await app.pressButton('Back');

  await expect(app.getByRole('heading', 'Graph a character’s courage')).toBeVisible();
});

test('an idea is shared as text with its steps', async ({ app }) => {
  await openFirstIdea(app);

  await app.pressButton('Share idea');

  expect(await app.getShareRequests()).toEqual([
    { message: expect.stringContaining('Steps\n1. Open Watch for patterns in Cards') },
  ]);
});

test('a tablet shows the third idea without scrolling', async ({ app, page }) => {
  await page.setViewportSize(DISPLAYS.tablet.viewport);

  await app.pressButton(/^Ideas/);

  await expect(app.getButton(/Walk in, walk out/)).toBeInViewport({ ratio: 1 });
});
