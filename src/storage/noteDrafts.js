import { buildNoteTextFields } from '../domain/note';
import { deleteDraft, saveDraft } from './drafts';
import { RECORD_COLUMNS } from './rows';

const DRAFT_ID_PREFIX = 'note:';

/**
 * Text that is not a valid note is kept in the drafts table, with or without a row in notes. This
 * subquery gives those drafts the columns of notes, including the note's id.
 */
export const NOTE_DRAFTS = `(
  SELECT rowid, substr(id, ${DRAFT_ID_PREFIX.length + 1}) AS id, created_at, updated_at,
    value ->> 'habitId' AS habit_id, value ->> 'title' AS title, value ->> 'body' AS body,
    value ->> 'searchText' AS search_text
  FROM drafts WHERE drafts.id GLOB '${DRAFT_ID_PREFIX}*'
)`;

export function listNoteDraftIds(database) {
  return database.execute(`SELECT id FROM ${NOTE_DRAFTS} ORDER BY rowid`).map(row => row.id);
}

export function getNoteDraft(database, noteId) {
  return database.getRow(
    `SELECT ${RECORD_COLUMNS}, habit_id AS habitId, title, body FROM ${NOTE_DRAFTS} WHERE id = ?`,
    [noteId],
  );
}

/** Returns `{ id, editTime }` with the later of each note's and its draft's updated_at. */
export function listLatestNoteEditTimes(database) {
  return database.execute(
    `SELECT id, max(updated_at) AS editTime FROM (
       SELECT id, updated_at FROM notes UNION ALL SELECT id, updated_at FROM ${NOTE_DRAFTS}
     ) GROUP BY id`,
  );
}

export function saveNoteDraft(database, note, timestamps) {
  const value = { habitId: note.habitId, ...buildNoteTextFields(note) };
  saveDraft(database, { id: DRAFT_ID_PREFIX + note.id, value }, timestamps);
}

export function deleteNoteDraft(database, noteId) {
  deleteDraft(database, DRAFT_ID_PREFIX + noteId);
}
