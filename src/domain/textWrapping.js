// Upper estimates of Reddit Sans glyph widths, in ems. Other scripts and emoji are the widest.
const GLYPH_WIDTHS = [
  { pattern: /[ ijlI.,:;!'’]/, width: 0.29 },
  { pattern: /[frt]/, width: 0.41 },
  { pattern: /[mwMW]/, width: 0.92 },
  { pattern: /[a-z0-9]/, width: 0.58 },
  { pattern: /[!-\u052F]/, width: 0.7 },
];
const MAX_GLYPH_WIDTH = 1.3;

function estimateGlyphWidth(character) {
  return GLYPH_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ?? MAX_GLYPH_WIDTH;
}

/** An estimate, unlike a native measurement, gives the same layout on every display. */
export function estimateTextWidth(text, fontSize) {
  return fontSize * [...text].reduce((sum, character) => sum + estimateGlyphWidth(character), 0);
}

/** Splits `text` into rows at spaces. A word wider than `maxWidth` has a row to itself. */
export function wrapText(text, { fontSize, maxWidth }) {
  const [firstWord, ...otherWords] = text.trim().split(/\s+/);
  const rows = [firstWord];
  for (const word of otherWords) {
    const extendedRow = `${rows.at(-1)} ${word}`;
    if (estimateTextWidth(extendedRow, fontSize) <= maxWidth) {
      rows[rows.length - 1] = extendedRow;
    } else {
      rows.push(word);
    }
  }
  return rows;
}
