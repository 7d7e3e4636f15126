'worklet';

import type { Point } from '@/common/geometry';

import { interpolateCorners, type Quadrilateral } from '../corners';
import { getLuma, type RgbaImage } from '../image';
import { getMean } from '../statistics';

const SAMPLE_GRID_SIZE = 56;
const WIDE_STEP_PX = 9;
const MAX_BLUR_SCORE = 1.05;

function interpolateLuma(image: RgbaImage, x: number, y: number): number {
  const weightX = x - Math.floor(x);
  const weightY = y - Math.floor(y);
  const top = getLuma(image, x, y) * (1 - weightX) + getLuma(image, x + 1, y) * weightX;
  const bottom = getLuma(image, x, y + 1) * (1 - weightX) + getLuma(image, x + 1, y + 1) * weightX;
  return top * (1 - weightY) + bottom * weightY;
}

/** The angle along which luma changes least. Camera shake smears the print along it. */
function findSmoothestAngle(image: RgbaImage, points: Point[]): number {
  let covariance = 0;
  let varianceDifference = 0;
  for (const { x, y } of points) {
    const falling = getLuma(image, x + 1, y + 1) - getLuma(image, x, y);
    const rising = getLuma(image, x + 1, y) - getLuma(image, x, y + 1);
    const gradientX = falling + rising;
    const gradientY = falling - rising;
    covariance += gradientX * gradientY;
    varianceDifference += gradientX * gradientX - gradientY * gradientY;
  }
  return (Math.atan2(2 * covariance, varianceDifference) + Math.PI) / 2;
}

/** The size of the largest luma changes over `distance` pixels in the direction of `angle`. */
function measureLumaChange(
  image: RgbaImage,
  points: Point[],
  angle: number,
  distance: number,
): number {
  const stepX = distance * Math.cos(angle);
  const stepY = distance * Math.sin(angle);
  // The fourth power lets the few samples on an edge outweigh the many on blank paper.
  const meanPower = getMean(points, ({ x, y }) => {
    const change = interpolateLuma(image, x + stepX, y + stepY) - getLuma(image, x, y);
    return change * change * change * change;
  });
  return (1 + meanPower) ** 0.25;
}

/**
 * Scores the print's edges in the direction where they are softest. Blur both widens edges and
 * fades thin strokes, whereas faded print keeps narrow edges. A blank image scores 1.
 */
function measureBlur(image: RgbaImage, outline: Quadrilateral): number {
  const pointCount = SAMPLE_GRID_SIZE ** 2;
  const points = Array.from({ length: pointCount }, (_, index) => {
    const { x, y } = interpolateCorners(
      outline,
      (index / SAMPLE_GRID_SIZE) % 1,
      index / pointCount,
    );
    return { x: Math.floor(x), y: Math.floor(y) };
  });
  const angle = findSmoothestAngle(image, points);
  const contrast = Math.sqrt(
    measureLumaChange(image, points, angle, WIDE_STEP_PX) *
      measureLumaChange(image, points, angle + Math.PI / 2, WIDE_STEP_PX),
  );
  const steepness = measureLumaChange(image, points, angle, 1);
  const edgeWidthPx = contrast / steepness;
  return edgeWidthPx / Math.sqrt(steepness);
}

export function isBlurred(image: RgbaImage, outline: Quadrilateral): boolean {
  return measureBlur(image, outline) > MAX_BLUR_SCORE;
}
