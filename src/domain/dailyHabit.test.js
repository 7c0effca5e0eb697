import fc from 'fast-check';
import { selectDailyHabit } from './dailyHabit';
import { HABIT_IDS } from './habitIds';

test('keeps one habit from midnight to midnight', () => {
  expect(selectDailyHabit(HABIT_IDS, new Date(2027, 0, 8, 0, 0))).toBe('connections');
  expect(selectDailyHabit(HABIT_IDS, new Date(2027, 0, 8, 23, 59))).toBe('connections');
});

test('shows every habit in any 14 consecutive days', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), firstDay => {
      const habitIds = HABIT_IDS.map((_id, offset) =>
        selectDailyHabit(HABIT_IDS, new Date(2027, 0, firstDay + offset)),
      );

      expect(new Set(habitIds)).toEqual(new Set(HABIT_IDS));
    }),
  );
});
