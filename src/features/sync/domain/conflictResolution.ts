import { AppError, type ErrorCode } from '@/common/appError';
import type { Receipt } from '@/features/receipts/domain/receipt';
import { markReceiptRetried } from '@/features/receipts/domain/receiptEdits';

import { revertLocalEdits } from './mergeRemote';

export type ConflictChoice = 'local' | 'remote';

function assertErrorCode(receipt: Receipt, expectedCode: ErrorCode): void {
  if (receipt.errorCode !== expectedCode) {
    throw new AppError(
      'invalid_status',
      `errorCode must be "${expectedCode}", got "${receipt.errorCode}"`,
    );
  }
}

/** `local` resends this device's values on top of the server's record; `remote` drops them. */
export function resolveRevisionConflict(receipt: Receipt, choice: ConflictChoice): Receipt | null {
  assertErrorCode(receipt, 'revision_conflict');
  if (choice === 'remote') return revertLocalEdits(receipt);
  const baseRevision = receipt.remote?.revision ?? receipt.baseRevision;
  return { ...markReceiptRetried(receipt), baseRevision };
}

/** The server keeps a tombstone for the deleted id, so the receipt is queued under `newId`. */
export function copyAsNewReceipt(receipt: Receipt, newId: string): Receipt {
  assertErrorCode(receipt, 'receipt_deleted');
  return {
    ...markReceiptRetried(receipt),
    id: newId,
    sentAt: null,
    remote: null,
    remoteImageId: null,
    baseRevision: 0,
    mayExistOnServer: false,
  };
}
