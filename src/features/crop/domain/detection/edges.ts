'worklet';

import type { Size } from '@/common/geometry';

import { BLUR_GAIN, type Plane } from './plane';

interface Gradients {
  gradientX: Int16Array;
  gradientY: Int16Array;
  squaredMagnitudes: Int32Array;
}

export interface EdgeMap extends Gradients, Size {
  /** Indexes of the edge pixels. */
  indexes: number[];
  /** Height of the step in 8-bit levels; 0 except at edge pixels. */
  contrast: Uint8ClampedArray;
}

/** A central difference over a blurred step is three quarters of its height. */
const GRADIENT_PER_LEVEL = 0.75 * BLUR_GAIN;
const MAX_SHADING_RATIO = 0.75;

/** At each pixel, takes the gradient of the channel that changes most. */
function computeGradients(blurredPlanes: Plane[]): Gradients {
  const { width, height } = blurredPlanes[0];
  const gradientX = new Int16Array(width * height);
  const gradientY = new Int16Array(width * height);
  const squaredMagnitudes = new Int32Array(width * height);
  for (let channel = 0; channel < blurredPlanes.length; channel++) {
    const { values } = blurredPlanes[channel];
    for (let y = 1; y < height - 1; y++) {
      for (let index = y * width + 1, end = index + width - 2; index < end; index++) {
        const deltaX = values[index + 1] - values[index - 1];
        const deltaY = values[index + width] - values[index - width];
        const squaredMagnitude = (deltaX * deltaX + deltaY * deltaY) | 0;
        if (channel > 0 && squaredMagnitude < squaredMagnitudes[index]) continue;
        squaredMagnitudes[index] = squaredMagnitude;
        gradientX[index] = deltaX;
        gradientY[index] = deltaY;
      }
    }
  }
  return { gradientX, gradientY, squaredMagnitudes };
}

/** Finds edges one pixel wide: gradient maxima of at least `minContrast` levels. */
export function findEdges(blurredPlanes: Plane[], minContrast: number): EdgeMap {
  const { width, height } = blurredPlanes[0];
  const { gradientX, gradientY, squaredMagnitudes } = computeGradients(blurredPlanes);
  const minSquaredMagnitude = ((minContrast * GRADIENT_PER_LEVEL) ** 2) | 0;
  const indexes: number[] = [];
  const contrast = new Uint8ClampedArray(width * height);

  for (let index = 2 * width, end = width * (height - 2); index < end; index++) {
    const squaredMagnitude = squaredMagnitudes[index];
    if (squaredMagnitude < minSquaredMagnitude) continue;
    const deltaX = gradientX[index];
    const step = 2 * deltaX * deltaX > squaredMagnitude ? 1 : width;
    if (squaredMagnitude <= squaredMagnitudes[index - step]) continue;
    if (squaredMagnitude < squaredMagnitudes[index + step]) continue;

    const magnitude = Math.sqrt(squaredMagnitude);
    // Smooth shading has the same gradient two pixels away; an edge does not.
    const shading = Math.sqrt(
      Math.min(squaredMagnitudes[index - 2 * step], squaredMagnitudes[index + 2 * step]),
    );
    if (shading > MAX_SHADING_RATIO * magnitude) continue;
    contrast[index] = (magnitude - shading) / GRADIENT_PER_LEVEL;
    if (contrast[index] > 0) indexes.push(index);
  }
  return { width, height, gradientX, gradientY, squaredMagnitudes, indexes, contrast };
}

/** The squared cosine of the angle between the gradient at `index` and the vector (x, y). */
export function getSquaredCosine(edges: EdgeMap, index: number, x: number, y: number): number {
  const dotProduct = edges.gradientX[index] * x + edges.gradientY[index] * y;
  return (dotProduct * dotProduct) / (edges.squaredMagnitudes[index] * (x * x + y * y));
}
