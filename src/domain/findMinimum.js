/** Returns the first of `items` with the lowest `getCost(item)`, or undefined if it is empty. */
export function findMinimum(items, getCost) {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}
