'worklet';

import type { Point } from '../geometry';
import type { EdgeMap } from './edges';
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

const MIN_NORMAL_COSINE = 0.92;
const MIN_PIXEL_COUNT = 7;
/** The contrast in levels, and the length in pixels, at which each halves the saliency. */
const HALF_SALIENCY_CONTRAST = 2.5;
const HALF_SALIENCY_LENGTH_PX = 10;

/** Collects the connected edge pixels whose normals agree with the running mean normal. */
function growRegion(edges: EdgeMap, seedIndex: number, isPending: Uint8Array): number[] {
  const { width, normalX, normalY } = edges;
  const region = [seedIndex];
  let sumX = normalX[seedIndex];
  let sumY = normalY[seedIndex];
  isPending[seedIndex] = 0;
  for (let cursor = 0; cursor < region.length; cursor++) {
    const center = region[cursor];
    for (let rowCenter = center - width; rowCenter <= center + width; rowCenter += width) {
      for (let index = rowCenter - 1; index <= rowCenter + 1; index++) {
        if (isPending[index] === 0) continue;
        const cosine =
          (normalX[index] * sumX + normalY[index] * sumY) / Math.sqrt(sumX * sumX + sumY * sumY);
        if (Math.abs(cosine) < MIN_NORMAL_COSINE) continue;
        isPending[index] = 0;
        region.push(index);
        sumX += cosine * normalX[index];
        sumY += cosine * normalY[index];
      }
    }
  }
  return region;
}

function fitSegment(region: number[], { width, contrast }: EdgeMap, scale: number): Segment {
  const points = region.map((index) => ({
    x: ((index % width) + 0.5) * scale,
    y: (Math.floor(index / width) + 0.5) * scale,
    weight: contrast[index] / (contrast[index] + HALF_SALIENCY_CONTRAST),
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

  for (const seedIndex of edges.indexes) {
    if (isPending[seedIndex] === 0) continue;
    const region = growRegion(edges, seedIndex, isPending);
    if (region.length < MIN_PIXEL_COUNT) continue;
    const segment = fitSegment(region, edges, scale);
    segments.push(segment);
    for (const index of region) saliency[index] = segment.weight / segment.length;
  }
  return { edges, scale, segments, saliency };
}
