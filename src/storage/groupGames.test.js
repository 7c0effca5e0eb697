import { createTestApp } from '../../test/createTestApp';
import { buildGroupGame } from '../../test/groupGameRecords';
import { buildTimestamps } from '../../test/records';
import {
  deleteGroupGame,
  getGroupGame,
  getLatestTeamNames,
  listGroupGames,
  saveGroupGame,
} from './groupGames';
import { countRows } from './rows';

const OLDER_TIMESTAMPS = buildTimestamps('2020-01-01T09:00:00.000Z');
const OTHER_TEAMS = [
  { name: 'North', habitId: 'leverage', answer: '' },
  { name: 'South', habitId: 'structure', answer: '' },
];

let database;

beforeEach(async () => {
  ({ database } = await createTestApp());
  saveGroupGame(database, buildGroupGame());
});

test('lists games newest first', () => {
  saveGroupGame(database, buildGroupGame({ id: 'game-2' }), OLDER_TIMESTAMPS);

  const games = listGroupGames(database, { limit: 50, offset: 0 });

  expect(games.map(game => game.id)).toEqual(['game-1', 'game-2']);
});

test('returns the team names of the newest game in their order', () => {
  saveGroupGame(database, buildGroupGame({ id: 'game-2', teams: OTHER_TEAMS }), OLDER_TIMESTAMPS);

  expect(getLatestTeamNames(database)).toEqual(['Reds', 'Blues']);
});

test('rejects a repeated habit and keeps the stored game', () => {
  const teams = OTHER_TEAMS.map(team => ({ ...team, habitId: 'delays' }));

  expect(() => saveGroupGame(database, buildGroupGame({ teams }))).toThrow('UNIQUE');
  expect(getGroupGame(database, 'game-1')).toMatchObject(buildGroupGame());
});

test('deleting a game deletes its teams', () => {
  deleteGroupGame(database, 'game-1');

  expect(countRows(database, 'group_game_teams')).toBe(0);
});
