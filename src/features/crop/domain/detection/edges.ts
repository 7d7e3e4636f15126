'worklet';

import type { Size } from '../geometry';
import { BLUR_GAIN, type Plane } from './plane';

export interface EdgeMap extends Size {
  /** Indexes of the edge pixels. */
  indexes: number[];
  /** Height of the step in 8-bit levels; 0 except at edge pixels. */
  contrast: Float32Array;
  normalX: Float32Array;
  normalY: Float32Array;
}

interface Gradients {
  gradientX: Int16Array;
  gradientY: Int16Array;
  squaredMagnitudes: Int32Array;
}

/** A central difference over a blurred step sees three quarters of its height. */
const GRADIENT_PER_LEVEL = 0.75 * BLUR_GAIN;
const MAX_SHADING_RATIO = 0.75;
const TAN_67_DEGREES = 2.414;

/** At each pixel, takes the gradient of the channel that changes most. */
function computeGradients(blurredPlanes: Plane[]): Gradients {
  const { width, height } = blurredPlanes[0];
  const gradientX = new Int16Array(width * height);
  const gradientY = new Int16Array(width * height);
  const squaredMagnitudes = new Int32Array(width * height);
  for (const { values } of blurredPlanes) {
    for (let y = 1; y < height - 1; y++) {
      for (let index = y * width + 1, end = index + width - 2; index < end; index++) {
        const deltaX = values[index + 1] - values[index - 1];
        const deltaY = values[index + width] - values[index - width];
        const squaredMagnitude = deltaX * deltaX + deltaY * deltaY;
        if (squaredMagnitude < squaredMagnitudes[index]) continue;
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
  const minSquaredMagnitude = Math.round((minContrast * GRADIENT_PER_LEVEL) ** 2);
  const indexes: number[] = [];
  const [contrast, normalX, normalY] = [0, 1, 2].map(() => new Float32Array(width * height));

  for (let index = 2 * (width + 1), end = width * height - index; index < end; index++) {
    const squaredMagnitude = squaredMagnitudes[index];
    if (squaredMagnitude < minSquaredMagnitude) continue;
    const x = gradientX[index];
    const y = gradientY[index];
    let step = x * y > 0 ? width + 1 : width - 1;
    if (Math.abs(x) > TAN_67_DEGREES * Math.abs(y)) step = 1;
    else if (Math.abs(y) > TAN_67_DEGREES * Math.abs(x)) step = width;
    if (squaredMagnitude <= squaredMagnitudes[index - step]) continue;
    if (squaredMagnitude < squaredMagnitudes[index + step]) continue;

    const magnitude = Math.sqrt(squaredMagnitude);
    // Smooth shading has the same gradient two pixels away; an edge does not.
    const shading = Math.sqrt(
      Math.min(squaredMagnitudes[index - 2 * step], squaredMagnitudes[index + 2 * step]),
    );
    if (shading > MAX_SHADING_RATIO * magnitude) continue;
    indexes.push(index);
    contrast[index] = (magnitude - shading) / GRADIENT_PER_LEVEL;
    normalX[index] = x / magnitude;
    normalY[index] = y / magnitude;
  }
  return { width, height, indexes, contrast, normalX, normalY };
}
