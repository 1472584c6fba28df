import type BetterSqlite3 from 'better-sqlite3';

import type { SqlDatabase, SqlValue } from '../src/adapters/sql-database';

/** The `SqlDatabase` driver of Jest, the build scripts and the benchmarks. */
export function createNodeDatabase(database: BetterSqlite3.Database): SqlDatabase {
  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
      try {
        const statement = database.prepare<SqlValue[], Row>(sql);
        if (statement.reader) return statement.all(...parameters);
        statement.run(...parameters);
        return [];
      } catch (error) {
        // The addon's SqliteError belongs to the first Jest context that loaded it, and fails
        // `instanceof Error` in every other.
        throw new Error(String(error), { cause: error });
      }
    },
    async close(): Promise<void> {
      database.close();
    },
  };
}
