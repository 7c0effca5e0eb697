export function buildNote(overrides) {
  return {
    id: 'note-1',
    habitId: 'feedback-loops',
    title: 'Late nights',
    body: 'Tired, so I work slower.',
    ...overrides,
  };
}
