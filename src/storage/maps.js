import { sanitizeText } from '../domain/text';
import { deleteRecord, groupChildRows, insertRow, RECORD_COLUMNS, upsertRow } from './rows';

const DRAFT_ID_PREFIX = 'map:';

function attachCardsAndLinks(database, mapRows) {
  const parameters = [JSON.stringify(mapRows.map(row => row.id))];
  const cardRows = database.execute(
    `SELECT map_id AS parentId, habit_id AS habitId, x, y
     FROM map_cards WHERE map_id IN (SELECT value FROM json_each(?)) ORDER BY card_index`,
    parameters,
  );
  const linkRows = database.execute(
    `SELECT map_id AS parentId, id, from_habit_id AS fromHabitId, to_habit_id AS toHabitId, label
     FROM map_links WHERE map_id IN (SELECT value FROM json_each(?)) ORDER BY link_index`,
    parameters,
  );
  const positionsByMapId = groupChildRows(mapRows, cardRows);
  const linksByMapId = groupChildRows(mapRows, linkRows);
  return mapRows.map(row => ({
    ...row,
    positions: positionsByMapId.get(row.id),
    links: linksByMapId.get(row.id),
  }));
}

export function getMap(database, id) {
  const row = database.getRow(`SELECT ${RECORD_COLUMNS}, title FROM maps WHERE id = ?`, [id]);
  return row && attachCardsAndLinks(database, [row])[0];
}

/** Returns a page of maps, latest edit first. */
export function listMaps(database, { limit, offset }) {
  const rows = database.execute(
    `SELECT ${RECORD_COLUMNS}, title FROM maps
     ORDER BY updated_at DESC, rowid DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  return attachCardsAndLinks(database, rows);
}

export function getMapDraftId(mapId) {
  return DRAFT_ID_PREFIX + mapId;
}

/** Returns the maps that exist only as drafts, latest edit first, each with `isUnsaved`. */
export function listUnsavedMaps(database) {
  const rows = database.execute(
    `SELECT value FROM drafts
     WHERE id GLOB ? AND json_extract(value, '$.id') NOT IN (SELECT id FROM maps)
     ORDER BY updated_at DESC`,
    [`${DRAFT_ID_PREFIX}*`],
  );
  return rows.map(row => ({ ...JSON.parse(row.value), isUnsaved: true }));
}

export function saveMap(database, { id, title, positions, links }, timestamps) {
  database.runTransaction(() => {
    upsertRow(database, 'maps', { id, title: sanitizeText(title) }, timestamps);
    // The delete cascades to map_links.
    database.execute('DELETE FROM map_cards WHERE map_id = ?', [id]);
    positions.forEach(({ habitId, x, y }, index) =>
      insertRow(database, 'map_cards', { map_id: id, card_index: index, habit_id: habitId, x, y }),
    );
    links.forEach((link, index) =>
      insertRow(database, 'map_links', {
        map_id: id,
        link_index: index,
        id: link.id,
        from_habit_id: link.fromHabitId,
        to_habit_id: link.toHabitId,
        label: sanitizeText(link.label),
      }),
    );
  });
}

export function deleteMap(database, id) {
  deleteRecord(database, 'maps', id);
}
