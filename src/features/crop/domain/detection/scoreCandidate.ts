'worklet';

import { getSignedArea, interpolateCorners } from '../geometry';
import { getMean, getSum, saturateValue } from '../statistics';
import type { Candidate } from './candidates';
import type { Evidence } from './evidence';
import { measureInkDistribution, measureMaterial, measurePrintAlignment } from './interiorFeatures';
import { measureDistortion } from './shapePenalty';
import { measureSide } from './sideFeatures';

/** Log-odds per unit of each feature. docs/cropping.md describes how they were fitted. */
const FEATURE_WEIGHTS = {
  edgeSupport: 5.1,
  overshoot: -10,
  minEdgeSupport: -0.4,
  colorStep: 7,
  chromaStep: 2.4,
  marginInk: -4.3,
  marginShading: 1.2,
  adjacentInk: -2,
  excludedInk: -6.9,
  blankness: -5.7,
  inkDensity: 3.1,
  printAlignment: 2,
  uniformity: 11.2,
  brightness: 2.4,
  absoluteBrightness: 4.6,
  saturation: -3.4,
  distortion: -0.5,
  logArea: -1,
  centerOffset: -10.5,
  touchesFrame: -0.8,
  frameSimilarity: -3.7,
  frameFraction: 4.8,
  framedInk: 8.3,
};
const SCORE_BIAS = -14.2;
const HALF_SATURATION_INK_DENSITY = 0.04;

type FeatureName = keyof typeof FEATURE_WEIGHTS;

export function measureFeatures(
  { corners, sides }: Candidate,
  { size, surface, print, printSegments }: Evidence,
): Record<FeatureName, number> {
  const material = measureMaterial(surface, corners);
  const ink = measureInkDistribution(print, corners, material.color);
  const sideFeatures = corners.map((corner, index) =>
    measureSide(surface, corner, corners[(index + 1) % 4], material.color),
  );
  const edges = sideFeatures.filter((_, index) => !sides[index].isFrame);
  const borders = sideFeatures.filter((_, index) => sides[index].isFrame);
  const center = interpolateCorners(corners, 0.5, 0.5);

  return {
    edgeSupport: getMean(sides, (side) => side.support),
    overshoot: getMean(sides, (side) => side.overshoot),
    minEdgeSupport: Math.min(...sides.map((side) => side.support)),
    colorStep: getSum(edges, (edge) => edge.colorStep) / 4,
    chromaStep: getSum(edges, (edge) => edge.chromaStep) / 4,
    marginInk: getSum(edges, (edge) => edge.marginInk) / 4,
    marginShading: Math.max(0, ...edges.map((edge) => edge.marginShading)),
    adjacentInk: Math.sqrt(Math.max(0, ...edges.map((edge) => edge.outsideInk))),
    excludedInk: Math.sqrt(ink.excludedFraction),
    blankness: ink.blankness,
    inkDensity: saturateValue(material.inkDensity, HALF_SATURATION_INK_DENSITY),
    printAlignment: measurePrintAlignment(printSegments, corners),
    uniformity: material.uniformity,
    brightness: Math.log(material.color.luma / print.highlightLuma),
    absoluteBrightness: Math.log(material.color.luma / 200),
    saturation: Math.min(1, Math.abs(material.color.warmth) + Math.abs(material.color.tint)),
    distortion: measureDistortion(corners),
    logArea: Math.log(getSignedArea(corners) / (size.width * size.height)),
    centerOffset: Math.hypot(center.x / size.width - 0.5, center.y / size.height - 0.5),
    touchesFrame: Number(borders.length > 0),
    frameSimilarity: getSum(borders, (border) => border.marginSimilarity) / 4,
    frameFraction: borders.length / 4,
    framedInk: (borders.length / 4) * Math.sqrt(material.inkDensity),
  };
}

/** The log-odds that `candidate` is the paper, against there being no paper in the photo. */
export function scoreCandidate(candidate: Candidate, evidence: Evidence): number {
  const features = measureFeatures(candidate, evidence);
  const names = Object.keys(FEATURE_WEIGHTS) as FeatureName[];
  return SCORE_BIAS + getSum(names, (name) => FEATURE_WEIGHTS[name] * features[name]);
}
