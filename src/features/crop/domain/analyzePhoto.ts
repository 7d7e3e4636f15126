'worklet';

import { detectCorners } from './detectCorners';
import type { Corners } from './geometry';
import type { RgbaImage } from './image';

export type PhotoHint = 'blur' | 'glare' | 'dark' | 'edgeOutside';

export interface PhotoAnalysis {
  corners: Corners | null;
  hint: PhotoHint | null;
}

export function analyzePhoto(image: RgbaImage): PhotoAnalysis {
  const isDark = image.data.every((value, index) => index % 4 === 3 || value < 70);
  return { corners: detectCorners(image), hint: isDark ? 'dark' : null };
}
