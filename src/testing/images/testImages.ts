import { TextDecoder } from 'node:util';

import {
  AlphaType,
  ColorType,
  ImageFormat,
  type SkCanvas,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';

import type { Size } from '@/common/geometry';
import type { Photo } from '@/features/crop/data/photo';
import { type Corners, toPixelCoordinates } from '@/features/crop/domain/corners';

export const PHOTO_SIZE: Size = { width: 450, height: 600 };
export const PAPER_CORNERS: Corners = [
  { x: 0.3, y: 0.2 },
  { x: 0.7, y: 0.2 },
  { x: 0.7, y: 0.8 },
  { x: 0.3, y: 0.8 },
];

const files = new Map<string, Uint8Array>();

/** Makes `bytes` readable by Skia and the image manipulator, and returns their URI. */
export function writeTestFile(bytes: Uint8Array, uri = `file:///cache/${files.size}.jpg`) {
  files.set(uri, bytes);
  return uri;
}

export function readTestFile(uri: string) {
  if (uri.startsWith('data:')) return Buffer.from(uri.split(',')[1], 'base64');
  const bytes = files.get(uri);
  if (!bytes) throw new Error(`no test file has the uri "${uri}"`);
  return bytes;
}

/** Pass it to `beforeAll` in a test file that takes, crops or decodes a photo. */
export async function loadSkia() {
  // CanvasKit needs UTF-16, which Expo's TextDecoder lacks.
  Object.assign(globalThis, { TextDecoder });
  const initializeCanvasKit = jest.requireActual('canvaskit-wasm/full');
  Object.assign(globalThis.CanvasKit, await initializeCanvasKit());
  Skia.Data.fromURI = async (uri) => Skia.Data.fromBytes(readTestFile(uri));
}

export function decodeBytes(bytes: Uint8Array) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) throw new Error(`bytes with length ${bytes.length} are not an image`);
  return image;
}

export function getImageSize(bytes: Uint8Array): Size {
  const image = decodeBytes(bytes);
  return { width: image.width(), height: image.height() };
}

/** Returns the red channel of a rectangle, which is the brightness of a grey image. */
export function readBrightness(bytes: Uint8Array, x: number, y: number, width = 1, height = 1) {
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixels = decodeBytes(bytes).readPixels(x, y, info) as Uint8Array;
  return [...pixels.filter((_, index) => index % 4 === 0)];
}

export function drawImage({ width, height }: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(width, height)!;
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

export function createPaint(color: string) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

export function drawJpeg(size: Size, draw: (canvas: SkCanvas) => void) {
  return drawImage(size, draw).encodeToBytes(ImageFormat.JPEG, 95);
}

export function drawEmptyPhoto(color = '#777777', size = PHOTO_SIZE) {
  return drawJpeg(size, (canvas) => canvas.drawPaint(createPaint(color)));
}

/** Pale paper at `PAPER_CORNERS` with rows of marks for print, on a dark mat. */
export function drawReceiptPhoto() {
  const [start, , end] = toPixelCoordinates(PAPER_CORNERS, PHOTO_SIZE);
  return drawJpeg(PHOTO_SIZE, (canvas) => {
    canvas.drawPaint(createPaint('#3a414d'));
    const paper = Skia.XYWHRect(start.x, start.y, end.x - start.x, end.y - start.y);
    canvas.drawRect(paper, createPaint('#eeeeee'));
    const ink = createPaint('#222222');
    for (let y = start.y + 30; y < end.y - 30; y += 20) {
      for (let x = start.x + 20; x < end.x - 20; x += 6) {
        canvas.drawRect(Skia.XYWHRect(x, y, 2, 9), ink);
      }
    }
  });
}

export function createTestPhoto(bytes = drawReceiptPhoto()): Photo {
  const uri = writeTestFile(bytes);
  return { uri, previewUri: uri, size: getImageSize(bytes) };
}
