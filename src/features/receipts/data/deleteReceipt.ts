import { AppError, getErrorCode } from '@/common/appError';
import { refreshReceipts } from '@/features/sync/data/refreshReceipts';
import type { SyncContext } from '@/features/sync/data/syncContext';

import { deleteRemoteReceipt } from './receiptApi';
import type { ReceiptStore } from './ReceiptStore';

/**
 * Deletes a receipt that is not imported. If it may have reached the server it is deleted there
 * first, and stays on this device when that request fails.
 */
export async function deleteReceipt(context: SyncContext, id: string): Promise<void> {
  const { store, api, syncMutex } = context;
  const remainingReceipt = await store.updateReceipt(id, (receipt) => {
    if (receipt.status === 'imported') {
      throw new AppError('receipt_imported', `receipt "${id}" is imported`);
    }
    return receipt.mayExistOnServer ? receipt : null;
  });
  if (!remainingReceipt) return;
  try {
    await syncMutex.runExclusive(async () => {
      await deleteRemoteReceipt(api, id);
      await store.updateReceipt(id, () => null);
    });
  } catch (error) {
    if (getErrorCode(error) === 'receipt_imported') {
      // Locks the local copy. The refusal is the error to report, even if the refresh fails.
      await Promise.allSettled([refreshReceipts(context)]);
    }
    throw error;
  }
}

/** The tombstone keeps the changes feed from restoring the receipt. */
export function deleteLocalCopy(store: ReceiptStore, id: string): Promise<void> {
  return store.runTransaction(async (transaction) => {
    const { previous } = await transaction.writeReceipt(id, () => null);
    if (previous && previous.status !== 'imported') {
      throw new AppError('invalid_status', `status must be "imported", got "${previous.status}"`);
    }
    await transaction.addTombstone(id);
  });
}
