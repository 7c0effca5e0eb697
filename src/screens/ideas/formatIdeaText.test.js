import { buildIdea } from '../../../test/buildIdea';
import { formatIdeaText } from './formatIdeaText';

function formatIdea(overrides) {
  return formatIdeaText(buildIdea(overrides), { delays: 'Allow for delays' });
}

test('contains every part of the idea', () => {
  expect(formatIdea()).toBe(`Run a slow shower
Classroom · Ages 9 to 12 · 30 minutes

Hot water arrives late.

What you need
• Paper
• Pens

Steps
1. Turn the tap.
2. Wait.

Habits it practises
• Allow for delays

Source
A lesson plan
https://lessons.example/shower`);
});

test('omits the materials heading when there are no materials', () => {
  expect(formatIdea({ materials: [] })).toContain('Hot water arrives late.\n\nSteps');
});

test('ends with the source name when the source has no url', () => {
  expect(formatIdea({ source: { name: 'A lesson plan' } })).toMatch(/Source\nA lesson plan$/);
});

test('writes a subheading without its prefix', () => {
  expect(formatIdea({ body: '## Why\n\nPipes are long.' })).toContain('\n\nWhy\n\nPipes are long.');
});
