import { unreleasedObjects } from '@/testing/images/imageManipulatorMock';
import {
  drawEmptyPhoto,
  getImageSize,
  loadSkia,
  readTestFile,
  writeTestFile,
} from '@/testing/images/testImages';

import { createThumbnail } from './createThumbnail';

beforeAll(loadSkia);

test.each([
  [
    { width: 400, height: 800 },
    { width: 192, height: 384 },
  ],
  [
    { width: 800, height: 400 },
    { width: 384, height: 192 },
  ],
])('scales %j to %j', async (size, expected) => {
  const uri = await createThumbnail(writeTestFile(drawEmptyPhoto('white', size)));

  expect(getImageSize(readTestFile(uri))).toEqual(expected);
});

test('releases the decoded images', async () => {
  await createThumbnail(writeTestFile(drawEmptyPhoto()));

  expect(unreleasedObjects.size).toBe(0);
});
