import { buildNoteTextFields, validateNote } from '../domain/note';
import { deleteNoteDraft, getNoteDraft, NOTE_DRAFTS, saveNoteDraft } from './noteDrafts';
import { deleteRecord, RECORD_COLUMNS, upsertRow } from './rows';
import { buildSearchCondition } from './searchCondition';

const PREVIEW_LENGTH = 400;

/** Returns the last valid version of a note. */
export function getNote(database, id) {
  return database.getRow(
    `SELECT ${RECORD_COLUMNS}, habit_id AS habitId, title, body FROM notes WHERE id = ?`,
    [id],
  );
}

/** Returns the note's draft if it has one, and otherwise the note. */
export function getLatestNoteVersion(database, id) {
  return getNoteDraft(database, id) ?? getNote(database, id);
}

/** Returns the number of listed notes of each habit that has any, keyed by habit id. */
export function countNotesByHabit(database) {
  const rows = database.execute(
    `SELECT habit_id, sum(row_count) AS note_count FROM (
       SELECT habit_id, count(*) AS row_count FROM notes GROUP BY habit_id
       UNION ALL
       SELECT habit_id, 1 FROM ${NOTE_DRAFTS} WHERE id NOT IN (SELECT id FROM notes)
     ) GROUP BY habit_id`,
  );
  return Object.fromEntries(rows.map(row => [row.habit_id, row.note_count]));
}

/**
 * Returns a page of the notes that match `query`, in the order of `habitIds` and then latest edit
 * first. A draft replaces its note. Without a query, `body` is only the beginning of a valid note.
 */
export function listNotes(database, { habitIds, query, habitTitlesById, limit, offset }) {
  const condition = buildSearchCondition(query, habitTitlesById);
  const bodyColumn = query === '' ? `substr(body, 1, ${PREVIEW_LENGTH})` : 'body';
  const selectHabitNotes = `
    SELECT id, updated_at AS updatedAt, title, ${bodyColumn} AS body, FALSE AS isDraft FROM notes
    WHERE habit_id = ? AND ${condition.sql} AND id NOT IN (SELECT id FROM ${NOTE_DRAFTS})
    UNION ALL
    SELECT id, updated_at, title, body, TRUE FROM ${NOTE_DRAFTS}
    WHERE habit_id = ? AND ${condition.sql}`;

  // Habit order is content, so no index holds it. One indexed query a habit avoids a full sort.
  const notes = [];
  let remainingOffset = offset;
  for (const habitId of habitIds) {
    const parameters = [habitId, ...condition.parameters, habitId, ...condition.parameters];
    const rows = database.execute(
      `${selectHabitNotes} ORDER BY updatedAt DESC, id DESC LIMIT ? OFFSET ?`,
      [...parameters, limit - notes.length, remainingOffset],
    );
    notes.push(...rows.map(row => ({ ...row, habitId, isDraft: row.isDraft === 1 })));
    if (notes.length === limit) {
      break;
    }
    if (remainingOffset > 0) {
      const { rowCount } = database.getRow(
        `SELECT count(*) AS rowCount FROM (${selectHabitNotes})`,
        parameters,
      );
      remainingOffset = Math.max(0, remainingOffset - rowCount);
    }
  }
  return notes;
}

export function saveNote(database, note, timestamps) {
  const { title, body, searchText } = buildNoteTextFields(note);
  const row = { id: note.id, habit_id: note.habitId, title, body, search_text: searchText };
  upsertRow(database, 'notes', row, timestamps);
}

/** Stores valid text as the note and invalid text as its draft. Blank text is never stored. */
export function saveNoteOrDraft(database, note) {
  const { problem } = validateNote(note);
  if (problem === null) {
    database.runTransaction(() => {
      saveNote(database, note);
      deleteNoteDraft(database, note.id);
    });
  } else if (problem !== 'blank') {
    saveNoteDraft(database, note);
  } else if (getNote(database, note.id) && getLatestNoteVersion(database, note.id).body === '') {
    // Erasing the body before the title left a draft that would hide the note's last text.
    deleteNoteDraft(database, note.id);
  }
}

/** Also deletes the note's draft. */
export function deleteNote(database, id) {
  deleteRecord(database, 'notes', id);
}
