import fc from 'fast-check';
import { buildIdea } from '../../test/buildIdea';
import { HABIT_IDS } from './habitIds';
import { getIdeaImageKey, listIdeas, splitAtHabitTitles } from './ideas';

const HABITS_BY_ID = { delays: { imageKey: 'hourglass' } };

test('lists the newest idea first and keeps the content order within a date', () => {
  const ideas = [
    buildIdea({ id: 'first', publishedAt: '2027-01-08' }),
    buildIdea({ id: 'second', publishedAt: '2027-01-08' }),
    buildIdea({ id: 'newest', publishedAt: '2027-02-01' }),
  ];

  expect(listIdeas(ideas, null).map(idea => idea.id)).toEqual(['newest', 'first', 'second']);
});

test('an idea is listed under exactly the habits that it is tagged with', () => {
  fc.assert(
    fc.property(fc.subarray(HABIT_IDS, { minLength: 1 }), habitIds => {
      const ideas = [buildIdea({ habitIds })];

      expect(HABIT_IDS.filter(habitId => listIdeas(ideas, habitId).length > 0)).toEqual(habitIds);
    }),
  );
});

test('an idea uses its own picture', () => {
  expect(getIdeaImageKey(buildIdea({ imageKey: 'shower' }), HABITS_BY_ID)).toBe('shower');
});

test('an idea without a picture uses the picture of its first habit', () => {
  expect(getIdeaImageKey(buildIdea({ imageKey: undefined }), HABITS_BY_ID)).toBe('hourglass');
});

test.each(['Follow the loop', 'Ask why (again)?'])(
  'the title %j becomes its own segment',
  title => {
    expect(splitAtHabitTitles(`Read ${title} in Cards.`, ['See the whole', title])).toEqual([
      'Read ',
      title,
      ' in Cards.',
    ]);
  },
);

test('the same words in lower case are not a habit title', () => {
  expect(splitAtHabitTitles('Now take your time.', ['Take your time'])).toEqual([
    'Now take your time.',
  ]);
});

test('splitting at habit titles loses no text', () => {
  fc.assert(
    fc.property(fc.array(fc.string()), fc.string({ minLength: 1 }), (parts, title) => {
      const text = parts.join(title);

      expect(splitAtHabitTitles(text, [title]).join('')).toBe(text);
    }),
  );
});
