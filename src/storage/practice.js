import { sumCounts } from '../domain/collections';
import { HABIT_IDS } from '../domain/habitIds';
import { SELF_ASSESSMENT_TOPIC_ID } from '../domain/sortTopicIds';

// The kinds of record that count as practice of a habit. `table` has an indexed habit_id column.
const PRACTICE_SOURCES = {
  notes: {
    table: 'notes',
    listSql: `SELECT id, title, substr(body, 1, 200) AS preview, updated_at AS date
      FROM notes WHERE habit_id = ? ORDER BY updated_at DESC`,
  },
  answers: {
    table: 'game_rounds',
    listSql: `SELECT id, challenge_text AS title, substr(answer, 1, 200) AS preview, created_at AS date
      FROM game_rounds WHERE habit_id = ? ORDER BY created_at DESC`,
  },
  maps: {
    table: 'map_cards',
    listSql: `SELECT id, title, '' AS preview, updated_at AS date FROM maps
      WHERE EXISTS (SELECT 1 FROM map_cards WHERE map_id = maps.id AND habit_id = ?)
      ORDER BY updated_at DESC`,
  },
};

export const PRACTICE_KINDS = Object.keys(PRACTICE_SOURCES);

/** Returns one habit's record count for each of PRACTICE_KINDS. */
export function countPracticeByKind(database, habitId) {
  return Object.fromEntries(
    Object.entries(PRACTICE_SOURCES).map(([kind, { table }]) => [
      kind,
      database.getRow(`SELECT count(*) AS total FROM ${table} WHERE habit_id = ?`, [habitId]).total,
    ]),
  );
}

/** Returns each habit's total record count, keyed by habit id. */
export function countPracticeByHabit(database) {
  return Object.fromEntries(
    HABIT_IDS.map(habitId => [habitId, sumCounts(countPracticeByKind(database, habitId))]),
  );
}

/** Returns a page of `{ id, title, preview, date }`, newest first. */
export function listPracticeRecords(database, { kind, habitId, limit, offset }) {
  return database.execute(`${PRACTICE_SOURCES[kind].listSql} LIMIT ? OFFSET ?`, [
    habitId,
    limit,
    offset,
  ]);
}

/** Returns `{ date, usedCount }` for every self-assessment, oldest first. */
export function listAssessmentScores(database) {
  return database.execute(
    `SELECT updated_at AS date, json_array_length(left_habit_ids) AS usedCount
     FROM sort_sessions WHERE topic_id = ? ORDER BY updated_at, rowid`,
    [SELF_ASSESSMENT_TOPIC_ID],
  );
}
