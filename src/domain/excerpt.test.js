import fc from 'fast-check';
import { buildExcerpt } from './excerpt';
import { parseSearchTerms } from './text';

/** Returns the excerpt as one string, with each match in brackets. */
function formatExcerpt(text, query) {
  return buildExcerpt(text, parseSearchTerms(query))
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['part of a word', 'At the cafeteria', 'cafe', 'At the [cafe]teria'],
  ['another case and accent', 'At the Café today', 'cafe', 'At the [Café] today'],
  ['a letter with its combining accent', 'Cafe\u0301s', 'cafe', '[Cafe\u0301]s'],
  ['every match of every term', 'Late, later, slower', 'slow late', '[Late], [late]r, [slow]er'],
  ['overlapping terms as one match', 'feedback', 'feed edba', '[feedba]ck'],
  ['punctuation', 'a.b_c', '_', 'a.b[_]c'],
  ['a whole Hangul syllable', '우리 한국', '하', '우리 [한]국'],
])('marks %s', (_description, text, query, expectedExcerpt) => {
  expect(formatExcerpt(text, query)).toBe(expectedExcerpt);
});

test('starts at a word shortly before a distant match', () => {
  expect(formatExcerpt(`${'wordsmith '.repeat(100)}target`, 'target')).toBe(
    '…wordsmith wordsmith wordsmith [target]',
  );
});

test('starts ten characters before a distant match in text without spaces', () => {
  expect(formatExcerpt(`${'森林'.repeat(4000)}反馈回路`, '反馈')).toBe(
    '…森林森林森林森林森林[反馈]回路',
  );
});

test('returns the beginning on one line when nothing matches', () => {
  expect(formatExcerpt('First\n\nsecond', 'zebra')).toBe('First second');
});

test('truncates long text without spaces', () => {
  expect(formatExcerpt('森'.repeat(10000), '')).toBe(`${'森'.repeat(200)}…`);
});

describe('for text whose length changes when it is normalised', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a', 'É', 'e\u0301', 'İ', 'Σ', '한', '森', '🌳', ' ', '\n'),
    maxLength: 400,
    size: 'max',
  });

  test('marks exactly the term', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (prefix, suffix) => {
        const matches = buildExcerpt(`${prefix}Öx${suffix}`, ['ox']).filter(
          segment => segment.isMatch,
        );
        expect(matches).toEqual([{ text: 'Öx', isMatch: true }]);
      }),
    );
  });

  test('shows at most 30 characters before the match', () => {
    fc.assert(
      fc.property(textArbitrary, prefix => {
        expect(formatExcerpt(`${prefix}ox`, 'ox')).toMatch(/^…?.{0,30}\[ox\]$/);
      }),
    );
  });

  test('never splits a surrogate pair', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (prefix, suffix) => {
        expect(formatExcerpt(`${prefix}ox${suffix}`, 'ox').isWellFormed()).toBe(true);
      }),
    );
  });
});
