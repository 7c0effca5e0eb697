import { normalizeSearchText, sanitizeText } from '../domain/text';
import { saveDraft } from './drafts';

// These functions identify a draft by its note's id.
const DRAFT_ID_PREFIX = 'note:';

export function listNoteDraftIds(database) {
  return database
    .execute('SELECT id FROM drafts WHERE id GLOB ? ORDER BY rowid', [`${DRAFT_ID_PREFIX}*`])
    .map(row => row.id.slice(DRAFT_ID_PREFIX.length));
}

export function getNoteDraft(database, id) {
  return database.getRow(
    `SELECT ? AS id, created_at AS createdAt, updated_at AS updatedAt,
       value ->> 'habitId' AS habitId, value ->> 'title' AS title, value ->> 'body' AS body
     FROM drafts WHERE drafts.id = ?`,
    [id, DRAFT_ID_PREFIX + id],
  );
}

/** Returns the later of the note's and its draft's updated_at, or null when neither exists. */
export function getLatestNoteEditTime(database, id) {
  return database.getRow(
    `SELECT max(updated_at) AS editTime FROM (
       SELECT updated_at FROM notes WHERE id = ?
       UNION ALL
       SELECT updated_at FROM drafts WHERE id = ?
     )`,
    [id, DRAFT_ID_PREFIX + id],
  ).editTime;
}

export function saveNoteDraft(database, draft, timestamps) {
  const title = sanitizeText(draft.title);
  const body = sanitizeText(draft.body);
  const searchText = normalizeSearchText(`${title}\n${body}`);
  const value = { habitId: draft.habitId, title, body, searchText };
  saveDraft(database, { id: DRAFT_ID_PREFIX + draft.id, value }, timestamps);
}
