import { sanitizeText } from '../domain/text';
import { deleteRecord, RECORD_COLUMNS, upsertRow } from './rows';

const TOPIC_COLUMNS = `${RECORD_COLUMNS}, title, left_label AS leftLabel, right_label AS rightLabel`;

export function getSortTopic(database, id) {
  return database.getRow(`SELECT ${TOPIC_COLUMNS} FROM sort_topics WHERE id = ?`, [id]);
}

/** Returns a page of the user's topics, newest first. */
export function listSortTopics(database, { limit, offset }) {
  return database
    .execute(
      `SELECT ${TOPIC_COLUMNS} FROM sort_topics
       ORDER BY created_at DESC, rowid DESC LIMIT ? OFFSET ?`,
      [limit, offset],
    )
    .map(topic => ({ ...topic, isCustom: true }));
}

export function saveSortTopic(database, topic, timestamps) {
  const row = {
    id: topic.id,
    title: sanitizeText(topic.title),
    left_label: sanitizeText(topic.leftLabel),
    right_label: sanitizeText(topic.rightLabel),
  };
  upsertRow(database, 'sort_topics', row, timestamps);
}

/** Also deletes the topic's sessions. */
export function deleteSortTopic(database, id) {
  deleteRecord(database, 'sort_topics', id);
}
