'worklet';

import type { Size } from '@/common/geometry';

/** Unpremultiplied 8-bit RGBA pixels in row-major order, 4-byte aligned, with no row padding. */
export interface RgbaImage extends Size {
  data: Uint8Array;
}

/** Long side in pixels of the downsized photo that `analyzePhoto` and `detectCorners` expect. */
export const ANALYSIS_LONG_SIDE_PX = 768;

/** The index in `data` of the red value at (x, y), which is clamped to the image. */
export function getPixelIndex(image: RgbaImage, x: number, y: number): number {
  const column = x < 0 ? 0 : x < image.width ? x | 0 : image.width - 1;
  const row = y < 0 ? 0 : y < image.height ? y | 0 : image.height - 1;
  return (row * image.width + column) * 4;
}

export function getLuma(image: RgbaImage, x: number, y: number): number {
  const index = getPixelIndex(image, x, y);
  return (image.data[index] + 2 * image.data[index + 1] + image.data[index + 2]) >> 2;
}
