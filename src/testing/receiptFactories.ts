import { FALLBACK_CORNERS } from '@/features/crop/domain/corners';
import type { DraftInput } from '@/features/receipts/data/receiptCommands';
import {
  createEmptyDraft,
  type FieldRead,
  type Receipt,
  type RemoteReceipt,
} from '@/features/receipts/domain/receipt';
import { isUnsent } from '@/features/receipts/domain/receiptStatus';

export const RECEIPT_VALUES = { amountYen: 1280, receiptDate: '2024-05-12', payee: 'あおば文具店' };

export const AMOUNT_READ: FieldRead = {
  field: 'amount',
  region: { x: 0.5, y: 0.6, w: 0.3, h: 0.05 },
  rawText: '¥1,280',
  parsedValue: '1280',
  confidence: 0.93,
  userEdited: false,
};

const FIRST_CREATED_AT_MS = Date.UTC(2024, 4, 12, 3);
let receiptCount = 0;

/** Each call gives a new id and a later `createdAt`. */
export function buildRemoteReceipt(overrides: Partial<RemoteReceipt> = {}): RemoteReceipt {
  receiptCount += 1;
  const id = overrides.id ?? `receipt-${receiptCount}`;
  const createdAt = new Date(FIRST_CREATED_AT_MS + receiptCount * 1000).toISOString();
  return {
    ...RECEIPT_VALUES,
    id,
    status: 'sent',
    revision: 1,
    mutationId: `${id}-mutation`,
    imageId: `${id}/upload`,
    corners: FALLBACK_CORNERS,
    fieldReads: [],
    createdAt,
    sentAt: createdAt,
    ...overrides,
  };
}

/** A filled receipt whose sync state fits its `status`, which is `draft` by default. */
export function buildReceipt(overrides: Partial<Receipt> = {}): Receipt {
  const record = buildRemoteReceipt(overrides.id ? { id: overrides.id } : {});
  const { id, createdAt, corners } = record;
  const { status = 'draft' } = overrides;
  const images = {
    original: `${id}-original.jpg`,
    reading: `${id}-reading.jpg`,
    upload: `${id}-upload.jpg`,
    thumbnail: `${id}-thumbnail.jpg`,
  };
  const receipt: Receipt = {
    ...createEmptyDraft({ id, createdAt, corners, images }),
    ...RECEIPT_VALUES,
    hasAutoRead: true,
    errorCode: status === 'failed' ? 'network_error' : null,
    pendingMutationIds: isUnsent(status) && status !== 'draft' ? [`${id}-pending`] : [],
    ...overrides,
  };
  if (status !== 'sent' && status !== 'imported') return receipt;
  const { amountYen, receiptDate, payee, fieldReads } = receipt;
  return {
    ...receipt,
    sentAt: record.sentAt,
    remoteImageId: record.imageId,
    remote: { ...record, status, amountYen, receiptDate, payee, fieldReads } as RemoteReceipt,
    baseRevision: record.revision,
    mayExistOnServer: true,
    ...overrides,
  };
}

/** Each image's content is `label` followed by its kind. */
export function buildDraftInput(label = ''): DraftInput {
  return {
    corners: FALLBACK_CORNERS,
    focalLengthMm: 26,
    original: Buffer.from(`${label}original`),
    reading: Buffer.from(`${label}reading`),
    upload: Buffer.from(`${label}upload`),
    thumbnail: Buffer.from(`${label}thumbnail`),
  };
}
