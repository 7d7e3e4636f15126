import type { Point } from '@/common/geometry';

import { type Corners, getCrossProduct } from '../corners';

function getPolygonArea(polygon: Point[]): number {
  const doubledArea = polygon.reduce((sum, point, index) => {
    const next = polygon[(index + 1) % polygon.length];
    return sum + point.x * next.y - point.y * next.x;
  }, 0);
  return Math.abs(doubledArea) / 2;
}

/** Keeps the part of `polygon` on the right of the line from `start` to `end`. */
function clipPolygon(polygon: Point[], start: Point, end: Point): Point[] {
  return polygon.flatMap((point, index) => {
    const next = polygon[(index + 1) % polygon.length];
    const offset = getCrossProduct(start, end, point);
    const nextOffset = getCrossProduct(start, end, next);
    const points = offset >= 0 ? [point] : [];
    if (offset * nextOffset >= 0) return points;
    const fraction = offset / (offset - nextOffset);
    return [
      ...points,
      { x: point.x + fraction * (next.x - point.x), y: point.y + fraction * (next.y - point.y) },
    ];
  });
}

/** Intersection over union. `detected` is clockwise, or null for a miss, which scores 0. */
export function computeIou(detected: Corners | null, expected: Corners): number {
  if (!detected) return 0;
  const intersection = detected.reduce<Point[]>(
    (polygon, corner, index) => clipPolygon(polygon, corner, detected[(index + 1) % 4]),
    expected,
  );
  const intersectionArea = getPolygonArea(intersection);
  return (
    intersectionArea / (getPolygonArea(detected) + getPolygonArea(expected) - intersectionArea)
  );
}
