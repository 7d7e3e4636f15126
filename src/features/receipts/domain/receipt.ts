import type { ErrorCode } from '@/common/appError';
import type { Corners } from '@/features/crop/domain/corners';

import type { ReceiptStatus } from './receiptStatus';

export type FieldName = 'amount' | 'date' | 'payee';

/** A rectangle in 0–1 coordinates of the flattened image. */
export interface Region {
  x: number;
  y: number;
  w: number;
  h: number;
}

export interface FieldRead {
  field: FieldName;
  region: Region;
  rawText: string;
  parsedValue: string;
  confidence: number;
  userEdited: boolean;
}

export interface ReceiptValues {
  amountYen: number;
  /** `YYYY-MM-DD`. */
  receiptDate: string;
  payee: string;
}

export type DraftValues = { [Key in keyof ReceiptValues]: ReceiptValues[Key] | null };

/**
 * `original` is the photo before cropping, `reading` the flattened image at full resolution, and
 * `upload` the JPEG of at most 2,000 px that the server stores.
 */
export type ImageKind = 'original' | 'reading' | 'upload' | 'thumbnail';

/** File names relative to the image directory; `null` where this device has no such file. */
export type ImageFileNames = Record<ImageKind, string | null>;

/** The server's record of a receipt. */
export interface RemoteReceipt extends ReceiptValues {
  id: string;
  status: 'sent' | 'imported';
  revision: number;
  mutationId: string;
  imageId: string;
  corners: Corners;
  fieldReads: FieldRead[];
  createdAt: string;
  sentAt: string;
}

/** Local edits that were still unsent when the expense service imported the receipt. */
export interface UnappliedEdits extends Partial<ReceiptValues> {
  isRecropped: boolean;
}

/** The part of a receipt that a list row needs. Timestamps are ISO 8601 in UTC. */
export interface ReceiptSummary extends DraftValues {
  id: string;
  status: ReceiptStatus;
  /** Set while `status` is `failed`. */
  errorCode: ErrorCode | null;
  createdAt: string;
  images: ImageFileNames;
  /** The server's id of the `upload` image; `null` until that image has been uploaded. */
  remoteImageId: string | null;
  unappliedEdits: UnappliedEdits | null;
}

export interface Receipt extends ReceiptSummary {
  updatedAt: string;
  sentAt: string | null;
  corners: Corners;
  /** 35 mm equivalent of the original photo, which a re-crop needs for the aspect ratio. */
  focalLengthMm: number | null;
  fieldReads: FieldRead[];
  /** The text of each row as the user typed it, whether or not it parses. */
  typedTexts: Partial<Record<FieldName, string>>;
  hasAutoRead: boolean;
  registrationNumber: string | null;
  /** The newest server record that this device has seen: the other side of a conflict. */
  remote: RemoteReceipt | null;
  /** The revision that the local values build on; 0 for a new receipt. */
  baseRevision: number;
  /** One id per confirmation that the server has not acknowledged, oldest first. */
  pendingMutationIds: string[];
  /** Set before the first `PUT`, because its reply can be lost. */
  mayExistOnServer: boolean;
  retryCount: number;
  /** Epoch milliseconds before which the queue does not send; 0 when there is no backoff. */
  nextAttemptAtMs: number;
}

export const NO_IMAGES: ImageFileNames = {
  original: null,
  reading: null,
  upload: null,
  thumbnail: null,
};

export function createEmptyDraft(
  identity: Pick<Receipt, 'id' | 'createdAt' | 'corners' | 'images'>,
): Receipt {
  return {
    ...identity,
    status: 'draft',
    errorCode: null,
    updatedAt: identity.createdAt,
    sentAt: null,
    amountYen: null,
    receiptDate: null,
    payee: null,
    focalLengthMm: null,
    fieldReads: [],
    typedTexts: {},
    hasAutoRead: false,
    registrationNumber: null,
    unappliedEdits: null,
    remoteImageId: null,
    remote: null,
    baseRevision: 0,
    pendingMutationIds: [],
    mayExistOnServer: false,
    retryCount: 0,
    nextAttemptAtMs: 0,
  };
}

export function isEditable(receipt: ReceiptSummary): boolean {
  return receipt.status === 'draft' || receipt.status === 'failed';
}

/** Only the device that took the photo has the original. */
export function canRecrop(receipt: ReceiptSummary): boolean {
  return isEditable(receipt) && receipt.images.original !== null;
}

/** A conflict needs a decision from the user; a plain retry would fail again. */
export function hasConflict(receipt: ReceiptSummary): boolean {
  return receipt.errorCode === 'revision_conflict' || receipt.errorCode === 'receipt_deleted';
}
