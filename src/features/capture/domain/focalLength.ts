import type { Size } from '@/common/geometry';
import { DEFAULT_FOCAL_LENGTH_MM } from '@/features/crop/domain/perspective';

/** The diagonal of a 4:3 sensor divided by its long side. */
const SENSOR_DIAGONAL_RATIO = 5 / 4;

/** Returns the 35 mm equivalent from Android's or iOS's name for the tag; 0 means unknown. */
export function getExifFocalLengthMm(exif: Record<string, unknown> | null | undefined): number {
  const focalLengthMm = Number(exif?.FocalLengthIn35mmFilm ?? exif?.FocalLenIn35mmFilm);
  return focalLengthMm > 0 ? focalLengthMm : DEFAULT_FOCAL_LENGTH_MM;
}

/**
 * A 35 mm equivalent refers to the diagonal. Trimming a photo to the shape of the preview
 * shortens the diagonal and so lengthens the equivalent.
 */
export function getPhotoFocalLengthMm(lensFocalLengthMm: number, { width, height }: Size): number {
  const sensorDiagonal = Math.max(width, height) * SENSOR_DIAGONAL_RATIO;
  return lensFocalLengthMm * Math.max(1, sensorDiagonal / Math.hypot(width, height));
}
