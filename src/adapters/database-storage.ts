import type { SqlDatabase } from './sql-database';

/** The app's database files. */
export interface DatabaseStorage {
  /** Opens the user's database, and creates the file if it is absent. */
  openUserDatabase(): Promise<SqlDatabase>;
  /** Opens the bundled Scripture database read-only. */
  openLibraryDatabase(): Promise<SqlDatabase>;
  /** Renames the closed user database and its journal, so that the next open creates a new one. */
  archiveUserDatabase(): Promise<void>;
  /** Deletes the closed user database, its journal and every archive. */
  deleteUserDatabases(): Promise<void>;
}
