export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement with positional `parameters`, and returns its rows. */
  execute<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/** One open SQLite connection with FTS5. */
export interface SqlDatabase extends SqlExecutor {
  close(): Promise<void>;
}
