import {
  createEmptyDraft,
  NO_IMAGES,
  type Receipt,
  type RemoteReceipt,
  type UnappliedEdits,
} from '@/features/receipts/domain/receipt';
import { getNextStatus, isUnsent } from '@/features/receipts/domain/receiptStatus';

/** Replaces the content of `local` with the server's record. The caller sets the status. */
function copyRemoteContent(local: Receipt, remote: RemoteReceipt): Receipt {
  return {
    ...local,
    amountYen: remote.amountYen,
    receiptDate: remote.receiptDate,
    payee: remote.payee,
    corners: remote.corners,
    fieldReads: remote.fieldReads,
    sentAt: remote.sentAt,
    images: local.remoteImageId === remote.imageId ? local.images : NO_IMAGES,
    remoteImageId: remote.imageId,
    typedTexts: {},
    hasAutoRead: true,
    errorCode: null,
    remote,
    baseRevision: remote.revision,
    pendingMutationIds: [],
    mayExistOnServer: true,
  };
}

function createReceiptFromRemote(remote: RemoteReceipt): Receipt {
  const { id, createdAt, corners, status } = remote;
  const emptyReceipt = createEmptyDraft({ id, createdAt, corners, images: NO_IMAGES });
  return { ...copyRemoteContent(emptyReceipt, remote), status };
}

function findUnappliedEdits(local: Receipt, remote: RemoteReceipt): UnappliedEdits | null {
  const changedEntries = (['amountYen', 'receiptDate', 'payee'] as const)
    .filter((key) => local[key] !== null && local[key] !== remote[key])
    .map((key) => [key, local[key]]);
  const isRecropped = local.images.original !== null && local.remoteImageId !== remote.imageId;
  return changedEntries.length > 0 || isRecropped
    ? { ...Object.fromEntries(changedEntries), isRecropped }
    : null;
}

/** Records `remote` beside the unsent edits of `local`, which it never overwrites. */
function keepLocalEdits(local: Receipt, remote: RemoteReceipt): Receipt {
  const isOwnMutation = local.pendingMutationIds.includes(remote.mutationId);
  const baseRevision = isOwnMutation ? remote.revision : local.baseRevision;
  // Without a local file, the server's current image is the only one that a PUT can name.
  return local.images.upload === null
    ? { ...local, remote, baseRevision, remoteImageId: remote.imageId, corners: remote.corners }
    : { ...local, remote, baseRevision };
}

/** Locks the receipt and releases the two large images, which only editing needs. */
function markReceiptImported(receipt: Receipt): Receipt {
  return {
    ...receipt,
    status: getNextStatus(receipt.status, 'import'),
    images: { ...receipt.images, original: null, reading: null },
  };
}

/** Applies a server record, whether it came from the changes feed or from the reply to a `PUT`. */
export function mergeRemoteReceipt(local: Receipt | null, remote: RemoteReceipt): Receipt {
  if (!local) return createReceiptFromRemote(remote);
  if (remote.status === 'imported') {
    const unappliedEdits = isUnsent(local.status)
      ? findUnappliedEdits(local, remote)
      : local.unappliedEdits;
    return markReceiptImported({ ...copyRemoteContent(local, remote), unappliedEdits });
  }
  if (local.status === 'imported') return local;
  const isLatestConfirmation =
    local.status !== 'draft' && remote.mutationId === local.pendingMutationIds.at(-1);
  if (local.status === 'sent' || isLatestConfirmation) {
    const status = getNextStatus(local.status, 'acknowledge');
    return { ...copyRemoteContent(local, remote), status };
  }
  return keepLocalEdits(local, remote);
}

/**
 * Applies a polled status to a sent receipt. No status means that the server has lost the record,
 * as in a restore from a backup. Its last mutation is then repeated, which any number of devices
 * can do without creating a second revision.
 */
export function mergeRemoteStatus(local: Receipt, status?: RemoteReceipt['status']): Receipt {
  if (local.status !== 'sent' || !local.remote || status === 'sent') return local;
  if (status === 'imported') return markReceiptImported(local);
  return {
    ...local,
    status: getNextStatus(local.status, 'requeue'),
    remote: null,
    baseRevision: local.remote.revision - 1,
    pendingMutationIds: [local.remote.mutationId],
    retryCount: 0,
  };
}

/** Unsent edits outlive a deletion on another device: sending them then offers "send as new". */
export function mergeRemoteDeletion(local: Receipt | null): Receipt | null {
  if (!local || !isUnsent(local.status)) return null;
  const errorCode = local.status === 'failed' ? 'receipt_deleted' : null;
  return { ...local, remote: null, errorCode };
}

/** Returns the receipt as the server has it, or `null` if no server record is known. */
export function revertLocalEdits(local: Receipt): Receipt | null {
  const status = getNextStatus(local.status, 'revert');
  return local.remote && { ...copyRemoteContent(local, local.remote), status };
}
