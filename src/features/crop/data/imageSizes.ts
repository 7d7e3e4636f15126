import type { Size } from '@/common/geometry';

/** Keeps the photos of 12 and 13 MP cameras as they are, and about halves the sides at 48 MP. */
const MAX_PIXEL_COUNT = 13_000_000;
const PREVIEW_LONG_SIDE_PX = 2048;
const READING_SHORT_SIDE_PX = 1400;
const UPLOAD_LONG_SIDE_PX = 2000;
const THUMBNAIL_SHORT_SIDE_PX = 192;

export type OutputKind = 'reading' | 'upload' | 'thumbnail';

function reduceSize({ width, height }: Size, scale: number): Size {
  const scaleLength = (length: number): number =>
    Math.max(1, Math.round(length * Math.min(1, scale)));
  return { width: scaleLength(width), height: scaleLength(height) };
}

export function limitLongSide(size: Size, maxLengthPx: number): Size {
  return reduceSize(size, maxLengthPx / Math.max(size.width, size.height));
}

function limitShortSide(size: Size, maxLengthPx: number): Size {
  return reduceSize(size, maxLengthPx / Math.min(size.width, size.height));
}

export function limitPixelCount(size: Size): Size {
  return reduceSize(size, Math.sqrt(MAX_PIXEL_COUNT / (size.width * size.height)));
}

export function getPreviewSize(photoSize: Size): Size {
  return limitLongSide(photoSize, PREVIEW_LONG_SIDE_PX);
}

/** `reading` is limited by its short side, so that the length of a receipt costs no sharpness. */
export function getOutputSizes(flattenedSize: Size): Record<OutputKind, Size> {
  const reading = limitPixelCount(limitShortSide(flattenedSize, READING_SHORT_SIDE_PX));
  const upload = limitLongSide(reading, UPLOAD_LONG_SIDE_PX);
  return { reading, upload, thumbnail: limitShortSide(upload, THUMBNAIL_SHORT_SIDE_PX) };
}

/**
 * Returns the size at which to apply the perspective transform. Bilinear sampling skips pixels
 * when it shrinks by 2 or more, so a larger reduction is finished by exact halving afterwards.
 */
export function getWarpSize(flattenedSize: Size, readingSize: Size): Size {
  const factor = 2 ** Math.floor(Math.log2(flattenedSize.width / readingSize.width));
  return { width: readingSize.width * factor, height: readingSize.height * factor };
}
