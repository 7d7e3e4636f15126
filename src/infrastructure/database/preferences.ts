import type { Database } from './Database';

export async function getPreference(database: Database, key: string): Promise<string | null> {
  const row = await database.getFirstRow<{ value: string }>(
    'SELECT value FROM preferences WHERE key = ?',
    [key],
  );
  return row?.value ?? null;
}

export function setPreference(database: Database, key: string, value: string): Promise<void> {
  return database.runStatement('REPLACE INTO preferences (key, value) VALUES (?, ?)', [key, value]);
}
