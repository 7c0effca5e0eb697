import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.launch({ fixture: null }));

test('a swipe to the left opens the next page', async ({ app }) => {
  await app.dragAndDrop({ x: 340, y: 300 }, { x: 40, y: 300 });

  await expect(app.getByRole('heading', 'Practise in minutes')).toBeInViewport();
});

test('the pages do not return after Skip and a restart', async ({ app }) => {
  await app.pressButton('Skip');

  await app.relaunch();

  await expect(app.getButton(/Today’s habit/)).toBeVisible();
});

test('the last page leads to the self-assessment', async ({ app }) => {
  await app.pressButton('Next');
  await app.pressButton('Next');

  await app.pressButton('Take the self-assessment');

  await expect(app.getByRole('heading', 'Self-assessment')).toBeVisible();
});
