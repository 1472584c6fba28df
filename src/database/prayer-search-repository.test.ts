import { readFileSync } from 'node:fs';

import { createPrayerInstall } from '../../test/search-helpers';
import { setUpTemporaryDirectory } from '../../test/storage-helpers';
import type { SqlExecutor } from '../adapters/sql-database';
import { clearPrayerSearchIndex, listMatchingPrayers } from './prayer-search-repository';

const getTemporaryPath = setUpTemporaryDirectory();

const ERASING_STATEMENTS = [
  'DELETE FROM custom_prayers',
  "UPDATE custom_prayers SET body = 'Amen'",
];

async function listMatchingIds(executor: SqlExecutor, expression: string) {
  return (await listMatchingPrayers(executor, [expression], 10)).map((prayer) => prayer.id);
}

test('finds an edited prayer by its new words', async () => {
  const { userDatabase } = await createPrayerInstall([{ body: 'barley' }]);

  await userDatabase.execute("UPDATE custom_prayers SET body = 'wheat'");

  expect(await listMatchingIds(userDatabase, 'wheat')).toEqual(['prayer-0']);
});

test.each(ERASING_STATEMENTS)('leaves no word in the file after %s', async (statement) => {
  const databasePath = getTemporaryPath('user.db');
  const { userDatabase } = await createPrayerInstall(
    [{ body: 'Quince’s Жасмин 癌症' }],
    databasePath,
  );

  await userDatabase.execute(statement);

  expect(readFileSync(databasePath, 'utf8').match(/uince|асмин|癌|症/g)).toBeNull();
});

test.each(ERASING_STATEMENTS)('leaves no word as an index page key after %s', async (statement) => {
  const databasePath = getTemporaryPath('user.db');
  // Words that differ only in the last character make a page key as long as the word.
  const prayers = Array.from({ length: 200 }, (_, prayerIndex) => ({
    body: Array.from('abcdefghij', (letter) => `${letter}secret${1000 + prayerIndex}`).join(' '),
  }));
  const { userDatabase } = await createPrayerInstall(prayers, databasePath);
  const [{ word }] = await userDatabase.execute<{ word: string }>(
    'SELECT CAST(substr(term, 2) AS TEXT) AS word FROM prayer_search_idx WHERE length(word) = 11',
  );

  await userDatabase.execute(`${statement} WHERE instr(body, ?)`, [word]);

  expect(readFileSync(databasePath).includes(word)).toBe(false);
});

test('keeps the index consistent when it is cleared before every prayer is deleted', async () => {
  const { userDatabase } = await createPrayerInstall([{ body: 'barley' }, { body: 'wheat' }]);

  await userDatabase.runTransaction(async (transaction) => {
    await clearPrayerSearchIndex(transaction);
    await transaction.execute('DELETE FROM custom_prayers');
  });

  await expect(
    userDatabase.execute(
      "INSERT INTO prayer_search (prayer_search, rank) VALUES ('integrity-check', 1)",
    ),
  ).resolves.toEqual([]);
});
