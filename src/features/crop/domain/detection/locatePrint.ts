'worklet';

import { clamp, type Point } from '@/common/geometry';

import { LUMA_OFFSET, type SurfaceColor } from './color';
import { sampleSurface, type Surface, SURFACE_SCALE, type SurfaceSample } from './surface';

interface InkPoint extends Point {
  sample: SurfaceSample;
  weight: number;
}

/** A first estimate of the receipt, made from its ink before any outline is known. */
export interface PrintEstimate {
  inkPoints: InkPoint[];
  center: Point;
  paperColor: SurfaceColor;
}

const GRID_STEP_PX = 7;
const MIN_INK_DENSITY = 0.2;
const BIN_COUNT = 512;
const CENTER_BIAS = 8;

/** Approximates the weighted median with a histogram, for values between `min` and `max`. */
function getWeightedMedian(
  points: InkPoint[],
  getValue: (point: InkPoint) => number,
  min: number,
  max: number,
): number {
  const binWidth = (max - min) / BIN_COUNT;
  const histogram = new Float64Array(BIN_COUNT);
  let remainingWeight = 0;
  for (const point of points) {
    histogram[clamp(((getValue(point) - min) / binWidth) | 0, 0, BIN_COUNT - 1)] += point.weight;
    remainingWeight += point.weight / 2;
  }
  let bin = 0;
  while (remainingWeight > histogram[bin]) remainingWeight -= histogram[bin++];
  return min + (bin + 0.5) * binWidth;
}

/** Grain and seams count as ink too, so ink on bright surfaces near the center weighs most. */
export function locatePrint(surface: Surface): PrintEstimate {
  const width = surface.width * SURFACE_SCALE;
  const height = surface.height * SURFACE_SCALE;
  const createInkPoint = (x: number, y: number, sample: SurfaceSample): InkPoint => {
    const squaredOffset = (x / width - 0.5) ** 2 + (y / height - 0.5) ** 2;
    const weight =
      Math.max(sample.ink, MIN_INK_DENSITY) *
      sample.luma ** 3 *
      Math.exp(-CENTER_BIAS * squaredOffset);
    return { x, y, sample, weight };
  };

  // The center of the photo is the estimate when there is no ink at all.
  const inkPoints = [
    createInkPoint(width / 2, height / 2, sampleSurface(surface, width / 2, height / 2)),
  ];
  for (let y = GRID_STEP_PX / 2; y < height; y += GRID_STEP_PX) {
    for (let x = GRID_STEP_PX / 2; x < width; x += GRID_STEP_PX) {
      const sample = sampleSurface(surface, x, y);
      if (sample.ink > MIN_INK_DENSITY) inkPoints.push(createInkPoint(x, y, sample));
    }
  }
  return {
    inkPoints,
    center: {
      x: getWeightedMedian(inkPoints, ({ x }) => x, 0, width),
      y: getWeightedMedian(inkPoints, ({ y }) => y, 0, height),
    },
    paperColor: {
      luma: getWeightedMedian(
        inkPoints,
        ({ sample }) => sample.luma,
        LUMA_OFFSET,
        LUMA_OFFSET + 255,
      ),
      warmth: getWeightedMedian(inkPoints, ({ sample }) => sample.warmth, -1, 1),
      tint: getWeightedMedian(inkPoints, ({ sample }) => sample.tint, -1, 1),
    },
  };
}
