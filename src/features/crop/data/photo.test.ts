import sharp from 'sharp';

import { unreleasedObjects } from '@/testing/images/imageManipulatorMock';
import {
  drawEmptyPhoto,
  getImageSize,
  loadSkia,
  readTestFile,
  writeTestFile,
} from '@/testing/images/testImages';
import { createMemoryImageFiles } from '@/testing/memoryImageFiles';

import { deleteTemporaryPhoto, normalizePhoto } from './photo';

beforeAll(loadSkia);

function writePhoto(width, height) {
  return writeTestFile(drawEmptyPhoto('gray', { width, height }));
}

describe('normalizePhoto', () => {
  test('swaps the sides of a photo that is stored sideways', async () => {
    const sidewaysJpeg = await sharp(drawEmptyPhoto('gray', { width: 80, height: 60 }))
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const photo = await normalizePhoto(writeTestFile(sidewaysJpeg));
    expect(photo.size).toEqual({ width: 60, height: 80 });
  });

  test('converts another format to JPEG', async () => {
    const png = await sharp(drawEmptyPhoto()).png().toBuffer();
    const photo = await normalizePhoto(writeTestFile(png));
    expect(await sharp(readTestFile(photo.uri)).metadata()).toMatchObject({ format: 'jpeg' });
  });

  test('keeps the full resolution beside a smaller preview', async () => {
    const photo = await normalizePhoto(writePhoto(100, 4096));
    expect(getImageSize(readTestFile(photo.uri))).toEqual({ width: 100, height: 4096 });
    expect(getImageSize(readTestFile(photo.previewUri))).toEqual({ width: 50, height: 2048 });
  });

  test('writes no preview for a small photo', async () => {
    const photo = await normalizePhoto(writePhoto(100, 2048));
    expect(photo.previewUri).toBe(photo.uri);
  });

  test('trims a portrait photo to what the preview showed', async () => {
    const photo = await normalizePhoto(writePhoto(300, 400), 0.5);
    expect(photo.size).toEqual({ width: 200, height: 400 });
  });

  test('does not trim a photo from a phone that was held sideways', async () => {
    const photo = await normalizePhoto(writePhoto(400, 300), 0.5);
    expect(photo.size).toEqual({ width: 400, height: 300 });
  });

  test('releases every native image', async () => {
    await normalizePhoto(writePhoto(100, 4096));
    expect(unreleasedObjects.size).toBe(0);
  });
});

describe('deleteTemporaryPhoto', () => {
  test('deletes the photo and its preview', async () => {
    const imageFiles = createMemoryImageFiles();
    const photo = await normalizePhoto(writePhoto(100, 4096));
    await deleteTemporaryPhoto(imageFiles, photo);
    expect(imageFiles.deletedTemporaryUris).toEqual([photo.uri, photo.previewUri]);
  });
});
