import { openDatabaseAsync } from 'expo-sqlite';

import { Database } from './Database';
import { migrateDatabase } from './migrations';

const DATABASE_NAME = 'reshipa.db';

let sharedDatabase: Promise<Database> | null = null;

async function connectAndMigrate(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  // FULL makes a commit survive power loss, which WAL alone does not guarantee.
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  const database = new Database(connection);
  await migrateDatabase(database);
  return database;
}

/** Returns the one migrated database, which the screens and the background task share. */
export function openDatabase(): Promise<Database> {
  sharedDatabase ??= connectAndMigrate().catch((error: unknown) => {
    sharedDatabase = null;
    throw error;
  });
  return sharedDatabase;
}
