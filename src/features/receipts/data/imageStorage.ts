import type { Database } from '@/infrastructure/database/Database';
import { createId } from '@/infrastructure/device/createId';
import type { ImageFiles, ImageSource } from '@/infrastructure/device/imageFiles';

import type { ImageFileNames, ImageKind } from '../domain/receipt';

/** Files whose row is not committed yet. `deleteOrphanedImages` must keep them. */
const uncommittedFileNames = new Set<string>();

export function getFileNames(images: Partial<ImageFileNames>): string[] {
  return Object.values(images).filter((fileName) => fileName !== null);
}

/** Never rejects: a file that could not be deleted is left for `deleteOrphanedImages`. */
export async function deleteImageFiles(imageFiles: ImageFiles, fileNames: string[]): Promise<void> {
  await Promise.allSettled(fileNames.map((fileName) => imageFiles.deleteFile(fileName)));
}

/**
 * Writes `sources` under new file names, then calls `commitRow` with those names, so that a row
 * never names an incomplete file. If either step fails, the new files are deleted.
 */
export async function saveImages<Result>(
  imageFiles: ImageFiles,
  sources: Partial<Record<ImageKind, ImageSource>>,
  commitRow: (images: Partial<ImageFileNames>) => Promise<Result>,
): Promise<Result> {
  const prefix = createId();
  const images = Object.fromEntries(
    Object.keys(sources).map((kind) => [kind, `${prefix}-${kind}.jpg`]),
  );
  const fileNames = Object.values(images);
  fileNames.forEach((fileName) => uncommittedFileNames.add(fileName));
  try {
    for (const [kind, source] of Object.entries(sources)) {
      await imageFiles.writeFile(images[kind], source);
    }
    return await commitRow(images);
  } catch (error) {
    await deleteImageFiles(imageFiles, fileNames);
    throw error;
  } finally {
    fileNames.forEach((fileName) => uncommittedFileNames.delete(fileName));
  }
}

/** Deletes the files that no account's receipt names, such as those left by a killed process. */
export async function deleteOrphanedImages(
  database: Database,
  imageFiles: ImageFiles,
): Promise<void> {
  const fileNames = await imageFiles.listFileNames();
  const candidates = fileNames.filter((fileName) => !uncommittedFileNames.has(fileName));
  const orphans = await database.getAllRows<{ value: string }>(
    `SELECT value FROM json_each(?)
     EXCEPT SELECT image.value FROM receipts, json_each(receipts.images_json) AS image`,
    [JSON.stringify(candidates)],
  );
  await deleteImageFiles(
    imageFiles,
    orphans.map(({ value }) => value),
  );
}
