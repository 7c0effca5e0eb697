import { isSameDay } from 'date-fns/isSameDay';
import { sanitizeText } from '../domain/text';
import { createRecordId, deleteRecord, RECORD_COLUMNS, upsertRow } from './rows';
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

/** Returns the latest session, or null, of each of `topicIds`, keyed by topic id. */
export function getLatestSortSessions(database, topicIds) {
  return Object.fromEntries(topicIds.map(id => [id, getLatestSortSession(database, id)]));
}

export function countSortSessions(database, topicId) {
  return database.getRow('SELECT count(*) AS rowCount FROM sort_sessions WHERE topic_id = ?', [
    topicId,
  ]).rowCount;
}

/** Rebuilds, from their sessions, the built-in topics that a content update has removed. */
export function listRemovedSortTopics(database, builtInTopicIds) {
  return database
    .execute(
      `SELECT topic_id FROM (SELECT DISTINCT topic_id FROM sort_sessions)
       WHERE topic_id NOT IN (SELECT id FROM sort_topics)`,
    )
    .filter(row => !builtInTopicIds.includes(row.topic_id))
    .map(row => {
      const { topicTitle, leftLabel, rightLabel } = getLatestSortSession(database, row.topic_id);
      return { id: row.topic_id, title: topicTitle, leftLabel, rightLabel };
    });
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

/**
 * Saves a board as the topic's latest session. That updates a session saved on the same calendar
 * day, unless `newSessionId` is given.
 */
export function saveSortPlacement(database, topic, { leftHabitIds, rightHabitIds, newSessionId }) {
  const latestSession = getLatestSortSession(database, topic.id);
  const now = new Date().toISOString();
  const isSavedToday = latestSession !== null && isSameDay(latestSession.updatedAt, now);
  // After the clock is set back, `now` would order this save before the previous one.
  const updatedAt = latestSession?.updatedAt > now ? latestSession.updatedAt : now;
  const session = {
    id: newSessionId ?? (isSavedToday ? latestSession.id : createRecordId()),
    topicId: topic.id,
    topicTitle: topic.title,
    leftLabel: topic.leftLabel,
    rightLabel: topic.rightLabel,
    leftHabitIds,
    rightHabitIds,
  };
  saveSortSession(database, session, { createdAt: now, updatedAt });
}

export function deleteSortSession(database, id) {
  deleteRecord(database, 'sort_sessions', id);
}
