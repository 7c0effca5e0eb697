// A position is a card's stored centre, from 0 to 1. A point is in the logical units of
// CANVAS_SIZE, which every display scales uniformly. A box is a centre point with a size.

export const MAP_CARD_COUNT = 6;
export const CANVAS_SIZE = { width: 360, height: 480 };
export const CARD_SIZE = { width: 92, height: 96 };

const CIRCLE_RADIUS = { x: 0.395, y: 0.375 };
const SNAP_DISTANCE = 12;
const CANVAS_MARGIN = 8;
const MIN_X = (CANVAS_MARGIN + CARD_SIZE.width / 2) / CANVAS_SIZE.width;
const MIN_Y = (CANVAS_MARGIN + CARD_SIZE.height / 2) / CANVAS_SIZE.height;

export function convertToPoint({ x, y }) {
  'worklet';
  return { x: x * CANVAS_SIZE.width, y: y * CANVAS_SIZE.height };
}

export function convertToPosition({ x, y }) {
  'worklet';
  return { x: x / CANVAS_SIZE.width, y: y / CANVAS_SIZE.height };
}

/** Returns the nearest position at which the whole card is on the canvas. */
export function clampPosition({ x, y }) {
  'worklet';
  return {
    x: Math.min(Math.max(x, MIN_X), 1 - MIN_X),
    y: Math.min(Math.max(y, MIN_Y), 1 - MIN_Y),
  };
}

/** Spaces the cards clockwise from the top, on a circle that is stretched to fill the canvas. */
export function createCirclePositions(habitIds) {
  return habitIds.map((habitId, index) => {
    const angle = (2 * Math.PI * index) / habitIds.length;
    const x = 0.5 + Math.sin(angle) * CIRCLE_RADIUS.x;
    const y = 0.5 - Math.cos(angle) * CIRCLE_RADIUS.y;
    return { habitId, x, y };
  });
}

export function getCardBox(position) {
  'worklet';
  return { ...convertToPoint(position), ...CARD_SIZE };
}

/** Returns 0 for a point inside `box`. */
export function getDistanceToBox(point, box) {
  'worklet';
  return Math.hypot(
    Math.max(Math.abs(point.x - box.x) - box.width / 2, 0),
    Math.max(Math.abs(point.y - box.y) - box.height / 2, 0),
  );
}

/** Returns how far one box must move to clear the other, or 0 if they do not overlap. */
export function getOverlapDepth(first, second) {
  const depthX = (first.width + second.width) / 2 - Math.abs(first.x - second.x);
  const depthY = (first.height + second.height) / 2 - Math.abs(first.y - second.y);
  return Math.max(Math.min(depthX, depthY), 0);
}

export function isBoxOnCanvas({ x, y, width, height }) {
  return (
    x >= width / 2 &&
    y >= height / 2 &&
    x <= CANVAS_SIZE.width - width / 2 &&
    y <= CANVAS_SIZE.height - height / 2
  );
}

export function hasOverlappingCards(positions) {
  const boxes = positions.map(getCardBox);
  return boxes.some((box, index) =>
    boxes.slice(index + 1).some(otherBox => getOverlapDepth(box, otherBox) > 0),
  );
}

/** Returns the habit id of the card under or nearest to `point`, or null if none is in reach. */
export function findCardAtPoint(positions, point) {
  'worklet';
  const distances = positions.map(position => getDistanceToBox(point, getCardBox(position)));
  const minDistance = Math.min(...distances);
  return minDistance <= SNAP_DISTANCE ? positions[distances.indexOf(minDistance)].habitId : null;
}
