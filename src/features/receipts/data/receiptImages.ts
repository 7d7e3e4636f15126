import { AppError } from '@/common/appError';
import type { SyncContext } from '@/features/sync/data/syncContext';
import type { ImageFiles, ImageSource } from '@/infrastructure/device/imageFiles';

import { createThumbnail } from './createThumbnail';
import { saveImages } from './imageStorage';
import { downloadRemoteImage } from './receiptApi';
import type { ImageFileNames, ImageKind, Receipt } from '../domain/receipt';

/** Resolves to `null` if this device has no such file. `reading` falls back to `upload`. */
export async function findLocalImageUri(
  imageFiles: ImageFiles,
  images: ImageFileNames,
  kind: ImageKind,
): Promise<string | null> {
  const fileName = images[kind];
  const uri = fileName === null ? null : await imageFiles.getUri(fileName);
  return uri ?? (kind === 'reading' ? findLocalImageUri(imageFiles, images, 'upload') : null);
}

/** Adds a file to `receipt` unless its image has been replaced meanwhile. Resolves to its URI. */
function attachImage(
  { store, imageFiles }: SyncContext,
  receipt: Receipt,
  kind: ImageKind,
  source: ImageSource,
): Promise<string | null> {
  return saveImages(imageFiles, { [kind]: source }, async (images) => {
    const updatedReceipt = await store.updateReceipt(receipt.id, (current) =>
      current.remoteImageId === receipt.remoteImageId
        ? { ...current, images: { ...current.images, ...images } }
        : current,
    );
    if (!updatedReceipt || updatedReceipt.images[kind] !== images[kind]) {
      throw new AppError('cancelled', `the image of receipt "${receipt.id}" has been replaced`);
    }
    return findLocalImageUri(imageFiles, updatedReceipt.images, kind);
  });
}

async function restoreUploadImage(context: SyncContext, receipt: Receipt): Promise<string | null> {
  const uri = await findLocalImageUri(context.imageFiles, receipt.images, 'upload');
  const isOnServer = receipt.remote?.imageId === receipt.remoteImageId;
  if (uri !== null || !isOnServer) return uri;
  const bytes = await downloadRemoteImage(context.api, receipt.id);
  return attachImage(context, receipt, 'upload', bytes);
}

async function restoreThumbnail(context: SyncContext, receipt: Receipt): Promise<string | null> {
  const uri = await findLocalImageUri(context.imageFiles, receipt.images, 'thumbnail');
  if (uri !== null) return uri;
  const uploadUri = await restoreUploadImage(context, receipt);
  if (uploadUri === null) return null;
  const temporaryUri = await createThumbnail(uploadUri);
  return attachImage(context, receipt, 'thumbnail', temporaryUri).finally(() =>
    context.imageFiles.deleteTemporaryFile(temporaryUri),
  );
}

/**
 * Downloads or derives an image that this device lacks, one image at a time, and resolves to its
 * URI, or to `null` if there is no source for it. An aborted `signal` skips a call that still
 * waits, such as that of a row that has scrolled out of view.
 */
export function restoreImage(
  context: SyncContext,
  id: string,
  kind: ImageKind,
  signal?: AbortSignal,
): Promise<string | null> {
  return context.downloadMutex.runExclusive(async () => {
    const receipt = await context.queries.findReceipt(id);
    if (!receipt || kind === 'original' || signal?.aborted) return null;
    return kind === 'thumbnail'
      ? restoreThumbnail(context, receipt)
      : restoreUploadImage(context, receipt);
  });
}
