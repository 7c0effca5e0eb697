export const GROUP_GAME_TABLES = [
  // A game keeps a copy of its challenge's text and outlives the challenge.
  `CREATE TABLE group_games (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    challenge_text TEXT NOT NULL,
    debrief TEXT NOT NULL CHECK (length(debrief) <= 2000)
  ) STRICT`,
  'CREATE INDEX group_games_by_date ON group_games (created_at)',

  `CREATE TABLE group_game_teams (
    game_id TEXT NOT NULL REFERENCES group_games ON DELETE CASCADE,
    team_index INTEGER NOT NULL,
    habit_id TEXT NOT NULL REFERENCES habits,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    answer TEXT NOT NULL CHECK (length(answer) <= 2000),
    PRIMARY KEY (game_id, habit_id)
  ) STRICT`,
];
