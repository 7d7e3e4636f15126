'worklet';

import { type Corners, type Point, validateCorners } from './geometry';
import type { RgbaImage } from './image';

const SAMPLE_STRIDE_PX = 4;

function findBrightPoints({ data, width, height }: RgbaImage): Point[] {
  const samples: (Point & { value: number })[] = [];
  for (let y = 0; y < height; y += SAMPLE_STRIDE_PX) {
    for (let x = 0; x < width; x += SAMPLE_STRIDE_PX) {
      samples.push({ x: x / width, y: y / height, value: data[(y * width + x) * 4 + 2] ?? 0 });
    }
  }
  const mean = samples.reduce((sum, { value }) => sum + value, 0) / samples.length;
  return samples.filter(({ value }) => value > mean + 30);
}

function findExtremePoint(points: Point[], directionX: number, directionY: number): Point {
  const { x, y } = points.reduce((best, point) =>
    (point.x - best.x) * directionX + (point.y - best.y) * directionY > 0 ? point : best,
  );
  return { x, y };
}

/** Returns the paper's corners, or null when no paper is found with enough certainty. */
export function detectCorners(image: RgbaImage): Corners | null {
  const points = findBrightPoints(image);
  if (points.length === 0) return null;
  const corners: Corners = [
    findExtremePoint(points, -1, -1),
    findExtremePoint(points, 1, -1),
    findExtremePoint(points, 1, 1),
    findExtremePoint(points, -1, 1),
  ];
  return validateCorners(corners) === null ? corners : null;
}
