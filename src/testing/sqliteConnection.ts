import Sqlite from 'better-sqlite3';

import { Database, type SqlConnection } from '@/infrastructure/database/Database';
import { migrateDatabase } from '@/infrastructure/database/migrations';

/** Real SQLite behind the part of expo-sqlite's asynchronous API that the app uses. */
export function createSqliteConnection(sqlite = new Sqlite(':memory:')): SqlConnection {
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, params) => sqlite.prepare(sql).run(params),
    getFirstAsync: async <Row>(sql: string, params: unknown) =>
      (sqlite.prepare(sql).get(params) ?? null) as Row | null,
    getAllAsync: async <Row>(sql: string, params: unknown) =>
      [...sqlite.prepare(sql).all(params)] as Row[],
    isInTransactionAsync: async () => sqlite.inTransaction,
  };
}

/** The database is usable at once, because it runs later calls after the migration. */
export function createTestDatabase(connection = createSqliteConnection()): Database {
  const database = new Database(connection);
  void migrateDatabase(database);
  return database;
}
