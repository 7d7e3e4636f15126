'worklet';

import {
  FULL_FRAME_CORNERS,
  isConvexClockwise,
  type Quadrilateral,
  toPixelCoordinates,
} from '../corners';
import { selectTopWeighted } from '../statistics';
import { getColorPenalty, getShapePenalty } from './candidatePenalties';
import type { Evidence } from './evidence';
import { findIntersection, getOvershoot, getSupport, type Intersection } from './intersections';
import { getCosine, getSides, type Line } from './line';

interface CandidateSide {
  /** True when the side is a border of the photo and not an edge in it. */
  isFrame: boolean;
  support: number;
  overshoot: number;
}

export interface Candidate {
  corners: Quadrilateral;
  /** Side n runs from corner n to the next corner. */
  sides: CandidateSide[];
  /** Ranks all quadrilaterals cheaply, so that `scoreCandidate` runs only on the top few. */
  weight: number;
}

/** The lines of the photo followed by its four borders, and where they cross. */
interface LineGraph {
  lines: Line[];
  firstFrameIndex: number;
  /** `intersections[a][b]` is measured along line a. */
  intersections: (Intersection | null)[][];
}

/** A line that crosses both lines of an opposite pair, and so can be a third side. */
interface Connector {
  side: CandidateSide;
  score: number;
  onFirst: Intersection;
  onSecond: Intersection;
}

const MAX_CANDIDATE_COUNT = 32;
const MIN_OPPOSITE_COSINE = 0.8;
const MIN_SIDE_LENGTH_PX = 20;
const MIN_CANDIDATE_WEIGHT = -0.7;
const MIN_SIDE_SCORE = 0.05;
const FRAME_SIDE_SCORE = 0.15;
const OVERSHOOT_PENALTY = 0.6;

function scoreSide(isFrame: boolean, start: Intersection, end: Intersection): number {
  if (Math.abs(end.position - start.position) < MIN_SIDE_LENGTH_PX) return -Infinity;
  if (isFrame) return FRAME_SIDE_SCORE;
  return getSupport(start, end) - OVERSHOOT_PENALTY * getOvershoot(start, end);
}

function createSide(isFrame: boolean, start: Intersection, end: Intersection): CandidateSide {
  return { isFrame, support: getSupport(start, end), overshoot: getOvershoot(start, end) };
}

function buildLineGraph({ lines: edgeLines, size }: Evidence): LineGraph {
  const frameLines = getSides(toPixelCoordinates(FULL_FRAME_CORNERS, size));
  const supportedLines = [
    ...edgeLines,
    ...frameLines.map((line) => ({ line, firstPosition: 0, prefixSums: [0] })),
  ];
  const lines = supportedLines.map(({ line }) => line);
  const intersections = supportedLines.map((supportedLine) =>
    lines.map((otherLine) => findIntersection(supportedLine, otherLine, size)),
  );
  return { lines, firstFrameIndex: edgeLines.length, intersections };
}

/** Only lines after `firstIndex` qualify, so that each quadrilateral is enumerated once. */
function findConnectors(graph: LineGraph, firstIndex: number, secondIndex: number): Connector[] {
  const { intersections, firstFrameIndex } = graph;
  const connectors: Connector[] = [];
  for (let index = firstIndex + 1; index < intersections.length; index++) {
    const onFirst = intersections[firstIndex][index];
    const onSecond = intersections[secondIndex][index];
    const start = intersections[index][firstIndex];
    const end = intersections[index][secondIndex];
    if (!onFirst || !onSecond || !start || !end) continue;
    const isFrame = index >= firstFrameIndex;
    const score = scoreSide(isFrame, start, end);
    if (score > MIN_SIDE_SCORE) {
      connectors.push({ side: createSide(isFrame, start, end), score, onFirst, onSecond });
    }
  }
  return connectors;
}

/** Makes the corners clockwise. Returns no candidate when the outline is not convex. */
function orientCandidate({ corners, sides, weight }: Candidate): Candidate[] {
  if (isConvexClockwise(corners)) return [{ corners, sides, weight }];
  const reversed: Quadrilateral = [corners[0], corners[3], corners[2], corners[1]];
  return isConvexClockwise(reversed)
    ? [{ corners: reversed, sides: [...sides].reverse(), weight }]
    : [];
}

/** The quadrilaterals above `minWeight` that have the two given lines as opposite sides. */
function findCandidatesBetween(
  evidence: Evidence,
  graph: LineGraph,
  firstIndex: number,
  secondIndex: number,
  minWeight: number,
): Candidate[] {
  const connectors = findConnectors(graph, firstIndex, secondIndex);
  const isSecondFrame = secondIndex >= graph.firstFrameIndex;
  const candidates: Candidate[] = [];
  connectors.forEach((left, leftIndex) => {
    for (let rightIndex = 0; rightIndex < leftIndex; rightIndex++) {
      const right = connectors[rightIndex];
      const edgeScore =
        left.score +
        right.score +
        scoreSide(false, left.onFirst, right.onFirst) +
        scoreSide(isSecondFrame, left.onSecond, right.onSecond);
      if (edgeScore <= minWeight) continue;
      const corners: Quadrilateral = [
        left.onFirst.point,
        right.onFirst.point,
        right.onSecond.point,
        left.onSecond.point,
      ];
      const shapeScore = edgeScore - getShapePenalty(corners, evidence);
      if (shapeScore <= minWeight) continue;
      const weight = shapeScore - getColorPenalty(corners, evidence);
      if (weight <= minWeight) continue;
      const firstSide = createSide(false, left.onFirst, right.onFirst);
      const secondSide = createSide(isSecondFrame, left.onSecond, right.onSecond);
      const sides = [firstSide, right.side, secondSide, left.side];
      candidates.push(...orientCandidate({ corners, sides, weight }));
    }
  });
  return candidates;
}

/** Returns the highest-weighted quadrilaterals that the lines form, and always the full frame. */
export function findCandidates(evidence: Evidence): Candidate[] {
  const graph = buildLineGraph(evidence);
  const { lines } = graph;
  let candidates: Candidate[] = [];
  for (let firstIndex = 0; firstIndex < graph.firstFrameIndex; firstIndex++) {
    for (let secondIndex = firstIndex + 1; secondIndex < lines.length; secondIndex++) {
      if (Math.abs(getCosine(lines[firstIndex], lines[secondIndex])) < MIN_OPPOSITE_COSINE) {
        continue;
      }
      const minWeight = candidates[MAX_CANDIDATE_COUNT - 1]?.weight ?? MIN_CANDIDATE_WEIGHT;
      const newCandidates = findCandidatesBetween(
        evidence,
        graph,
        firstIndex,
        secondIndex,
        minWeight,
      );
      if (newCandidates.length === 0) continue;
      candidates = selectTopWeighted([...candidates, ...newCandidates], MAX_CANDIDATE_COUNT);
    }
  }
  const corners = toPixelCoordinates(FULL_FRAME_CORNERS, evidence.size);
  const sides = corners.map(() => ({ isFrame: true, support: 0, overshoot: 0 }));
  return [...candidates, { corners, sides, weight: 0 }];
}
