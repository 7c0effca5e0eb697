import fc from 'fast-check';
import { HABIT_IDS } from './habitIds';
import {
  EMPTY_PLACEMENT,
  getHabitZone,
  groupHabitIdsByZone,
  moveHabit,
  moveHabits,
  ZONES,
} from './sortPlacement';

const habitIdArbitrary = fc.constantFrom(...HABIT_IDS);
const zoneArbitrary = fc.constantFrom(...ZONES);
const placementArbitrary = fc
  .array(fc.tuple(fc.array(habitIdArbitrary), zoneArbitrary), { size: 'medium' })
  .map(moves =>
    moves.reduce(
      (placement, [habitIds, zone]) => moveHabits(placement, habitIds, zone),
      EMPTY_PLACEMENT,
    ),
  );

test('every card starts unsorted', () => {
  expect(groupHabitIdsByZone(EMPTY_PLACEMENT)).toEqual({
    left: [],
    right: [],
    unsorted: HABIT_IDS,
  });
});

test('after any moves, every card is in exactly one zone', () => {
  fc.assert(
    fc.property(placementArbitrary, placement => {
      const { left, right, unsorted } = groupHabitIdsByZone(placement);

      expect([...left, ...right, ...unsorted].sort()).toEqual([...HABIT_IDS].sort());
    }),
  );
});

test('a move puts its card in the given zone', () => {
  fc.assert(
    fc.property(placementArbitrary, habitIdArbitrary, zoneArbitrary, (placement, habitId, zone) => {
      expect(getHabitZone(moveHabit(placement, habitId, zone), habitId)).toBe(zone);
    }),
  );
});

test('a move keeps the zone and order of every other card', () => {
  fc.assert(
    fc.property(placementArbitrary, habitIdArbitrary, zoneArbitrary, (placement, habitId, zone) => {
      const listOtherCards = value =>
        Object.values(groupHabitIdsByZone(value)).map(ids => ids.filter(id => id !== habitId));

      expect(listOtherCards(moveHabit(placement, habitId, zone))).toEqual(
        listOtherCards(placement),
      );
    }),
  );
});

test('a card joins the end of a column', () => {
  const placement = { leftHabitIds: ['delays'], rightHabitIds: ['structure'] };

  expect(moveHabit(placement, 'structure', 'left').leftHabitIds).toEqual(['delays', 'structure']);
});

test('a move to the same column keeps the order', () => {
  const placement = { leftHabitIds: ['delays', 'structure'], rightHabitIds: [] };

  expect(moveHabit(placement, 'delays', 'left').leftHabitIds).toEqual(['delays', 'structure']);
});
