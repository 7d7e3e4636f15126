'worklet';

import { interpolateCorners, type Point, type Quadrilateral } from '../geometry';
import { getLuma, type RgbaImage } from '../image';

const SAMPLE_GRID_SIZE = 56;
const WIDE_STEP_PX = 5;
const MAX_EDGE_WIDTH_PX = 3.3;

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

/**
 * Compares the largest luma changes over one pixel with those over five. The two are equal at a
 * sharp edge, and their ratio is the width of the edge at a blurred one.
 */
function measureEdgeWidth(image: RgbaImage, points: Point[], angle: number): number {
  const stepX = Math.cos(angle);
  const stepY = Math.sin(angle);
  // Starting at one level per sample makes a featureless image count as sharp.
  let narrowSum = points.length;
  let wideSum = points.length;
  for (const { x, y } of points) {
    const luma = getLuma(image, x, y);
    const narrow = interpolateLuma(image, x + stepX, y + stepY) - luma;
    const wide = interpolateLuma(image, x + WIDE_STEP_PX * stepX, y + WIDE_STEP_PX * stepY) - luma;
    // The fourth power lets the few samples on an edge outweigh the many on blank paper.
    narrowSum += narrow * narrow * narrow * narrow;
    wideSum += wide * wide * wide * wide;
  }
  return (wideSum / narrowSum) ** 0.25;
}

/** The width in pixels, about 1–5, of the print's edges where they are most blurred. */
export function measureBlur(image: RgbaImage, outline: Quadrilateral): number {
  const pointCount = SAMPLE_GRID_SIZE ** 2;
  const points = Array.from({ length: pointCount }, (_, index) => {
    const { x, y } = interpolateCorners(
      outline,
      (index / SAMPLE_GRID_SIZE) % 1,
      index / pointCount,
    );
    return { x: Math.floor(x), y: Math.floor(y) };
  });
  return measureEdgeWidth(image, points, findSmoothestAngle(image, points));
}

export function isBlurred(image: RgbaImage, outline: Quadrilateral): boolean {
  return measureBlur(image, outline) > MAX_EDGE_WIDTH_PX;
}
