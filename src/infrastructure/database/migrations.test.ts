import { createTestDatabase } from '@/testing/sqliteConnection';

import type { Database } from './Database';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { getPreference, setPreference } from './preferences';

const NEXT_MIGRATIONS = [...MIGRATIONS, "UPDATE preferences SET value = value || '-JP'"];

let database: Database;

beforeEach(async () => {
  database = createTestDatabase();
  await setPreference(database, 'language', 'ja');
});

test('applies a new migration to the stored rows once', async () => {
  await migrateDatabase(database, NEXT_MIGRATIONS);
  await migrateDatabase(database, NEXT_MIGRATIONS);

  expect(await getPreference(database, 'language')).toBe('ja-JP');
});

test('changes nothing when a migration fails', async () => {
  const result = migrateDatabase(database, [...NEXT_MIGRATIONS, 'DROP TABLE missing_table']);

  await expect(result).rejects.toMatchObject({ message: 'no such table: missing_table' });
  expect(await getPreference(database, 'language')).toBe('ja');
  expect(await database.getFirstRow('PRAGMA user_version')).toEqual({
    user_version: MIGRATIONS.length,
  });
});

test('refuses a database from a later release', async () => {
  await migrateDatabase(database, NEXT_MIGRATIONS);

  await expect(migrateDatabase(database)).rejects.toThrow('user_version must be at most');
});
