import { AppError } from '@/common/appError';
import type { Corners } from '@/features/crop/domain/corners';
import type { SyncContext } from '@/features/sync/data/syncContext';
import {
  type ConflictChoice,
  copyAsNewReceipt,
  resolveRevisionConflict,
} from '@/features/sync/domain/conflictResolution';
import { revertLocalEdits } from '@/features/sync/domain/mergeRemote';
import { createId } from '@/infrastructure/device/createId';
import type { ImageSource } from '@/infrastructure/device/imageFiles';

import { deleteLocalCopy, deleteReceipt } from './deleteReceipt';
import { saveImages } from './imageStorage';
import { createEmptyDraft, NO_IMAGES, type Receipt, type ReceiptValues } from '../domain/receipt';
import {
  applyAutoRead,
  applyCrop,
  applyFieldEdit,
  type AutoReadEdits,
  type FieldEdit,
  markReceiptConfirmed,
  markReceiptReopened,
  markReceiptRetried,
} from '../domain/receiptEdits';
import { UNSENT_STATUSES } from '../domain/receiptStatus';

interface CropInput {
  corners: Corners;
  reading: ImageSource;
  upload: ImageSource;
  thumbnail: ImageSource;
}

export interface DraftInput extends CropInput {
  original: ImageSource;
  focalLengthMm: number | null;
}

/** Everything that a user can do to a receipt. Expected failures reject with an `AppError`. */
export interface ReceiptCommands {
  /** Resolves to the id of the draft. */
  createDraft(input: DraftInput): Promise<string>;
  replaceCrop(id: string, input: CropInput): Promise<void>;
  saveField(id: string, edit: FieldEdit): Promise<void>;
  saveAutoRead(id: string, result: AutoReadEdits): Promise<void>;
  confirmReceipt(id: string, values: ReceiptValues): Promise<void>;
  retryReceipt(id: string): Promise<void>;
  /** "Edit and resend": turns a sent receipt into a draft. */
  reopenReceipt(id: string): Promise<void>;
  resolveConflict(id: string, choice: ConflictChoice): Promise<void>;
  /** Replaces a receipt that another device deleted with a queued copy, and resolves to its id. */
  sendAsNewReceipt(id: string): Promise<string>;
  dismissUnappliedEdits(id: string): Promise<void>;
  deleteReceipt(id: string): Promise<void>;
  /** Removes an imported receipt from this device only. */
  deleteLocalCopy(id: string): Promise<void>;
  /** Drops unsent receipts and unsent edits, on this device only. */
  discardUnsentReceipts(): Promise<void>;
}

function requireReceipt(id: string, receipt: Receipt | null): Receipt {
  if (!receipt) throw new AppError('receipt_deleted', `no receipt has the id "${id}"`);
  return receipt;
}

export function createReceiptCommands(context: SyncContext): ReceiptCommands {
  const { store, imageFiles } = context;

  async function updateReceipt(
    id: string,
    update: (receipt: Receipt) => Receipt | null,
  ): Promise<void> {
    await store.runTransaction((transaction) =>
      transaction.writeReceipt(id, (receipt) => update(requireReceipt(id, receipt))),
    );
  }

  return {
    createDraft: ({ corners, focalLengthMm, original, reading, upload, thumbnail }) =>
      saveImages(imageFiles, { original, reading, upload, thumbnail }, async (images) => {
        const draft = createEmptyDraft({
          id: createId(),
          createdAt: new Date().toISOString(),
          corners,
          images: { ...NO_IMAGES, ...images },
        });
        await store.runTransaction((transaction) =>
          transaction.writeReceipt(draft.id, () => ({ ...draft, focalLengthMm })),
        );
        return draft.id;
      }),

    replaceCrop: (id, { corners, reading, upload, thumbnail }) =>
      saveImages(imageFiles, { reading, upload, thumbnail }, (images) =>
        updateReceipt(id, (receipt) => applyCrop(receipt, corners, images)),
      ),

    saveField: (id, edit) => updateReceipt(id, (receipt) => applyFieldEdit(receipt, edit)),

    saveAutoRead: (id, result) => updateReceipt(id, (receipt) => applyAutoRead(receipt, result)),

    confirmReceipt: (id, values) =>
      store.runTransaction(async (transaction) => {
        const { current } = await transaction.writeReceipt(id, (receipt) =>
          markReceiptConfirmed(requireReceipt(id, receipt), values, createId()),
        );
        if (current?.registrationNumber) {
          await transaction.rememberPayee(current.registrationNumber, values.payee);
        }
      }),

    retryReceipt: (id) => updateReceipt(id, markReceiptRetried),

    reopenReceipt: (id) => updateReceipt(id, markReceiptReopened),

    resolveConflict: (id, choice) =>
      updateReceipt(id, (receipt) => resolveRevisionConflict(receipt, choice)),

    sendAsNewReceipt: (id) =>
      store.runTransaction(async (transaction) => {
        const { previous } = await transaction.writeReceipt(id, () => null);
        const copy = copyAsNewReceipt(requireReceipt(id, previous), createId());
        await transaction.writeReceipt(copy.id, () => copy);
        return copy.id;
      }),

    dismissUnappliedEdits: (id) =>
      updateReceipt(id, (receipt) => ({ ...receipt, unappliedEdits: null })),

    deleteReceipt: (id) => deleteReceipt(context, id),

    deleteLocalCopy: (id) => deleteLocalCopy(store, id),

    discardUnsentReceipts: () =>
      store.runTransaction((transaction) =>
        transaction.updateReceipts(UNSENT_STATUSES, revertLocalEdits),
      ),
  };
}
