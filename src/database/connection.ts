import type { SqlDatabase, SqlExecutor } from '../adapters/sql-database';
import { createTaskQueue } from '../domain/task-queue';

export interface DatabaseConnection extends SqlDatabase {
  /**
   * Commits when `task` resolves and rolls back when it rejects. `task` must use its `transaction`
   * parameter: a statement on the connection itself waits for the transaction to end.
   */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Closes the database and holds back every statement until `task` has moved or deleted it. */
  runWhileClosed(task: () => Promise<void>): Promise<void>;
}

export async function runTransaction<Result>(
  database: SqlExecutor,
  task: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await database.execute('BEGIN IMMEDIATE');
  try {
    const result = await task(database);
    await database.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has rolled back already and ROLLBACK fails.
    await database.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/**
 * Serializes all access, because a statement on a shared connection would otherwise join another
 * caller's open transaction. The database opens on first use, and again after a failure or `close`.
 */
export function createConnection(openDatabase: () => Promise<SqlDatabase>): DatabaseConnection {
  const enqueueTask = createTaskQueue();
  let openedDatabase: SqlDatabase | null = null;

  async function getDatabase(): Promise<SqlDatabase> {
    openedDatabase ??= await openDatabase();
    return openedDatabase;
  }

  async function closeDatabase(): Promise<void> {
    const database = openedDatabase;
    openedDatabase = null;
    await database?.close();
  }

  return {
    execute: (sql, parameters) =>
      enqueueTask(async () => (await getDatabase()).execute(sql, parameters)),
    runTransaction: (task) => enqueueTask(async () => runTransaction(await getDatabase(), task)),
    close: () => enqueueTask(closeDatabase),
    runWhileClosed: (task) => enqueueTask(() => closeDatabase().then(task)),
  };
}
