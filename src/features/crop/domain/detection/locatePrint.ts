'worklet';

import type { Point } from '../geometry';
import { getSum } from '../statistics';
import type { SurfaceColor } from './color';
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
const CENTER_BIAS = 8;

function getWeightedMedian(points: InkPoint[], getValue: (point: InkPoint) => number): number {
  const sorted = [...points].sort((first, second) => getValue(first) - getValue(second));
  let remainingWeight = getSum(points, ({ weight }) => weight) / 2;
  let index = 0;
  while (remainingWeight > sorted[index].weight) remainingWeight -= sorted[index++].weight;
  return getValue(sorted[index]);
}

/** Grain and seams count as ink too, so ink on bright surfaces near the center weighs most. */
export function locatePrint(surface: Surface): PrintEstimate {
  const width = surface.width * SURFACE_SCALE;
  const height = surface.height * SURFACE_SCALE;
  const createInkPoint = (x: number, y: number, sample: SurfaceSample): InkPoint => {
    const squaredOffset = (x / width - 0.5) ** 2 + (y / height - 0.5) ** 2;
    const weight = sample.ink * sample.luma ** 3 * Math.exp(-CENTER_BIAS * squaredOffset);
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
      x: getWeightedMedian(inkPoints, ({ x }) => x),
      y: getWeightedMedian(inkPoints, ({ y }) => y),
    },
    paperColor: {
      luma: getWeightedMedian(inkPoints, ({ sample }) => sample.luma),
      warmth: getWeightedMedian(inkPoints, ({ sample }) => sample.warmth),
      tint: getWeightedMedian(inkPoints, ({ sample }) => sample.tint),
    },
  };
}
