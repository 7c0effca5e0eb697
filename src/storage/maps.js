import { sanitizeText } from '../domain/text';
import { insertRow, RECORD_COLUMNS, upsertRow } from './rows';

export function getMap(database, id) {
  const row = database.getRow(`SELECT ${RECORD_COLUMNS}, title FROM maps WHERE id = ?`, [id]);
  if (!row) {
    return null;
  }
  const positions = database.execute(
    'SELECT habit_id AS habitId, x, y FROM map_cards WHERE map_id = ? ORDER BY card_index',
    [id],
  );
  const links = database.execute(
    `SELECT id, from_habit_id AS fromHabitId, to_habit_id AS toHabitId, label
     FROM map_links WHERE map_id = ? ORDER BY link_index`,
    [id],
  );
  return { ...row, positions, links };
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
