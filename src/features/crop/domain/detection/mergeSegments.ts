'worklet';

import { fitLine, getOffset, getSine, type Line, type WeightedPoint } from './line';
import type { Segment } from './segments';
import { selectTopWeighted } from '../statistics';

interface SegmentGroup {
  line: Line;
  points: WeightedPoint[];
  weight: number;
}

const MAX_SEGMENT_COUNT = 260;
const MAX_LINE_COUNT = 48;
const MAX_MERGE_SINE = 0.14;
const MAX_MERGE_OFFSET_PX = 3;
const MAX_PARALLEL_SINE = 0.2;
const PARALLEL_PENALTY = 0.3;

function isCollinear(line: Line, segment: Segment): boolean {
  if (Math.abs(getOffset(line, segment.line)) > MAX_MERGE_OFFSET_PX) return false;
  const maxSine = Math.min(MAX_MERGE_SINE, (2 * MAX_MERGE_OFFSET_PX) / segment.length);
  return Math.abs(getSine(line, segment.line)) < maxSine;
}

function groupSegments(segments: Segment[]): SegmentGroup[] {
  const groups: SegmentGroup[] = [];
  for (const segment of selectTopWeighted(segments, MAX_SEGMENT_COUNT)) {
    const { line, start, end, weight } = segment;
    const points = [start, line, end].map(({ x, y }) => ({ x, y, weight }));
    const group = groups.find((candidate) => isCollinear(candidate.line, segment));
    if (group) {
      group.points.push(...points);
      group.weight += weight;
      group.line = fitLine(group.points);
    } else {
      groups.push({ line, points, weight });
    }
  }
  return groups;
}

/** Keeps wood grain or stripes from displacing the lines of every other direction. */
function penalizeParallelGroups(sortedGroups: SegmentGroup[]): SegmentGroup[] {
  return sortedGroups.map(({ line, points, weight }, index) => {
    let parallelCount = 0;
    for (let heavierIndex = 0; heavierIndex < index; heavierIndex++) {
      const sine = getSine(line, sortedGroups[heavierIndex].line);
      if (Math.abs(sine) < MAX_PARALLEL_SINE) parallelCount++;
    }
    return { line, points, weight: weight / (1 + PARALLEL_PENALTY * parallelCount) };
  });
}

/** Joins collinear segments across gaps, and returns the highest-weighted lines. */
export function mergeSegments(segments: Segment[]): Line[] {
  const sortedGroups = selectTopWeighted(groupSegments(segments), MAX_SEGMENT_COUNT);
  return selectTopWeighted(penalizeParallelGroups(sortedGroups), MAX_LINE_COUNT).map(
    ({ line }) => line,
  );
}
