'worklet';

import { clamp, type Frame, type Point, type Size } from '@/common/geometry';

import { type Corners, mapCorners } from '../domain/corners';

export const HANDLE_TOUCH_SIZE = 56;
export const MAGNIFIER_SIZE = 108;

/** Distance between the centres of the magnifier and the handle; it clears a fingertip. */
const MAGNIFIER_OFFSET = 96;

/** The inset keeps every handle inside the editor and away from the system's Back gesture. */
export function fitPhotoFrame(photoSize: Size, editorSize: Size): Frame {
  const scale = Math.min(
    Math.max(1, editorSize.width - HANDLE_TOUCH_SIZE) / photoSize.width,
    Math.max(1, editorSize.height - HANDLE_TOUCH_SIZE) / photoSize.height,
  );
  const width = photoSize.width * scale;
  const height = photoSize.height * scale;
  return { x: (editorSize.width - width) / 2, y: (editorSize.height - height) / 2, width, height };
}

export function rotateSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the clockwise rotation of the photo that puts the first two corners at the top. */
export function getQuarterTurns([first, second, third, fourth]: Corners): number {
  const angle = Math.atan2(
    second.y - first.y + third.y - fourth.y,
    second.x - first.x + third.x - fourth.x,
  );
  return (4 - Math.round(angle / (Math.PI / 2))) % 4;
}

export function toFramePoint({ x, y }: Point, frame: Frame): Point {
  return { x: frame.x + x * frame.width, y: frame.y + y * frame.height };
}

export function getOutlinePath(corners: Corners, frame: Frame): string {
  const points = corners.map((corner) => toFramePoint(corner, frame));
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`;
}

/** Keeps the moved corner inside the photo. */
export function moveCorner(corners: Corners, index: number, { x, y }: Point): Corners {
  const movedCorners: Corners = [corners[0], corners[1], corners[2], corners[3]];
  movedCorners[index] = { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
  return movedCorners;
}

export function blendCorners(from: Corners, to: Corners, progress: number): Corners {
  return mapCorners(from, ({ x, y }, index) => ({
    x: x + (to[index].x - x) * progress,
    y: y + (to[index].y - y) * progress,
  }));
}

/** Above the handle, or rotated towards the middle where the top of the editor leaves no room. */
export function getMagnifierCenter(handle: Point, editorWidth: number): Point {
  const margin = MAGNIFIER_SIZE / 2 + 4;
  const y = Math.max(margin, handle.y - MAGNIFIER_OFFSET);
  const sideOffset = Math.sqrt(Math.max(0, MAGNIFIER_OFFSET ** 2 - (handle.y - y) ** 2));
  const x = handle.x + (handle.x < editorWidth / 2 ? sideOffset : -sideOffset);
  return { x: clamp(x, margin, editorWidth - margin), y };
}
