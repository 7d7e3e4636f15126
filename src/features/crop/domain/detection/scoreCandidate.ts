'worklet';

import { interpolateCorners } from '../corners';
import { DEFAULT_FOCAL_LENGTH_MM, recoverPaperShape } from '../perspective';
import { getMean, getSum, saturateValue } from '../statistics';
import type { Candidate } from './candidates';
import type { Evidence } from './evidence';
import { measureInkDistribution, measureMaterial, measurePrintAlignment } from './interiorFeatures';
import { measureSide } from './sideFeatures';

/** Log-odds per unit of each feature. docs/cropping.md describes how they were fitted. */
const FEATURE_WEIGHTS = {
  edgeSupport: 5,
  overshoot: -10.3,
  colorStep: 7.8,
  marginInk: -4.4,
  marginShading: 1.2,
  marginMismatch: -0.8,
  adjacentInk: -2.7,
  excludedInk: -5.2,
  blankness: -5.2,
  inkDensity: 2.7,
  printAlignment: 2.4,
  uniformity: 4,
  hueUniformity: 5.2,
  brightness: 4.6,
  saturation: -5.5,
  centerOffset: -12.5,
  tilt: -4.2,
  skew: -1.4,
  touchesFrame: -0.9,
  frameFraction: 4.2,
  frameSimilarity: -4,
  frameStraightness: -3,
  frameSpeckle: -20,
  frameInkDensity: 6.6,
};
const SCORE_BIAS = -10.4;
/** Limits the penalty for dark paper, so that an underexposed receipt is still found. */
const MIN_SCORED_LUMA = 130;
const HALF_SATURATION_INK_DENSITY = 0.04;

type FeatureName = keyof typeof FEATURE_WEIGHTS;

function measureFeatures(
  { corners, sides }: Candidate,
  { size, surface, print, printSegments, straightness }: Evidence,
): Record<FeatureName, number> {
  const material = measureMaterial(surface, corners);
  const ink = measureInkDistribution(print, corners, material.color);
  const sideFeatures = corners.map((corner, index) =>
    measureSide(surface, corner, corners[(index + 1) % 4], material.color),
  );
  const edges = sideFeatures.filter((_, index) => !sides[index].isFrame);
  const borders = sideFeatures.filter((_, index) => sides[index].isFrame);
  const center = interpolateCorners(corners, 0.5, 0.5);
  const frameFraction = borders.length / 4;
  // A border of the photo can cut the paper at any angle, so it says nothing about the pose.
  const shape =
    borders.length > 0 ? null : recoverPaperShape(corners, size, DEFAULT_FOCAL_LENGTH_MM);

  return {
    edgeSupport: getMean(sides, (side) => side.support),
    overshoot: getMean(sides, (side) => side.overshoot),
    colorStep: getSum(edges, (edge) => edge.colorStep) / 4,
    marginInk: getSum(edges, (edge) => edge.marginInk) / 4,
    marginShading: Math.max(0, ...edges.map((edge) => edge.marginShading)),
    marginMismatch: Math.max(0, ...edges.map((edge) => 1 - edge.marginSimilarity)),
    adjacentInk: Math.sqrt(Math.max(0, ...edges.map((edge) => edge.outsideInk))),
    excludedInk: Math.sqrt(ink.excludedFraction),
    blankness: ink.blankness,
    inkDensity: saturateValue(material.inkDensity, HALF_SATURATION_INK_DENSITY),
    printAlignment: measurePrintAlignment(printSegments, corners),
    uniformity: material.uniformity,
    hueUniformity: material.hueUniformity,
    brightness: Math.log(Math.max(material.color.luma, MIN_SCORED_LUMA) / 255),
    saturation: Math.min(1, Math.abs(material.color.warmth) + Math.abs(material.color.tint)),
    centerOffset: Math.hypot(center.x / size.width - 0.5, center.y / size.height - 0.5),
    tilt: (shape?.tiltSine ?? 0) ** 4,
    skew: Math.abs(shape?.axisCosine ?? 0),
    touchesFrame: Number(borders.length > 0),
    frameFraction,
    frameSimilarity: getSum(borders, (border) => border.marginSimilarity) / 4,
    frameStraightness: frameFraction ** 2 * straightness,
    frameSpeckle: frameFraction * material.speckle,
    frameInkDensity: frameFraction * Math.sqrt(material.inkDensity),
  };
}

/** The log-odds that `candidate` is the paper, against there being no paper in the photo. */
export function scoreCandidate(candidate: Candidate, evidence: Evidence): number {
  const features = measureFeatures(candidate, evidence);
  const names = Object.keys(FEATURE_WEIGHTS) as FeatureName[];
  return SCORE_BIAS + getSum(names, (name) => FEATURE_WEIGHTS[name] * features[name]);
}
