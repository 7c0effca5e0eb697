import { sanitizeText } from '../domain/text';
import { RECORD_COLUMNS, upsertRow } from './rows';
import { getSortTopic } from './sortTopics';

const SESSION_COLUMNS = `${RECORD_COLUMNS}, topic_id AS topicId, topic_title AS topicTitle,
  left_label AS leftLabel, right_label AS rightLabel,
  left_habit_ids AS leftHabitIds, right_habit_ids AS rightHabitIds`;

function parseSessionRow(row) {
  return {
    ...row,
    leftHabitIds: JSON.parse(row.leftHabitIds),
    rightHabitIds: JSON.parse(row.rightHabitIds),
  };
}

export function getSortSession(database, id) {
  const row = database.getRow(`SELECT ${SESSION_COLUMNS} FROM sort_sessions WHERE id = ?`, [id]);
  return row && parseSessionRow(row);
}

/** Returns a page of a topic's sessions, latest save first. */
export function listSortSessions(database, { topicId, limit, offset = 0 }) {
  return database
    .execute(
      `SELECT ${SESSION_COLUMNS} FROM sort_sessions WHERE topic_id = ?
       ORDER BY updated_at DESC, rowid DESC LIMIT ? OFFSET ?`,
      [topicId, limit, offset],
    )
    .map(parseSessionRow);
}

export function getLatestSortSession(database, topicId) {
  return listSortSessions(database, { topicId, limit: 1 })[0] ?? null;
}

export function saveSortSession(database, session, timestamps) {
  const row = {
    id: session.id,
    topic_id: session.topicId,
    custom_topic_id: getSortTopic(database, session.topicId)?.id ?? null,
    topic_title: sanitizeText(session.topicTitle),
    left_label: sanitizeText(session.leftLabel),
    right_label: sanitizeText(session.rightLabel),
    left_habit_ids: JSON.stringify(session.leftHabitIds),
    right_habit_ids: JSON.stringify(session.rightHabitIds),
  };
  upsertRow(database, 'sort_sessions', row, timestamps);
}
