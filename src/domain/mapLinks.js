/** Links have no direction, so both orders of a pair have the same key. */
export function getPairKey({ fromHabitId, toHabitId }) {
  return [fromHabitId, toHabitId].sort().join(':');
}
