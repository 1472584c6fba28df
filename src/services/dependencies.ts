import type { Adapters } from '../adapters/adapters';
import type { SqlExecutor } from '../adapters/sql-database';
import { createConnection, type DatabaseConnection } from '../database/connection';
import { openUserDatabase } from '../database/user-database';

/** The first parameter of every service. */
export interface Dependencies extends Adapters {
  userDatabase: DatabaseConnection;
  libraryDatabase: SqlExecutor;
}

/** Adds the database connections, which open on first use. Call once per JavaScript runtime. */
export function createDependencies<Provided extends Adapters>(
  adapters: Provided,
): Provided & Dependencies {
  const { databaseStorage } = adapters;

  return {
    ...adapters,
    userDatabase: createConnection(() => openUserDatabase(databaseStorage)),
    libraryDatabase: createConnection(() => databaseStorage.openLibraryDatabase()),
  };
}
