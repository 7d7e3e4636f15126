'worklet';

import { getDistance, type Size } from '@/common/geometry';

import {
  type Corners,
  FULL_FRAME_CORNERS,
  getSignedArea,
  isConvexClockwise,
  mapCorners,
  type Quadrilateral,
  shiftCorners,
} from './corners';
import { type Candidate, findCandidates } from './detection/candidates';
import { enclosePrint } from './detection/enclosePrint';
import { collectEvidence, type Evidence } from './detection/evidence';
import { fitToFrame, isOutsideFrame } from './detection/fitToFrame';
import { measureMaterial } from './detection/interiorFeatures';
import { refineOutline } from './detection/refineOutline';
import { scoreCandidate } from './detection/scoreCandidate';
import { createWorkingImage } from './detection/workingImage';
import type { RgbaImage } from './image';

export interface PaperDetection {
  corners: Corners;
  /** True when the paper continues outside the photo. False for an already cropped image. */
  isTruncated: boolean;
}

const MIN_IMAGE_SIDE_PX = 32;
const MIN_CROPPED_AREA_FRACTION = 0.9;
const MIN_LOG_ODDS = -1.5;

function selectCandidate(evidence: Evidence): Candidate | null {
  const candidates = findCandidates(evidence);
  const scores = candidates.map((candidate) => scoreCandidate(candidate, evidence));
  const bestScore = Math.max(...scores);
  return bestScore >= MIN_LOG_ODDS ? candidates[scores.indexOf(bestScore)] : null;
}

/** A scan or an earlier crop can keep thin strips of background along its borders. */
function isAlreadyCropped({ corners }: Candidate, { width, height }: Size): boolean {
  return getSignedArea(corners) >= MIN_CROPPED_AREA_FRACTION * width * height;
}

/** Starts at the side that points most nearly to the right, so that flattening turns the least. */
function orderFromTopLeft(corners: Quadrilateral): Quadrilateral {
  const cosines = corners.map((corner, index) => {
    const next = corners[(index + 1) % 4];
    return (next.x - corner.x) / getDistance(corner, next);
  });
  return shiftCorners(corners, -cosines.indexOf(Math.max(...cosines)));
}

export function detectPaper(image: RgbaImage): PaperDetection | null {
  if (Math.min(image.width, image.height) < MIN_IMAGE_SIDE_PX) return null;
  const evidence = collectEvidence(createWorkingImage(image));
  const candidate = selectCandidate(evidence);
  if (!candidate) return null;
  if (isAlreadyCropped(candidate, evidence.size)) {
    return { corners: FULL_FRAME_CORNERS, isTruncated: false };
  }

  const isFrameSide = candidate.sides.map(({ isFrame }) => isFrame);
  const coarseOutline = mapCorners(candidate.corners, ({ x, y }) => ({
    x: (x * image.width) / evidence.size.width,
    y: (y * image.height) / evidence.size.height,
  }));
  const paperColor = measureMaterial(evidence.surface, candidate.corners).color;
  const outline = enclosePrint(image, refineOutline(image, coarseOutline, isFrameSide), paperColor);

  const unclamped = mapCorners(orderFromTopLeft(outline), ({ x, y }) => ({
    x: x / image.width,
    y: y / image.height,
  }));
  const corners = fitToFrame(unclamped);
  return isConvexClockwise(corners) ? { corners, isTruncated: isOutsideFrame(unclamped) } : null;
}

/** Returns the paper's corners, or null when no paper is found with enough certainty. */
export function detectCorners(image: RgbaImage): Corners | null {
  return detectPaper(image)?.corners ?? null;
}
