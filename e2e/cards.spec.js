import { expect, test } from './support/test';

async function openFirstCard(app) {
  await app.launch();
  await app.pressButton(/^Cards/);
  await app.pressButton(/See the whole/);
}

test('a fresh offline install shows 14 cards with images', async ({ app }) => {
  await app.launch({ fixture: null, offline: 1 });
  await app.pressButton('Skip');

  await app.pressButton(/^Cards/);

  const images = app.getButton(/^Habit \d+/).locator('img');
  await expect
    .poll(() =>
      images.evaluateAll(elements => elements.filter(image => image.naturalWidth > 0).length),
    )
    .toBe(14);
});

test('a tap shows the questions and another returns to the front', async ({ app }) => {
  await openFirstCard(app);

  await app.pressButton(/Tap for questions/);
  await expect(app.getButton(/Questions to ask/)).toContainText(
    'What larger thing is this a part of?',
  );

  await app.pressButton(/Tap for the picture/);
  await expect(app.getButton(/Tap for questions/)).toBeVisible();
  await expect(app.getButton(/Questions to ask/)).toHaveCount(0);
});

test('a swipe to the left opens the next card', async ({ app }) => {
  await openFirstCard(app);

  await app.dragAndDrop(app.getButton(/Tap for questions/), { x: 30, y: 400 });

  await expect(app.getButton(/Tap for questions/)).toContainText('Watch for patterns');
});
