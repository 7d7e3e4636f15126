import { clamp, type Frame, type Point, type Size } from '@/common/geometry';

/** The size of the viewport in points, and the width ÷ height of the image in it. */
export interface Viewport extends Size {
  imageAspectRatio: number;
}

/**
 * The requested image width in points, and the 0–1 image coordinates to centre. `getImageFrame`
 * applies the limits, so a zoom stays valid when the keyboard or a rotation resizes the viewport.
 */
export interface Zoom {
  imageWidth: number;
  centerX: number;
  centerY: number;
}

export const FIT_ZOOM: Zoom = { imageWidth: 0, centerX: 0.5, centerY: 0.5 };

const IMAGE_MARGIN = 4;
const MAX_VIEWPORT_WIDTHS = 4;
const MIN_ZOOM_STEP = 1.25;
/** A drag that starts nearer to the side of the screen is Android's Back gesture. */
const BACK_GESTURE_INSET = 24;

function getFitWidth({ width, height, imageAspectRatio }: Viewport): number {
  'worklet';
  const margins = 2 * IMAGE_MARGIN;
  return Math.max(1, Math.min(width - margins, (height - margins) * imageAspectRatio));
}

function limitImageWidth(imageWidth: number, viewport: Viewport): number {
  'worklet';
  return Math.max(
    getFitWidth(viewport),
    Math.min(imageWidth, MAX_VIEWPORT_WIDTHS * viewport.width),
  );
}

function getImageOffset(center: number, imageLength: number, viewportLength: number): number {
  'worklet';
  const minOffset = viewportLength - imageLength - IMAGE_MARGIN;
  if (minOffset >= IMAGE_MARGIN) return (viewportLength - imageLength) / 2;
  return clamp(viewportLength / 2 - center * imageLength, minOffset, IMAGE_MARGIN);
}

export function getImageFrame(zoom: Zoom, viewport: Viewport): Frame {
  'worklet';
  const width = limitImageWidth(zoom.imageWidth, viewport);
  const height = width / viewport.imageAspectRatio;
  return {
    x: getImageOffset(zoom.centerX, width, viewport.width),
    y: getImageOffset(zoom.centerY, height, viewport.height),
    width,
    height,
  };
}

/** Converts a viewport `point` to image coordinates, which are within 0–1 on the image. */
export function toImagePoint(point: Point, frame: Frame): Point {
  'worklet';
  return { x: (point.x - frame.x) / frame.width, y: (point.y - frame.y) / frame.height };
}

export function translateImage(frame: Frame, viewport: Viewport, change: Point): Zoom {
  'worklet';
  const center = toImagePoint(
    { x: viewport.width / 2 - change.x, y: viewport.height / 2 - change.y },
    frame,
  );
  return { imageWidth: frame.width, centerX: center.x, centerY: center.y };
}

/** Keeps the part of the image under `focalPoint` in place. */
export function scaleImage(
  frame: Frame,
  viewport: Viewport,
  factor: number,
  focalPoint: Point,
): Zoom {
  'worklet';
  const imageWidth = limitImageWidth(frame.width * factor, viewport);
  const imageHeight = imageWidth / viewport.imageAspectRatio;
  const anchor = toImagePoint(focalPoint, frame);
  return {
    imageWidth,
    centerX: anchor.x + (viewport.width / 2 - focalPoint.x) / imageWidth,
    centerY: anchor.y + (viewport.height / 2 - focalPoint.y) / imageHeight,
  };
}

export function getScrollableAxes(frame: Frame, viewport: Viewport): { x: boolean; y: boolean } {
  'worklet';
  return { x: frame.width > viewport.width, y: frame.height > viewport.height };
}

/** Fills the viewport's width, or doubles an image that already nearly does. */
export function getEnlargedWidth(viewport: Viewport): number {
  const fitWidth = getFitWidth(viewport);
  const fullWidth = viewport.width - 2 * BACK_GESTURE_INSET;
  return fullWidth >= MIN_ZOOM_STEP * fitWidth ? fullWidth : 2 * fitWidth;
}
