/** Lists the habits that entered and left the "I use this" column between two assessments. */
export function compareAssessments(previous, latest) {
  return {
    gainedHabitIds: latest.leftHabitIds.filter(id => !previous.leftHabitIds.includes(id)),
    lostHabitIds: previous.leftHabitIds.filter(id => !latest.leftHabitIds.includes(id)),
  };
}

/**
 * Picks the least practised of `notYetHabitIds`, or of all `habitIds` if there are none. A tie
 * goes to the earlier of `habitIds`.
 */
export function suggestNextHabit({ habitIds, notYetHabitIds, practiceCounts }) {
  const isNotYet = notYetHabitIds.length > 0;
  const candidateIds = isNotYet ? habitIds.filter(id => notYetHabitIds.includes(id)) : habitIds;
  const practiceCount = Math.min(...candidateIds.map(id => practiceCounts[id]));
  const habitId = candidateIds.find(id => practiceCounts[id] === practiceCount);
  return { habitId, isNotYet, practiceCount };
}

/** Returns at most `maxCount` evenly spaced items, including the first and the last. */
export function sampleItemsEvenly(items, maxCount) {
  if (items.length <= maxCount) {
    return items;
  }
  const step = (items.length - 1) / (maxCount - 1);
  return Array.from({ length: maxCount }, (_item, index) => items[Math.round(index * step)]);
}
