import sharp from 'sharp';
import {
  addLabelledLink,
  drawDensestMap,
  getCanvasPoint,
  getCard,
  killInBackground,
  MAP_TITLE,
  openExport,
  openMaps,
  pickHabits,
  scrollToCanvas,
  startMap,
  tapCards,
} from './support/connectSteps';
import { DISPLAYS } from './support/previewConfig';
import { expect, test } from './support/test';

const getLines = app => app.page.getByTestId('link-line');

/** Returns the centre of a card in whole percentages of the canvas. */
async function getCardPosition(app, cardIndex) {
  const canvas = await app.page.getByTestId('map-canvas').boundingBox();
  const card = await getCard(app, cardIndex).boundingBox();
  return {
    x: Math.round((100 * (card.x + card.width / 2 - canvas.x)) / canvas.width),
    y: Math.round((100 * (card.y + card.height / 2 - canvas.y)) / canvas.height),
  };
}

async function moveCard(app, cardIndex, destination) {
  await app.selectOption('Move');
  await scrollToCanvas(app);
  await app.dragAndDrop(getCard(app, cardIndex), await getCanvasPoint(app, destination));
}

async function saveAndReopen(app) {
  await app.pressButton('Save');
  await app.relaunch();
  await openMaps(app);
  await app.getText(MAP_TITLE).click();
}

async function sharePicture(app) {
  await openExport(app);
  await app.pressButton('Share picture');
  await expect.poll(app.getShareRequests).toHaveLength(1);
  const [{ url }] = await app.getShareRequests();
  return Buffer.from(url.split(',')[1], 'base64');
}

test.beforeEach(({ app }) => app.launch());

test('the picker takes exactly six habits', async ({ app }) => {
  await pickHabits(app, 5);
  await expect(app.getButton('Next')).toBeDisabled();

  await app.getByRole('checkbox', 'Allow for delays').click();
  await expect(app.getButton('Next')).toBeEnabled();

  await app.getByRole('checkbox', 'See the whole').click();
  await expect(app.getText('Six is the limit. Unpick a card to choose another.')).toBeVisible();
  await expect(app.getByRole('checkbox', 'See the whole')).not.toBeChecked();
});

test('dragging a pair in both directions makes one link', async ({ app }) => {
  await startMap(app);

  await app.dragAndDrop(getCard(app, 5), getCard(app, 2));
  await app.dragAndDrop(getCard(app, 2), getCard(app, 5));

  await expect(app.getField('Label')).toBeVisible();
  await expect(getLines(app)).toHaveCount(1);
});

test('links and positions persist after a restart', async ({ app }) => {
  await startMap(app);
  await app.dragAndDrop(getCard(app, 5), getCard(app, 2));
  await moveCard(app, 1, { x: 0.55, y: 0.4 });

  await saveAndReopen(app);

  await expect.poll(() => getCardPosition(app, 1)).toEqual({ x: 55, y: 40 });
  await app.selectOption('List');
  await expect(app.getButton(/Allow for delays – Test assumptions/)).toBeVisible();
});

test('a line follows its card before the card is dropped', async ({ app }) => {
  await startMap(app);
  await tapCards(app, 0, 4);
  await app.selectOption('Move');

  await app.startDrag(getCard(app, 0), await getCanvasPoint(app, { x: 0.5, y: 0.5 }));

  const getStartY = () => getLines(app).evaluate(path => Math.round(path.getPointAtLength(0).y));
  await expect.poll(getStartY).toBe(240);
});

test('a card dropped on another returns to its position', async ({ app }) => {
  await startMap(app);

  await moveCard(app, 1, { x: 0.2, y: 0.65 });

  await expect(app.getText('No room there. Cards can’t overlap.')).toBeVisible();
  await expect.poll(() => getCardPosition(app, 1)).toEqual({ x: 84, y: 31 });
});

test('a tap near a line opens its label', async ({ app, page }) => {
  await startMap(app);
  await addLabelledLink(app, 0, 3, 'takes weeks');

  const { x, y } = await getCanvasPoint(app, { x: 0.54, y: 0.35 });
  await page.mouse.click(x, y);

  await expect(app.getField('Label')).toHaveValue('takes weeks');
});

test('an unsaved map is recovered after the app is killed', async ({ app }) => {
  await startMap(app);
  await app.dragAndDrop(getCard(app, 5), getCard(app, 2));

  await killInBackground(app);
  await openMaps(app);
  await app.pressButton(/Not saved yet/);

  await expect(app.getField('Map title')).toHaveValue(MAP_TITLE);
  await expect(getLines(app)).toHaveCount(1);
});

test('a map saved on a small phone keeps its arrangement on a tablet', async ({ app, page }) => {
  await page.setViewportSize(DISPLAYS.small.viewport);
  await startMap(app);
  await tapCards(app, 5, 2);
  await moveCard(app, 1, { x: 0.55, y: 0.4 });
  await saveAndReopen(app);

  await page.setViewportSize(DISPLAYS.tablet.viewport);

  await expect(app.getButton(/Allow for delays – Test assumptions/)).toBeVisible();
  await expect.poll(() => getCardPosition(app, 1)).toEqual({ x: 55, y: 40 });
  await expect.poll(() => getCardPosition(app, 4)).toEqual({ x: 16, y: 69 });
});

test('the densest map exports as an opaque slide from a small phone', async ({ app, page }) => {
  await page.setViewportSize(DISPLAYS.small.viewport);
  await drawDensestMap(app);

  const image = sharp(await sharePicture(app));

  expect(await image.metadata()).toMatchObject({ format: 'png', width: 1920, height: 1080 });
  expect(await image.stats()).toMatchObject({ isOpaque: true });
});

test('the picture is the same in the dark theme with large text', async ({ app, page }) => {
  async function exportMap() {
    await startMap(app);
    await addLabelledLink(app, 5, 2, 'hides the cause');
    return sharePicture(app);
  }
  const defaultPicture = await exportMap();

  await page.emulateMedia({ colorScheme: 'dark' });
  await app.launch({ fontScale: 2 });

  expect((await exportMap()).equals(defaultPicture)).toBe(true);
});
