'worklet';

import type { RgbaImage } from '../image';
import { createPlane, type Plane } from './plane';

/** The reduced copy of the photo in whose pixels lines and candidates are measured. */
export interface WorkingImage {
  luma: Plane;
  /** Luma, red and blue in one integer, so that the larger of two values is the brighter color. */
  packedColors: Plane;
}

/** The packed fields are 10 bits wide, so that four colors can be summed without a carry. */
export const LUMA_SHIFT = 20;
export const RED_SHIFT = 10;

const WORKING_LONG_SIDE_PX = 384;
/** Channels of an RGBA pixel that is read as one little-endian integer. */
const RED_BLUE_MASK = 0xff00ff;
const GREEN_MASK = 0xff00;

/** Averages the 2×2 source pixels at the center of each working pixel. */
export function createWorkingImage({ data, width, height }: RgbaImage): WorkingImage {
  const scale = Math.max(1, Math.round(Math.max(width, height) / WORKING_LONG_SIDE_PX));
  const size = { width: Math.floor(width / scale), height: Math.floor(height / scale) };
  const luma = createPlane(size);
  const packedColors = createPlane(size);
  const inset = Math.max(0, (scale >> 1) - 1);
  const right = scale > 1 ? 1 : 0;
  const down = right * width;
  const pixels = new Int32Array(data.buffer, data.byteOffset, width * height);

  for (let y = 0, index = 0; y < size.height; y++) {
    let source = (y * scale + inset) * width + inset;
    for (const rowEnd = index + size.width; index < rowEnd; index++, source += scale) {
      const a = pixels[source];
      const b = pixels[source + right];
      const c = pixels[source + down];
      const d = pixels[source + down + right];
      const redAndBlue =
        (a & RED_BLUE_MASK) + (b & RED_BLUE_MASK) + (c & RED_BLUE_MASK) + (d & RED_BLUE_MASK);
      const red = redAndBlue & 0xffff;
      const blue = redAndBlue >> 16;
      const green =
        ((a & GREEN_MASK) + (b & GREEN_MASK) + (c & GREEN_MASK) + (d & GREEN_MASK)) >> 8;
      const brightness = (red + 2 * green + blue) >> 4;
      luma.values[index] = brightness;
      packedColors.values[index] =
        (brightness << LUMA_SHIFT) | ((red >> 2) << RED_SHIFT) | (blue >> 2);
    }
  }
  return { luma, packedColors };
}
