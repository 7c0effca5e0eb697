/** Lists are ordered by rowid when timestamps are equal, so the ids keep that order. */
export function listRowIds(database, table) {
  return database.execute(`SELECT id FROM ${table} ORDER BY rowid`).map(row => row.id);
}

/** Returns the row's updated_at, or null when `table` has no row with this id. */
export function getRowEditTime(database, table, id) {
  return database.getRow(`SELECT updated_at FROM ${table} WHERE id = ?`, [id])?.updated_at ?? null;
}

export function deleteOlderDraft(database, id, editTime) {
  database.execute('DELETE FROM drafts WHERE id = ? AND updated_at < ?', [id, editTime]);
}
