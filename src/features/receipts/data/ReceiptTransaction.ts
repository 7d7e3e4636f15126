import type { SqlConnection } from '@/infrastructure/database/Database';

import { createReceiptRow, parseReceiptRow, type ReceiptRow } from './receiptRow';
import type { Receipt } from '../domain/receipt';
import type { ReceiptStatus } from '../domain/receiptStatus';

/** `previous` is `null` for a new receipt, and `current` is `null` for a deleted one. */
export interface ReceiptChange {
  id: string;
  previous: Receipt | null;
  current: Receipt | null;
}

/** The writes that one account can make inside one database transaction. */
export class ReceiptTransaction {
  readonly changes: ReceiptChange[] = [];
  private readonly connection: SqlConnection;
  private readonly accountId: string;

  constructor(connection: SqlConnection, accountId: string) {
    this.connection = connection;
    this.accountId = accountId;
  }

  /** Stores what `update` returns: `null` deletes the receipt, the same object changes nothing. */
  async writeReceipt(
    id: string,
    update: (receipt: Receipt | null) => Receipt | null,
  ): Promise<ReceiptChange> {
    const previous = await this.findReceipt(id);
    const updated = update(previous);
    if (updated === previous) return { id, previous, current: previous };
    const current = updated && { ...updated, updatedAt: new Date().toISOString() };
    await (current ? this.saveRow(current) : this.deleteRow(id));
    const change = { id, previous, current };
    this.changes.push(change);
    return change;
  }

  async updateReceipts(
    statuses: ReceiptStatus[],
    update: (receipt: Receipt) => Receipt | null,
  ): Promise<void> {
    const rows = await this.connection.getAllAsync<{ id: string }>(
      'SELECT id FROM receipts WHERE account_id = ? AND status IN (SELECT value FROM json_each(?))',
      [this.accountId, JSON.stringify(statuses)],
    );
    for (const { id } of rows) {
      await this.writeReceipt(id, (receipt) => receipt && update(receipt));
    }
  }

  async addTombstone(id: string): Promise<void> {
    await this.connection.runAsync(
      'REPLACE INTO receipt_tombstones (account_id, receipt_id) VALUES (?, ?)',
      [this.accountId, id],
    );
  }

  async hasTombstone(id: string): Promise<boolean> {
    const row = await this.connection.getFirstAsync(
      'SELECT 1 FROM receipt_tombstones WHERE account_id = ? AND receipt_id = ?',
      [this.accountId, id],
    );
    return row !== null;
  }

  async rememberPayee(registrationNumber: string, payee: string): Promise<void> {
    await this.connection.runAsync(
      'REPLACE INTO remembered_payees (account_id, registration_number, payee) VALUES (?, ?, ?)',
      [this.accountId, registrationNumber, payee],
    );
  }

  async saveChangeCursor(cursor: string): Promise<void> {
    await this.connection.runAsync(
      'REPLACE INTO change_cursors (account_id, cursor) VALUES (?, ?)',
      [this.accountId, cursor],
    );
  }

  private async findReceipt(id: string): Promise<Receipt | null> {
    const row = await this.connection.getFirstAsync<ReceiptRow>(
      'SELECT * FROM receipts WHERE account_id = ? AND id = ?',
      [this.accountId, id],
    );
    return row && parseReceiptRow(row);
  }

  private async saveRow(receipt: Receipt): Promise<void> {
    const row = createReceiptRow(this.accountId, receipt);
    const columns = Object.keys(row);
    await this.connection.runAsync(
      `REPLACE INTO receipts (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
      Object.values(row),
    );
  }

  private async deleteRow(id: string): Promise<void> {
    await this.connection.runAsync('DELETE FROM receipts WHERE account_id = ? AND id = ?', [
      this.accountId,
      id,
    ]);
  }
}
