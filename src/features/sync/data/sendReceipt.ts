import { AppError, getErrorCode } from '@/common/appError';
import { putRemoteReceipt, uploadRemoteImage } from '@/features/receipts/data/receiptApi';
import { findLocalImageUri } from '@/features/receipts/data/receiptImages';
import type { Receipt } from '@/features/receipts/domain/receipt';
import { isOnline } from '@/infrastructure/api/network';

import type { SyncContext } from './syncContext';
import { mergeRemoteReceipt } from '../domain/mergeRemote';
import { applyPutReply, applySendFailure, markReceiptSending } from '../domain/sendAttempt';

/** Resolves to `null` if the user has deleted or discarded the receipt during the attempt. */
async function updateSendingReceipt(
  { store }: SyncContext,
  id: string,
  update: (receipt: Receipt) => Receipt,
): Promise<Receipt | null> {
  const receipt = await store.updateReceipt(id, (current) =>
    current.status === 'sending' ? update(current) : current,
  );
  return receipt?.status === 'sending' ? receipt : null;
}

async function uploadImage(
  { api, imageFiles }: SyncContext,
  receipt: Receipt,
  signal: AbortSignal,
): Promise<string> {
  const uri = await findLocalImageUri(imageFiles, receipt.images, 'upload');
  if (uri === null) {
    throw new AppError('image_missing', `receipt "${receipt.id}" has no upload image file`);
  }
  return uploadRemoteImage(api, receipt.id, await imageFiles.createFormPart(uri), signal);
}

async function sendRecord(
  context: SyncContext,
  id: string,
  remoteImageId: string,
  signal: AbortSignal,
): Promise<void> {
  const receipt = await updateSendingReceipt(context, id, (current) => ({
    ...current,
    remoteImageId,
    mayExistOnServer: true,
  }));
  if (!receipt) return;
  const remote = await putRemoteReceipt(context.api, receipt, signal);
  await context.store.updateReceipt(id, (current) =>
    current.status === 'sending'
      ? applyPutReply(current, remote)
      : mergeRemoteReceipt(current, remote),
  );
}

async function sendImageAndRecord(
  context: SyncContext,
  receipt: Receipt,
  signal: AbortSignal,
): Promise<void> {
  try {
    const imageId = receipt.remoteImageId ?? (await uploadImage(context, receipt, signal));
    await sendRecord(context, receipt.id, imageId, signal);
  } catch (error) {
    if (getErrorCode(error) !== 'image_not_found') throw error;
    // The server removes an image that no record has named for 24 hours.
    await sendRecord(context, receipt.id, await uploadImage(context, receipt, signal), signal);
  }
}

/**
 * Makes one attempt to send a queued receipt and stores the outcome. The caller holds
 * `syncMutex`. Rejects if the session has expired or the outcome could not be stored.
 */
export async function sendReceipt(
  context: SyncContext,
  id: string,
  signal: AbortSignal,
): Promise<void> {
  const receipt = await context.store.updateReceipt(id, (current) =>
    current.status === 'queued' ? markReceiptSending(current) : current,
  );
  if (receipt?.status !== 'sending') return;
  try {
    await sendImageAndRecord(context, receipt, signal);
  } catch (error) {
    const errorCode = isOnline() ? getErrorCode(error) : 'offline';
    await updateSendingReceipt(context, id, (current) =>
      applySendFailure(current, errorCode, Date.now()),
    );
    if (errorCode === 'unauthorized') throw error;
  }
}
