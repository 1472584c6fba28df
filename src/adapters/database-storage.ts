import type { SqlDatabase } from './sql-database';

/** The app's database files. */
export interface DatabaseStorage {
  /** Opens the user's database, and creates the file if it is absent. */
  openUserDatabase(): Promise<SqlDatabase>;
  /** Opens the bundled Scripture database read-only. */
  openLibraryDatabase(): Promise<SqlDatabase>;
  /** Opens a new, empty database beside the user's, and discards any earlier replacement. */
  openReplacementDatabase(): Promise<SqlDatabase>;
  /** Archives the user database, and renames the replacement to it. Both must be closed. */
  replaceUserDatabase(): Promise<void>;
  /** Deletes the closed user database, its journal, any replacement and every archive. */
  deleteUserDatabases(): Promise<void>;
}
