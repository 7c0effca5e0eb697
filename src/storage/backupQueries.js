/** Lists are ordered by rowid when timestamps are equal, so the ids keep that order. */
export function listRowIds(database, table) {
  return database.execute(`SELECT id FROM ${table} ORDER BY rowid`).map(row => row.id);
}

/** Returns `{ id, editTime }` for every row of `table`. */
export function listRowEditTimes(database, table) {
  return database.execute(`SELECT id, updated_at AS editTime FROM ${table}`);
}

export function deleteOlderDraft(database, id, editTime) {
  database.execute('DELETE FROM drafts WHERE id = ? AND updated_at < ?', [id, editTime]);
}
