export const NOTE_TABLES = [
  // search_text precedes body, so that a search reads none of a long body's overflow pages.
  `CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    habit_id TEXT NOT NULL REFERENCES habits,
    title TEXT NOT NULL CHECK (length(title) <= 80),
    search_text TEXT NOT NULL,
    body TEXT NOT NULL CHECK (length(body) BETWEEN 1 AND 10000)
  ) STRICT`,
  'CREATE INDEX notes_by_habit ON notes (habit_id, updated_at, id)',
];
