'worklet';

import { getDistance } from '@/common/geometry';

import { interpolateCorners, type Quadrilateral } from '../corners';
import { applyHomography, getUnitSquareHomography, invertHomography } from '../homography';
import { getMean, getQuantile, saturateValue } from '../statistics';
import { getColorSimilarity, getShadowSimilarity, type SurfaceColor } from './color';
import type { PrintEstimate } from './locatePrint';
import type { Segment } from './segments';
import { sampleSurface, type Surface, type SurfaceSample } from './surface';

interface Material {
  color: SurfaceColor;
  /** 0–1: how much of the interior has that color. */
  uniformity: number;
  /** The same, with areas in shadow counted as that color. */
  hueUniformity: number;
  inkDensity: number;
  /** The ink density of the cleanest areas. Print leaves gaps; carpet or granite does not. */
  speckle: number;
}

interface InkDistribution {
  /** The fraction of all ink on paper-colored surface that the outline leaves out. */
  excludedFraction: number;
  /** 0–1: the quarter of the outline beside each side holds no print. */
  blankness: number;
}

/** Consecutive Fibonacci numbers give a lattice in which no two points share a row or column. */
const LATTICE_POINT_COUNT = 55;
const LATTICE_STRIDE = 34;
const LATTICE_INSET = 0.04;
const PAPER_LUMA_QUANTILE = 0.65;
const SPECKLE_QUANTILE = 0.1;
const BORDER_ZONE_FRACTION = 0.25;
const HALF_BLANK_INK_FRACTION = 0.02;
const HALF_ALIGNED_SLOPE = 0.07;
/** Pseudo-observations that keep the alignment neutral when few segments are inside. */
const PRIOR_SEGMENT_COUNT = 3;

export function measureMaterial(surface: Surface, corners: Quadrilateral): Material {
  const step = (1 - 2 * LATTICE_INSET) / (LATTICE_POINT_COUNT - 1);
  const samples: SurfaceSample[] = [];
  for (let row = 0; row < LATTICE_POINT_COUNT; row++) {
    const column = (row * LATTICE_STRIDE) % LATTICE_POINT_COUNT;
    const point = interpolateCorners(
      corners,
      LATTICE_INSET + column * step,
      LATTICE_INSET + row * step,
    );
    samples.push(sampleSurface(surface, point.x, point.y));
  }
  const lumas = samples.map(({ luma }) => luma);
  const warmths = samples.map(({ warmth }) => warmth);
  const tints = samples.map(({ tint }) => tint);
  const inks = samples.map(({ ink }) => ink);
  const color = {
    luma: getQuantile(lumas, PAPER_LUMA_QUANTILE),
    warmth: getQuantile(warmths, 0.5),
    tint: getQuantile(tints, 0.5),
  };
  return {
    color,
    uniformity: getMean(samples, (sample) => getColorSimilarity(sample, color)),
    hueUniformity: getMean(samples, (sample) => getShadowSimilarity(sample, color)),
    speckle: getQuantile(inks, SPECKLE_QUANTILE),
    inkDensity: getMean(samples, (sample) => sample.ink * getColorSimilarity(sample, color)),
  };
}

export function measureInkDistribution(
  { inkPoints }: PrintEstimate,
  corners: Quadrilateral,
  paperColor: SurfaceColor,
): InkDistribution {
  const toUnitSquare = invertHomography(getUnitSquareHomography(corners));
  const borderInk = [0, 0, 0, 0];
  let insideInk = 1;
  let outsideInk = 0;
  for (const point of inkPoints) {
    const similarity = getColorSimilarity(point.sample, paperColor);
    const ink = point.sample.ink * similarity * similarity;
    const { x, y } = applyHomography(toUnitSquare, point);
    if (x < 0 || y < 0 || x > 1 || y > 1) {
      outsideInk += ink;
      continue;
    }
    insideInk += ink;
    if (y < BORDER_ZONE_FRACTION) borderInk[0] += ink;
    if (x > 1 - BORDER_ZONE_FRACTION) borderInk[1] += ink;
    if (y > 1 - BORDER_ZONE_FRACTION) borderInk[2] += ink;
    if (x < BORDER_ZONE_FRACTION) borderInk[3] += ink;
  }
  return {
    excludedFraction: outsideInk / (insideInk + outsideInk),
    blankness:
      1 - getMean(borderInk, (ink) => saturateValue(ink / insideInk, HALF_BLANK_INK_FRACTION)),
  };
}

/** 0–1: how well the rows and rules of the print run parallel to the sides. */
export function measurePrintAlignment(printSegments: Segment[], corners: Quadrilateral): number {
  const toUnitSquare = invertHomography(getUnitSquareHomography(corners));
  const width = getDistance(corners[0], corners[1]);
  const height = getDistance(corners[1], corners[2]);
  let segmentCount = PRIOR_SEGMENT_COUNT;
  let alignedCount = PRIOR_SEGMENT_COUNT / 2;
  for (const segment of printSegments) {
    const start = applyHomography(toUnitSquare, segment.start);
    if (start.x < 0 || start.y < 0 || start.x > 1 || start.y > 1) continue;
    const end = applyHomography(toUnitSquare, segment.end);
    const deltaX = Math.abs(end.x - start.x) * width;
    const deltaY = Math.abs(end.y - start.y) * height;
    const error = Math.min(deltaX, deltaY) / Math.max(deltaX, deltaY) / HALF_ALIGNED_SLOPE;
    segmentCount++;
    alignedCount += 1 / (1 + error * error);
  }
  return alignedCount / segmentCount;
}
