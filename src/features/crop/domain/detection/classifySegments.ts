'worklet';

import { getMean, saturateValue, selectTopWeighted } from '../statistics';
import { getColorDistance, getColorSimilarity, type SurfaceColor } from './color';
import type { Segment } from './segments';
import { sampleBesideLine, type Surface } from './surface';

const MAX_BOUNDARY_SEGMENT_COUNT = 400;
const MAX_PRINT_SEGMENT_COUNT = 60;
/** Sample positions as fractions of a segment's length, from its middle. */
const SAMPLE_POSITIONS = [-0.25, 0.25];
const NEAR_OFFSET_PX = 3;
/** Larger than the width of a cable or a printed bar. */
const FAR_OFFSET_PX = 9;
const HALF_SATURATION_DISTANCE = 0.04;
/** The estimated paper color can be wrong, so no segment loses all of its weight. */
const MIN_WEIGHT_FACTOR = 0.1;
/** White paper on a white desk has an edge but no color step. */
const MIN_STEP_FACTOR = 0.2;
const MIN_PRINT_DENSITY = 0.1;
const MIN_PRINT_SIMILARITY = 0.4;

/** `paperSide` is 1 for paper on the right of the segment and -1 for paper on its left. */
function scoreBoundary(
  { line, length }: Segment,
  paperSide: 1 | -1,
  surface: Surface,
  paperColor: SurfaceColor,
): number {
  return getMean(SAMPLE_POSITIONS, (fraction) => {
    const position = fraction * length;
    const inside = sampleBesideLine(surface, line, position, paperSide * NEAR_OFFSET_PX);
    const near = sampleBesideLine(surface, line, position, -paperSide * NEAR_OFFSET_PX);
    const far = sampleBesideLine(surface, line, position, -paperSide * FAR_OFFSET_PX);
    const step = Math.min(getColorDistance(inside, near), getColorDistance(inside, far));
    const stepFactor = MIN_STEP_FACTOR + saturateValue(step, HALF_SATURATION_DISTANCE);
    return getColorSimilarity(inside, paperColor) * stepFactor;
  });
}

/** Favors the segments that have the paper's color on one side and another color on the other. */
export function weighBoundarySegments(
  segments: Segment[],
  surface: Surface,
  paperColor: SurfaceColor,
): Segment[] {
  return selectTopWeighted(segments, MAX_BOUNDARY_SEGMENT_COUNT).map((segment) => {
    const score = Math.max(
      scoreBoundary(segment, 1, surface, paperColor),
      scoreBoundary(segment, -1, surface, paperColor),
    );
    return { ...segment, weight: segment.weight * (MIN_WEIGHT_FACTOR + score) };
  });
}

/** Text rows and printed rules, which run parallel to the sides of their own sheet. */
export function selectPrintSegments(
  segments: Segment[],
  surface: Surface,
  paperColor: SurfaceColor,
): Segment[] {
  const printSegments = segments.filter(({ line }) => {
    const sample = sampleBesideLine(surface, line, 0, 0);
    return (
      sample.ink > MIN_PRINT_DENSITY &&
      getColorSimilarity(sample, paperColor) > MIN_PRINT_SIMILARITY
    );
  });
  return selectTopWeighted(printSegments, MAX_PRINT_SEGMENT_COUNT);
}
