import { HABIT_IDS } from './habitIds';

export const ZONES = ['left', 'right', 'unsorted'];

/** A placement lists the two columns. Every other habit is unsorted. A session is a placement. */
export const EMPTY_PLACEMENT = { leftHabitIds: [], rightHabitIds: [] };

export function getHabitZone({ leftHabitIds, rightHabitIds }, habitId) {
  if (leftHabitIds.includes(habitId)) {
    return 'left';
  }
  return rightHabitIds.includes(habitId) ? 'right' : 'unsorted';
}

/** The columns keep their insertion order. Unsorted habits are in habit order. */
export function groupHabitIdsByZone(placement) {
  return {
    left: placement.leftHabitIds,
    right: placement.rightHabitIds,
    unsorted: HABIT_IDS.filter(habitId => getHabitZone(placement, habitId) === 'unsorted'),
  };
}

/** Appends the habit to `zone`. A habit that is already there keeps its index. */
export function moveHabit(placement, habitId, zone) {
  if (getHabitZone(placement, habitId) === zone) {
    return placement;
  }
  const updateColumn = (habitIds, columnZone) =>
    columnZone === zone ? [...habitIds, habitId] : habitIds.filter(id => id !== habitId);
  return {
    ...placement,
    leftHabitIds: updateColumn(placement.leftHabitIds, 'left'),
    rightHabitIds: updateColumn(placement.rightHabitIds, 'right'),
  };
}

export function moveHabits(placement, habitIds, zone) {
  return habitIds.reduce((result, habitId) => moveHabit(result, habitId, zone), placement);
}
