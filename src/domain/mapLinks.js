/** Links have no direction, so both orders of a pair have the same key. */
export function getPairKey({ fromHabitId, toHabitId }) {
  return [fromHabitId, toHabitId].sort().join(':');
}

/** `pair` is `{ fromHabitId, toHabitId }`, in either order. */
export function findLinkByPair(links, pair) {
  return links.find(link => getPairKey(link) === getPairKey(pair));
}
