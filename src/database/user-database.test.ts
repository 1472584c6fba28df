import BetterSqlite3 from 'better-sqlite3';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import { FakeDatabaseStorage } from '../../test/fakes/fake-database-storage';
import {
  getExpectedUserData,
  getFixturePath,
  getUserData,
  restoreFileText,
  setUpTemporaryDirectory,
} from '../../test/storage-helpers';
import { createTestDependencies } from '../../test/test-dependencies';
import { readDataRevision } from './user-data-repository';

const VERSION_1_EXPORT = readFileSync(getFixturePath('version-1-export.json'), 'utf8');
const getTemporaryPath = setUpTemporaryDirectory();

let userDatabasePath;
let dependencies;

beforeEach(() => {
  userDatabasePath = getTemporaryPath('user.db');
  copyFileSync(getFixturePath('version-1.db'), userDatabasePath);
  dependencies = createTestDependencies(new FakeDatabaseStorage({ userDatabasePath }));
});

function getVersion1Data() {
  const { schedules, settings, ...lists } = JSON.parse(VERSION_1_EXPORT);
  const { backupEnabled, backupFolderUri, lastBackupAt, ...preferences } = settings;
  return getExpectedUserData(dependencies, {
    ...lists,
    schedules: schedules.map(({ notificationIds, ...schedule }) => schedule),
    settings: preferences,
  });
}

test('reads every record of a version 1 database', async () => {
  expect(await getUserData(dependencies)).toMatchObject(getVersion1Data());
});

test('restores every record of a version 1 export', async () => {
  const freshDependencies = createTestDependencies();

  await restoreFileText(freshDependencies, VERSION_1_EXPORT);

  expect(await getUserData(freshDependencies)).toMatchObject(getVersion1Data());
});

test('migrates a version 1 database to the schema of a new one', async () => {
  const readSchema = ({ userDatabase }) =>
    userDatabase.execute('SELECT name, sql FROM sqlite_schema ORDER BY name');

  expect(await readSchema(dependencies)).toEqual(await readSchema(createTestDependencies()));
});

test.each([
  ['a damaged header', () => writeFileSync(userDatabasePath, 'damaged', { flag: 'r+' })],
  [
    'missing pages',
    () => writeFileSync(userDatabasePath, readFileSync(userDatabasePath).subarray(0, 5000)),
  ],
  [
    'a newer schema version',
    () => new BetterSqlite3(userDatabasePath).exec('PRAGMA user_version = 99').close(),
  ],
])('rejects a database with %s and leaves its file unchanged', async (_description, changeFile) => {
  changeFile();
  const content = readFileSync(userDatabasePath);

  await expect(getUserData(dependencies)).rejects.toThrow();

  expect(readFileSync(userDatabasePath).equals(content)).toBe(true);
});

test.each([
  "UPDATE custom_prayers SET body = 'Amen.'",
  'DELETE FROM favourites',
  'UPDATE schedules SET enabled = 0',
  "UPDATE sessions SET state = 'skipped'",
  `INSERT INTO settings VALUES ('newKey', '1')`,
])('increases the data revision on %s', async (sql) => {
  const { userDatabase } = dependencies;
  const previousRevision = await readDataRevision(userDatabase);

  await userDatabase.execute(sql);

  expect(await readDataRevision(userDatabase)).toBeGreaterThan(previousRevision);
});
