import BetterSqlite3 from 'better-sqlite3';

import { createNodeDatabase } from '../../scripts/node-database';
import { createConnection } from './connection';
import { insertRows } from './insert-rows';

async function openDatabase() {
  return createNodeDatabase(new BetterSqlite3(':memory:').exec('CREATE TABLE items (name TEXT)'));
}

test("keeps a concurrent statement out of another caller's failed transaction", async () => {
  const connection = createConnection(openDatabase);

  await Promise.allSettled([
    connection.runTransaction(async (transaction) => {
      await insertRows(transaction, 'items', [{ name: 'rolled back' }]);
      throw new Error('task failed');
    }),
    insertRows(connection, 'items', [{ name: 'concurrent' }]),
  ]);

  expect(await connection.execute('SELECT * FROM items')).toEqual([{ name: 'concurrent' }]);
});

test('reports a full disk instead of the failure of its rollback', async () => {
  const connection = createConnection(openDatabase);
  await connection.execute('PRAGMA max_page_count = 2');

  const result = connection.runTransaction((transaction) =>
    insertRows(transaction, 'items', [{ name: 'a'.repeat(100_000) }]),
  );

  await expect(result).rejects.toThrow('database or disk is full');
});

test('opens the database again after a failure to open it', async () => {
  const connection = createConnection(
    jest.fn(openDatabase).mockRejectedValueOnce(new Error('EIO')),
  );

  await expect(connection.execute('SELECT * FROM items')).rejects.toThrow('EIO');

  expect(await connection.execute('SELECT * FROM items')).toEqual([]);
});

test('does not open the database until the task of runWhileClosed ends', async () => {
  const events = [];
  const connection = createConnection(() => {
    events.push('opened');
    return openDatabase();
  });

  await Promise.all([
    connection.runWhileClosed(async () => {
      await new Promise(setImmediate);
      events.push('task ended');
    }),
    connection.execute('SELECT 1'),
  ]);

  expect(events).toEqual(['task ended', 'opened']);
});

test("inserts more rows than SQLite's parameter limit", async () => {
  const connection = createConnection(openDatabase);

  await insertRows(connection, 'items', Array(40_001).fill({ name: 'row' }));

  expect(await connection.execute('SELECT count(*) AS rowCount FROM items')).toEqual([
    { rowCount: 40_001 },
  ]);
});
