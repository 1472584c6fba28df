export const USER_TABLES: readonly string[] = [
  // row_id is explicit because VACUUM may renumber an implicit rowid, which the search index stores.
  `CREATE TABLE custom_prayers (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    locale TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX custom_prayers_by_creation ON custom_prayers (created_at, id)`,

  `CREATE TABLE favourites (
    row_id INTEGER PRIMARY KEY,
    text_kind TEXT NOT NULL,
    text_id TEXT NOT NULL,
    added_at TEXT NOT NULL,
    UNIQUE (text_kind, text_id)
  ) STRICT`,

  `CREATE TABLE schedules (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    hour INTEGER NOT NULL,
    minute INTEGER NOT NULL,
    weekdays TEXT NOT NULL,
    text_kind TEXT NOT NULL,
    text_id TEXT,
    collection_tag TEXT,
    enabled INTEGER NOT NULL,
    sound TEXT NOT NULL,
    collection_index INTEGER NOT NULL,
    active_since TEXT NOT NULL,
    UNIQUE (hour, minute)
  ) STRICT`,

  // schedule_id and text_id are not foreign keys: a session outlives its schedule and its prayer.
  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    schedule_id TEXT,
    occurrence_key TEXT UNIQUE,
    text_kind TEXT NOT NULL,
    text_id TEXT,
    collection_tag TEXT,
    rotation_kind TEXT,
    local_date TEXT NOT NULL,
    scheduled_for TEXT,
    opened_at TEXT NOT NULL,
    completed_at TEXT,
    state TEXT NOT NULL,
    method TEXT,
    locale_snapshot TEXT,
    title_snapshot TEXT NOT NULL,
    text_snapshot TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX sessions_by_state ON sessions (state, local_date)`,

  `CREATE TABLE settings (key TEXT PRIMARY KEY, json_value TEXT NOT NULL) STRICT`,
  `CREATE TABLE device_settings (key TEXT PRIMARY KEY, json_value TEXT NOT NULL) STRICT`,
];
