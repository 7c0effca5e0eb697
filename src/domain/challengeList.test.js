import fc from 'fast-check';
import {
  createChallengeListParser,
  formatChallengeList,
  getNewChallengeTexts,
} from './challengeList';

const CLEAN_LIST = [
  'Why is the queue so long, even on Fridays?',
  '3 friends share one car. Who fills the tank?',
  '1984 ends with a surrender. What led there?',
  '-5 degrees closes the school. Why?',
  '1.5 million people move to the coast. What next?',
  '9:30 is when the office is loudest. Why?',
  '5 - 10 pupils are late each day. Why?',
  '"Wolf!" cries the boy. Who comes?',
  '*Hamlet* delays. What does it cost?',
  'E. coli doubles every twenty minutes. What limits it?',
  'A pond turns green; why each summer?',
];

const parseList = createChallengeListParser([]);
const parseTexts = listText => getNewChallengeTexts(parseList(listText));
const parseStatuses = listText => parseList(listText).lines.map(line => line.status);
const quoteCell = text => `"${text.replaceAll('"', '""')}"`;
const getLetter = index => String.fromCharCode(97 + index);
const buildLines = length => Array.from({ length }, (_line, index) => `Challenge number ${index}`);

const LINE_FORMATS = {
  'no marker': text => text,
  hyphens: text => `- ${text}`,
  asterisks: text => `* ${text}`,
  'task boxes': text => `- [ ] ${text}`,
  'bullets without a space': text => `•${text}`,
  'Word bullets': text => `•\t${text}`,
  'Word symbol-font bullets': text => `\uF0B7\t${text}`,
  'Word second-level bullets': text => `o\t${text}`,
  'Word for Mac bullets': text => `·\u00A0\u00A0\u00A0 ${text}`,
  'Google Docs bullets': (text, index) => `  ${'●○■'[index % 3]} ${text}`,
  'numbers with full stops': (text, index) => `${index + 1}. ${text}`,
  'numbers with one bracket': (text, index) => `${index + 1}) ${text}`,
  'numbers in brackets': (text, index) => `(${index + 1}) ${text}`,
  'outline numbers': (text, index) => `2.${index + 1}\t${text}`,
  'letters with full stops': (text, index) => `${getLetter(index)}. ${text}`,
  'letters with one bracket': (text, index) => `${getLetter(index)}) ${text}`,
  'non-breaking spaces': text => text.replaceAll(' ', '\u00A0'),
  'quoted cells': quoteCell,
  'numbers inside quoted cells': (text, index) => quoteCell(`${index + 1}. ${text}`),
  'empty neighbouring columns': text => `\t${text}\t\t`,
};

describe('parsing', () => {
  test.each(Object.entries(LINE_FORMATS))('reads a list with %s', (_name, formatLine) => {
    expect(parseTexts(CLEAN_LIST.map(formatLine).join('\n'))).toEqual(CLEAN_LIST);
  });

  test('gives the clean list for any line format, line end, blank lines and byte order mark', () => {
    const layoutArbitrary = fc.record({
      texts: fc.shuffledSubarray(CLEAN_LIST, { minLength: 2 }),
      formatLine: fc.constantFrom(...Object.values(LINE_FORMATS)),
      lineEnd: fc.constantFrom('\n', '\r\n', '\r', '\v', '\u2028', '\n\n', '\r\n \t\r\n'),
      prefix: fc.constantFrom('', '\uFEFF', '\n'),
    });
    fc.assert(
      fc.property(layoutArbitrary, ({ texts, formatLine, lineEnd, prefix }) => {
        expect(parseTexts(prefix + texts.map(formatLine).join(lineEnd) + lineEnd)).toEqual(texts);
      }),
    );
  });

  test('treats a marker without text as a blank line', () => {
    expect(parseList('•\n2.\n-\n""')).toEqual({ lineCount: 0, lines: [] });
  });

  test('does not join lines after an unclosed quote', () => {
    expect(parseTexts('"Why is it late?\nWhy is it "full" now?')).toEqual([
      '"Why is it late?',
      'Why is it "full" now?',
    ]);
  });

  test('numbers lines as they were pasted', () => {
    const { lines } = parseList('\r\n"First line\r\nsecond line"\r\n\r\nWhy?');

    expect(lines.map(line => line.lineNumber)).toEqual([2, 5]);
  });

  test.each([
    [9, 'tooShort'],
    [10, 'new'],
    [300, 'new'],
    [301, 'tooLong'],
  ])('gives %i code points after a marker the status %s', (length, expectedStatus) => {
    expect(parseStatuses(`1. ${'🌳'.repeat(length)}`)).toEqual([expectedStatus]);
  });

  test('skips a repeat that differs only in case, spacing and quotes', () => {
    expect(parseStatuses("Why isn’t it full?\nwhy  isn't it FULL?")).toEqual(['new', 'duplicate']);
  });

  test('skips an existing challenge', () => {
    const parseAgainstExisting = createChallengeListParser(['Why is it late?']);

    expect(parseAgainstExisting('- Why is it late?').lines[0].status).toBe('duplicate');
  });

  test('accepts 1,000 lines with blank lines between them', () => {
    expect(parseTexts(buildLines(1000).join('\n\n'))).toHaveLength(1000);
  });

  test('refuses 1,001 lines', () => {
    expect(parseList(buildLines(1001).join('\n'))).toEqual({ lineCount: 1001, lines: [] });
  });
});

describe('formatChallengeList', () => {
  test('writes ordinary challenges unchanged, one a line', () => {
    expect(formatChallengeList(CLEAN_LIST).split('\n')).toEqual(CLEAN_LIST);
  });

  test('quotes a challenge that has a line break', () => {
    expect(formatChallengeList(['He says "no".\nWhy?'])).toBe('"He says ""no"".\nWhy?"');
  });

  test('round-trips any list through the parser', () => {
    const fragmentsArbitrary = fc.string({
      maxLength: 5,
      unit: fc.constantFrom(...'"\n\t ,-•🌳ש', '1. ', 'a. ', 'b. ', 'o', '- [ ]', 'Why'),
    });
    const textsArbitrary = fc
      .array(fc.tuple(fragmentsArbitrary, fragmentsArbitrary))
      .map(pairs => pairs.map(([start, end], index) => `${start}challenge ${index}?${end}`.trim()));
    fc.assert(
      fc.property(textsArbitrary, texts => {
        expect(parseTexts(formatChallengeList(texts))).toEqual(texts);
      }),
      { numRuns: 500 },
    );
  });
});
