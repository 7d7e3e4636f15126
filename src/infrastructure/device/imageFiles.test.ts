import { File, Paths } from 'expo-file-system';

import { deviceImageFiles } from './imageFiles';

// These tests run expo-file-system itself, on the in-memory native module that it publishes.

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

function createTemporaryFile() {
  const file = new File(Paths.cache, 'photo.jpg');
  file.write(JPEG_BYTES);
  return file;
}

async function readStoredBytes(fileName: string) {
  return new File((await deviceImageFiles.getUri(fileName))!).bytes();
}

afterEach(() => {
  jest.restoreAllMocks();
  Paths.document.list().forEach((entry) => entry.delete());
});

test('stores bytes', async () => {
  await deviceImageFiles.writeFile('a.jpg', JPEG_BYTES);

  expect(await readStoredBytes('a.jpg')).toEqual(JPEG_BYTES);
});

test('stores a copy that outlives the temporary file', async () => {
  const temporaryFile = createTemporaryFile();

  await deviceImageFiles.writeFile('a.jpg', temporaryFile.uri);
  await deviceImageFiles.deleteTemporaryFile(temporaryFile.uri);

  expect(temporaryFile.exists).toBe(false);
  expect(await readStoredBytes('a.jpg')).toEqual(JPEG_BYTES);
});

test('keeps the files under the document directory', async () => {
  await deviceImageFiles.writeFile('a.jpg', JPEG_BYTES);

  expect(await deviceImageFiles.getUri('a.jpg')).toBe(`${Paths.document.uri}receipt-images/a.jpg`);
});

test('has no URI for a missing file', async () => {
  expect(await deviceImageFiles.getUri('missing.jpg')).toBeNull();
});

test('lists no file before the first write', async () => {
  expect(await deviceImageFiles.listFileNames()).toEqual([]);
});

test('deletes only the named file', async () => {
  await deviceImageFiles.writeFile('a.jpg', JPEG_BYTES);
  await deviceImageFiles.writeFile('b.jpg', JPEG_BYTES);

  await deviceImageFiles.deleteFile('a.jpg');

  expect(await deviceImageFiles.listFileNames()).toEqual(['b.jpg']);
});

test('ignores the deletion of a missing file', async () => {
  await expect(deviceImageFiles.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

describe('after a partial write', () => {
  beforeEach(() => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File, content) {
      write.call(this, content.slice(0, 2));
    });
  });

  test('rejects with storage_full when little space is free', async () => {
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);

    const result = deviceImageFiles.writeFile('a.jpg', JPEG_BYTES);

    await expect(result).rejects.toMatchObject({ code: 'storage_full' });
  });

  test('rejects with the cause when space is free', async () => {
    const result = deviceImageFiles.writeFile('a.jpg', JPEG_BYTES);

    await expect(result).rejects.toThrow('file size must be 4 bytes, got 2');
  });
});

test("creates React Native's file part", async () => {
  expect(await deviceImageFiles.createFormPart('file:///a.jpg')).toEqual({
    uri: 'file:///a.jpg',
    name: 'receipt.jpg',
    type: 'image/jpeg',
  });
});
