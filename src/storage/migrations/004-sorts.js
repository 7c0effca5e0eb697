export const SORT_TABLES = [
  `CREATE TABLE sort_topics (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
    left_label TEXT NOT NULL CHECK (length(left_label) BETWEEN 1 AND 24),
    right_label TEXT NOT NULL CHECK (length(right_label) BETWEEN 1 AND 24)
  ) STRICT`,
  'CREATE INDEX sort_topics_by_date ON sort_topics (created_at)',

  // Built-in topics have no row, so custom_topic_id is NULL for their sessions.
  `CREATE TABLE sort_sessions (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    topic_id TEXT NOT NULL,
    custom_topic_id TEXT REFERENCES sort_topics ON DELETE CASCADE,
    topic_title TEXT NOT NULL,
    left_label TEXT NOT NULL,
    right_label TEXT NOT NULL,
    left_habit_ids TEXT NOT NULL CHECK (json_type(left_habit_ids) = 'array'),
    right_habit_ids TEXT NOT NULL CHECK (json_type(right_habit_ids) = 'array')
  ) STRICT`,
  'CREATE INDEX sort_sessions_by_topic ON sort_sessions (topic_id, updated_at)',
  'CREATE INDEX sort_sessions_by_custom_topic ON sort_sessions (custom_topic_id)',
];
