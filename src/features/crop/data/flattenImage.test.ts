import { Skia } from '@shopify/react-native-skia';
import sharp from 'sharp';

import {
  createPaint,
  createTestPhoto,
  drawEmptyPhoto,
  drawJpeg,
  getImageSize,
  loadSkia,
  PAPER_CORNERS,
  PHOTO_SIZE,
  readBrightness,
  writeTestFile,
} from '@/testing/images/testImages';
import { isolatedWorkletRunner } from '@/testing/workletInspection';

import { flattenImage } from './flattenImage';
import { FULL_FRAME_CORNERS, shiftCorners } from '../domain/corners';
import { DEFAULT_FOCAL_LENGTH_MM } from '../domain/perspective';

beforeAll(loadSkia);
afterEach(() => jest.restoreAllMocks());

function flattenPhoto(photo, corners) {
  return flattenImage(isolatedWorkletRunner, photo, corners, DEFAULT_FOCAL_LENGTH_MM);
}

function createPhotoWithDot({ x, y }) {
  return createTestPhoto(
    drawJpeg(PHOTO_SIZE, (canvas) => {
      canvas.drawPaint(createPaint('white'));
      canvas.drawCircle(x * PHOTO_SIZE.width, y * PHOTO_SIZE.height, 6, createPaint('black'));
    }),
  );
}

function createLongPhoto() {
  return createTestPhoto(drawEmptyPhoto('white', { width: 400, height: 2500 }));
}

function getLuminanceQuantizationTable(jpeg) {
  const markerIndex = Buffer.from(jpeg).indexOf('ffdb', 0, 'hex');
  return [...jpeg.subarray(markerIndex + 5, markerIndex + 69)];
}

test('keeps the resolution of the area inside the corners', async () => {
  const { reading } = await flattenPhoto(createTestPhoto(), PAPER_CORNERS);
  expect(getImageSize(reading)).toEqual({ width: 180, height: 360 });
});

test('maps the crossing of the diagonals to the centre, as only a perspective transform does', async () => {
  const trapezoid = [
    { x: 0.3, y: 0.2 },
    { x: 0.7, y: 0.2 },
    { x: 0.9, y: 0.8 },
    { x: 0.1, y: 0.8 },
  ];
  const { reading } = await flattenPhoto(createPhotoWithDot({ x: 0.5, y: 0.4 }), trapezoid);
  const { width, height } = getImageSize(reading);
  expect(readBrightness(reading, Math.round(width / 2), Math.round(height / 2))[0]).toBeLessThan(
    40,
  );
});

test('puts the first corner at the top left', async () => {
  const photo = createPhotoWithDot(PAPER_CORNERS[3]);
  const { reading } = await flattenPhoto(photo, shiftCorners(PAPER_CORNERS, 1));
  expect(readBrightness(reading, 1, 1)[0]).toBeLessThan(40);
});

test('adds no dark border to a full frame', async () => {
  const photo = createTestPhoto(drawEmptyPhoto('white', { width: 90, height: 120 }));
  const { reading } = await flattenPhoto(photo, FULL_FRAME_CORNERS);
  expect(Math.min(...readBrightness(reading, 0, 0, 90, 120))).toBeGreaterThan(250);
});

test('averages lines that are too fine for the output instead of aliasing them', async () => {
  const size = { width: 100, height: 4300 };
  const stripes = drawJpeg(size, (canvas) => {
    const ink = createPaint('black');
    canvas.drawPaint(createPaint('white'));
    for (let y = 0; y < size.height; y += 2) canvas.drawRect(Skia.XYWHRect(0, y, 100, 1), ink);
  });
  const { upload } = await flattenPhoto(createTestPhoto(stripes), FULL_FRAME_CORNERS);
  const column = readBrightness(upload, 20, 100, 1, 400);
  expect(Math.max(...column) - Math.min(...column)).toBeLessThan(30);
});

test('limits the upload to 2,000 px', async () => {
  const { upload } = await flattenPhoto(createLongPhoto(), FULL_FRAME_CORNERS);
  expect(getImageSize(upload)).toEqual({ width: 320, height: 2000 });
});

test('encodes the upload as a JPEG of quality 80', async () => {
  const { upload } = await flattenPhoto(createTestPhoto(), PAPER_CORNERS);
  const reference = await sharp(upload).jpeg({ quality: 80 }).toBuffer();
  expect(getLuminanceQuantizationTable(upload)).toEqual(getLuminanceQuantizationTable(reference));
});

test.each([
  { sideLengthPx: 200, quality: 90 },
  { sideLengthPx: 1100, quality: 60 },
])(
  'encodes a noisy reading image of $sideLengthPx px at quality $quality',
  async ({ sideLengthPx, quality }) => {
    const size = { width: sideLengthPx, height: sideLengthPx };
    const noise = { type: 'gaussian', mean: 128, sigma: 60 };
    const jpeg = await sharp({ create: { ...size, channels: 3, noise } })
      .jpeg({ quality: 95 })
      .toBuffer();
    const { reading } = await flattenPhoto(createTestPhoto(jpeg), FULL_FRAME_CORNERS);
    const reference = await sharp(reading).jpeg({ quality }).toBuffer();
    expect(getLuminanceQuantizationTable(reading)).toEqual(
      getLuminanceQuantizationTable(reference),
    );
  },
);

test('copies no EXIF data to the upload', async () => {
  const jpeg = await sharp(drawEmptyPhoto())
    .withExif({ IFD0: { Artist: 'member' } })
    .toBuffer();
  const { upload } = await flattenPhoto(createTestPhoto(jpeg), PAPER_CORNERS);
  expect((await sharp(upload).metadata()).exif).toBeUndefined();
});

test('disposes of every surface and image', async () => {
  const photo = createLongPhoto();
  const surfacePrototype = Object.getPrototypeOf(Skia.Surface.Make(1, 1));
  const factories = [
    jest.spyOn(Skia.Image, 'MakeImageFromEncoded'),
    jest.spyOn(Skia.Surface, 'Make'),
    jest.spyOn(surfacePrototype, 'makeImageSnapshot'),
  ];
  await flattenPhoto(photo, FULL_FRAME_CORNERS);

  const resources = factories.flatMap(({ mock }) => mock.results.map(({ value }) => value));
  expect(resources.length).toBeGreaterThan(0);
  for (const resource of resources) expect(() => resource.width()).toThrow(/deleted object/);
});

test('rejects a file that is not an image', async () => {
  const photo = { ...createTestPhoto(), uri: writeTestFile(new Uint8Array([1, 2, 3])) };
  await expect(flattenPhoto(photo, PAPER_CORNERS)).rejects.toThrow('not an image');
});
