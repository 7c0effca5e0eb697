export const GAME_TABLES = [
  `CREATE TABLE challenges (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    context TEXT NOT NULL
      CHECK (context IN ('literature', 'science', 'health', 'everyday', 'custom')),
    text TEXT NOT NULL CHECK (length(text) BETWEEN 10 AND 300)
  ) STRICT`,
  'CREATE INDEX challenges_by_date ON challenges (created_at)',
  'CREATE INDEX challenges_by_context ON challenges (context, created_at)',

  // Built-in challenges have no row, so custom_challenge_id is NULL for their rounds.
  `CREATE TABLE game_rounds (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    challenge_id TEXT NOT NULL,
    custom_challenge_id TEXT REFERENCES challenges ON DELETE CASCADE,
    habit_id TEXT NOT NULL REFERENCES habits,
    challenge_text TEXT NOT NULL,
    answer TEXT NOT NULL CHECK (length(answer) <= 2000),
    search_text TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX game_rounds_by_date ON game_rounds (created_at)',
  'CREATE INDEX game_rounds_by_habit ON game_rounds (habit_id, created_at)',
  'CREATE INDEX game_rounds_by_challenge ON game_rounds (challenge_id, habit_id)',
  'CREATE INDEX game_rounds_by_custom_challenge ON game_rounds (custom_challenge_id)',
];
