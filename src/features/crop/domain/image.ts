'worklet';

import type { Size } from './geometry';

/** Unpremultiplied 8-bit RGBA pixels in row-major order, with no row padding. */
export interface RgbaImage extends Size {
  data: Uint8Array;
}

/** Long side in pixels of the downsized photo that `analyzePhoto` and `detectCorners` expect. */
export const ANALYSIS_LONG_SIDE_PX = 768;
