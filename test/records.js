export function buildChallenge(overrides) {
  return { id: 'challenge-1', context: 'custom', text: 'Why is the queue so long?', ...overrides };
}

export function buildGameRound(overrides) {
  return {
    id: 'round-1',
    challengeId: 'challenge-1',
    challengeText: 'Why is the queue so long?',
    habitId: 'delays',
    answer: 'The bell rings for everyone at once.',
    ...overrides,
  };
}

/** Returns the timestamps of a record that was created at `isoTimestamp` and never edited. */
export function buildTimestamps(isoTimestamp) {
  return { createdAt: isoTimestamp, updatedAt: isoTimestamp };
}
