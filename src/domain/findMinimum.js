/**
 * Returns the first of `items` with the lowest `getCost(item)`, or undefined if there are none.
 * Costs must not be negative, because the search stops at a cost of 0.
 */
export function findMinimum(items, getCost) {
  let minimum = { cost: Infinity };
  for (const item of items) {
    const cost = getCost(item);
    if (cost === 0) {
      return item;
    }
    if (cost < minimum.cost) {
      minimum = { item, cost };
    }
  }
  return minimum.item;
}
