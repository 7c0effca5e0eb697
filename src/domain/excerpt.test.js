import { buildExcerpt } from './excerpt';

test('marks the whole word that contains a term', () => {
  expect(buildExcerpt('At the Café today', ['caf'])).toEqual([
    { text: 'At the ', isMatch: false },
    { text: 'Café', isMatch: true },
    { text: ' today', isMatch: false },
  ]);
});

test('starts shortly before a distant match', () => {
  expect(buildExcerpt(`${'wordsmith '.repeat(100)}target`, ['target'])).toEqual([
    { text: '…wordsmith wordsmith wordsmith ', isMatch: false },
    { text: 'target', isMatch: true },
  ]);
});

test('returns the beginning on one line when nothing matches', () => {
  expect(buildExcerpt('First\n\nsecond', [])).toEqual([{ text: 'First second', isMatch: false }]);
});
