import { HABIT_IDS } from './habitIds';
import { getPositiveModulo } from './modulo';

// Angles are clockwise degrees. At rotation 0 the pointer is on the centre of segment 0.
const SEGMENT_COUNT = HABIT_IDS.length;
export const SEGMENT_DEGREES = 360 / SEGMENT_COUNT;
const FULL_TURN_COUNT = 4;

/** `random` returns a number in [0, 1). */
export function selectRandomItem(items, random = Math.random) {
  return items[Math.floor(random() * items.length)];
}

/** Picks uniformly among the habits that are not in `excludedHabitIds`. */
export function selectRandomHabitId(excludedHabitIds, random) {
  return selectRandomItem(
    HABIT_IDS.filter(habitId => !excludedHabitIds.includes(habitId)),
    random,
  );
}

export function getSegmentIndexAtPointer(rotation) {
  'worklet';
  return getPositiveModulo(Math.round(-rotation / SEGMENT_DEGREES), SEGMENT_COUNT);
}

/** Returns the rotation that centres `segmentIndex` on the pointer. `direction` is 1 or -1. */
export function getTargetRotation({ currentRotation, segmentIndex, direction }) {
  const offset = -segmentIndex * SEGMENT_DEGREES - currentRotation;
  const partialTurn = getPositiveModulo(offset * direction, 360);
  return currentRotation + direction * (FULL_TURN_COUNT * 360 + partialTurn);
}

/** `x` and `y` locate the release relative to the centre. A positive result is clockwise. */
export function getTangentialVelocity({ x, y, velocityX, velocityY }) {
  'worklet';
  return (x * velocityY - y * velocityX) / Math.max(Math.hypot(x, y), 1);
}
