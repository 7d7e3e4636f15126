import { AppError } from '@/common/appError';
import type { ImageFiles, ImageSource } from '@/infrastructure/device/imageFiles';

const DIRECTORY_URI = 'file:///receipt-images/';

export interface MemoryImageFiles extends ImageFiles {
  /** Each file's source as it was passed: bytes or a URI. */
  files: Map<string, ImageSource>;
  /** Set it to make every write fail with `storage_full`. */
  isFull: boolean;
  deletedTemporaryUris: string[];
}

export function createMemoryImageFiles(): MemoryImageFiles {
  const files = new Map<string, ImageSource>();
  const imageFiles: MemoryImageFiles = {
    files,
    isFull: false,
    deletedTemporaryUris: [],
    async writeFile(fileName, source) {
      if (imageFiles.isFull) throw new AppError('storage_full', `no disk space for "${fileName}"`);
      files.set(fileName, source);
    },
    getUri: async (fileName) => (files.has(fileName) ? DIRECTORY_URI + fileName : null),
    deleteFile: async (fileName) => void files.delete(fileName),
    deleteTemporaryFile: async (uri) => void imageFiles.deletedTemporaryUris.push(uri),
    listFileNames: async () => [...files.keys()],
    isStorageLow: () => imageFiles.isFull,
    // The part is the content as text, or the URI of a temporary file, so a test can compare it.
    async createFormPart(uri) {
      const source = files.get(uri.replace(DIRECTORY_URI, '')) ?? uri;
      return Buffer.from(source).toString() as unknown as Blob;
    },
  };
  return imageFiles;
}
