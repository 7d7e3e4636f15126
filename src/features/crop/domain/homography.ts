'worklet';

import type { Point, Size } from '@/common/geometry';

import { type Corners, type Quadrilateral, toPixelCoordinates } from './corners';

/** A 3×3 projective matrix in row-major order, which is also Skia's layout. */
export type Homography = [number, number, number, number, number, number, number, number, number];

export function applyHomography(matrix: Homography, { x, y }: Point): Point {
  const w = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / w,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / w,
  };
}

/** Maps (0, 0), (1, 0), (1, 1) and (0, 1) to the four corners of `quadrilateral`. */
export function getUnitSquareHomography([p0, p1, p2, p3]: Quadrilateral): Homography {
  const skewX = p0.x - p1.x + p2.x - p3.x;
  const skewY = p0.y - p1.y + p2.y - p3.y;
  const determinant = (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const g = (skewX * (p3.y - p2.y) - (p3.x - p2.x) * skewY) / determinant;
  const h = ((p1.x - p2.x) * skewY - skewX * (p1.y - p2.y)) / determinant;
  // prettier-ignore
  return [
    p1.x * (1 + g) - p0.x, p3.x * (1 + h) - p0.x, p0.x,
    p1.y * (1 + g) - p0.y, p3.y * (1 + h) - p0.y, p0.y,
    g, h, 1,
  ];
}

export function invertHomography([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  const scale = 1 / (a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g));
  // prettier-ignore
  return [
    (e * i - f * h) * scale, (c * h - b * i) * scale, (b * f - c * e) * scale,
    (f * g - d * i) * scale, (a * i - c * g) * scale, (c * d - a * f) * scale,
    (d * h - e * g) * scale, (b * g - a * h) * scale, (a * e - b * d) * scale,
  ];
}

/** Maps photo pixels to output pixels, so that `corners` land on the corners of the output. */
export function getFlatteningHomography(
  corners: Corners,
  photoSize: Size,
  { width, height }: Size,
): Homography {
  const [a, b, c, d, e, f, g, h, i] = invertHomography(
    getUnitSquareHomography(toPixelCoordinates(corners, photoSize)),
  );
  return [a * width, b * width, c * width, d * height, e * height, f * height, g, h, i];
}
