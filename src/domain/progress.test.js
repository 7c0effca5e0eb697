import fc from 'fast-check';
import { HABIT_IDS } from './habitIds';
import { compareAssessments, sampleItemsEvenly, suggestNextHabit } from './progress';

test('compareAssessments lists the habits that moved in each direction', () => {
  const previous = { leftHabitIds: ['delays', 'leverage'] };
  const latest = { leftHabitIds: ['leverage', 'structure'] };

  expect(compareAssessments(previous, latest)).toEqual({
    gainedHabitIds: ['structure'],
    lostHabitIds: ['delays'],
  });
});

describe('suggestNextHabit', () => {
  const habitIds = ['structure', 'leverage', 'delays'];
  const practiceCounts = { structure: 0, leverage: 2, delays: 2 };

  test('prefers a "Not yet" habit to an unpractised one, and breaks ties by habit order', () => {
    expect(
      suggestNextHabit({ habitIds, notYetHabitIds: ['delays', 'leverage'], practiceCounts }),
    ).toEqual({
      habitId: 'leverage',
      isNotYet: true,
      practiceCount: 2,
    });
  });

  test('considers every habit when none is in "Not yet"', () => {
    expect(suggestNextHabit({ habitIds, notYetHabitIds: [], practiceCounts })).toEqual({
      habitId: 'structure',
      isNotYet: false,
      practiceCount: 0,
    });
  });

  test('never passes over a less practised "Not yet" habit', () => {
    const countsArbitrary = fc.record(Object.fromEntries(HABIT_IDS.map(id => [id, fc.nat(5)])));
    fc.assert(
      fc.property(
        fc.subarray(HABIT_IDS, { minLength: 1 }),
        countsArbitrary,
        (notYetHabitIds, counts) => {
          const { habitId } = suggestNextHabit({
            habitIds: HABIT_IDS,
            notYetHabitIds,
            practiceCounts: counts,
          });

          expect(notYetHabitIds).toContain(habitId);
          expect(notYetHabitIds.filter(id => counts[id] < counts[habitId])).toEqual([]);
        },
      ),
    );
  });
});

test('sampleItemsEvenly keeps both ends and repeats no item', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 500 }),
      fc.integer({ min: 2, max: 12 }),
      (itemCount, maxCount) => {
        const sample = sampleItemsEvenly([...Array(itemCount).keys()], maxCount);

        expect([sample[0], sample.at(-1)]).toEqual([0, itemCount - 1]);
        expect(new Set(sample).size).toBe(Math.min(itemCount, maxCount));
      },
    ),
  );
});
