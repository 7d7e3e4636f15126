import Sqlite from 'better-sqlite3';

import { createSqliteConnection } from './sqliteConnection';

let sqlite: Sqlite.Database | undefined;

export async function openDatabaseAsync() {
  sqlite ??= new Sqlite(':memory:');
  return createSqliteConnection(sqlite);
}

/** The app opens its database once per process, so the tests of one file share a connection. */
export function deleteAllRows() {
  const tableNames = sqlite?.prepare("SELECT name FROM sqlite_schema WHERE type = 'table'").pluck();
  tableNames?.all().forEach((tableName) => sqlite?.exec(`DELETE FROM ${tableName}`));
}
