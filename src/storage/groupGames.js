import { sanitizeText } from '../domain/text';
import { insertRow, RECORD_COLUMNS, upsertRow } from './rows';

export function getGroupGame(database, id) {
  const row = database.getRow(
    `SELECT ${RECORD_COLUMNS}, challenge_text AS challengeText, debrief
     FROM group_games WHERE id = ?`,
    [id],
  );
  if (!row) {
    return null;
  }
  const teams = database.execute(
    `SELECT name, habit_id AS habitId, answer
     FROM group_game_teams WHERE game_id = ? ORDER BY team_index`,
    [id],
  );
  return { ...row, teams };
}

export function saveGroupGame(database, { id, challengeText, debrief, teams }, timestamps) {
  const row = { id, challenge_text: sanitizeText(challengeText), debrief: sanitizeText(debrief) };
  database.runTransaction(() => {
    upsertRow(database, 'group_games', row, timestamps);
    database.execute('DELETE FROM group_game_teams WHERE game_id = ?', [id]);
    teams.forEach((team, index) =>
      insertRow(database, 'group_game_teams', {
        game_id: id,
        team_index: index,
        habit_id: team.habitId,
        name: sanitizeText(team.name),
        answer: sanitizeText(team.answer),
      }),
    );
  });
}
