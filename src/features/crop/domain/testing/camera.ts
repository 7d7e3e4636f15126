import type { Size } from '@/common/geometry';

import { type Corners, FULL_FRAME_CORNERS, mapCorners } from '../corners';

export interface PaperPose {
  /** Physical width divided by height. */
  aspectRatio: number;
  rotationDegrees: number;
  tiltDegrees: number;
  /** Direction in the photo along which the paper recedes. */
  tiltDirectionDegrees: number;
  /** Offset of the outermost corner from the center: 1 touches the frame, more leaves it. */
  frameCoverage: number;
  /** 35 mm equivalent. */
  focalLengthMm: number;
}

const FULL_FRAME_DIAGONAL_MM = Math.hypot(36, 24);

function projectAtDistance(pose: PaperPose, { width, height }: Size, distance: number): Corners {
  const [rotation, tilt, direction] = [
    pose.rotationDegrees,
    pose.tiltDegrees,
    pose.tiltDirectionDegrees,
  ].map((degrees) => (degrees * Math.PI) / 180);
  const focalLengthPx = (pose.focalLengthMm / FULL_FRAME_DIAGONAL_MM) * Math.hypot(width, height);

  return mapCorners(FULL_FRAME_CORNERS, (corner) => {
    const paperX = (corner.x - 0.5) * pose.aspectRatio;
    const paperY = corner.y - 0.5;
    const x = paperX * Math.cos(rotation) - paperY * Math.sin(rotation);
    const y = paperX * Math.sin(rotation) + paperY * Math.cos(rotation);
    const recession = x * Math.cos(direction) + y * Math.sin(direction);
    const shortening = recession * (1 - Math.cos(tilt));
    const scale = focalLengthPx / (distance + recession * Math.sin(tilt));
    return {
      x: 0.5 + ((x - shortening * Math.cos(direction)) * scale) / width,
      y: 0.5 + ((y - shortening * Math.sin(direction)) * scale) / height,
    };
  });
}

/** Returns the corners of a sheet of paper as a pinhole camera sees it. */
export function projectPaper(pose: PaperPose, photoSize: Size): Corners {
  for (let distance = Math.hypot(pose.aspectRatio, 1) / 3; ; distance *= 1.005) {
    const corners = projectAtDistance(pose, photoSize, distance);
    const offsets = corners.flatMap(({ x, y }) => [Math.abs(x - 0.5), Math.abs(y - 0.5)]);
    if (2 * Math.max(...offsets) <= pose.frameCoverage) return corners;
  }
}
