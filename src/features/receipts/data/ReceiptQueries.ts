import type { Database } from '@/infrastructure/database/Database';

import { createFilterClauses, joinClauses } from './filterClause';
import {
  parseReceiptRow,
  parseSummaryRow,
  type ReceiptRow,
  SUMMARY_COLUMNS,
  type SummaryRow,
} from './receiptRow';
import { type FiscalYearTotals, groupMonthsByFiscalYear, type MonthTotals } from '../domain/period';
import type { DraftValues, Receipt, ReceiptSummary } from '../domain/receipt';
import type { ReceiptFilter, ReceiptTotals } from '../domain/receiptFilter';
import type { ReceiptStatus } from '../domain/receiptStatus';
import { normalizeSearchText } from '../domain/searchText';

export const PAGE_SIZE = 50;
const MAX_PAYEE_SUGGESTIONS = 5;
const NEWEST_FIRST = 'ORDER BY created_at DESC, id DESC';

export type PageCursor = Pick<ReceiptSummary, 'createdAt' | 'id'>;
export type DuplicateCriteria = { id: string } & Pick<DraftValues, 'amountYen' | 'receiptDate'>;
type QueueEntry = Pick<Receipt, 'id' | 'nextAttemptAtMs'>;

/** Every read of one account's receipts. */
export class ReceiptQueries {
  private readonly database: Database;
  private readonly accountId: string;

  constructor(database: Database, accountId: string) {
    this.database = database;
    this.accountId = accountId;
  }

  async findReceipt(id: string): Promise<Receipt | null> {
    const row = await this.database.getFirstRow<ReceiptRow>(
      'SELECT * FROM receipts WHERE account_id = ? AND id = ?',
      [this.accountId, id],
    );
    return row && parseReceiptRow(row);
  }

  /** Newest first. `cursor` is the last receipt of the previous page. */
  async listPage(filter: ReceiptFilter, cursor: PageCursor | null): Promise<ReceiptSummary[]> {
    const clauses = createFilterClauses(this.accountId, filter);
    if (cursor) {
      clauses.push({ sql: '(created_at, id) < (?, ?)', params: [cursor.createdAt, cursor.id] });
    }
    const { sql, params } = joinClauses(clauses);
    // SQLite does not know that unsent receipts are few, and would scan every receipt.
    const table =
      filter.status === 'unsent' ? 'receipts INDEXED BY receipts_by_status' : 'receipts';
    // The subquery sorts index entries, so only the rows of the page are read.
    const rows = await this.database.getAllRows<SummaryRow>(
      `SELECT ${SUMMARY_COLUMNS} FROM receipts WHERE rowid IN (
         SELECT rowid FROM ${table} WHERE ${sql} ${NEWEST_FIRST} LIMIT ${PAGE_SIZE}
       ) ${NEWEST_FIRST}`,
      params,
    );
    return rows.map(parseSummaryRow);
  }

  async getTotals(filter: ReceiptFilter): Promise<ReceiptTotals> {
    const { sql, params } = joinClauses(createFilterClauses(this.accountId, filter));
    const [totals] = await this.database.getAllRows<ReceiptTotals>(
      `SELECT count(*) AS count, coalesce(sum(amount_yen), 0) AS totalYen
       FROM receipts WHERE ${sql}`,
      params,
    );
    return totals;
  }

  /** The fiscal years and months that have a match, newest first. Ignores `filter.period`. */
  async listPeriods(filter: ReceiptFilter): Promise<FiscalYearTotals[]> {
    const clauses = createFilterClauses(this.accountId, { ...filter, period: null });
    const { sql, params } = joinClauses(clauses);
    const months = await this.database.getAllRows<MonthTotals>(
      `SELECT substr(receipt_date, 1, 7) AS month, count(*) AS count,
         coalesce(sum(amount_yen), 0) AS totalYen
       FROM receipts WHERE ${sql} AND month IS NOT NULL
       GROUP BY month ORDER BY month DESC`,
      params,
    );
    return groupMonthsByFiscalYear(months);
  }

  async countReceipts(statuses: ReceiptStatus[]): Promise<number> {
    const [{ count }] = await this.database.getAllRows<{ count: number }>(
      `SELECT count(*) AS count FROM receipts
       WHERE account_id = ? AND status IN (SELECT value FROM json_each(?))`,
      [this.accountId, JSON.stringify(statuses)],
    );
    return count;
  }

  /** Other receipts with the same date and amount; none while either value is `null`. */
  async listDuplicates(criteria: DuplicateCriteria): Promise<ReceiptSummary[]> {
    const rows = await this.database.getAllRows<SummaryRow>(
      `SELECT ${SUMMARY_COLUMNS} FROM receipts INDEXED BY receipts_by_date
       WHERE account_id = ? AND receipt_date = ? AND amount_yen = ? AND id != ?
       ORDER BY created_at DESC`,
      [this.accountId, criteria.receiptDate, criteria.amountYen, criteria.id],
    );
    return rows.map(parseSummaryRow);
  }

  /** Confirmed payees that contain `text`, most recently used first. */
  async listPayees(text: string): Promise<string[]> {
    const rows = await this.database.getAllRows<{ payee: string }>(
      `SELECT DISTINCT payee FROM receipts
       WHERE account_id = ? AND status != 'draft' AND instr(search_text, ?) > 0 AND payee != ?
       ORDER BY created_at DESC LIMIT ${MAX_PAYEE_SUGGESTIONS}`,
      [this.accountId, normalizeSearchText(text), text.trim()],
    );
    return rows.map(({ payee }) => payee);
  }

  async findRememberedPayee(registrationNumber: string): Promise<string | null> {
    const row = await this.database.getFirstRow<{ payee: string }>(
      'SELECT payee FROM remembered_payees WHERE account_id = ? AND registration_number = ?',
      [this.accountId, registrationNumber],
    );
    return row?.payee ?? null;
  }

  /** Receipts without a backoff come first, in the order in which they were queued. */
  listQueue(): Promise<QueueEntry[]> {
    return this.database.getAllRows<QueueEntry>(
      `SELECT id, next_attempt_at_ms AS nextAttemptAtMs FROM receipts
       WHERE account_id = ? AND status = 'queued' ORDER BY next_attempt_at_ms, updated_at, rowid`,
      [this.accountId],
    );
  }

  async listNewestSentIds(limit: number): Promise<string[]> {
    const rows = await this.database.getAllRows<{ id: string }>(
      `SELECT id FROM receipts WHERE account_id = ? AND status = 'sent'
       ORDER BY created_at DESC LIMIT ?`,
      [this.accountId, limit],
    );
    return rows.map(({ id }) => id);
  }

  async findChangeCursor(): Promise<string | null> {
    const row = await this.database.getFirstRow<{ cursor: string }>(
      'SELECT cursor FROM change_cursors WHERE account_id = ?',
      [this.accountId],
    );
    return row?.cursor ?? null;
  }
}
