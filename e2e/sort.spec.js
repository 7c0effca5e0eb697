import { getCommitCount, installCommitCounter } from './support/commitCounter';
import {
  completeSort,
  dragCards,
  getCard,
  getZone,
  getZoneCards,
  HABIT_TITLES,
  moveCards,
  openSortBoard,
  startLongPressDrag,
  typeNewTopic,
} from './support/sortSteps';
import { expect, test } from './support/test';

const SWIPE_STEP_COUNT = 10;

/** A mouse cannot scroll by dragging, so the scrolling tests use a finger. */
async function swipeCard(app, title, { deltaX, deltaY }) {
  const { x, y, width, height } = await getCard(app, title).boundingBox();
  const session = await app.page.context().newCDPSession(app.page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const [start, firstStep, ...laterSteps] = Array.from(
    { length: SWIPE_STEP_COUNT + 1 },
    (_step, index) => ({
      x: x + width / 2 + (deltaX * index) / SWIPE_STEP_COUNT,
      y: y + height / 2 + (deltaY * index) / SWIPE_STEP_COUNT,
    }),
  );
  // Sent together, so that a slow machine cannot turn the swipe into a long press.
  await Promise.all([sendTouch('touchStart', [start]), sendTouch('touchMove', [firstStep])]);
  for (const point of laterSteps) {
    await sendTouch('touchMove', [point]);
  }
  await sendTouch('touchEnd', []);
}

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

test('a card is dragged from one column to the other', async ({ app }) => {
  await openSortBoard(app, 'Self-assessment');
  await moveCards(app, ['See the whole'], 'left');
  const { x, y, width } = await getCard(app, 'See the whole').boundingBox();

  await app.dragAndDrop(getCard(app, 'See the whole'), { x: x + 1.6 * width, y: y + 60 });

  await expect(getZoneCards(app, 'right')).toHaveText(['See the whole']);
});

test('a drag does not cause a React commit for each pointer move', async ({ app, page }) => {
  await installCommitCounter(page);
  await app.relaunch();
  await openSortBoard(app, 'Self-assessment');
  await startLongPressDrag(app, 'See the whole', 'left');
  const initialCommitCount = await getCommitCount(page);
  const { x, y } = await getZone(app, 'right').boundingBox();

  await page.mouse.move(x + 80, y + 80, { steps: 40 });

  expect(initialCommitCount).toBeGreaterThan(0);
  // The moving card's two pictures can finish loading during the drag.
  expect(await getCommitCount(page)).toBeLessThanOrEqual(initialCommitCount + 2);
});

test('rotating the device cancels a drag', async ({ app, page }) => {
  await openSortBoard(app, 'Self-assessment');
  await startLongPressDrag(app, 'See the whole', 'left');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByTestId('moving-card')).toHaveCount(0);
});

test('a card is sorted from its questions', async ({ app, page }) => {
  await openSortBoard(app, 'Self-assessment');
  await getCard(app, 'See the whole').click();
  await app.pressButton('Questions');

  await page.getByRole('dialog').getByRole('button', { name: 'Move to Not yet' }).click();

  await expect(getZoneCards(app, 'right')).toHaveText(['See the whole']);
});

test('a new topic is sorted and listed with its own column names', async ({ app }) => {
  await typeNewTopic(app, { title: 'Our project', leftLabel: 'Now', rightLabel: 'Later' });
  await app.pressButton('Save');
  await moveCards(app, ['See the whole'], 'right');

  await app.pressButton('Save');

  await expect(app.getButton(/^Our project .* Now: 0 Later: 1/)).toBeVisible();
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('a swipe along the tray scrolls it', async ({ app }) => {
    await openSortBoard(app, 'Self-assessment');

    await swipeCard(app, 'Look beneath events', { deltaX: -260, deltaY: 0 });

    await expect(getCard(app, 'See the whole')).not.toBeInViewport();
  });

  test('a swipe out of the tray drags the card at once', async ({ app }) => {
    await openSortBoard(app, 'Self-assessment');

    await swipeCard(app, 'Look beneath events', { deltaX: 0, deltaY: -260 });

    await expect(getZoneCards(app, 'right')).toHaveText(['Look beneath events']);
  });
});
