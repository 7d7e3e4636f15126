'worklet';

import type { Point, Size } from '@/common/geometry';

import { getPrefixSum, type SupportedLine } from './edgeSupport';
import { getCosine, getPosition, intersectLines, type Line } from './line';

/** A possible corner, measured along one of the two lines that meet in it. */
export interface Intersection {
  point: Point;
  position: number;
  prefixSum: number;
  /** Mean saliency just before and just after `position`. */
  supportBefore: number;
  supportAfter: number;
}

const MAX_CORNER_COSINE = 0.62;
/** How far a corner may lie outside the photo, as a fraction of its size. */
const MAX_OUTSIDE_FRACTION = 0.12;
const OVERSHOOT_GAP_PX = 3;
const OVERSHOOT_LENGTH_PX = 18;

/** Returns null when the lines cannot form a corner of the paper. */
export function findIntersection(
  supportedLine: SupportedLine,
  otherLine: Line,
  { width, height }: Size,
): Intersection | null {
  if (Math.abs(getCosine(supportedLine.line, otherLine)) > MAX_CORNER_COSINE) return null;
  const point = intersectLines(supportedLine.line, otherLine);
  const centerOffset = Math.max(Math.abs(point.x / width - 0.5), Math.abs(point.y / height - 0.5));
  if (centerOffset > 0.5 + MAX_OUTSIDE_FRACTION) return null;

  const position = getPosition(supportedLine.line, point);
  const getSupportFrom = (start: number): number =>
    (getPrefixSum(supportedLine, start + OVERSHOOT_LENGTH_PX) -
      getPrefixSum(supportedLine, start)) /
    OVERSHOOT_LENGTH_PX;
  return {
    point,
    position,
    prefixSum: getPrefixSum(supportedLine, position),
    supportBefore: getSupportFrom(position - OVERSHOOT_GAP_PX - OVERSHOOT_LENGTH_PX),
    supportAfter: getSupportFrom(position + OVERSHOOT_GAP_PX),
  };
}

/** Mean saliency, 0–1, between two intersections on one line. */
export function getSupport(first: Intersection, second: Intersection): number {
  return (second.prefixSum - first.prefixSum) / (second.position - first.position);
}

/** Mean saliency, 0–1, beyond both intersections. A side of the paper ends at its corners. */
export function getOvershoot(first: Intersection, second: Intersection): number {
  return first.position < second.position
    ? (first.supportBefore + second.supportAfter) / 2
    : (second.supportBefore + first.supportAfter) / 2;
}
