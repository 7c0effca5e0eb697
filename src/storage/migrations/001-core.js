import { HABIT_IDS } from '../../domain/habitIds';

export const CORE_TABLES = [
  // Habits are content. This table exists only as the target of habit_id foreign keys.
  'CREATE TABLE habits (id TEXT PRIMARY KEY) STRICT',
  `INSERT INTO habits (id) VALUES ${HABIT_IDS.map(id => `('${id}')`).join(', ')}`,

  `CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    value TEXT NOT NULL CHECK (json_valid(value))
  ) STRICT`,
];
