import { normalizeSearchText } from './text';

const LEADING_CONTEXT_LENGTH = 30;
const EXCERPT_WORD_COUNT = 40;

/** Returns the index of the word to start from, so that the word at `matchIndex` has context. */
function findStartIndex(words, matchIndex) {
  let startIndex = matchIndex;
  let contextLength = 0;
  while (startIndex > 0 && contextLength + words[startIndex - 1].length <= LEADING_CONTEXT_LENGTH) {
    startIndex -= 1;
    contextLength += words[startIndex].length + 1;
  }
  return startIndex;
}

/**
 * Returns the part of `text` around its first word that contains one of `searchTerms`, as
 * `{ text, isMatch }` segments on one line. Without a match it returns the beginning.
 */
export function buildExcerpt(text, searchTerms) {
  const containsTerm = word => searchTerms.some(term => normalizeSearchText(word).includes(term));
  const words = text.split(/\s+/);
  const startIndex = findStartIndex(words, Math.max(0, words.findIndex(containsTerm)));
  const endIndex = startIndex + EXCERPT_WORD_COUNT;

  const segments = [];
  function appendText(newText, isMatch) {
    if (segments.at(-1)?.isMatch === isMatch) {
      segments.at(-1).text += newText;
    } else {
      segments.push({ text: newText, isMatch });
    }
  }

  if (startIndex > 0) {
    appendText('…', false);
  }
  words.slice(startIndex, endIndex).forEach((word, index) => {
    if (index > 0) {
      appendText(' ', false);
    }
    appendText(word, containsTerm(word));
  });
  if (endIndex < words.length) {
    appendText('…', false);
  }
  return segments;
}
