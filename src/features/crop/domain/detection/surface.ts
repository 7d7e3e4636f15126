'worklet';

import type { Size } from '@/common/geometry';

import { LUMA_OFFSET, type SurfaceColor } from './color';
import { getPoint, type Line } from './line';
import { BLUR_GAIN, blurPlane, createPlane, dilatePlane, erodePlane, type Plane } from './plane';
import { LUMA_SHIFT, RED_SHIFT } from './workingImage';

/** The scene split into the color of its surfaces and the ink on them. Planes are blurred. */
export interface Surface extends Size {
  luma: Plane;
  /** Red minus blue. */
  warmth: Plane;
  /** Green minus the mean of red and blue. */
  tint: Plane;
  ink: Plane;
}

export interface SurfaceSample extends SurfaceColor {
  /** Density of print nearby, 0–1. */
  ink: number;
}

/** Working pixels per surface pixel. */
export const SURFACE_SCALE = 2;

/** How much darker than its surface a stroke is when it starts to count as ink. */
const MIN_INK_CONTRAST = 0.08;
const INK_CONTRAST_RANGE = 0.22;
const MAX_INK_LEVEL = 16;

/** Reduces each 2×2 block of packed colors to one pixel, in three ways. */
function poolColors({
  values,
  width,
  height,
}: Plane): Record<'brightest' | 'darkest' | 'mean', Plane> {
  const size = { width: width >> 1, height: height >> 1 };
  const brightest = createPlane(size);
  const darkest = createPlane(size);
  const mean = createPlane(size);
  for (let y = 0, index = 0; y < size.height; y++) {
    for (let x = 0, top = 2 * y * width; x < size.width; x++, index++, top += 2) {
      const a = values[top];
      const b = values[top + 1];
      const c = values[top + width];
      const d = values[top + width + 1];
      brightest.values[index] = Math.max(a, b, c, d);
      darkest.values[index] = Math.min(a, b, c, d);
      mean.values[index] = (a + b + c + d) >> 2;
    }
  }
  return { brightest, darkest, mean };
}

/** Erases print by a morphological closing, and records what was erased as ink. */
export function separateInk(packedColors: Plane): Surface {
  const { brightest, darkest, mean } = poolColors(packedColors);
  const closed = erodePlane(dilatePlane(brightest));
  // Eroding once more keeps the dark side of a step edge from counting as ink.
  const inkReference = erodePlane(closed).values;
  const [luma, warmth, tint, ink] = [0, 1, 2, 3].map(() => createPlane(closed));

  for (let index = 0; index < closed.values.length; index++) {
    const referenceLuma = inkReference[index] >> LUMA_SHIFT;
    const contrast =
      (referenceLuma - (darkest.values[index] >> LUMA_SHIFT)) / (referenceLuma + LUMA_OFFSET);
    const isInk = contrast > MIN_INK_CONTRAST;
    if (isInk) {
      ink.values[index] =
        MAX_INK_LEVEL * Math.min(1, (contrast - MIN_INK_CONTRAST) / INK_CONTRAST_RANGE);
    }
    luma.values[index] = closed.values[index] >> LUMA_SHIFT;

    // Closing frays an edge between two colors of equal brightness, so it is used only on ink.
    const color = isInk ? closed.values[index] : mean.values[index];
    const red = (color >> RED_SHIFT) & 255;
    const blue = color & 255;
    warmth.values[index] = red - blue;
    tint.values[index] = 2 * (color >> LUMA_SHIFT) - red - blue;
  }
  return {
    width: closed.width,
    height: closed.height,
    luma: blurPlane(luma),
    warmth: blurPlane(warmth),
    tint: blurPlane(tint),
    ink: blurPlane(ink),
  };
}

/** `x` and `y` are in working pixels, and are clamped to the image. */
export function sampleSurface(surface: Surface, x: number, y: number): SurfaceSample {
  const column = Math.max(0, Math.min(surface.width - 1, (x / SURFACE_SCALE) | 0));
  const row = Math.max(0, Math.min(surface.height - 1, (y / SURFACE_SCALE) | 0));
  const index = row * surface.width + column;
  const luma = surface.luma.values[index] + LUMA_OFFSET * BLUR_GAIN;
  return {
    luma: luma / BLUR_GAIN,
    warmth: surface.warmth.values[index] / luma,
    tint: surface.tint.values[index] / luma,
    ink: surface.ink.values[index] / (MAX_INK_LEVEL * BLUR_GAIN),
  };
}

/** Samples at `position` along `line` and `offset` to its right. */
export function sampleBesideLine(
  surface: Surface,
  line: Line,
  position: number,
  offset: number,
): SurfaceSample {
  const { x, y } = getPoint(line, position, offset);
  return sampleSurface(surface, x, y);
}
