import type { ErrorCode } from '@/common/appError';
import type { Receipt, RemoteReceipt } from '@/features/receipts/domain/receipt';
import { getNextStatus } from '@/features/receipts/domain/receiptStatus';

import { mergeRemoteReceipt } from './mergeRemote';

export const RETRY_DELAYS_MS = [2_000, 8_000, 30_000];
export const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

/** These end an attempt without incrementing `retryCount`. */
const INTERRUPTION_CODES: ErrorCode[] = ['offline', 'cancelled', 'unauthorized'];

export function markReceiptSending(receipt: Receipt): Receipt {
  return { ...receipt, status: getNextStatus(receipt.status, 'send') };
}

export function markReceiptRequeued(receipt: Receipt): Receipt {
  return { ...receipt, status: getNextStatus(receipt.status, 'requeue') };
}

function markReceiptFailed(receipt: Receipt, errorCode: ErrorCode): Receipt {
  return { ...receipt, status: getNextStatus(receipt.status, 'fail'), errorCode };
}

/** `remote` is the server's current record, whether the `PUT` was applied or refused with 409. */
export function applyPutReply(receipt: Receipt, remote: RemoteReceipt): Receipt {
  const merged = mergeRemoteReceipt(receipt, remote);
  if (merged.status !== 'sending') return merged;
  // The merge advances `baseRevision` only past an earlier mutation of this device.
  const isRebased = merged.baseRevision !== receipt.baseRevision;
  return isRebased ? markReceiptRequeued(merged) : markReceiptFailed(merged, 'revision_conflict');
}

export function applySendFailure(receipt: Receipt, errorCode: ErrorCode, nowMs: number): Receipt {
  if (INTERRUPTION_CODES.includes(errorCode)) return markReceiptRequeued(receipt);
  if (errorCode === 'receipt_deleted') {
    return markReceiptFailed({ ...receipt, remote: null }, errorCode);
  }
  if (errorCode === 'image_missing' || receipt.retryCount >= RETRY_DELAYS_MS.length) {
    return markReceiptFailed(receipt, errorCode);
  }
  return {
    ...markReceiptRequeued(receipt),
    retryCount: receipt.retryCount + 1,
    nextAttemptAtMs: nowMs + RETRY_DELAYS_MS[receipt.retryCount],
  };
}

/** A delay above the longest backoff means that the clock was set back: the receipt is due. */
export function getRemainingDelayMs(nextAttemptAtMs: number, nowMs: number): number {
  const delayMs = nextAttemptAtMs - nowMs;
  return delayMs > 0 && delayMs <= MAX_RETRY_DELAY_MS ? delayMs : 0;
}
