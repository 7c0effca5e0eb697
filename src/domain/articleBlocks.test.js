import fc from 'fast-check';
import { parseArticleBlocks } from './articleBlocks';

test('a block that starts with "## " is a subheading', () => {
  expect(parseArticleBlocks('## Cards\n\nTap one.')).toEqual([
    { text: 'Cards', isSubheading: true },
    { text: 'Tap one.', isSubheading: false },
  ]);
});

test.each(['First line\nSecond line', 'Press ## twice', '##hashtag'])(
  '%j is one paragraph',
  text => {
    expect(parseArticleBlocks(text)).toEqual([{ text, isSubheading: false }]);
  },
);

test('every kind of blank line separates the same blocks', () => {
  const blockArbitrary = fc.record({ text: fc.lorem(), isSubheading: fc.boolean() });
  const separatorArbitrary = fc.constantFrom('\n\n', '\r\n\r\n', '\n \t\n', '\n\n\n\n');

  fc.assert(
    fc.property(
      fc.array(blockArbitrary, { minLength: 1 }),
      separatorArbitrary,
      (blocks, separator) => {
        const body = blocks
          .map(({ text, isSubheading }) => (isSubheading ? `## ${text}` : text))
          .join(separator);

        expect(parseArticleBlocks(body)).toEqual(blocks);
      },
    ),
  );
});
