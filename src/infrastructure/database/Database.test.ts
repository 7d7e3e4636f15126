import { setImmediate as flushPromises } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';

import { createSqliteConnection, createTestDatabase } from '@/testing/sqliteConnection';

import { getPreference, setPreference } from './preferences';

const INSERT_SQL = "INSERT INTO preferences VALUES ('language', 'en')";

function startFailingTransaction() {
  const database = createTestDatabase();
  const failure = database
    .runTransaction(async (connection) => {
      await connection.execAsync(INSERT_SQL);
      await flushPromises();
      throw new Error('task failed');
    })
    .catch((error) => error);
  return { database, failure };
}

async function createFullDatabase() {
  const sqlite = new Sqlite(':memory:');
  const database = createTestDatabase(createSqliteConnection(sqlite));
  await setPreference(database, 'language', 'ja');
  sqlite.pragma(`max_page_count = ${sqlite.pragma('page_count', { simple: true })}`);
  return database;
}

test('a failed transaction rejects with the error of its task', async () => {
  expect(await startFailingTransaction().failure).toEqual(new Error('task failed'));
});

test('a concurrent read does not see an uncommitted row', async () => {
  const { database } = startFailingTransaction();

  expect(await getPreference(database, 'language')).toBeNull();
});

test('a concurrent write is not rolled back with a failed transaction', async () => {
  const { database, failure } = startFailingTransaction();

  await Promise.all([failure, setPreference(database, 'appearance', 'dark')]);

  expect(await getPreference(database, 'appearance')).toBe('dark');
});

test('a write to a full database rejects with storage_full and changes nothing', async () => {
  const database = await createFullDatabase();

  const result = setPreference(database, 'language', 'x'.repeat(100_000));

  await expect(result).rejects.toMatchObject({ code: 'storage_full' });
  expect(await getPreference(database, 'language')).toBe('ja');
});
