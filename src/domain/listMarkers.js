const UNAMBIGUOUS_MARKERS = [
  // Markdown task boxes.
  /[-*+] \[[ xX]\]/,
  // Bullets, arrows, shapes and ticks. Word's symbol fonts paste as private-use characters.
  /[•·‣⁃∙→⇒★☐☑✅✓✔❏❑❖➔➢➤\u25A0-\u25FF\uF020-\uF0FF]\uFE0F?/,
  // Word's symbol-font bullets, pasted as the Latin characters with the same codes.
  /[ovØü§](?=\t| {2})/,
  // Without a space these can be a sign or emphasis, as in "-5 degrees" and "*Hamlet*".
  /[-–—*+](?=\s|$)/,
  /[-–—](?=[A-Z])/,
  // "1.", "1)", "1.2." and "Q1:", but not "1.5 million", "9:30" or "1984."
  /[#Q]?(?:1000|\d{1,3})(?:\.\d{1,2})*(?:\.\)|[.):])(?![\d.])/,
  // "1 - Why", but not "5 - 10 people".
  /(?:1000|\d{1,3}) [-–—] (?!\d)/,
  // "(1)", "[1]", "(a)", "a)" and "iv)".
  /[([](?:1000|\d{1,3})[)\]]/,
  /\(?(?:[A-Za-z]|[ivx]+|[IVX]+)\)/,
  // A tab follows automatic numbering and a spreadsheet's number column.
  /(?:\d[\d.]*|(?:[A-Za-z]|[ivx]+|[IVX]+)\.)\t/,
];

const LETTER_MARKER = /(?:[A-Za-z]|[ivx]+|[IVX]+)\.(?=\s|$)/;
const LETTER_SEQUENCE_STARTS = [
  [/^a\.\s/i, /^b\.\s/i],
  [/^i\.\s/i, /^ii\.\s/i],
];

/**
 * Returns a pattern for one bullet or number at the start of any of `lines`. A letter with a full
 * stop counts only if the lines start a lettered sequence, so "E. coli" keeps its initial.
 */
export function getListMarkerPattern(lines) {
  const isLettered = LETTER_SEQUENCE_STARTS.some(patterns =>
    patterns.every(pattern => lines.some(line => pattern.test(line))),
  );
  const markers = isLettered ? [...UNAMBIGUOUS_MARKERS, LETTER_MARKER] : UNAMBIGUOUS_MARKERS;
  return new RegExp(`^(?:${markers.map(marker => marker.source).join('|')})`);
}
