'worklet';

import type { Size } from '@/common/geometry';

/** One channel of an image, in row-major order. */
export interface Plane extends Size {
  values: Int32Array;
}

export const BLUR_GAIN = 16;

export function createPlane({ width, height }: Size): Plane {
  return { values: new Int32Array(width * height), width, height };
}

// Each 3×3 filter below reduces one column of three pixels per step and keeps the last two
// results, which is three reads per pixel instead of nine. Border pixels are repeated.

/** 3×3 binomial blur. The result is not normalized: it is `BLUR_GAIN` times brighter. */
export function blurPlane({ values, width, height }: Plane): Plane {
  const output = new Int32Array(values.length);
  for (let y = 0; y < height; y++) {
    const up = y > 0 ? -width : 0;
    const down = y < height - 1 ? width : 0;
    const lastIndex = (y + 1) * width - 1;
    let index = y * width;
    let center = values[index + up] + 2 * values[index] + values[index + down];
    let left = center;
    while (index++ < lastIndex) {
      const right = values[index + up] + 2 * values[index] + values[index + down];
      output[index - 1] = left + 2 * center + right;
      left = center;
      center = right;
    }
    output[lastIndex] = left + 3 * center;
  }
  return { values: output, width, height };
}

/** 3×3 maximum filter when `mask` is 0, and minimum filter when it is -1 (which inverts bits). */
function filterExtremum({ values, width, height }: Plane, mask: 0 | -1): Plane {
  const { max } = Math;
  const output = new Int32Array(values.length);
  for (let y = 0; y < height; y++) {
    const up = y > 0 ? -width : 0;
    const down = y < height - 1 ? width : 0;
    const lastIndex = (y + 1) * width - 1;
    let index = y * width;
    let center = max(values[index + up] ^ mask, values[index] ^ mask, values[index + down] ^ mask);
    let left = center;
    while (index++ < lastIndex) {
      const right = max(
        values[index + up] ^ mask,
        values[index] ^ mask,
        values[index + down] ^ mask,
      );
      output[index - 1] = max(left, center, right) ^ mask;
      left = center;
      center = right;
    }
    output[lastIndex] = max(left, center) ^ mask;
  }
  return { values: output, width, height };
}

export function dilatePlane(plane: Plane): Plane {
  return filterExtremum(plane, 0);
}

export function erodePlane(plane: Plane): Plane {
  return filterExtremum(plane, -1);
}
