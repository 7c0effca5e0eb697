import habits from '../../content/habits.json';

// Each `zone` parameter is 'left', 'right' or 'unsorted'.

export const HABIT_TITLES = habits.map(habit => habit.title);

export function getZone(app, zone) {
  return app.page.getByTestId(`zone-${zone}`).filter({ visible: true });
}

/** Use with `toHaveText(titles)`. */
export function getZoneCards(app, zone) {
  return getZone(app, zone).getByRole('radio');
}

export function getCard(app, title) {
  return app.getByRole('radio', title);
}

/** Starts from Home. */
export async function openSortBoard(app, topicTitle) {
  await app.pressButton(/^Sort/);
  await app.pressButton(new RegExp(`^${topicTitle}`));
}

/** Moves each card by a tap on it and a tap on the zone. */
export async function moveCards(app, titles, zone) {
  for (const title of titles) {
    await getCard(app, title).click();
    await getZone(app, zone)
      .getByRole('button', { name: /^(Move to|Put back)/ })
      .click();
  }
}

/** Holds a card until it lifts, then moves it over the zone without releasing it. */
export async function startLongPressDrag(app, title, zone) {
  await getCard(app, title).hover();
  await app.page.mouse.down();
  await app.page.getByTestId('moving-card').filter({ hasText: title }).first().waitFor();
  const { x, y, width, height } = await getZone(app, zone).boundingBox();
  await app.page.mouse.move(x + width * 0.6, y + height * 0.8, { steps: 5 });
}

export async function dragCards(app, titles, zone) {
  for (const title of titles) {
    // hover scrolls the card into view and waits for it to stop moving.
    await getCard(app, title).hover();
    await app.dragAndDrop(getCard(app, title), getZone(app, zone));
    await getZoneCards(app, zone).filter({ hasText: title }).waitFor();
  }
}

/** Starts from Home, moves the `left` and `right` titles, saves, and ends on the topic list. */
export async function completeSort(app, topicTitle, { left = [], right = [] }) {
  await openSortBoard(app, topicTitle);
  await moveCards(app, left, 'left');
  await moveCards(app, right, 'right');
  await app.pressButton('Save');
}

/** Starts from Home. */
export async function typeNewTopic(app, { title, leftLabel, rightLabel }) {
  await app.pressButton(/^Sort/);
  await app.pressButton('New topic');
  await app.fillField('Title', title);
  await app.fillField('Left column', leftLabel);
  await app.fillField('Right column', rightLabel);
}
