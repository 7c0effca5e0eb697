import uuid from 'react-native-uuid';

export const RECORD_COLUMNS = 'id, created_at AS createdAt, updated_at AS updatedAt';

export function createRecordId() {
  return uuid.v4();
}

// Timestamps are ISO text because op-sqlite binds integers beyond 32 bits as doubles.
function createTimestamps() {
  const now = new Date().toISOString();
  return { createdAt: now, updatedAt: now };
}

// Table and column names come from the repositories. Values are always bound.
function buildInsertStatement(table, columns) {
  return `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${buildPlaceholders(columns)})`;
}

export function buildPlaceholders(values) {
  return values.map(() => '?').join(', ');
}

export function insertRow(database, table, row) {
  database.execute(buildInsertStatement(table, Object.keys(row)), Object.values(row));
}

/** Inserts or updates by id. An update keeps created_at. A restore supplies its own timestamps. */
export function upsertRow(database, table, { id, ...fields }, timestamps = createTimestamps()) {
  const changes = { ...fields, updated_at: timestamps.updatedAt };
  const row = { id, created_at: timestamps.createdAt, ...changes };
  const assignments = Object.keys(changes).map(column => `${column} = excluded.${column}`);
  // INSERT OR REPLACE would cascade-delete the row's children.
  const sql = `${buildInsertStatement(table, Object.keys(row))}
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
  database.runTransaction(() => database.execute(sql, Object.values(row)));
}

/** Deletes a row and the drafts whose id names it. Foreign keys cascade to its children. */
export function deleteRecord(database, table, id) {
  database.runTransaction(() => {
    database.execute(`DELETE FROM ${table} WHERE id = ?`, [id]);
    database.execute("DELETE FROM drafts WHERE instr(id || ':', ?) > 0", [`:${id}:`]);
  });
}

export function countRows(database, table) {
  return database.getRow(`SELECT count(*) AS rowCount FROM ${table}`).rowCount;
}

/** Returns a Map from each parent's id to its child rows, in order and without their `parentId`. */
export function groupChildRows(parentRows, childRows) {
  const childrenByParentId = new Map(parentRows.map(row => [row.id, []]));
  childRows.forEach(({ parentId, ...child }) => childrenByParentId.get(parentId).push(child));
  return childrenByParentId;
}
