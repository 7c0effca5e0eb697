import fc from 'fast-check';
import { HABIT_IDS } from './habitIds';
import {
  getSegmentIndexAtPointer,
  getTangentialVelocity,
  getTargetRotation,
  selectRandomHabitId,
} from './spinner';

const unitInterval = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
const spinArbitrary = fc.record({
  currentRotation: fc.double({ min: -1e6, max: 1e6, noNaN: true }),
  segmentIndex: fc.integer({ min: 0, max: 13 }),
  direction: fc.constantFrom(1, -1),
});

describe('selectRandomHabitId', () => {
  test('gives each eligible habit an equal share of the random range', () => {
    const offsetArbitrary = fc.double({ min: 0.001, max: 0.999, noNaN: true });
    fc.assert(
      fc.property(fc.constantFrom(null, ...HABIT_IDS), offsetArbitrary, (previousId, offset) => {
        const eligibleIds = HABIT_IDS.filter(habitId => habitId !== previousId);

        const selectedIds = eligibleIds.map((_id, index) =>
          selectRandomHabitId([previousId], () => (index + offset) / eligibleIds.length),
        );

        expect(selectedIds).toEqual(eligibleIds);
      }),
    );
  });

  test('never returns an excluded habit', () => {
    fc.assert(
      fc.property(fc.subarray(HABIT_IDS, { maxLength: 13 }), unitInterval, (excludedIds, value) => {
        const habitId = selectRandomHabitId(excludedIds, () => value);

        expect(HABIT_IDS).toContain(habitId);
        expect(excludedIds).not.toContain(habitId);
      }),
    );
  });
});

describe('getTargetRotation', () => {
  test('stops with the pointer on the requested segment', () => {
    fc.assert(
      fc.property(spinArbitrary, spin => {
        expect(getSegmentIndexAtPointer(getTargetRotation(spin))).toBe(spin.segmentIndex);
      }),
    );
  });

  test('makes four to five turns in the requested direction', () => {
    fc.assert(
      fc.property(spinArbitrary, spin => {
        const degrees = Math.round(
          (getTargetRotation(spin) - spin.currentRotation) * spin.direction,
        );

        expect(degrees).toBeGreaterThanOrEqual(1440);
        expect(degrees).toBeLessThanOrEqual(1800);
      }),
    );
  });
});

test('a clockwise turn of one segment brings the last segment under the pointer', () => {
  expect(getSegmentIndexAtPointer(360 / 14)).toBe(13);
});

test.each([
  ['rightwards at the top is clockwise', { x: 0, y: -100, velocityX: 500, velocityY: 0 }, 500],
  ['upwards on the right is anticlockwise', { x: 100, y: 0, velocityX: 0, velocityY: -500 }, -500],
  ['away from the centre does not turn', { x: 100, y: 0, velocityX: 500, velocityY: 0 }, 0],
])('a flick %s', (_description, release, expectedVelocity) => {
  expect(getTangentialVelocity(release)).toBe(expectedVelocity);
});
