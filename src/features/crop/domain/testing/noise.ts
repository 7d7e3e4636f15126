export type Color = [red: number, green: number, blue: number];

/** Returns a uniformly distributed number between `min` and `max`. */
export type Random = (min: number, max: number) => number;

// Jest resolves globals slowly, and the scenes call these functions for every pixel.
const { floor, imul } = Math;

/** Returns a deterministic pseudo-random number in 0–1 for three integers. */
export function hashCoordinates(x: number, y: number, seed: number): number {
  let hash = imul(x, 374761393) ^ imul(y, 668265263) ^ imul(seed + 1, 1442695041);
  hash = imul(hash ^ (hash >>> 13), 1274126177);
  hash = imul(hash ^ (hash >>> 16), 2246822519);
  return ((hash ^ (hash >>> 15)) >>> 0) / 2 ** 32;
}

export function createRandom(seed: number, streamIndex: number): Random {
  let callCount = 0;
  return (min, max) => min + (max - min) * hashCoordinates(callCount++, streamIndex, seed);
}

/** Returns smooth value noise in -1–1 with features about one unit wide. */
export function sampleNoise(x: number, y: number, seed: number): number {
  const column = floor(x);
  const row = floor(y);
  const weightX = (x - column) ** 2 * (3 - 2 * (x - column));
  const weightY = (y - row) ** 2 * (3 - 2 * (y - row));
  const top =
    hashCoordinates(column, row, seed) * (1 - weightX) +
    hashCoordinates(column + 1, row, seed) * weightX;
  const bottom =
    hashCoordinates(column, row + 1, seed) * (1 - weightX) +
    hashCoordinates(column + 1, row + 1, seed) * weightX;
  return 2 * (top * (1 - weightY) + bottom * weightY) - 1;
}

export function scaleColor(color: Color, gain: number): Color {
  return [color[0] * gain, color[1] * gain, color[2] * gain];
}

/** `weight` is clamped to 0–1. */
export function mixColors(from: Color, to: Color, weight: number): Color {
  if (weight <= 0) return from;
  if (weight >= 1) return to;
  return [
    from[0] + (to[0] - from[0]) * weight,
    from[1] + (to[1] - from[1]) * weight,
    from[2] + (to[2] - from[2]) * weight,
  ];
}
