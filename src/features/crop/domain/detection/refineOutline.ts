'worklet';

import { getDistance, type Point } from '@/common/geometry';

import { getSignedArea, isConvexClockwise, mapCorners, type Quadrilateral } from '../corners';
import type { RgbaImage } from '../image';
import { getSum } from '../statistics';
import {
  createLine,
  fitLine,
  getCosine,
  getOffset,
  getSides,
  intersectLines,
  type Line,
  type WeightedPoint,
} from './line';
import { traceSide } from './traceSide';

/** The search radius of each pass, as a fraction of the square root of the outline's area. */
const SEARCH_RADIUS_FRACTIONS = [0.045, 0.03];
/** The part of a side next to a corner whose direction determines that corner. */
const END_FRACTION = 0.2;
const MAX_INLIER_OFFSET_PX = 2.5;
const MIN_PAIR_SEPARATION = 3;
/** As a fraction of the side's length. A boundary that deviates further outwards is another sheet. */
const MAX_OUTWARD_SHIFT = 0.07;

/** Fits a line to the heaviest collinear subset, which ignores a tear or a fingertip. */
function fitRobustLine(points: WeightedPoint[]): Line {
  let best = { weight: 0, inliers: points };
  for (let first = 0; first < points.length; first++) {
    for (let second = first + MIN_PAIR_SEPARATION; second < points.length; second++) {
      const line = createLine(points[first], points[second]);
      const inliers = points.filter(
        (point) => Math.abs(getOffset(line, point)) < MAX_INLIER_OFFSET_PX,
      );
      const weight = getSum(inliers, (point) => point.weight);
      if (weight > best.weight) best = { weight, inliers };
    }
  }
  return fitLine(best.inliers);
}

/** Returns the tangents of the paper's boundary near `start` and near `end`. */
function findEndTangents(image: RgbaImage, start: Point, end: Point, radius: number): Line[] {
  const side = createLine(start, end);
  const trace = traceSide(image, start, end, radius);
  const pointCount = Math.round(trace.length * END_FRACTION);
  const fitTangent = (corner: Point, points: WeightedPoint[]): Line => {
    const tangent = fitRobustLine(points);
    const outwardShift = getOffset(tangent, corner) / getCosine(tangent, side);
    return outwardShift > MAX_OUTWARD_SHIFT * getDistance(start, end) ? side : tangent;
  };
  return [fitTangent(start, trace.slice(0, pointCount)), fitTangent(end, trace.slice(-pointCount))];
}

/**
 * Moves each corner to where the tangents of its two traced sides meet, in source pixels.
 * Sides for which `isFrameSide` is true stay on the border of the photo.
 */
export function refineOutline(
  image: RgbaImage,
  outline: Quadrilateral,
  isFrameSide: boolean[],
): Quadrilateral {
  return SEARCH_RADIUS_FRACTIONS.reduce((corners, radiusFraction) => {
    const radius = Math.ceil(radiusFraction * Math.sqrt(getSignedArea(outline)));
    const tangents = getSides(corners).map((side, index) =>
      isFrameSide[index]
        ? [side, side]
        : findEndTangents(image, corners[index], corners[(index + 1) % 4], radius),
    );
    const refined = mapCorners(corners, (_, index) =>
      intersectLines(tangents[(index + 3) % 4][1], tangents[index][0]),
    );
    return isConvexClockwise(refined) ? refined : corners;
  }, outline);
}
