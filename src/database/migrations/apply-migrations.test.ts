import BetterSqlite3 from 'better-sqlite3';
import { copyFileSync } from 'node:fs';

import { createNodeDatabase } from '../../../scripts/node-database';
import { FAULT_KINDS, runWithFaultAtEachStep } from '../../../test/fault-injection';
import {
  getFixturePath,
  getUserData,
  setUpTemporaryDirectory,
} from '../../../test/storage-helpers';
import { applyMigrations } from './apply-migrations';

/** Versions 2 and 3 for a version 1 database. Stopping halfway would lose every session. */
const LATER_MIGRATIONS = [
  [],
  [
    'CREATE TABLE session_copies AS SELECT * FROM sessions',
    'DROP TABLE sessions',
    'ALTER TABLE session_copies RENAME TO sessions',
  ],
  ['ALTER TABLE sessions ADD COLUMN note TEXT'],
];

const getTemporaryPath = setUpTemporaryDirectory();

async function withDatabase(fileName, task) {
  const database = createNodeDatabase(new BetterSqlite3(getTemporaryPath(fileName)));
  try {
    return await task(database);
  } finally {
    await database.close();
  }
}

function migrateAndRead(fileName, migrations) {
  return withDatabase(fileName, async (database) => {
    await applyMigrations(database, migrations);
    return {
      version: await database.execute('PRAGMA user_version'),
      schema: await database.execute('SELECT sql FROM sqlite_schema ORDER BY name'),
      userData: await getUserData({ userDatabase: database }),
    };
  });
}

function migrateWithFault(fileName, fault, migrations) {
  return Promise.allSettled([
    withDatabase(fileName, (database) => applyMigrations(fault.wrapObject(database), migrations)),
  ]);
}

describe.each(FAULT_KINDS)('after an injected %s at each step', (faultKind) => {
  test('the next attempt creates the whole schema', async () => {
    const expectedContent = await migrateAndRead('expected.db');
    let attemptCount = 0;

    const stepCount = await runWithFaultAtEachStep(faultKind, async (fault) => {
      const fileName = `attempt-${attemptCount++}.db`;
      await migrateWithFault(fileName, fault);

      expect(await migrateAndRead(fileName)).toEqual(expectedContent);
    });

    expect(stepCount).toBeGreaterThan(30);
  });

  test('the next attempt upgrades a version 1 database with all of its data', async () => {
    copyFileSync(getFixturePath('version-1.db'), getTemporaryPath('original.db'));
    const userData = await withDatabase('original.db', (userDatabase) =>
      getUserData({ userDatabase }),
    );

    const stepCount = await runWithFaultAtEachStep(faultKind, async (fault) => {
      copyFileSync(getFixturePath('version-1.db'), getTemporaryPath('user.db'));
      await migrateWithFault('user.db', fault, LATER_MIGRATIONS);

      expect(await migrateAndRead('user.db', LATER_MIGRATIONS)).toMatchObject({
        version: [{ user_version: 3 }],
        userData,
      });
    });

    expect(stepCount).toBe(11);
  });
});
