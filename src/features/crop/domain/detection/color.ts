'worklet';

import { getPixelIndex, type RgbaImage } from '../image';

export interface SurfaceColor {
  /** Includes `LUMA_OFFSET`. */
  luma: number;
  /** Red minus blue, divided by `luma` so that a shadow does not change it. */
  warmth: number;
  /** Green minus the mean of red and blue, likewise divided by `luma`. */
  tint: number;
}

/** Added to a luma before dividing by it, so that noise in dark areas is not amplified. */
export const LUMA_OFFSET = 30;

/** The differences at which two colors are half similar. */
const CHROMA_TOLERANCE = 0.065;
const LUMA_TOLERANCE = 0.35;
const SHADOW_CHROMA_TOLERANCE = 0.13;
const SHADOW_LUMA_TOLERANCE = 0.8;

export function getPixelColor(image: RgbaImage, x: number, y: number): SurfaceColor {
  const index = getPixelIndex(image, x, y);
  const red = image.data[index];
  const green = image.data[index + 1];
  const blue = image.data[index + 2];
  const luma = (red + 2 * green + blue) / 4 + LUMA_OFFSET;
  return { luma, warmth: (red - blue) / luma, tint: (green - (red + blue) / 2) / luma };
}

export function getChromaDistance(first: SurfaceColor, second: SurfaceColor): number {
  return Math.abs(first.warmth - second.warmth) + Math.abs(first.tint - second.tint);
}

/** Positive when `first` is brighter; about the logarithm of the ratio. */
export function getLumaContrast(first: SurfaceColor, second: SurfaceColor): number {
  return (2 * (first.luma - second.luma)) / (first.luma + second.luma);
}

export function getColorDistance(first: SurfaceColor, second: SurfaceColor): number {
  return getChromaDistance(first, second) + Math.abs(getLumaContrast(first, second)) / 2;
}

/** 0–1: how plausible it is that both colors belong to one unevenly lit material. */
export function getColorSimilarity(first: SurfaceColor, second: SurfaceColor): number {
  const chromaError = getChromaDistance(first, second) / CHROMA_TOLERANCE;
  const lumaError = getLumaContrast(first, second) / LUMA_TOLERANCE;
  return 1 / (1 + chromaError * chromaError + lumaError * lumaError);
}

/** Like `getColorSimilarity`, but a deep shadow, which is lit by other light, still matches. */
export function getShadowSimilarity(first: SurfaceColor, second: SurfaceColor): number {
  const chromaError = getChromaDistance(first, second) / SHADOW_CHROMA_TOLERANCE;
  const lumaError = getLumaContrast(first, second) / SHADOW_LUMA_TOLERANCE;
  const squaredError = Math.max(chromaError * chromaError, lumaError * lumaError);
  return 1 / (1 + squaredError * squaredError * squaredError);
}
