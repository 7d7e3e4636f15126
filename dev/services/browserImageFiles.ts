/// <reference lib="dom.asynciterable" />
import { AppError } from '@/common/appError';
import type { ImageFiles, ImageSource } from '@/infrastructure/device/imageFiles';

const DIRECTORY_NAME = 'receipt-images';

/** Set this `localStorage` key to any value to see the storage-full states. */
const STORAGE_FULL_KEY = 'reshipa.storageFull';

const objectUrls = new Map<string, string>();

async function getDirectory(): Promise<FileSystemDirectoryHandle> {
  const rootDirectory = await navigator.storage.getDirectory();
  return rootDirectory.getDirectoryHandle(DIRECTORY_NAME, { create: true });
}

async function findFile(fileName: string): Promise<File | null> {
  const directory = await getDirectory();
  return directory
    .getFileHandle(fileName)
    .then((handle) => handle.getFile())
    .catch(() => null);
}

async function readBlob(source: ImageSource): Promise<Blob> {
  return typeof source === 'string' ? (await fetch(source)).blob() : new Blob([source.slice()]);
}

function isStorageLow(): boolean {
  return localStorage.getItem(STORAGE_FULL_KEY) !== null;
}

/** Keeps the images in the origin private file system, where they survive a page reload. */
export const browserImageFiles: ImageFiles = {
  async writeFile(fileName, source) {
    if (isStorageLow()) {
      throw new AppError('storage_full', `${STORAGE_FULL_KEY} is set in localStorage`);
    }
    const directory = await getDirectory();
    const handle = await directory.getFileHandle(fileName, { create: true });
    const stream = await handle.createWritable();
    await stream.write(await readBlob(source));
    await stream.close();
  },
  async getUri(fileName) {
    const file = await findFile(fileName);
    if (!file) return null;
    // The URL names a copy in memory, so an <img> that outlives the file logs no error.
    const objectUrl =
      objectUrls.get(fileName) ??
      URL.createObjectURL(new Blob([await file.arrayBuffer()], { type: 'image/jpeg' }));
    objectUrls.set(fileName, objectUrl);
    return objectUrl;
  },
  async deleteFile(fileName) {
    if (await findFile(fileName)) {
      await (await getDirectory()).removeEntry(fileName);
    }
  },
  async deleteTemporaryFile(uri) {
    URL.revokeObjectURL(uri);
  },
  async listFileNames() {
    return Array.fromAsync((await getDirectory()).keys());
  },
  isStorageLow,
  createFormPart: readBlob,
};
