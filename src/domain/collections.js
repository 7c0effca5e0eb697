export function areDistinct(values) {
  return new Set(values).size === values.length;
}

export function sumCounts(countsByKey) {
  return Object.values(countsByKey).reduce((sum, count) => sum + count, 0);
}
