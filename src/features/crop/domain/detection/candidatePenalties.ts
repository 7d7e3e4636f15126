'worklet';

import { getDistance } from '@/common/geometry';

import { getSignedArea, interpolateCorners, type Quadrilateral } from '../corners';
import { getMean } from '../statistics';
import { getColorSimilarity } from './color';
import type { Evidence } from './evidence';
import { getCosine, getSides, getSine } from './line';
import { sampleSurface } from './surface';

const MIN_CANDIDATE_AREA_FRACTION = 0.03;
const LOG_AREA_BONUS = 0.1;
const DISTORTION_PENALTY = 2;
const OFF_CENTER_PENALTY = 0.7;
const COLOR_PENALTY = 1.3;
const COLOR_SAMPLE_POINTS = [0.1, 0.5, 0.9].flatMap((x, _, fractions) =>
  fractions.map((y) => ({ x, y })),
);

/** 0 for a rectangle. Linear in shear, and quadratic in convergence, which a tilt causes. */
function measureDistortion(corners: Quadrilateral): number {
  const [top, right, bottom, left] = getSides(corners);
  const shear =
    getCosine(top, right) -
    getCosine(right, bottom) +
    getCosine(bottom, left) -
    getCosine(left, top);
  return Math.abs(shear) / 4 + getSine(top, bottom) ** 2 + getSine(left, right) ** 2;
}

/** Penalizes outlines that are small, distorted or far from the print. */
export function getShapePenalty(corners: Quadrilateral, { size, print }: Evidence): number {
  const area = Math.abs(getSignedArea(corners));
  const areaFraction = area / (size.width * size.height);
  if (areaFraction < MIN_CANDIDATE_AREA_FRACTION) return Infinity;
  const centerOffset = getDistance(interpolateCorners(corners, 0.5, 0.5), print.center);
  return (
    DISTORTION_PENALTY * measureDistortion(corners) +
    (OFF_CENTER_PENALTY * centerOffset) / Math.sqrt(area) -
    LOG_AREA_BONUS * Math.log(areaFraction)
  );
}

/** Penalizes outlines whose corners and sides do not enclose the estimated color of the paper. */
export function getColorPenalty(corners: Quadrilateral, { surface, print }: Evidence): number {
  const similarity = getMean(COLOR_SAMPLE_POINTS, (point) => {
    const { x, y } = interpolateCorners(corners, point.x, point.y);
    return getColorSimilarity(sampleSurface(surface, x, y), print.paperColor);
  });
  return COLOR_PENALTY * (1 - similarity);
}
