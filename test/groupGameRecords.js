export function buildGroupGame(overrides) {
  return {
    id: 'game-1',
    challengeText: 'Why is the queue so long?',
    debrief: 'Both teams blamed the bell.',
    teams: [
      { name: 'Reds', habitId: 'delays', answer: 'The bell rings for everyone at once.' },
      { name: 'Blues', habitId: 'big-picture', answer: '' },
    ],
    ...overrides,
  };
}
