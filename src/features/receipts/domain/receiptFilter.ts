import type { Period } from './period';

type StatusFilter = 'all' | 'unsent' | 'sent';

export interface ReceiptFilter {
  status: StatusFilter;
  /** Compared with `receiptDate`; `null` selects every receipt, with or without a date. */
  period: Period | null;
  /** Part of a payee, or the leading digits of an amount, as the user typed it. */
  searchText: string;
}

export interface ReceiptTotals {
  count: number;
  totalYen: number;
}

export const ALL_RECEIPTS: ReceiptFilter = { status: 'all', period: null, searchText: '' };
