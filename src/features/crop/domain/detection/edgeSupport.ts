'worklet';

import { clamp } from '@/common/geometry';

import { getSquaredCosine } from './edges';
import { getPosition, type Line } from './line';
import type { SegmentMap } from './segments';

/** A line with prefix sums of the edge saliency along it, so that any span costs O(1). */
export interface SupportedLine {
  line: Line;
  firstPosition: number;
  prefixSums: number[];
}

const SAMPLE_STEP_PX = 3;
/** How far a curled side may deviate from its line. */
const SEARCH_RADIUS_PX = 4;
const OFFSET_PENALTY_PER_PX = 0.06;
const MIN_SUPPORT_SQUARED_COSINE = 0.9;

/** The saliency of the best edge pixel that is near `position` and parallel to `line`. */
function getEdgeSaliency(
  { edges, scale, saliency }: SegmentMap,
  line: Line,
  position: number,
): number {
  const { directionX, directionY } = line;
  const x = (line.x + position * directionX) / scale;
  const y = (line.y + position * directionY) / scale;
  if (x < 0 || y < 0 || x >= edges.width || y >= edges.height) return 0;

  // A search along a pixel axis, unlike one along the normal, cannot step over a diagonal edge.
  const step = directionX * directionX > 0.5 ? edges.width : 1;
  const radius = (SEARCH_RADIUS_PX / scale) | 0;
  const centerIndex = (y | 0) * edges.width + (x | 0);
  const pixelCount = saliency.length;
  let maxSaliency = 0;
  for (let offset = -radius; offset <= radius; offset++) {
    const index = centerIndex + offset * step;
    if (index < 0 || index >= pixelCount || saliency[index] <= maxSaliency) continue;
    if (getSquaredCosine(edges, index, -directionY, directionX) < MIN_SUPPORT_SQUARED_COSINE) {
      continue;
    }
    maxSaliency = Math.max(
      maxSaliency,
      saliency[index] * (1 - OFFSET_PENALTY_PER_PX * Math.abs(offset) * scale),
    );
  }
  return maxSaliency;
}

export function measureSupport(
  line: Line,
  detailMap: SegmentMap,
  surfaceMap: SegmentMap,
): SupportedLine {
  const { width, height } = detailMap.edges;
  const length = width * Math.abs(line.directionX) + height * Math.abs(line.directionY);
  const firstPosition = getPosition(line, { x: width / 2, y: height / 2 }) - length / 2;
  const prefixSums = [0];
  let sum = 0;
  for (let distance = SAMPLE_STEP_PX / 2; distance < length; distance += SAMPLE_STEP_PX) {
    const position = firstPosition + distance;
    const saliency =
      getEdgeSaliency(detailMap, line, position) + getEdgeSaliency(surfaceMap, line, position);
    sum += (saliency / 2) * SAMPLE_STEP_PX;
    prefixSums.push(sum);
  }
  return { line, firstPosition, prefixSums };
}

/** The integral of the saliency along the line, up to `position`. */
export function getPrefixSum(
  { firstPosition, prefixSums }: SupportedLine,
  position: number,
): number {
  const index = Math.round((position - firstPosition) / SAMPLE_STEP_PX);
  return prefixSums[clamp(index, 0, prefixSums.length - 1)];
}
