'worklet';

import { clamp, getDistance, type Point } from '@/common/geometry';

import type { RgbaImage } from '../image';
import { createLine, getPoint, type WeightedPoint } from './line';
import { scoreBoundaryOffsets } from './sideProfile';

const POINT_COUNT = 40;
const MAX_SLOPE = 0.3;
const BEND_PENALTY = 0.35;

/** Picks one index per row, maximizing the scores minus a penalty for each shift (Viterbi). */
function findBestPath(rows: number[][], maxShift: number, shiftPenalty: number): number[] {
  const predecessors: number[][] = [];
  let totals = rows[0];
  for (const row of rows.slice(1)) {
    const nextTotals: number[] = [];
    const rowPredecessors: number[] = [];
    for (let index = 0; index < row.length; index++) {
      let bestTotal = -Infinity;
      let bestPrevious = index;
      const last = Math.min(row.length - 1, index + maxShift);
      for (let previous = Math.max(0, index - maxShift); previous <= last; previous++) {
        const total = totals[previous] - shiftPenalty * Math.abs(index - previous);
        if (total <= bestTotal) continue;
        bestTotal = total;
        bestPrevious = previous;
      }
      nextTotals.push(bestTotal + row[index]);
      rowPredecessors.push(bestPrevious);
    }
    totals = nextTotals;
    predecessors.push(rowPredecessors);
  }

  const path = [totals.indexOf(Math.max(...totals))];
  for (const rowPredecessors of predecessors.reverse()) path.unshift(rowPredecessors[path[0]]);
  return path;
}

/** The vertex of the parabola through `index` and its neighbors, where `index` is a peak. */
function interpolatePeak(scores: number[], index: number): number {
  if (index === 0 || index === scores.length - 1) return index;
  const rise = scores[index] - scores[index - 1];
  const fall = scores[index] - scores[index + 1];
  return rise + fall > 0 ? index + clamp((rise - fall) / (rise + fall), -1, 1) / 2 : index;
}

/** Follows the paper's boundary within `radius` pixels of the side from `start` to `end`. */
export function traceSide(
  image: RgbaImage,
  start: Point,
  end: Point,
  radius: number,
): WeightedPoint[] {
  const side = createLine(start, end);
  const spacing = getDistance(start, end) / POINT_COUNT;
  const rows = Array.from({ length: POINT_COUNT }, (_, index) =>
    scoreBoundaryOffsets(image, side, (index + 0.5) * spacing, radius),
  );
  const meanPeak = rows.reduce((sum, row) => sum + Math.max(...row), 0) / POINT_COUNT;
  const path = findBestPath(
    rows,
    Math.ceil(MAX_SLOPE * spacing),
    (BEND_PENALTY * meanPeak) / spacing,
  );
  return path.map((offsetIndex, index) => {
    const { x, y } = getPoint(
      side,
      (index + 0.5) * spacing,
      radius - interpolatePeak(rows[index], offsetIndex),
    );
    return { x, y, weight: rows[index][offsetIndex] + Number.EPSILON };
  });
}
