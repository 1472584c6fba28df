import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { DatabaseStorage } from '../src/adapters/database-storage';
import type { SqlDatabase, SqlValue } from '../src/adapters/sql-database';
import { createTaskQueue } from '../src/domain/task-queue';

const SQLITE_URL = '/vendor/sqlite/index.mjs';
const CACHE_NAME = 'databases';
const USER_DATABASE_KEY = '/user.db';
const REPLACEMENT_KEY = '/replacement.db';
const SAVE_TIMEOUT_MS = 1000;

const enqueueSave = createTaskQueue();

export function waitUntilSaved(): Promise<void> {
  return enqueueSave(async () => undefined);
}

const sqlitePromise: Promise<Sqlite3Static> = import(/* @metro-ignore */ SQLITE_URL).then(
  (sqliteModule) => sqliteModule.default(),
);

async function loadDatabase(response: Response | undefined): Promise<Database> {
  const { capi, oo1, wasm } = await sqlitePromise;
  const database = new oo1.DB();
  if (response) {
    const bytes = new Uint8Array(await response.arrayBuffer());
    const pointer = wasm.allocFromTypedArray(bytes);
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    database.checkRc(
      capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags),
    );
  }
  return database;
}

/**
 * The database is in memory. `saveFile` receives all of its bytes after the latest committed change,
 * once the page is idle, because copying a large file would delay the screen.
 */
async function createDriver(
  response: Response | undefined,
  saveFile?: (file: Response) => Promise<void>,
): Promise<SqlDatabase> {
  const { capi } = await sqlitePromise;
  const database = await loadDatabase(response);
  let committedChangeCount = 0;

  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
      const rows = database.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
      const changeCount = database.changes(true);
      if (saveFile && changeCount > committedChangeCount && capi.sqlite3_get_autocommit(database)) {
        committedChangeCount = changeCount;
        void enqueueSave(async () => {
          await new Promise((resolve) =>
            requestIdleCallback(resolve, { timeout: SAVE_TIMEOUT_MS }),
          );
          if (changeCount !== committedChangeCount) return;
          await saveFile(new Response(capi.sqlite3_js_db_export(database)));
        });
      }
      return rows as Row[];
    },
    close: () => enqueueSave(async () => database.close()),
  };
}

async function renameFile(key: string, newKey: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  const storedFile = await cache.match(key);
  if (storedFile) await cache.put(newKey, storedFile);
  await cache.delete(key);
}

/** Real SQLite, with the user's file in the browser's Cache Storage so that it survives a reload. */
export const browserDatabaseStorage: DatabaseStorage = {
  openLibraryDatabase: async () => createDriver(await fetch('/vendor/library.db')),

  async openUserDatabase() {
    const cache = await caches.open(CACHE_NAME);
    const storedFile = await cache.match(USER_DATABASE_KEY);
    return createDriver(storedFile, (file) => cache.put(USER_DATABASE_KEY, file));
  },

  async openReplacementDatabase() {
    const cache = await caches.open(CACHE_NAME);
    return createDriver(undefined, (file) => cache.put(REPLACEMENT_KEY, file));
  },

  async replaceUserDatabase() {
    await renameFile(USER_DATABASE_KEY, `/archive-${Date.now()}.db`);
    await renameFile(REPLACEMENT_KEY, USER_DATABASE_KEY);
  },

  async deleteUserDatabases() {
    await caches.delete(CACHE_NAME);
  },
};
