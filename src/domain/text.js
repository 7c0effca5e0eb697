const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;

// Characters that NFD leaves alone, or that keyboards substitute while typing.
const SEARCH_EQUIVALENTS = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
};
const SEARCH_VARIANTS = new RegExp(`[${Object.keys(SEARCH_EQUIVALENTS).join('')}]`, 'g');

/** Returns text as it is stored. SQLite functions stop at NUL, and UTF-8 has no lone surrogates. */
export function sanitizeText(text) {
  return text.replaceAll('\0', '').toWellFormed().trim();
}

/** Counts the code points that would be stored. */
export function countCharacters(text) {
  const sanitizedText = sanitizeText(text);
  return sanitizedText.length - (sanitizedText.match(SURROGATE_PAIRS)?.length ?? 0);
}

export function isWithinLimit(text, { min, max }) {
  const characterCount = countCharacters(text);
  return characterCount >= min && characterCount <= max;
}

/** Folds case, accents and typographic quotes. Apply it to the searched text and to the query. */
export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(SEARCH_VARIANTS, character => SEARCH_EQUIVALENTS[character]);
}

/** Splits a query into normalised terms. A record matches when it contains every term. */
export function parseSearchTerms(query) {
  return normalizeSearchText(sanitizeText(query)).split(/\s+/).filter(Boolean);
}
