import sharp from 'sharp';

import {
  drawEmptyPhoto,
  drawImage,
  loadSkia,
  PHOTO_SIZE,
  readBrightness,
  readTestFile,
  writeTestFile,
} from '@/testing/images/testImages';
import { isolatedWorkletRunner } from '@/testing/workletInspection';

import { removeTransparency } from './removeTransparency';

beforeAll(loadSkia);

test('turns transparent pixels white', async () => {
  const pngUri = writeTestFile(drawImage(PHOTO_SIZE, () => {}).encodeToBytes());
  const uri = await removeTransparency(isolatedWorkletRunner, pngUri);
  expect(readBrightness(readTestFile(uri), 0, 0)).toEqual([255]);
});

test('makes no copy of an image without an alpha channel', async () => {
  const pngUri = writeTestFile(await sharp(drawEmptyPhoto()).png().toBuffer());
  expect(await removeTransparency(isolatedWorkletRunner, pngUri)).toBe(pngUri);
});
