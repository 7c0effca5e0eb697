import { normalizeSearchText, sanitizeText } from '../domain/text';
import { RECORD_COLUMNS, upsertRow } from './rows';

export function getNote(database, id) {
  return database.getRow(
    `SELECT ${RECORD_COLUMNS}, habit_id AS habitId, title, body FROM notes WHERE id = ?`,
    [id],
  );
}

export function saveNote(database, note, timestamps) {
  const title = sanitizeText(note.title);
  const body = sanitizeText(note.body);
  const row = {
    id: note.id,
    habit_id: note.habitId,
    title,
    body,
    search_text: normalizeSearchText(`${title}\n${body}`),
  };
  upsertRow(database, 'notes', row, timestamps);
}
