/** Stored records refer to habits by these ids, so no content version may change the set. */
export const HABIT_IDS = [
  'big-picture',
  'change-over-time',
  'structure',
  'feedback-loops',
  'connections',
  'perspectives',
  'assumptions',
  'full-consideration',
  'mental-models',
  'leverage',
  'consequences',
  'accumulations',
  'delays',
  'iteration',
];
