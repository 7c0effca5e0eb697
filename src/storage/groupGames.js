import { sanitizeText } from '../domain/text';
import { deleteRecord, groupChildRows, insertRow, RECORD_COLUMNS, upsertRow } from './rows';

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

/** Returns a page of games, newest first, without their debrief and their teams' answers. */
export function listGroupGames(database, { limit, offset }) {
  const games = database.execute(
    `SELECT ${RECORD_COLUMNS}, challenge_text AS challengeText FROM group_games
     ORDER BY created_at DESC, rowid DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  const teamRows = database.execute(
    `SELECT game_id AS parentId, name, habit_id AS habitId FROM group_game_teams
     WHERE game_id IN (SELECT value FROM json_each(?)) ORDER BY team_index`,
    [JSON.stringify(games.map(game => game.id))],
  );
  const teamsByGameId = groupChildRows(games, teamRows);
  return games.map(game => ({ ...game, teams: teamsByGameId.get(game.id) }));
}

/** Returns the team names of the newest game, or null if there is no game. */
export function getLatestTeamNames(database) {
  const [game] = listGroupGames(database, { limit: 1, offset: 0 });
  return game ? game.teams.map(team => team.name) : null;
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

export function deleteGroupGame(database, id) {
  deleteRecord(database, 'group_games', id);
}
