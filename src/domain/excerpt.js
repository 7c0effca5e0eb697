import { normalizeSearchText } from './text';

// Lengths are UTF-16 code units.
const EXCERPT_LENGTH = 200;
const CONTEXT_LENGTH = 30;
// Scripts without spaces have wide characters, so fewer of them fit before the match.
const UNSPACED_CONTEXT_LENGTH = 10;

/** Advances an `index` that is inside a surrogate pair to the end of that pair. */
function alignToCodePoint(text, index) {
  return text.codePointAt(index - 1) > 0xffff ? index + 1 : index;
}

/**
 * Maps an index of `normalizeSearchText(text)` to an index of `text`; normalisation changes lengths.
 * A binary search needs few calls to `normalize`, each of which crosses JNI on Android.
 */
function findSourceIndex(text, normalizedIndex) {
  let sourceIndex = 0;
  let remainingLength = normalizedIndex;
  for (let step = 2 ** Math.floor(Math.log2(text.length)); step >= 1; step /= 2) {
    const chunk = text.slice(sourceIndex, alignToCodePoint(text, sourceIndex + step));
    const normalizedLength = normalizeSearchText(chunk).length;
    if (normalizedLength <= remainingLength) {
      sourceIndex += chunk.length;
      remainingLength -= normalizedLength;
    }
  }
  return sourceIndex;
}

/** Returns an index shortly before the first match, at the start of a word where possible. */
function findStartIndex(text, searchTerms) {
  const normalizedText = normalizeSearchText(text);
  const termIndexes = searchTerms
    .map(term => normalizedText.indexOf(term))
    .filter(index => index >= 0);
  const matchIndex = termIndexes.length > 0 ? findSourceIndex(text, Math.min(...termIndexes)) : 0;
  if (matchIndex <= CONTEXT_LENGTH) {
    return 0;
  }
  const spaceIndex = text.indexOf(' ', matchIndex - CONTEXT_LENGTH - 1);
  return spaceIndex >= 0 && spaceIndex < matchIndex
    ? spaceIndex + 1
    : alignToCodePoint(text, matchIndex - UNSPACED_CONTEXT_LENGTH);
}

/** Returns, for each code unit of `normalizedText`, whether it is part of a match. */
function buildMatchMask(normalizedText, searchTerms) {
  const mask = new Array(normalizedText.length).fill(false);
  for (const term of searchTerms) {
    let index = normalizedText.indexOf(term);
    while (index >= 0) {
      mask.fill(true, index, index + term.length);
      index = normalizedText.indexOf(term, index + term.length);
    }
  }
  return mask;
}

function splitAtMatches(text, searchTerms) {
  const mask = buildMatchMask(normalizeSearchText(text), searchTerms);
  const segments = [];
  let maskIndex = 0;
  let isMatch = false;
  for (const character of text) {
    const normalizedLength = normalizeSearchText(character).length;
    // A combining accent normalises to nothing, and stays in the segment of its letter.
    if (normalizedLength > 0) {
      isMatch = mask.slice(maskIndex, maskIndex + normalizedLength).includes(true);
      maskIndex += normalizedLength;
    }
    if (segments.at(-1)?.isMatch === isMatch) {
      segments.at(-1).text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  }
  return segments;
}

function sliceWithEllipses(text, startIndex) {
  const endIndex = alignToCodePoint(text, startIndex + EXCERPT_LENGTH);
  const prefix = startIndex > 0 ? '…' : '';
  const suffix = endIndex < text.length ? '…' : '';
  return prefix + text.slice(startIndex, endIndex) + suffix;
}

/**
 * Returns the part of `text` around the first match of any of `searchTerms`, as `{ text, isMatch }`
 * segments on one line. Without a match it returns the beginning.
 */
export function buildExcerpt(text, searchTerms) {
  const line = text.replace(/\s+/g, ' ');
  if (searchTerms.length === 0) {
    return [{ text: sliceWithEllipses(line, 0), isMatch: false }];
  }
  return splitAtMatches(sliceWithEllipses(line, findStartIndex(line, searchTerms)), searchTerms);
}
