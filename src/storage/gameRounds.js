import { normalizeSearchText, sanitizeText } from '../domain/text';
import { getChallenge } from './challenges';
import { countRows, deleteRecord, RECORD_COLUMNS, upsertRow } from './rows';
import { buildSearchCondition } from './searchCondition';

const SELECT_ROUNDS = `SELECT ${RECORD_COLUMNS}, challenge_id AS challengeId,
  challenge_text AS challengeText, habit_id AS habitId, answer FROM game_rounds`;

export function getGameRound(database, id) {
  return database.getRow(`${SELECT_ROUNDS} WHERE id = ?`, [id]);
}

/** Returns a page of the rounds that match `query`, newest first. */
export function listGameRounds(database, { query, habitTitlesById, limit, offset }) {
  const condition = buildSearchCondition(query, habitTitlesById);
  return database.execute(
    `${SELECT_ROUNDS} WHERE ${condition.sql}
     ORDER BY created_at DESC, rowid DESC LIMIT ? OFFSET ?`,
    [...condition.parameters, limit, offset],
  );
}

/** Returns `{ roundCount, habitIds }` for each of `challengeIds` that has a round, keyed by id. */
export function summarizeRoundsByChallenge(database, challengeIds) {
  const rows = database.execute(
    `SELECT challenge_id, count(*) AS round_count, json_group_array(DISTINCT habit_id) AS habit_ids
     FROM game_rounds WHERE challenge_id IN (SELECT value FROM json_each(?))
     GROUP BY challenge_id`,
    [JSON.stringify(challengeIds)],
  );
  return Object.fromEntries(
    rows.map(row => [
      row.challenge_id,
      { roundCount: row.round_count, habitIds: JSON.parse(row.habit_ids) },
    ]),
  );
}

export function countGameRounds(database) {
  return countRows(database, 'game_rounds');
}

export function countChallengeRounds(database, challengeId) {
  return summarizeRoundsByChallenge(database, [challengeId])[challengeId]?.roundCount ?? 0;
}

export function saveGameRound(database, round, timestamps) {
  const challengeText = sanitizeText(round.challengeText);
  const answer = sanitizeText(round.answer);
  const row = {
    id: round.id,
    challenge_id: round.challengeId,
    custom_challenge_id: getChallenge(database, round.challengeId)?.id ?? null,
    habit_id: round.habitId,
    challenge_text: challengeText,
    answer,
    search_text: normalizeSearchText(`${challengeText}\n${answer}`),
  };
  upsertRow(database, 'game_rounds', row, timestamps);
}

export function deleteGameRound(database, id) {
  deleteRecord(database, 'game_rounds', id);
}
