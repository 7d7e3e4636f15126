import type { Corners } from '@/features/crop/domain/corners';

import {
  type FieldRead,
  type ImageFileNames,
  isEditable,
  type Receipt,
  type ReceiptValues,
} from './receipt';
import { getNextStatus } from './receiptStatus';

/** The whole state of one row on the Read screen. */
export type FieldEdit = (
  { field: 'amount'; value: number | null } | { field: 'date' | 'payee'; value: string | null }
) & {
  /** `null` when the value was read or picked instead of typed. */
  typedText: string | null;
  fieldRead: FieldRead | null;
};

export interface AutoReadEdits {
  edits: FieldEdit[];
  registrationNumber: string | null;
}

const VALUE_KEYS = { amount: 'amountYen', date: 'receiptDate', payee: 'payee' } as const;

/** A changed receipt becomes a draft, so that Retry never sends values that nobody confirmed. */
function markReceiptEdited(receipt: Receipt): Receipt {
  return { ...receipt, status: getNextStatus(receipt.status, 'edit'), errorCode: null };
}

export function applyFieldEdit(receipt: Receipt, edit: FieldEdit): Receipt {
  const valueKey = VALUE_KEYS[edit.field];
  if (receipt.status !== 'draft' && receipt[valueKey] === edit.value) return receipt;
  const otherReads = receipt.fieldReads.filter(({ field }) => field !== edit.field);
  return {
    ...markReceiptEdited(receipt),
    [valueKey]: edit.value,
    typedTexts: { ...receipt.typedTexts, [edit.field]: edit.typedText ?? undefined },
    fieldReads: edit.fieldRead ? [...otherReads, edit.fieldRead] : otherReads,
  };
}

/** A read may fill an empty row, or restore the region of an equal value after a re-crop. */
function canApplyAutoRead(receipt: Receipt, { field, value }: FieldEdit): boolean {
  const storedValue = receipt[VALUE_KEYS[field]];
  return !receipt.typedTexts[field] && (storedValue === null || storedValue === value);
}

/** A late result never replaces what the user typed. */
export function applyAutoRead(receipt: Receipt, result: AutoReadEdits): Receipt {
  if (!isEditable(receipt)) return receipt;
  const filledReceipt = result.edits
    .filter((edit) => canApplyAutoRead(receipt, edit))
    .reduce(applyFieldEdit, receipt);
  return { ...filledReceipt, hasAutoRead: true, registrationNumber: result.registrationNumber };
}

/** Keeps the values, and drops the field reads, whose regions refer to the previous image. */
export function applyCrop(
  receipt: Receipt,
  corners: Corners,
  images: Partial<ImageFileNames>,
): Receipt {
  return {
    ...markReceiptEdited(receipt),
    corners,
    images: { ...receipt.images, ...images },
    remoteImageId: null,
    fieldReads: [],
    hasAutoRead: false,
  };
}

function enqueueReceipt(receipt: Receipt, event: 'confirm' | 'retry'): Receipt {
  return {
    ...receipt,
    status: getNextStatus(receipt.status, event),
    errorCode: null,
    retryCount: 0,
    nextAttemptAtMs: 0,
  };
}

export function markReceiptConfirmed(
  receipt: Receipt,
  { amountYen, receiptDate, payee }: ReceiptValues,
  mutationId: string,
): Receipt {
  return {
    ...enqueueReceipt(receipt, 'confirm'),
    amountYen,
    receiptDate,
    payee,
    typedTexts: {},
    pendingMutationIds: [...receipt.pendingMutationIds, mutationId],
  };
}

/** Keeps the mutation id, so that the server recognises a mutation that it has already applied. */
export function markReceiptRetried(receipt: Receipt): Receipt {
  return enqueueReceipt(receipt, 'retry');
}

export function markReceiptReopened(receipt: Receipt): Receipt {
  return { ...receipt, status: getNextStatus(receipt.status, 'reopen') };
}
