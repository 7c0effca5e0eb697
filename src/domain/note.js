import { FIELD_LIMITS } from '../constants/fieldLimits';
import { countCharacters, normalizeSearchText, sanitizeText } from './text';

/**
 * Returns `{ titleLength, bodyLength, problem }`. `problem` is null for a valid note, and otherwise
 * 'titleTooLong', 'bodyTooLong', 'bodyMissing' or 'blank'.
 */
export function validateNote({ title, body }) {
  const titleLength = countCharacters(title);
  const bodyLength = countCharacters(body);
  let problem = null;
  if (titleLength > FIELD_LIMITS.noteTitle.max) {
    problem = 'titleTooLong';
  } else if (bodyLength > FIELD_LIMITS.noteBody.max) {
    problem = 'bodyTooLong';
  } else if (bodyLength < FIELD_LIMITS.noteBody.min) {
    problem = titleLength > 0 ? 'bodyMissing' : 'blank';
  }
  return { titleLength, bodyLength, problem };
}

/** Returns `{ title, body, searchText }` as they are stored. */
export function buildNoteTextFields(note) {
  const title = sanitizeText(note.title);
  const body = sanitizeText(note.body);
  return { title, body, searchText: normalizeSearchText(`${title}\n${body}`) };
}
