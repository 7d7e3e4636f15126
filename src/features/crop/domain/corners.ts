'worklet';

import type { Point, Size } from '@/common/geometry';

/** Four points in 0–1 image coordinates, clockwise from the top-left corner. */
export type Corners = [Point, Point, Point, Point];

/** Four points in pixel coordinates, clockwise. */
export type Quadrilateral = [Point, Point, Point, Point];

export type CornersError = 'notConvex' | 'tooSmall';

const MIN_AREA_FRACTION = 0.1;

/** Where the handles sit when detection fails: 5% inside the image edges. */
export const FALLBACK_CORNERS: Corners = [
  { x: 0.05, y: 0.05 },
  { x: 0.95, y: 0.05 },
  { x: 0.95, y: 0.95 },
  { x: 0.05, y: 0.95 },
];

export const FULL_FRAME_CORNERS: Corners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export function mapCorners(
  corners: Corners,
  transform: (point: Point, index: number) => Point,
): Corners {
  const [first, second, third, fourth] = corners;
  return [transform(first, 0), transform(second, 1), transform(third, 2), transform(fourth, 3)];
}

/** Positive when the path turns clockwise at `vertex`, with the y axis pointing down. */
export function getCrossProduct(previous: Point, vertex: Point, next: Point): number {
  return (
    (vertex.x - previous.x) * (next.y - vertex.y) - (vertex.y - previous.y) * (next.x - vertex.x)
  );
}

/** Positive for clockwise corners. */
export function getSignedArea([a, b, c, d]: Quadrilateral): number {
  return (getCrossProduct(a, b, c) + getCrossProduct(c, d, a)) / 2;
}

/** False for counter-clockwise corners too, because flattening them would mirror the image. */
export function isConvexClockwise([a, b, c, d]: Quadrilateral): boolean {
  return (
    getCrossProduct(a, b, c) > 0 &&
    getCrossProduct(b, c, d) > 0 &&
    getCrossProduct(c, d, a) > 0 &&
    getCrossProduct(d, a, b) > 0
  );
}

/** Returns the first rule that `corners` violates, or null when they can be flattened. */
export function validateCorners(corners: Corners): CornersError | null {
  if (!isConvexClockwise(corners)) return 'notConvex';
  return getSignedArea(corners) < MIN_AREA_FRACTION ? 'tooSmall' : null;
}

/**
 * Reorders the same four points so that the flattened image turns clockwise by `quarterTurns`.
 * The photo itself is not rotated.
 */
export function shiftCorners(corners: Corners, quarterTurns: number): Corners {
  let shifted = corners;
  for (let turn = 0; turn < ((quarterTurns % 4) + 4) % 4; turn++) {
    shifted = [shifted[3], shifted[0], shifted[1], shifted[2]];
  }
  return shifted;
}

/** Maps each corner into a photo that was rotated clockwise by `quarterTurns`, in the same order. */
export function rotateCorners(corners: Corners, quarterTurns: number): Corners {
  let rotated = corners;
  for (let turn = 0; turn < ((quarterTurns % 4) + 4) % 4; turn++) {
    rotated = mapCorners(rotated, ({ x, y }) => ({ x: 1 - y, y: x }));
  }
  return rotated;
}

export function toPixelCoordinates(corners: Corners, { width, height }: Size): Quadrilateral {
  return mapCorners(corners, ({ x, y }) => ({ x: x * width, y: y * height }));
}

/** Bilinear interpolation: `u` runs from left to right and `v` from top to bottom, both 0–1. */
export function interpolateCorners(corners: Quadrilateral, u: number, v: number): Point {
  const topX = corners[0].x + u * (corners[1].x - corners[0].x);
  const topY = corners[0].y + u * (corners[1].y - corners[0].y);
  const bottomX = corners[3].x + u * (corners[2].x - corners[3].x);
  const bottomY = corners[3].y + u * (corners[2].y - corners[3].y);
  return { x: topX + v * (bottomX - topX), y: topY + v * (bottomY - topY) };
}
