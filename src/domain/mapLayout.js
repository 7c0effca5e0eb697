import { FIELD_LIMITS } from '../constants/fieldLimits';
import { findMinimum } from './findMinimum';
import { getCardBox, getDistanceToBox, getOverlapDepth, isBoxOnCanvas } from './mapGeometry';
import { getDistanceToLine, getPointOnLine, routeLines } from './mapLines';
import { isWithinLimit, sanitizeText } from './text';
import { wrapText } from './textWrapping';

export const LABEL_METRICS = { fontSize: 13, lineHeight: 16, paddingX: 8, paddingY: 4 };
export const BADGE_SIZE = { width: 24, height: 24 };

const LABEL_WRAP_WIDTHS = [130, 84];
const MAX_LABEL_ROW_COUNT = 3;
const CLEARANCE = 4;
// Values of `progress` along a line, from its midpoint outwards.
const BADGE_STOPS = Array.from({ length: 33 }, (_stop, index) => 0.1 + index * 0.025).sort(
  (first, second) => Math.abs(first - 0.5) - Math.abs(second - 0.5),
);
const LABEL_STOPS = BADGE_STOPS.filter(progress => Math.abs(progress - 0.5) < 0.21);
// Relative to the cost of touching another line.
const CARD_OVERLAP_COST = 10;
const MARKER_OVERLAP_COST = 1000;

function sumOverlapDepths(box, otherBoxes) {
  return otherBoxes.reduce((sum, otherBox) => sum + getOverlapDepth(box, otherBox), 0);
}

// A marker that is centred near another line could belong to either.
function sumLineIntrusions(box, otherLines) {
  const minDistance = box.height / 2 + CLEARANCE;
  return otherLines.reduce(
    (sum, line) => sum + Math.max(minDistance - getDistanceToLine(box, line), 0),
    0,
  );
}

function measureLabel(text, maxWidth) {
  const { fontSize, lineHeight, paddingX, paddingY } = LABEL_METRICS;
  const rows = wrapText(text, { fontSize, maxWidth });
  return {
    rows: rows.map(row => row.text),
    width: Math.max(...rows.map(row => row.width)) + 2 * paddingX,
    height: rows.length * lineHeight + 2 * paddingY,
  };
}

function createBoxOnLine(size, line, progress) {
  return { ...size, ...getPointOnLine(line, progress), progress };
}

function findLabelBox(line, { cardBoxes, markers, otherLines }) {
  // A paste is never cut, so an unsaved label can be too long to measure on each keystroke.
  if (!isWithinLimit(line.link.label, FIELD_LIMITS.linkLabel)) {
    return undefined;
  }
  const isFree = box =>
    isBoxOnCanvas(box) &&
    sumOverlapDepths(box, cardBoxes) === 0 &&
    sumOverlapDepths({ ...box, height: box.height + 2 * CLEARANCE }, markers) === 0 &&
    sumLineIntrusions(box, otherLines) === 0;
  return LABEL_WRAP_WIDTHS.map(maxWidth => measureLabel(sanitizeText(line.link.label), maxWidth))
    .filter(label => label.rows.length <= MAX_LABEL_ROW_COUNT)
    .flatMap(label => LABEL_STOPS.map(progress => createBoxOnLine(label, line, progress)))
    .find(isFree);
}

// Cards that touch leave no free point, so the badge takes the point that covers least.
function findBadgeBox(line, { cardBoxes, markers, otherLines }) {
  return findMinimum(
    BADGE_STOPS.map(progress => createBoxOnLine(BADGE_SIZE, line, progress)),
    box =>
      MARKER_OVERLAP_COST * sumOverlapDepths(box, markers) +
      CARD_OVERLAP_COST * sumOverlapDepths(box, cardBoxes) +
      sumLineIntrusions(box, otherLines),
  );
}

function getLineLength({ start, end }) {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/**
 * Returns `{ lines, labels, badges }`. Each labelled link has one marker, which is a box with its
 * `linkId`: a label with `rows` of text where that fits, and otherwise a badge with a `number`.
 */
export function computeMapLayout(map) {
  const lines = routeLines(map);
  const cardBoxes = map.positions.map(getCardBox);
  const markersByLine = new Map();
  // Short lines have the fewest free points, so they choose first.
  const labelledLines = lines
    .filter(line => sanitizeText(line.link.label) !== '')
    .sort((first, second) => getLineLength(first) - getLineLength(second));

  for (const findBox of [findLabelBox, findBadgeBox]) {
    for (const line of labelledLines.filter(candidate => !markersByLine.has(candidate))) {
      const otherLines = lines.filter(otherLine => otherLine !== line);
      const box = findBox(line, { cardBoxes, markers: [...markersByLine.values()], otherLines });
      if (box) {
        markersByLine.set(line, { ...box, linkId: line.link.id });
      }
    }
  }

  const markers = lines.flatMap(line => markersByLine.get(line) ?? []);
  return {
    lines,
    labels: markers.filter(marker => marker.rows),
    badges: markers
      .filter(marker => !marker.rows)
      .map((badge, index) => ({ ...badge, number: index + 1 })),
  };
}

export function getBadgeNumber({ badges }, linkId) {
  return badges.find(badge => badge.linkId === linkId)?.number;
}

/** Returns the link id of the marker at `point`, or of the nearest line within `maxDistance`. */
export function findLinkIdAtPoint({ lines, labels, badges }, point, maxDistance) {
  const marker = [...badges, ...labels].find(box => getDistanceToBox(point, box) === 0);
  const getDistance = line => getDistanceToLine(point, line);
  const nearbyLines = lines.filter(line => getDistance(line) <= maxDistance);
  return marker?.linkId ?? findMinimum(nearbyLines, getDistance)?.link.id ?? null;
}
