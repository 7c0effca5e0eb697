import {
  completeSort,
  dragCards,
  getZoneCards,
  HABIT_TITLES,
  moveCards,
  openSortBoard,
  startLongPressDrag,
} from './support/sortSteps';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.launch());

test('a dragged self-assessment has the same placement after a restart', async ({ app }) => {
  await openSortBoard(app, 'Self-assessment');
  await dragCards(app, HABIT_TITLES.slice(0, 8), 'left');
  await dragCards(app, HABIT_TITLES.slice(8), 'right');
  await app.pressButton('Save');

  await app.relaunch();
  await openSortBoard(app, 'Self-assessment');

  await expect(getZoneCards(app, 'left')).toHaveText(HABIT_TITLES.slice(0, 8));
  await expect(getZoneCards(app, 'right')).toHaveText(HABIT_TITLES.slice(8));
});

test('the topic list shows the result of a sort made by taps', async ({ app }) => {
  await completeSort(app, 'Self-assessment', {
    left: ['See the whole', 'Allow for delays'],
    right: ['Follow the loop'],
  });

  await expect(app.getButton(/I use this: 2 Not yet: 1 Not sorted: 11 Today/)).toBeVisible();
});

test('a card returns to the tray after a short press', async ({ app, page }) => {
  await openSortBoard(app, 'Self-assessment');
  await moveCards(app, ['See the whole', 'Watch for patterns'], 'left');

  await startLongPressDrag(app, 'See the whole', 'unsorted');
  await page.mouse.up();

  await expect(getZoneCards(app, 'unsorted').first()).toHaveText('See the whole');
});
