import { normalizeSearchText, parseSearchTerms } from '../domain/text';
import { buildPlaceholders } from './rows';

// Keeps a pasted paragraph far below SQLite's limits on expression depth and bound parameters.
const MAX_TERM_COUNT = 50;

/**
 * Builds a WHERE condition for a table with search_text and habit_id columns. Every term of
 * `query` must occur in the row's text or in its habit's title. An empty query matches all rows.
 */
export function buildSearchCondition(query, habitTitlesById) {
  const conditions = ['TRUE'];
  const parameters = [];
  for (const term of parseSearchTerms(query).slice(0, MAX_TERM_COUNT)) {
    const habitIds = Object.keys(habitTitlesById).filter(habitId =>
      normalizeSearchText(habitTitlesById[habitId]).includes(term),
    );
    conditions.push(`(habit_id IN (${buildPlaceholders(habitIds)}) OR instr(search_text, ?) > 0)`);
    parameters.push(...habitIds, term);
  }
  return { sql: conditions.join(' AND '), parameters };
}
