'worklet';

import { interpolateCorners, type Quadrilateral } from '../corners';
import { getLuma, type RgbaImage } from '../image';
import { getQuantile } from '../statistics';

/** The luma range of one cell of a grid over the paper. */
export interface Patch {
  minLuma: number;
  maxLuma: number;
}

const PATCH_GRID_SIZE = 20;
const SAMPLES_PER_PATCH_SIDE = 5;
const MIN_PAPER_LUMA = 88;
const BRIGHT_PAPER_QUANTILE = 0.75;
const MIN_GLARE_LUMA = 240;
const MIN_GLARE_CONTRAST = 10;
const UNAFFECTED_PAPER_QUANTILE = 0.2;
const MIN_GLARE_FRACTION = 0.01;

export function samplePatches(image: RgbaImage, outline: Quadrilateral): Patch[] {
  const sampleCount = PATCH_GRID_SIZE * SAMPLES_PER_PATCH_SIDE;
  const patches = Array.from({ length: PATCH_GRID_SIZE ** 2 }, () => ({
    minLuma: 255,
    maxLuma: 0,
  }));
  for (let row = 0; row < sampleCount; row++) {
    const rowStart = ((row / SAMPLES_PER_PATCH_SIDE) | 0) * PATCH_GRID_SIZE;
    for (let column = 0; column < sampleCount; column++) {
      const { x, y } = interpolateCorners(
        outline,
        (column + 0.5) / sampleCount,
        (row + 0.5) / sampleCount,
      );
      const luma = getLuma(image, x, y);
      const patch = patches[rowStart + ((column / SAMPLES_PER_PATCH_SIDE) | 0)];
      if (luma < patch.minLuma) patch.minLuma = luma;
      if (luma > patch.maxLuma) patch.maxLuma = luma;
    }
  }
  return patches;
}

function getPaperLuma(patches: Patch[], quantile: number): number {
  const lumas = patches.map(({ maxLuma }) => maxLuma);
  return getQuantile(lumas, quantile);
}

/** Judges the paper alone: a dark mat around it is what the guidelines ask for. */
export function isDark(patches: Patch[]): boolean {
  return getPaperLuma(patches, BRIGHT_PAPER_QUANTILE) < MIN_PAPER_LUMA;
}

/** Glare is a nearly white area with no print left in it, on paper that is darker elsewhere. */
export function hasGlare(patches: Patch[]): boolean {
  const paperLuma = getPaperLuma(patches, UNAFFECTED_PAPER_QUANTILE);
  const threshold = Math.max(MIN_GLARE_LUMA, paperLuma + MIN_GLARE_CONTRAST);
  const glarePatches = patches.filter(({ minLuma }) => minLuma >= threshold);
  return glarePatches.length >= MIN_GLARE_FRACTION * patches.length;
}
