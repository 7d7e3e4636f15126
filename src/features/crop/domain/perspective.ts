'worklet';

import type { Size } from '@/common/geometry';

import { mapCorners, type Quadrilateral } from './corners';
import { getUnitSquareHomography } from './homography';

/** The parallelogram in space that a camera sees as a given outline. */
export interface PaperShape {
  /** Width divided by height. */
  aspectRatio: number;
  /** Cosine of the angle between the two axes: 0 for a rectangle. */
  axisCosine: number;
  /** Sine of the angle between the paper and the image plane, for a rectangle. */
  tiltSine: number;
}

/** The main camera of most phones, as a 35 mm equivalent. Multiply it by the zoom factor. */
export const DEFAULT_FOCAL_LENGTH_MM = 26;

const FULL_FRAME_DIAGONAL_MM = 43.27;

/** Back-projects the sides of `outline`, which is in pixels, through a pinhole camera. */
export function recoverPaperShape(
  outline: Quadrilateral,
  { width, height }: Size,
  focalLengthMm: number,
): PaperShape {
  const focalLengthPx = (focalLengthMm / FULL_FRAME_DIAGONAL_MM) * Math.hypot(width, height);
  const centered = mapCorners(outline, ({ x, y }) => ({ x: x - width / 2, y: y - height / 2 }));
  const [acrossX, downX, , acrossY, downY, , acrossW, downW] = getUnitSquareHomography(centered);
  const acrossZ = acrossW * focalLengthPx;
  const downZ = downW * focalLengthPx;
  const paperWidth = Math.hypot(acrossX, acrossY, acrossZ);
  const paperHeight = Math.hypot(downX, downY, downZ);
  return {
    aspectRatio: paperWidth / paperHeight,
    axisCosine: (acrossX * downX + acrossY * downY + acrossZ * downZ) / (paperWidth * paperHeight),
    tiltSine: Math.hypot(acrossZ / paperWidth, downZ / paperHeight),
  };
}
