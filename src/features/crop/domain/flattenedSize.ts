import { getDistance, type Size } from '@/common/geometry';

import { type Corners, toPixelCoordinates } from './corners';
import { DEFAULT_FOCAL_LENGTH_MM, recoverPaperShape } from './perspective';

/** Standard deviation of ln(actual focal length / assumed focal length). */
const LOG_FOCAL_LENGTH_DEVIATION = 0.25;
const MAX_LOG_FOCAL_LENGTH_RATIO = 1;
const LOG_FOCAL_LENGTH_STEP = 0.01;
/** Standard deviation of the cosine between the paper's axes, from corner error and uneven cuts. */
const AXIS_COSINE_DEVIATION = 0.03;

/**
 * Returns the paper's physical width divided by its height.
 *
 * The right angle between the paper's axes determines the focal length only when the camera is
 * tilted about both of them, so that constraint is weighed against `focalLengthMm` as a prior.
 */
function estimateAspectRatio(corners: Corners, photoSize: Size, focalLengthMm: number): number {
  const outline = toPixelCoordinates(corners, photoSize);
  let best = { cost: Infinity, aspectRatio: 1 };
  for (
    let logRatio = -MAX_LOG_FOCAL_LENGTH_RATIO;
    logRatio <= MAX_LOG_FOCAL_LENGTH_RATIO;
    logRatio += LOG_FOCAL_LENGTH_STEP
  ) {
    const shape = recoverPaperShape(outline, photoSize, focalLengthMm * Math.exp(logRatio));
    const cost =
      (shape.axisCosine / AXIS_COSINE_DEVIATION) ** 2 +
      (logRatio / LOG_FOCAL_LENGTH_DEVIATION) ** 2;
    if (cost < best.cost) best = { cost, aspectRatio: shape.aspectRatio };
  }
  return best.aspectRatio;
}

/**
 * Returns the size in pixels of the flattened image: the paper's true aspect ratio, at the
 * resolution of its best-resolved side, and never longer than the diagonal of the photo.
 */
export function getFlattenedSize(
  corners: Corners,
  photoSize: Size,
  focalLengthMm: number = DEFAULT_FOCAL_LENGTH_MM,
): Size {
  const [topLeft, topRight, bottomRight, bottomLeft] = toPixelCoordinates(corners, photoSize);
  const aspectRatio = estimateAspectRatio(corners, photoSize, focalLengthMm);
  const resolvedHeight = Math.max(
    getDistance(topLeft, bottomLeft),
    getDistance(topRight, bottomRight),
    getDistance(topLeft, topRight) / aspectRatio,
    getDistance(bottomLeft, bottomRight) / aspectRatio,
  );
  const maxHeight = Math.hypot(photoSize.width, photoSize.height) / Math.max(1, aspectRatio);
  const height = Math.min(resolvedHeight, maxHeight);
  return {
    width: Math.max(1, Math.round(height * aspectRatio)),
    height: Math.max(1, Math.round(height)),
  };
}
