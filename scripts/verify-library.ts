import BetterSqlite3 from 'better-sqlite3';
import { existsSync } from 'node:fs';

import { listAllVerses } from '../src/database/library/verse-repository';
import { listMismatchedVerseIds, readExpectedVerses } from './library/expected-verses';
import { EXPECTED_VERSES_DIRECTORY, LIBRARY_PATH } from './library/paths';
import { createNodeDatabase } from './node-database';

const MAX_REPORTED_ID_COUNT = 50;

async function verifyLibrary(): Promise<void> {
  if (!existsSync(EXPECTED_VERSES_DIRECTORY)) {
    console.log(`Skipped the verse comparison: ${EXPECTED_VERSES_DIRECTORY} does not exist.`);
    return;
  }

  const database = createNodeDatabase(new BetterSqlite3(LIBRARY_PATH, { readonly: true }));
  const verses = await listAllVerses(database);
  await database.close();

  const mismatchedIds = listMismatchedVerseIds(
    verses,
    readExpectedVerses(EXPECTED_VERSES_DIRECTORY),
  );
  if (mismatchedIds.length > 0) {
    const reportedIds = mismatchedIds.slice(0, MAX_REPORTED_ID_COUNT).join(', ');
    throw new Error(
      `${mismatchedIds.length} verses differ from ${EXPECTED_VERSES_DIRECTORY}: ${reportedIds}`,
    );
  }
  console.log(`All ${verses.length} verses equal ${EXPECTED_VERSES_DIRECTORY}.`);
}

verifyLibrary().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
