'worklet';

import type { Point } from '@/common/geometry';

import type { Quadrilateral } from '../corners';

/** An infinite line through (x, y) with a unit direction. */
export interface Line extends Point {
  directionX: number;
  directionY: number;
}

export interface WeightedPoint extends Point {
  weight: number;
}

export function createLine(from: Point, to: Point): Line {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  return { x: from.x, y: from.y, directionX: deltaX / length, directionY: deltaY / length };
}

/** Weighted total least squares. */
export function fitLine(points: WeightedPoint[]): Line {
  let totalWeight = 0;
  let x = 0;
  let y = 0;
  for (const point of points) {
    totalWeight += point.weight;
    x += point.weight * point.x;
    y += point.weight * point.y;
  }
  x /= totalWeight;
  y /= totalWeight;

  let covariance = 0;
  let varianceDifference = 0;
  for (const point of points) {
    const deltaX = point.x - x;
    const deltaY = point.y - y;
    covariance += point.weight * deltaX * deltaY;
    varianceDifference += point.weight * (deltaX * deltaX - deltaY * deltaY);
  }
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  return { x, y, directionX: Math.cos(angle), directionY: Math.sin(angle) };
}

/** Signed distance along `line` from its origin to the projection of `point`. */
export function getPosition(line: Line, point: Point): number {
  return (point.x - line.x) * line.directionX + (point.y - line.y) * line.directionY;
}

/** Signed distance from `line`: positive on its right, which is inside a clockwise outline. */
export function getOffset(line: Line, point: Point): number {
  return (point.y - line.y) * line.directionX - (point.x - line.x) * line.directionY;
}

/** The inverse of `getPosition` and `getOffset`. */
export function getPoint(line: Line, position: number, offset: number): Point {
  return {
    x: line.x + position * line.directionX - offset * line.directionY,
    y: line.y + position * line.directionY + offset * line.directionX,
  };
}

export function getCosine(first: Line, second: Line): number {
  return first.directionX * second.directionX + first.directionY * second.directionY;
}

export function getSine(first: Line, second: Line): number {
  return first.directionX * second.directionY - first.directionY * second.directionX;
}

/** The coordinates are not finite when the lines are parallel. */
export function intersectLines(first: Line, second: Line): Point {
  return getPoint(first, getOffset(second, first) / getSine(first, second), 0);
}

/** Side n runs from corner n to the next corner. */
export function getSides(corners: Quadrilateral): Line[] {
  return corners.map((corner, index) => createLine(corner, corners[(index + 1) % 4]));
}
