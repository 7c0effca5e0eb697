import { sanitizeText } from '../domain/text';
import { RECORD_COLUMNS, upsertRow } from './rows';

const TOPIC_COLUMNS = `${RECORD_COLUMNS}, title, left_label AS leftLabel, right_label AS rightLabel`;

export function getSortTopic(database, id) {
  return database.getRow(`SELECT ${TOPIC_COLUMNS} FROM sort_topics WHERE id = ?`, [id]);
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
