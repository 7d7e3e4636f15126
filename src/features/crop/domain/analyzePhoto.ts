'worklet';

import {
  type Corners,
  FALLBACK_CORNERS,
  FULL_FRAME_CORNERS,
  interpolateCorners,
  mapCorners,
  toPixelCoordinates,
} from './corners';
import { detectPaper, type PaperDetection } from './detectCorners';
import { hasGlare, isDark, samplePatches } from './hints/exposure';
import { isBlurred } from './hints/sharpness';
import type { RgbaImage } from './image';

export type PhotoHint = 'blur' | 'glare' | 'dark' | 'edgeOutside';

export interface PhotoAnalysis {
  corners: Corners | null;
  hint: PhotoHint | null;
}

/** Darkness comes first because it also causes blur, through a long exposure. */
function selectHint(image: RgbaImage, paper: PaperDetection | null): PhotoHint | null {
  const outline = toPixelCoordinates(paper?.corners ?? FULL_FRAME_CORNERS, image);
  // The 5% inset keeps the background and the paper's own edge out of the measurements.
  const interior = mapCorners(FALLBACK_CORNERS, ({ x, y }) => interpolateCorners(outline, x, y));
  const patches = samplePatches(image, interior);
  if (isDark(patches)) return 'dark';
  if (isBlurred(image, interior)) return 'blur';
  if (paper?.isTruncated) return 'edgeOutside';
  return hasGlare(patches) ? 'glare' : null;
}

/** Finds the receipt in a photo of `ANALYSIS_LONG_SIDE_PX`, and the main reason to retake it. */
export function analyzePhoto(image: RgbaImage): PhotoAnalysis {
  const paper = detectPaper(image);
  return { corners: paper?.corners ?? null, hint: selectHint(image, paper) };
}
