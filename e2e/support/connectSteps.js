/** In the order of the circle: clockwise from the top. */
const HABIT_TITLES = [
  'Watch for patterns',
  'Follow the loop',
  'Test assumptions',
  'Find the leverage',
  'Trace the ripples',
  'Allow for delays',
];
export const MAP_TITLE = 'Why is the lunch queue so long?';
export const LONGEST_TITLE =
  'Why does the lunch queue grow longer every week, whatever the kitchen does next?';
export const LONGEST_LABEL = 'each quick fix hides the cause and makes the next rush worse';

// Fractions of the canvas, in an order in which every destination is free.
const EDGE_MOVES = [
  [1, { x: 1, y: 0 }],
  [2, { x: 1, y: 0.5 }],
  [3, { x: 1, y: 1 }],
  [4, { x: 0, y: 1 }],
  [5, { x: 0, y: 0.5 }],
  [0, { x: 0, y: 0 }],
];

export function getCard(app, cardIndex) {
  return app.getByRole('checkbox', HABIT_TITLES[cardIndex]);
}

/** Converts fractions of the canvas to a point on the page. */
export async function getCanvasPoint(app, { x, y }) {
  const box = await app.page.getByTestId('map-canvas').boundingBox();
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

export function openMaps(app) {
  return app.pressButton(/^Connect/);
}

export async function pickHabits(app, habitCount) {
  await openMaps(app);
  await app.pressButton('New map');
  for (const title of HABIT_TITLES.slice(0, habitCount)) {
    await app.getByRole('checkbox', title).click();
  }
}

export async function startMap(app, title = MAP_TITLE) {
  await pickHabits(app, 6);
  await app.pressButton('Next');
  await app.fillField('Map title', title);
}

export async function tapCards(app, firstIndex, secondIndex) {
  await getCard(app, firstIndex).click();
  await getCard(app, secondIndex).click();
}

export async function addLabelledLink(app, firstIndex, secondIndex, label) {
  await tapCards(app, firstIndex, secondIndex);
  // Choosing a linked pair again opens its sheet.
  await tapCards(app, firstIndex, secondIndex);
  await app.fillField('Label', label);
  await app.pressButton('Done');
}

export async function drawTypicalMap(app) {
  await startMap(app);
  await addLabelledLink(app, 5, 2, 'hides the cause');
  await addLabelledLink(app, 1, 3, 'break it here');
  await tapCards(app, 4, 3);
  await tapCards(app, 0, 4);
  await addLabelledLink(app, 0, 1, 'the rush returns every Monday');
}

export function scrollToCanvas(app) {
  return app.page.getByTestId('map-canvas').evaluate(canvas => canvas.scrollIntoView(false));
}

/** Draws all 15 links with the longest labels, between cards in the corners and on the edges. */
export async function drawDensestMap(app) {
  await startMap(app, LONGEST_TITLE);
  await app.selectOption('Move');
  await scrollToCanvas(app);
  for (const [cardIndex, destination] of EDGE_MOVES) {
    await app.dragAndDrop(getCard(app, cardIndex), await getCanvasPoint(app, destination));
  }
  await app.selectOption('Link');
  for (let firstIndex = 0; firstIndex < 6; firstIndex += 1) {
    for (let secondIndex = firstIndex + 1; secondIndex < 6; secondIndex += 1) {
      await addLabelledLink(app, firstIndex, secondIndex, LONGEST_LABEL);
    }
  }
}

export async function openExport(app) {
  await app.pressButton('Share');
  await app.page.getByLabel(/^Picture of the map/).waitFor();
}

/** Sends the app to the background, which stores its draft, then kills and reopens it. */
export async function killInBackground(app) {
  await app.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await app.relaunch();
}
