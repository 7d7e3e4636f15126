import type { ErrorCode } from '@/common/appError';

import type { Receipt, ReceiptSummary } from '../domain/receipt';
import type { ReceiptStatus } from '../domain/receiptStatus';
import { normalizeSearchText } from '../domain/searchText';

export interface SummaryRow {
  id: string;
  status: ReceiptStatus;
  error_code: ErrorCode | null;
  created_at: string;
  amount_yen: number | null;
  receipt_date: string | null;
  payee: string | null;
  images_json: string;
  remote_image_id: string | null;
  unapplied_edits_json: string;
}

export interface ReceiptRow extends SummaryRow {
  account_id: string;
  updated_at: string;
  sent_at: string | null;
  search_text: string;
  corners_json: string;
  focal_length_mm: number | null;
  field_reads_json: string;
  typed_texts_json: string;
  has_auto_read: number;
  registration_number: string | null;
  remote_json: string;
  base_revision: number;
  pending_mutation_ids_json: string;
  may_exist_on_server: number;
  retry_count: number;
  next_attempt_at_ms: number;
}

export const SUMMARY_COLUMNS = `id, status, error_code, created_at, amount_yen, receipt_date,
  payee, images_json, remote_image_id, unapplied_edits_json`;

export function parseSummaryRow(row: SummaryRow): ReceiptSummary {
  return {
    id: row.id,
    status: row.status,
    errorCode: row.error_code,
    createdAt: row.created_at,
    amountYen: row.amount_yen,
    receiptDate: row.receipt_date,
    payee: row.payee,
    images: JSON.parse(row.images_json),
    remoteImageId: row.remote_image_id,
    unappliedEdits: JSON.parse(row.unapplied_edits_json),
  };
}

export function parseReceiptRow(row: ReceiptRow): Receipt {
  return {
    ...parseSummaryRow(row),
    updatedAt: row.updated_at,
    sentAt: row.sent_at,
    corners: JSON.parse(row.corners_json),
    focalLengthMm: row.focal_length_mm,
    fieldReads: JSON.parse(row.field_reads_json),
    typedTexts: JSON.parse(row.typed_texts_json),
    hasAutoRead: Boolean(row.has_auto_read),
    registrationNumber: row.registration_number,
    remote: JSON.parse(row.remote_json),
    baseRevision: row.base_revision,
    pendingMutationIds: JSON.parse(row.pending_mutation_ids_json),
    mayExistOnServer: Boolean(row.may_exist_on_server),
    retryCount: row.retry_count,
    nextAttemptAtMs: row.next_attempt_at_ms,
  };
}

export function createReceiptRow(accountId: string, receipt: Receipt): ReceiptRow {
  return {
    account_id: accountId,
    id: receipt.id,
    status: receipt.status,
    error_code: receipt.errorCode,
    created_at: receipt.createdAt,
    updated_at: receipt.updatedAt,
    sent_at: receipt.sentAt,
    amount_yen: receipt.amountYen,
    receipt_date: receipt.receiptDate,
    payee: receipt.payee,
    search_text: normalizeSearchText(receipt.payee ?? ''),
    images_json: JSON.stringify(receipt.images),
    remote_image_id: receipt.remoteImageId,
    corners_json: JSON.stringify(receipt.corners),
    focal_length_mm: receipt.focalLengthMm,
    field_reads_json: JSON.stringify(receipt.fieldReads),
    typed_texts_json: JSON.stringify(receipt.typedTexts),
    has_auto_read: Number(receipt.hasAutoRead),
    registration_number: receipt.registrationNumber,
    unapplied_edits_json: JSON.stringify(receipt.unappliedEdits),
    remote_json: JSON.stringify(receipt.remote),
    base_revision: receipt.baseRevision,
    pending_mutation_ids_json: JSON.stringify(receipt.pendingMutationIds),
    may_exist_on_server: Number(receipt.mayExistOnServer),
    retry_count: receipt.retryCount,
    next_attempt_at_ms: receipt.nextAttemptAtMs,
  };
}
