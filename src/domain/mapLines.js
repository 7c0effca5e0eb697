import { findMinimum } from './findMinimum';
import { getCardBox, getOverlapDepth, isBoxOnCanvas } from './mapGeometry';

// A line is `{ start, end, bend }`: a quadratic curve whose midpoint is `bend` units to one side.

const BENDS = [0, 20, -20, 40, -40, 60, -60, 80, -80, 100, -100, 120, -120, 150, -150];
const CLEARANCE_SIZE = { width: 20, height: 20 };
const SEGMENT_COUNT = 16;

function getControlPoint({ start, end, bend }) {
  'worklet';
  // The two ends coincide while one card is dragged over the other.
  const length = Math.max(Math.hypot(end.x - start.x, end.y - start.y), 1);
  return {
    x: (start.x + end.x) / 2 - (2 * bend * (end.y - start.y)) / length,
    y: (start.y + end.y) / 2 + (2 * bend * (end.x - start.x)) / length,
  };
}

/** Returns SVG path data. */
export function buildLinePath(line) {
  'worklet';
  const { start, end } = line;
  const control = getControlPoint(line);
  return `M${start.x} ${start.y}Q${control.x} ${control.y} ${end.x} ${end.y}`;
}

/** `progress` is 0 at the start of `line` and 1 at its end. */
export function getPointOnLine(line, progress) {
  'worklet';
  const control = getControlPoint(line);
  const interpolateAxis = axis =>
    (1 - progress) ** 2 * line.start[axis] +
    2 * progress * (1 - progress) * control[axis] +
    progress ** 2 * line.end[axis];
  return { x: interpolateAxis('x'), y: interpolateAxis('y') };
}

function sampleLine(line, segmentCount) {
  return Array.from({ length: segmentCount + 1 }, (_point, index) =>
    getPointOnLine(line, index / segmentCount),
  );
}

function countHiddenPoints(line, cardBoxes) {
  return sampleLine(line, SEGMENT_COUNT)
    .map(point => ({ ...point, ...CLEARANCE_SIZE }))
    .filter(box => !isBoxOnCanvas(box) || cardBoxes.some(card => getOverlapDepth(box, card) > 0))
    .length;
}

// A straight line behind a third card would read as two links to that card.
function selectBend(start, end, otherCardBoxes) {
  return findMinimum(BENDS, bend => countHiddenPoints({ start, end, bend }, otherCardBoxes));
}

/** Returns a line for each link, with its `link` and the `points` of an approximating polyline. */
export function routeLines({ positions, links }) {
  const boxesByHabitId = new Map(positions.map(card => [card.habitId, getCardBox(card)]));
  return links.map(link => {
    const start = boxesByHabitId.get(link.fromHabitId);
    const end = boxesByHabitId.get(link.toHabitId);
    const otherCardBoxes = [...boxesByHabitId.values()].filter(box => box !== start && box !== end);
    const line = { link, start, end, bend: selectBend(start, end, otherCardBoxes) };
    return { ...line, points: sampleLine(line, line.bend === 0 ? 1 : SEGMENT_COUNT) };
  });
}

function getDistanceToSegment(point, start, end) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection =
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const progress = Math.min(Math.max(projection, 0), 1);
  return Math.hypot(start.x + progress * deltaX - point.x, start.y + progress * deltaY - point.y);
}

/** `points` come from routeLines. */
export function getDistanceToLine(point, { points }) {
  let distance = Infinity;
  for (let index = 1; index < points.length; index += 1) {
    distance = Math.min(distance, getDistanceToSegment(point, points[index - 1], points[index]));
  }
  return distance;
}
