'worklet';

import type { Point } from '@/common/geometry';

import { saturateValue } from '../statistics';
import { type EdgeMap, getSquaredCosine } from './edges';
import { fitLine, getPoint, getPosition, type Line } from './line';

/** A nearly straight run of edge pixels, in working pixels. */
export interface Segment {
  line: Line;
  start: Point;
  end: Point;
  length: number;
  /** Grows with length and contrast. */
  weight: number;
}

export interface SegmentMap {
  edges: EdgeMap;
  /** Working pixels per pixel of `edges`. */
  scale: number;
  segments: Segment[];
  /** For each pixel, 0–1: how clearly it belongs to a long, straight edge. */
  saliency: Float32Array;
}

const MIN_SQUARED_COSINE = 0.85;
const MIN_PIXEL_COUNT = 7;
/** The contrast in levels, and the length in pixels, at which each halves the saliency. */
const HALF_SALIENCY_CONTRAST = 2.5;
const HALF_SALIENCY_LENGTH_PX = 10;

/**
 * Collects the connected edge pixels whose gradients agree with their running mean direction.
 * `region` is a reused buffer that starts with the seed; the result is the pixel count.
 */
function growRegion(edges: EdgeMap, region: number[], isPending: Uint8Array): number {
  const { width, gradientX, gradientY, squaredMagnitudes } = edges;
  let pixelCount = 1;
  let sumX = 0;
  let sumY = 0;
  for (let cursor = 0; cursor < pixelCount; cursor++) {
    const center = region[cursor];
    const sign = gradientX[center] * sumX + gradientY[center] * sumY < 0 ? -1 : 1;
    const normalization = sign / Math.sqrt(squaredMagnitudes[center]);
    sumX += gradientX[center] * normalization;
    sumY += gradientY[center] * normalization;
    for (let rowCenter = center - width; rowCenter <= center + width; rowCenter += width) {
      for (let index = rowCenter - 1; index <= rowCenter + 1; index++) {
        if (isPending[index] === 0) continue;
        if (getSquaredCosine(edges, index, sumX, sumY) < MIN_SQUARED_COSINE) continue;
        isPending[index] = 0;
        region[pixelCount++] = index;
      }
    }
  }
  return pixelCount;
}

function fitSegment(region: number[], { width, contrast }: EdgeMap, scale: number): Segment {
  const points = region.map((index) => ({
    x: ((index % width) + 0.5) * scale,
    y: (Math.floor(index / width) + 0.5) * scale,
    weight: saturateValue(contrast[index], HALF_SALIENCY_CONTRAST),
  }));
  const line = fitLine(points);
  let minPosition = 0;
  let maxPosition = 0;
  let totalWeight = 0;
  for (const point of points) {
    const position = getPosition(line, point);
    if (position < minPosition) minPosition = position;
    if (position > maxPosition) maxPosition = position;
    totalWeight += point.weight;
  }
  const length = maxPosition - minPosition;
  const lengthSaliency = length / (length + HALF_SALIENCY_LENGTH_PX);
  return {
    line,
    start: getPoint(line, minPosition, 0),
    end: getPoint(line, maxPosition, 0),
    length,
    weight: (length * lengthSaliency * totalWeight) / points.length,
  };
}

export function findSegments(edges: EdgeMap, scale: number): SegmentMap {
  const segments: Segment[] = [];
  const saliency = new Float32Array(edges.contrast.length);
  const isPending = new Uint8Array(edges.contrast.length);
  for (const index of edges.indexes) isPending[index] = 1;

  const buffer: number[] = [];
  for (const seedIndex of edges.indexes) {
    if (isPending[seedIndex] === 0) continue;
    isPending[seedIndex] = 0;
    buffer[0] = seedIndex;
    const pixelCount = growRegion(edges, buffer, isPending);
    if (pixelCount < MIN_PIXEL_COUNT) continue;
    const region = buffer.slice(0, pixelCount);
    const segment = fitSegment(region, edges, scale);
    segments.push(segment);
    for (const index of region) saliency[index] = segment.weight / segment.length;
  }
  return { edges, scale, segments, saliency };
}

/** 0–1: the share of edge energy that lies in straight runs. High for wood grain, low for text. */
export function measureStraightness({ edges, saliency }: SegmentMap): number {
  let totalEnergy = 1;
  let straightEnergy = 0;
  for (const index of edges.indexes) {
    const energy = edges.contrast[index] * edges.contrast[index];
    totalEnergy += energy;
    straightEnergy += energy * saliency[index];
  }
  return straightEnergy / totalEnergy;
}
