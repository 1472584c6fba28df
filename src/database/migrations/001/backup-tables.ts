const EXPORTED_TABLE_NAMES = ['custom_prayers', 'favourites', 'schedules', 'sessions', 'settings'];

function createRevisionTrigger(tableName: string, event: string): string {
  const row = event === 'delete' ? 'old' : 'new';
  // Open and missed sessions are stored as a Prompt appears. Counting them would start a backup at
  // that moment, and the hourly limit would then postpone the backup of the completion.
  const condition = tableName === 'sessions' ? `WHEN ${row}.state IN ('completed', 'skipped')` : '';

  return `CREATE TRIGGER ${tableName}_revision_after_${event} AFTER ${event} ON ${tableName}
    ${condition} BEGIN UPDATE data_revision SET revision = revision + 1; END`;
}

const REVISION_TRIGGERS = EXPORTED_TABLE_NAMES.flatMap((tableName) =>
  ['insert', 'update', 'delete'].map((event) => createRevisionTrigger(tableName, event)),
);

export const BACKUP_TABLES: readonly string[] = [
  // One row. The triggers increment it in the transaction of every change that needs a backup.
  `CREATE TABLE data_revision (revision INTEGER NOT NULL) STRICT`,
  `INSERT INTO data_revision (revision) VALUES (0)`,
  ...REVISION_TRIGGERS,

  // The files that this installation wrote, in write order. No other file is ever pruned.
  `CREATE TABLE backup_records (
    row_id INTEGER PRIMARY KEY,
    file_id TEXT NOT NULL UNIQUE,
    local_date TEXT NOT NULL,
    is_verified INTEGER NOT NULL
  ) STRICT`,
];
