// Estimates of Reddit Sans glyph widths, in ems. Other scripts and emoji are the widest.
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

function estimateTextWidth(text, fontSize) {
  return fontSize * [...text].reduce((sum, character) => sum + estimateGlyphWidth(character), 0);
}

/**
 * Splits `text` at spaces into rows of `{ text, width }`. A word wider than `maxWidth` has a row to
 * itself. Estimated widths, unlike native measurements, give the same rows on every display.
 */
export function wrapText(text, { fontSize, maxWidth }) {
  const spaceWidth = estimateTextWidth(' ', fontSize);
  const rows = [];
  for (const word of text.split(/\s+/)) {
    const wordWidth = estimateTextWidth(word, fontSize);
    const lastRow = rows.at(-1);
    if (lastRow && lastRow.width + spaceWidth + wordWidth <= maxWidth) {
      lastRow.text += ` ${word}`;
      lastRow.width += spaceWidth + wordWidth;
    } else {
      rows.push({ text: word, width: wordWidth });
    }
  }
  return rows;
}
