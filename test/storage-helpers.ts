import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { SqlExecutor } from '../src/adapters/sql-database';
import { insertCustomPrayers } from '../src/database/custom-prayer-repository';
import { listSessions } from '../src/database/session-repository';
import { readUserDataWithoutSessions } from '../src/database/user-data-repository';
import { parseBackupFile } from '../src/domain/backup/backup-file';
import type { UserData } from '../src/domain/backup/user-data';
import { formatUtcTimestamp } from '../src/domain/timestamps';
import { restoreBackupFile } from '../src/services/backup/restore';
import type { TestDependencies } from './test-dependencies';

export function getFixturePath(fileName: string) {
  return join(__dirname, 'fixtures', fileName);
}

/** A version 1 file with only the required fields. */
export const MINIMAL_EXPORT = readFileSync(getFixturePath('minimal-export.json'), 'utf8');

/** Returns `MINIMAL_EXPORT` with `value` at `path`, such as `schedules.0.hour`. */
export function editMinimalExport(path: string, value: unknown) {
  const json = JSON.parse(MINIMAL_EXPORT);
  const keys = path.split('.');
  const lastKey = keys.pop()!;
  keys.reduce((parent, key) => parent[key], json)[lastKey] = value;
  return JSON.stringify(json);
}

export async function restoreFileText(dependencies: TestDependencies, fileText: string) {
  await restoreBackupFile(dependencies, parseBackupFile(fileText));
}

export async function getUserData({ userDatabase }: { userDatabase: SqlExecutor }) {
  const sessions = await listSessions(userDatabase);
  return { ...(await readUserDataWithoutSessions(userDatabase)), sessions };
}

/** Returns what the database must hold after `userData` is restored at the current time. */
export function getExpectedUserData({ clock }: TestDependencies, userData: UserData): UserData {
  const { customPrayers, favourites, sessions, settings } = userData;
  const activeSince = formatUtcTimestamp(clock.getCurrentTime());
  const compareBytes = (first: string, second: string) =>
    Buffer.compare(Buffer.from(first), Buffer.from(second));

  return {
    customPrayers: customPrayers.toSorted((first, second) =>
      compareBytes(first.createdAt + first.id, second.createdAt + second.id),
    ),
    favourites: favourites.toSorted((first, second) => compareBytes(first.addedAt, second.addedAt)),
    schedules: userData.schedules
      .map((schedule) => ({ ...schedule, activeSince }))
      .sort((first, second) => first.hour - second.hour || first.minute - second.minute),
    sessions,
    settings,
  };
}

export function addPrayer({ clock, createId, userDatabase }: TestDependencies, title: string) {
  const createdAt = formatUtcTimestamp(clock.getCurrentTime());
  return insertCustomPrayers(userDatabase, [
    { id: createId(), title, body: 'Amen.', locale: 'en-US', createdAt, updatedAt: createdAt },
  ]);
}

/** Registers hooks that give each test its own directory. Returns the accessor of its path. */
export function setUpTemporaryDirectory() {
  let directory = '';
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'verse-prayer-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));
  return (fileName = '') => join(directory, fileName);
}
