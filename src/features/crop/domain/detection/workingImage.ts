'worklet';

import type { RgbaImage } from '../image';
import { createPlane, type Plane } from './plane';

/** The reduced copy of the photo in whose pixels lines and candidates are measured. */
export interface WorkingImage {
  /** Source pixels per working pixel. */
  scale: number;
  luma: Plane;
  /** Luma, red and blue in one integer, so that the larger of two values is the brighter color. */
  packedColors: Plane;
}

/** The packed fields are 10 bits wide, so that four colors can be summed without a carry. */
export const LUMA_SHIFT = 20;
export const RED_SHIFT = 10;

const WORKING_LONG_SIDE_PX = 384;

/** Averages the 2×2 source pixels at the center of each working pixel. */
export function createWorkingImage({ data, width, height }: RgbaImage): WorkingImage {
  const scale = Math.max(1, Math.round(Math.max(width, height) / WORKING_LONG_SIDE_PX));
  const size = { width: Math.floor(width / scale), height: Math.floor(height / scale) };
  const luma = createPlane(size);
  const packedColors = createPlane(size);
  const inset = Math.max(0, (scale >> 1) - 1);
  const right = scale > 1 ? 4 : 0;
  const down = right * width;

  for (let y = 0, index = 0; y < size.height; y++) {
    let top = ((y * scale + inset) * width + inset) * 4;
    for (let x = 0; x < size.width; x++, index++, top += scale * 4) {
      const topRight = top + right;
      const bottom = top + down;
      const bottomRight = bottom + right;
      const red = data[top] + data[topRight] + data[bottom] + data[bottomRight];
      const green = data[top + 1] + data[topRight + 1] + data[bottom + 1] + data[bottomRight + 1];
      const blue = data[top + 2] + data[topRight + 2] + data[bottom + 2] + data[bottomRight + 2];
      const brightness = (red + 2 * green + blue) >> 4;
      luma.values[index] = brightness;
      packedColors.values[index] =
        (brightness << LUMA_SHIFT) | ((red >> 2) << RED_SHIFT) | (blue >> 2);
    }
  }
  return { scale, luma, packedColors };
}
