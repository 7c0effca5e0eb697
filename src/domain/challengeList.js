import { FIELD_LIMITS } from '../constants/fieldLimits';
import { getListMarkerPattern } from './listMarkers';
import { countCharacters, normalizeSearchText, sanitizeText } from './text';

export const MAX_LIST_LINE_COUNT = 1000;

const LINE_ENDS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const NON_BREAKING_SPACES = /[\u00A0\u2007\u202F]/g;
// NUL, the soft hyphen, the zero-width space and the byte order mark.
const INVISIBLE_CHARACTERS = /[\0\u00AD\u200B\uFEFF]/g;
// A spreadsheet's quoted cell, which can span lines, or else one line.
const CELLS = /(?:[^\S\n]*"([^"]*(?:""[^"]*)*)"[^\S\n]*|([^\n]*))(?:\n|$)/g;
// A line that CELLS would read as a quoted cell, or as the start of one.
const QUOTED_CELL_START = /^"[^"]*(?:""[^"]*)*"?$/;

function normalizeCharacters(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LINE_ENDS, '\n')
    .replace(NON_BREAKING_SPACES, ' ');
}

function splitCells(listText) {
  const cells = [];
  let lineNumber = 1;
  for (const [source, quotedText, plainText] of normalizeCharacters(listText).matchAll(CELLS)) {
    cells.push({ lineNumber, text: sanitizeText(plainText ?? quotedText.replaceAll('""', '"')) });
    lineNumber += source.split('\n').length - 1;
  }
  return cells;
}

function readLines(listText) {
  const cells = splitCells(listText);
  const markerPattern = getListMarkerPattern(cells.map(cell => cell.text));
  return cells
    .map(cell => ({ ...cell, text: cell.text.replace(markerPattern, '').trim() }))
    .filter(line => line.text !== '');
}

function getComparisonKey(text) {
  return normalizeSearchText(normalizeCharacters(text)).replace(/\s+/g, ' ').trim();
}

function getLengthStatus(text) {
  const characterCount = countCharacters(text);
  if (characterCount < FIELD_LIMITS.challengeText.min) {
    return 'tooShort';
  }
  return characterCount > FIELD_LIMITS.challengeText.max ? 'tooLong' : null;
}

function classifyLines(lines, existingKeys) {
  const newKeys = new Set();
  const classifiedLines = [];
  for (const line of lines) {
    const key = getComparisonKey(line.text);
    const isDuplicate = existingKeys.has(key) || newKeys.has(key);
    const status = getLengthStatus(line.text) ?? (isDuplicate ? 'duplicate' : 'new');
    if (status === 'new') {
      newKeys.add(key);
    }
    classifiedLines.push({ ...line, status });
  }
  return classifiedLines;
}

/**
 * Returns a function that reads pasted text as one challenge a line, and returns
 * `{ lineCount, lines }` without the blank lines. Each line is `{ lineNumber, text, status }`, where
 * `status` is 'new', 'tooShort', 'tooLong', or 'duplicate' of an earlier line or of one of
 * `existingTexts`. `lines` is empty if `lineCount` exceeds MAX_LIST_LINE_COUNT.
 */
export function createChallengeListParser(existingTexts) {
  const existingKeys = new Set(existingTexts.map(getComparisonKey));

  return function parseList(listText) {
    const lines = readLines(listText);
    return {
      lineCount: lines.length,
      lines: lines.length > MAX_LIST_LINE_COUNT ? [] : classifyLines(lines, existingKeys),
    };
  };
}

export function getNewChallengeTexts({ lines }) {
  return lines.filter(line => line.status === 'new').map(line => line.text);
}

/** Writes one challenge a line, in a form that the parser reads back as the same list. */
export function formatChallengeList(challengeTexts) {
  const texts = challengeTexts.map(text => normalizeCharacters(text).trim());
  const markerPattern = getListMarkerPattern(texts);

  function formatCell(text) {
    // The parser removes only one marker, so an added bullet protects the start of the text.
    const cell = markerPattern.test(text) || QUOTED_CELL_START.test(text) ? `• ${text}` : text;
    return cell.includes('\n') ? `"${cell.replaceAll('"', '""')}"` : cell;
  }

  return texts.map(formatCell).join('\n');
}
