// Gives the camera, the image manipulator, Skia and uploads the same files as expo-file-system.
import { Skia } from '@shopify/react-native-skia';
import { File, Paths } from 'expo-file-system';

import { loadSkia } from '@/testing/images/testImages';

jest.mock('@/testing/images/testImages', () => ({
  ...jest.requireActual('@/testing/images/testImages'),
  readTestFile: mockReadFile,
  writeTestFile: mockWriteCacheFile,
}));

let cacheFileCount = 0;

function mockReadFile(uri: string) {
  return new File(uri).bytesSync();
}

function mockWriteCacheFile(bytes: Uint8Array) {
  const file = new File(Paths.cache, `${++cacheFileCount}.jpg`);
  file.write(bytes);
  return file.uri;
}

/** Like React Native's networking module, reads a `{uri, name, type}` part from its file. */
globalThis.FormData = class extends FormData {
  append(fieldName, part) {
    if (typeof part === 'string') {
      super.append(fieldName, part);
    } else {
      super.append(fieldName, new Blob([mockReadFile(part.uri)], { type: part.type }), part.name);
    }
  }
};

beforeAll(async () => {
  await loadSkia();
  Skia.Data.fromURI = async (uri) => Skia.Data.fromBytes(mockReadFile(uri));
});

beforeEach(() => {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});
