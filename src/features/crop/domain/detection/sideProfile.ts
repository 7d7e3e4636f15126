'worklet';

import { getPixelIndex, type RgbaImage } from '../image';
import { saturateValue } from '../statistics';
import { getPoint, type Line } from './line';

/** A color in 8-bit levels. */
interface ProfileSample {
  luma: number;
  warmth: number;
  tint: number;
}

/** How far the profile extends past the search range on both ends. */
const PADDING_PX = 12;
const TANGENT_SPACING_PX = 3;
const PAPER_PROFILE_FRACTION = 0.42;
/** Paper is seldom darker than what it lies on. */
const DARKER_PAPER_WEIGHT = 0.5;
const HALF_SATURATION_STEP = 12;
const INSIDE_TOLERANCE = 70;
const OUTSIDE_TOLERANCE = 12;
const MIN_INSIDE_FACTOR = 1;
const MIN_OUTSIDE_FACTOR = 0.25;

/** Samples one normal of `side` from inside to outside, averaging three pixels along the side. */
function sampleProfile(
  image: RgbaImage,
  side: Line,
  position: number,
  radius: number,
): ProfileSample[] {
  const { data } = image;
  const shiftX = TANGENT_SPACING_PX * side.directionX;
  const shiftY = TANGENT_SPACING_PX * side.directionY;
  const profile: ProfileSample[] = [];
  for (let offset = radius; offset >= -radius; offset--) {
    const { x, y } = getPoint(side, position, offset);
    const before = getPixelIndex(image, x - shiftX, y - shiftY);
    const center = getPixelIndex(image, x, y);
    const after = getPixelIndex(image, x + shiftX, y + shiftY);
    const red = (data[before] + data[center] + data[after]) / 3;
    const green = (data[before + 1] + data[center + 1] + data[after + 1]) / 3;
    const blue = (data[before + 2] + data[center + 2] + data[after + 2]) / 3;
    profile.push({
      luma: (red + 2 * green + blue) / 4,
      warmth: red - blue,
      tint: green - (red + blue) / 2,
    });
  }
  return profile;
}

function getChromaStep(first: ProfileSample, second: ProfileSample): number {
  return Math.abs(first.warmth - second.warmth) + Math.abs(first.tint - second.tint);
}

/** The brightest sample well inside the side: the local color of the paper, not of its print. */
function findPaperSample(profile: ProfileSample[]): ProfileSample {
  return profile
    .slice(0, Math.floor(profile.length * PAPER_PROFILE_FRACTION))
    .reduce((brightest, sample) => (sample.luma > brightest.luma ? sample : brightest));
}

/**
 * Scores each offset from `radius` (inside) to `-radius` as the paper's boundary: a color step
 * with paper directly inside it and no more paper outside it.
 */
export function scoreBoundaryOffsets(
  image: RgbaImage,
  side: Line,
  position: number,
  radius: number,
): number[] {
  const profile = sampleProfile(image, side, position, radius + PADDING_PX);
  const paper = findPaperSample(profile);
  const distances = profile.map(
    (sample) => Math.abs(sample.luma - paper.luma) + getChromaStep(sample, paper),
  );

  const scores: number[] = [];
  for (let index = PADDING_PX; index < profile.length - PADDING_PX; index++) {
    const lumaStep = profile[index - 1].luma - profile[index + 1].luma;
    const chromaStep = getChromaStep(profile[index - 1], profile[index + 1]);
    const step = (lumaStep > 0 ? lumaStep : -DARKER_PAPER_WEIGHT * lumaStep) + chromaStep;
    const insideError = Math.min(distances[index - 2], distances[index - 3]) / INSIDE_TOLERANCE;
    const outsideDistance = Math.min(
      distances[index + 3],
      distances[index + 5],
      distances[index + 8],
      distances[index + PADDING_PX],
    );
    scores.push(
      saturateValue(step, HALF_SATURATION_STEP) *
        (MIN_INSIDE_FACTOR + 1 / (1 + insideError * insideError)) *
        (MIN_OUTSIDE_FACTOR + saturateValue(outsideDistance, OUTSIDE_TOLERANCE)),
    );
  }
  return scores;
}
