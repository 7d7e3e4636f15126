import { clamp } from '@/common/geometry';
import type { ApiClient } from '@/infrastructure/api/apiClient';
import { ApiError } from '@/infrastructure/api/apiError';
import {
  deleteReceipt,
  getReceiptImage,
  getReceiptStatuses,
  listReceiptChanges,
  putReceipt,
  type ReceiptConflict,
  type ReceiptMutation,
  type ReceiptRecord,
  uploadReceiptImage,
} from '@/infrastructure/api/generated';
import { MULTIPART_OPTIONS } from '@/infrastructure/api/multipart';
import { createId } from '@/infrastructure/device/createId';

import type { Receipt, RemoteReceipt } from '../domain/receipt';

interface ChangePage {
  records: RemoteReceipt[];
  deletedIds: string[];
  nextCursor: string;
  hasMore: boolean;
}

function parseRecord(record: ReceiptRecord): RemoteReceipt {
  return {
    ...record,
    fieldReads: record.fieldReads.flatMap(({ id: _id, region, parsedValue, ...fieldRead }) =>
      region && parsedValue !== null ? { ...fieldRead, region, parsedValue } : [],
    ),
  };
}

/** The server refuses a coordinate that a rounding error has moved just outside 0–1. */
function clampCoordinates<Coordinates extends object>(coordinates: Coordinates): Coordinates {
  const entries = Object.entries(coordinates).map(([key, value]) => [key, clamp(value, 0, 1)]);
  return Object.fromEntries(entries);
}

function createMutation(receipt: Receipt): ReceiptMutation {
  const { amountYen, receiptDate, payee, remoteImageId: imageId } = receipt;
  const mutationId = receipt.pendingMutationIds.at(-1);
  if (amountYen === null || receiptDate === null || payee === null || !imageId || !mutationId) {
    throw new Error(`receipt "${receipt.id}" must be confirmed and its image uploaded`);
  }
  return {
    mutationId,
    baseRevision: receipt.baseRevision,
    imageId,
    amountYen,
    receiptDate,
    payee,
    corners: receipt.corners.map(clampCoordinates) as ReceiptMutation['corners'],
    fieldReads: receipt.fieldReads.map((fieldRead) => ({
      ...fieldRead,
      id: createId(),
      region: clampCoordinates(fieldRead.region),
    })),
    createdAt: receipt.createdAt,
  };
}

/** Resolves to the server's id of the image. */
export async function uploadRemoteImage(
  client: ApiClient,
  id: string,
  image: Blob,
  signal: AbortSignal,
): Promise<string> {
  const { data } = await uploadReceiptImage({
    ...MULTIPART_OPTIONS,
    client,
    path: { id },
    body: { image },
    signal,
    throwOnError: true,
  });
  return data.imageId;
}

/** Resolves to the server's current record, also when the server refuses the change with 409. */
export async function putRemoteReceipt(
  client: ApiClient,
  receipt: Receipt,
  signal: AbortSignal,
): Promise<RemoteReceipt> {
  try {
    const { data } = await putReceipt({
      client,
      path: { id: receipt.id },
      body: createMutation(receipt),
      signal,
      throwOnError: true,
    });
    return parseRecord(data);
  } catch (error) {
    if (error instanceof ApiError && error.status === 409) {
      return parseRecord((error.body as ReceiptConflict).receipt);
    }
    throw error;
  }
}

export async function deleteRemoteReceipt(client: ApiClient, id: string): Promise<void> {
  await deleteReceipt({ client, path: { id } });
}

export async function downloadRemoteImage(client: ApiClient, id: string): Promise<Uint8Array> {
  const { data }: { data: unknown } = await getReceiptImage({
    client,
    path: { id },
    responseType: 'arraybuffer',
  });
  return new Uint8Array(data as ArrayBuffer);
}

/** The result omits deleted and unknown ids. */
export async function fetchStatuses(
  client: ApiClient,
  ids: string[],
): Promise<Partial<Record<string, RemoteReceipt['status']>>> {
  const { data } = await getReceiptStatuses({ client, query: { ids }, throwOnError: true });
  return data.statuses;
}

export async function fetchChanges(client: ApiClient, cursor: string | null): Promise<ChangePage> {
  const { data } = await listReceiptChanges({
    client,
    query: { cursor: cursor ?? undefined },
    throwOnError: true,
  });
  const { items, ...page } = data;
  return { ...page, records: items.map(parseRecord) };
}
