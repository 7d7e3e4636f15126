import type { Database } from './Database';

const INITIAL_SCHEMA = `
  CREATE TABLE preferences (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );

  CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    external_user_id TEXT NOT NULL,
    display_name TEXT NOT NULL,
    role TEXT NOT NULL,
    assembly_name TEXT NOT NULL,
    linked_at TEXT NOT NULL
  );

  CREATE TABLE receipts (
    account_id TEXT NOT NULL,
    id TEXT NOT NULL,
    status TEXT NOT NULL,
    error_code TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    sent_at TEXT,
    amount_yen INTEGER,
    receipt_date TEXT,
    payee TEXT,
    search_text TEXT NOT NULL,
    images_json TEXT NOT NULL,
    remote_image_id TEXT,
    corners_json TEXT NOT NULL,
    focal_length_mm REAL,
    field_reads_json TEXT NOT NULL,
    typed_texts_json TEXT NOT NULL,
    has_auto_read INTEGER NOT NULL,
    registration_number TEXT,
    unapplied_edits_json TEXT NOT NULL,
    remote_json TEXT NOT NULL,
    base_revision INTEGER NOT NULL,
    pending_mutation_ids_json TEXT NOT NULL,
    may_exist_on_server INTEGER NOT NULL,
    retry_count INTEGER NOT NULL,
    next_attempt_at_ms INTEGER NOT NULL,
    PRIMARY KEY (account_id, id)
  );

  -- The trailing columns let filters and totals run on an index without reading the rows.
  CREATE INDEX receipts_by_creation
    ON receipts (account_id, created_at, id, status, receipt_date, amount_yen, search_text);
  CREATE INDEX receipts_by_date
    ON receipts (account_id, receipt_date, amount_yen, status, search_text, created_at, id);
  CREATE INDEX receipts_by_status ON receipts (account_id, status, created_at);
  CREATE INDEX receipts_by_month
    ON receipts (account_id, substr(receipt_date, 1, 7), amount_yen, status, search_text);

  -- Imported receipts that the user removed from this device; the changes feed skips them.
  CREATE TABLE receipt_tombstones (
    account_id TEXT NOT NULL,
    receipt_id TEXT NOT NULL,
    PRIMARY KEY (account_id, receipt_id)
  );

  CREATE TABLE remembered_payees (
    account_id TEXT NOT NULL,
    registration_number TEXT NOT NULL,
    payee TEXT NOT NULL,
    PRIMARY KEY (account_id, registration_number)
  );

  CREATE TABLE change_cursors (
    account_id TEXT PRIMARY KEY,
    cursor TEXT NOT NULL
  );
`;

/** Append only: the script at index N takes a database from `user_version` N to N + 1. */
export const MIGRATIONS = [INITIAL_SCHEMA];

/** Applies the pending migrations in one transaction, so that a failure changes nothing. */
export function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  return database.runTransaction(async (connection) => {
    const [{ user_version: version }] = await connection.getAllAsync<{ user_version: number }>(
      'PRAGMA user_version',
      [],
    );
    if (version > migrations.length) {
      throw new Error(`user_version must be at most ${migrations.length}, got ${version}`);
    }
    for (let index = version; index < migrations.length; index++) {
      await connection.execAsync(migrations[index]);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    }
  });
}
