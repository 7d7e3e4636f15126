'worklet';

import { clamp } from '@/common/geometry';

import { type Corners, FULL_FRAME_CORNERS, mapCorners } from '../corners';

/** Distances from the border as fractions of the photo's size; negative is outside it. */
const MIN_CORNER_MARGIN = -0.015;
const MIN_SIDE_MARGIN = 0.005;
const MIN_CLAMPED_CORNER_MARGIN = -0.03;

function getFrameMargin(x: number, y: number): number {
  return Math.min(x, y, 1 - x, 1 - y);
}

export function isOutsideFrame(corners: Corners): boolean {
  return corners.some(({ x, y }, index) => {
    const next = corners[(index + 1) % 4];
    const sideMargin = getFrameMargin((x + next.x) / 2, (y + next.y) / 2);
    return getFrameMargin(x, y) < MIN_CORNER_MARGIN || sideMargin < MIN_SIDE_MARGIN;
  });
}

/**
 * Brings all corners into 0–1. Clamping a corner that is far outside would pull two sides across
 * the print, so such an outline is replaced by its bounding box.
 */
export function fitToFrame(corners: Corners): Corners {
  const clamped = mapCorners(corners, ({ x, y }) => ({ x: clamp(x, 0, 1), y: clamp(y, 0, 1) }));
  if (corners.every(({ x, y }) => getFrameMargin(x, y) >= MIN_CLAMPED_CORNER_MARGIN)) {
    return clamped;
  }
  const xValues = clamped.map(({ x }) => x);
  const yValues = clamped.map(({ y }) => y);
  return mapCorners(FULL_FRAME_CORNERS, ({ x, y }) => ({
    x: x === 0 ? Math.min(...xValues) : Math.max(...xValues),
    y: y === 0 ? Math.min(...yValues) : Math.max(...yValues),
  }));
}
