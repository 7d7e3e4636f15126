import { Directory, File, Paths } from 'expo-file-system';

import { AppError } from '@/common/appError';

/** JPEG bytes, or the URI of a temporary JPEG, which is copied and left in place. */
export type ImageSource = Uint8Array | string;

/** JPEG files, addressed by name because iOS moves the app's container on update. */
export interface ImageFiles {
  /** Rejects with the error code `storage_full` when the device has no room for the file. */
  writeFile(fileName: string, source: ImageSource): Promise<void>;
  /** Resolves to `null` if the file does not exist. */
  getUri(fileName: string): Promise<string | null>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Deletes a cache file of the camera, the picker or the manipulator. Never rejects. */
  deleteTemporaryFile(uri: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  isStorageLow(): boolean;
  /** Returns the `FormData` value that uploads the JPEG at `uri`, stored or temporary. */
  createFormPart(uri: string): Promise<Blob>;
}

const DIRECTORY_NAME = 'receipt-images';
const LOW_DISK_SPACE_BYTES = 50 * 1024 * 1024;

function getDirectory(): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

function writeBytes(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  // On a nearly full disk, Android stores part of the bytes and reports no error.
  if (file.size !== bytes.length) {
    throw new Error(`file size must be ${bytes.length} bytes, got ${file.size}`);
  }
}

function isStorageLow(): boolean {
  return Paths.availableDiskSpace < LOW_DISK_SPACE_BYTES;
}

export const deviceImageFiles: ImageFiles = {
  async writeFile(fileName, source) {
    try {
      getDirectory().create({ idempotent: true });
      if (typeof source === 'string') {
        await new File(source).copy(getFile(fileName));
      } else {
        writeBytes(getFile(fileName), source);
      }
    } catch (error) {
      // iOS localises the message of the native error, so the free space identifies the cause.
      if (isStorageLow()) {
        throw new AppError('storage_full', `no disk space for "${fileName}"`, { cause: error });
      }
      throw error;
    }
  },
  async getUri(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },
  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) {
      file.delete();
    }
  },
  async deleteTemporaryFile(uri) {
    try {
      new File(uri).delete();
    } catch {
      // The system purges the cache directory by itself.
    }
  },
  isStorageLow,
  async listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async createFormPart(uri) {
    // React Native's FormData takes this descriptor in place of a Blob and reads the file natively.
    return { uri, name: 'receipt.jpg', type: 'image/jpeg' } as unknown as Blob;
  },
};
