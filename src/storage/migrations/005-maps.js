export const MAP_TABLES = [
  `CREATE TABLE maps (
    id TEXT PRIMARY KEY,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80)
  ) STRICT`,
  'CREATE INDEX maps_by_date ON maps (updated_at)',

  `CREATE TABLE map_cards (
    map_id TEXT NOT NULL REFERENCES maps ON DELETE CASCADE,
    card_index INTEGER NOT NULL CHECK (card_index BETWEEN 0 AND 5),
    habit_id TEXT NOT NULL REFERENCES habits,
    x REAL NOT NULL CHECK (x BETWEEN 0 AND 1),
    y REAL NOT NULL CHECK (y BETWEEN 0 AND 1),
    PRIMARY KEY (map_id, habit_id)
  ) STRICT`,
  'CREATE INDEX map_cards_by_habit ON map_cards (habit_id)',

  `CREATE TABLE map_links (
    map_id TEXT NOT NULL REFERENCES maps ON DELETE CASCADE,
    link_index INTEGER NOT NULL,
    id TEXT NOT NULL,
    from_habit_id TEXT NOT NULL,
    to_habit_id TEXT NOT NULL CHECK (to_habit_id <> from_habit_id),
    label TEXT NOT NULL CHECK (length(label) <= 60),
    PRIMARY KEY (map_id, id),
    FOREIGN KEY (map_id, from_habit_id) REFERENCES map_cards ON DELETE CASCADE,
    FOREIGN KEY (map_id, to_habit_id) REFERENCES map_cards ON DELETE CASCADE
  ) STRICT`,
  `CREATE UNIQUE INDEX map_links_by_pair
    ON map_links (map_id, min(from_habit_id, to_habit_id), max(from_habit_id, to_habit_id))`,
];
