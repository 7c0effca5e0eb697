import fc from 'fast-check';
import {
  countCharacters,
  isWithinLimit,
  normalizeSearchText,
  parseSearchTerms,
  sanitizeText,
} from './text';

const anyText = fc.string({ unit: 'binary' });

test('sanitizeText removes NUL and replaces a lone surrogate', () => {
  expect(sanitizeText(' a\0b\uD83D ')).toBe('ab\uFFFD');
});

test('countCharacters counts the code points of the stored text', () => {
  fc.assert(
    fc.property(anyText, text => {
      expect(countCharacters(text)).toBe([...sanitizeText(text)].length);
    }),
  );
});

test.each([
  ['  a  ', false],
  ['ab', true],
  ['🌳🌳🌳', true],
  ['abcd', false],
])('isWithinLimit of %j for 2 to 3 characters is %s', (text, expected) => {
  expect(isWithinLimit(text, { min: 2, max: 3 })).toBe(expected);
});

test.each([
  ['Café', 'cafe'],
  ['Cafe\u0301', 'cafe'],
  ['ŁÓDŹ', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['don’t', "don't"],
  ['100%_', '100%_'],
])('normalizeSearchText folds %s to %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test('parseSearchTerms splits on any white space', () => {
  expect(parseSearchTerms(' Late\u00A0NIGHTS\n')).toEqual(['late', 'nights']);
});
