import BetterSqlite3 from 'better-sqlite3';
import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';

import { createFallbackContent, type LibraryContent } from '../../scripts/library/library-content';
import { populateLibrary } from '../../scripts/library/populate-library';
import { createNodeDatabase } from '../../scripts/node-database';
import type { DatabaseStorage } from '../../src/adapters/database-storage';
import type { SqlDatabase } from '../../src/adapters/sql-database';

interface FakeDatabaseStorageOptions {
  /** Stores the user database in this file instead of in memory. */
  userDatabasePath?: string;
  /** Opens this library file instead of building a library in memory. */
  libraryPath?: string;
  /** Replaces the fallback verses in the in-memory library. */
  libraryContent?: LibraryContent;
}

function connectToMemoryDatabase(database: BetterSqlite3.Database): SqlDatabase {
  // Closing an in-memory database would discard its content.
  return { ...createNodeDatabase(database), close: async () => undefined };
}

/** Real SQLite through better-sqlite3. User data outlives a connection, as it does in a file. */
export class FakeDatabaseStorage implements DatabaseStorage {
  private memoryDatabase: BetterSqlite3.Database | null = null;
  private replacement: BetterSqlite3.Database | null = null;
  private archivePaths: string[] = [];

  constructor(private readonly options: FakeDatabaseStorageOptions = {}) {}

  async openUserDatabase(): Promise<SqlDatabase> {
    const { userDatabasePath } = this.options;
    if (userDatabasePath) return createNodeDatabase(new BetterSqlite3(userDatabasePath));

    this.memoryDatabase ??= new BetterSqlite3(':memory:');
    // A new connection never sees the uncommitted writes of a terminated process.
    if (this.memoryDatabase.inTransaction) this.memoryDatabase.exec('ROLLBACK');
    return connectToMemoryDatabase(this.memoryDatabase);
  }

  async openLibraryDatabase(): Promise<SqlDatabase> {
    const { libraryPath, libraryContent } = this.options;
    if (libraryPath) return createNodeDatabase(new BetterSqlite3(libraryPath, { readonly: true }));

    const database = createNodeDatabase(new BetterSqlite3(':memory:'));
    await populateLibrary(database, libraryContent ?? createFallbackContent());
    await database.execute('PRAGMA query_only = ON');
    return database;
  }

  async openReplacementDatabase(): Promise<SqlDatabase> {
    this.replacement = new BetterSqlite3(':memory:');
    return connectToMemoryDatabase(this.replacement);
  }

  async replaceUserDatabase(): Promise<void> {
    const { userDatabasePath } = this.options;
    if (this.replacement === null) throw new Error('openReplacementDatabase was not called');

    this.archiveUserDatabase();
    if (userDatabasePath) writeFileSync(userDatabasePath, this.replacement.serialize());
    else this.memoryDatabase = this.replacement;
    this.replacement = null;
  }

  async deleteUserDatabases(): Promise<void> {
    this.archiveUserDatabase();
    for (const archivePath of this.archivePaths) rmSync(archivePath);
    this.archivePaths = [];
    this.replacement = null;
  }

  private archiveUserDatabase(): void {
    const { userDatabasePath } = this.options;
    this.memoryDatabase = null;
    if (!userDatabasePath || !existsSync(userDatabasePath)) return;

    const archivePath = `${userDatabasePath}.archive-${this.archivePaths.length}`;
    renameSync(userDatabasePath, archivePath);
    this.archivePaths.push(archivePath);
  }
}
