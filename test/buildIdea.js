export function buildIdea(overrides) {
  return {
    id: 'slow-shower',
    title: 'Run a slow shower',
    setting: 'Classroom',
    audience: 'Ages 9 to 12',
    durationMinutes: 30,
    materials: ['Paper', 'Pens'],
    body: 'Hot water arrives late.',
    steps: ['Turn the tap.', 'Wait.'],
    imageKey: 'idea-feelings-bathtub',
    habitIds: ['delays'],
    source: { name: 'A lesson plan', url: 'https://lessons.example/shower' },
    publishedAt: '2027-01-08',
    ...overrides,
  };
}
