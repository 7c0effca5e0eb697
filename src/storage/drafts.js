import { upsertRow } from './rows';

export function getDraftValue(database, id) {
  const row = database.getRow('SELECT value FROM drafts WHERE id = ?', [id]);
  return row && JSON.parse(row.value);
}

/** `id` is `<editor>:<recordId>`, optionally with more segments. `value` is a JSON object. */
export function saveDraft(database, { id, value }, timestamps) {
  upsertRow(database, 'drafts', { id, value: JSON.stringify(value) }, timestamps);
}

export function deleteDraft(database, id) {
  if (database.getRow('SELECT id FROM drafts WHERE id = ?', [id])) {
    database.runTransaction(() => database.execute('DELETE FROM drafts WHERE id = ?', [id]));
  }
}
