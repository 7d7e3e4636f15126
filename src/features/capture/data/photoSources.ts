import { launchImageLibraryAsync } from 'expo-image-picker';

import { runWithTimeout } from '@/common/runWithTimeout';
import { DEFAULT_FOCAL_LENGTH_MM } from '@/features/crop/domain/perspective';
import type { CameraHandle, CameraPhoto } from '@/infrastructure/device/camera';
import type { ImageFiles } from '@/infrastructure/device/imageFiles';

import { getExifFocalLengthMm } from '../domain/focalLength';

/** A temporary file in any format, orientation and size. */
export interface SourcePhoto extends CameraPhoto {
  /** 35 mm equivalent, including zoom. */
  lensFocalLengthMm: number;
  mayBeTransparent?: boolean;
}

/** The native promise may never settle if the camera closes during a capture. */
const CAPTURE_TIMEOUT_MS = 15_000;
/** `normalizePhoto` decodes the whole photo, at 4 bytes a pixel. */
const MAX_LIBRARY_PIXEL_COUNT = 70_000_000;
const MIME_TYPES_WITH_ALPHA = ['image/png', 'image/webp', 'image/gif'];

export class PhotoTooLargeError extends Error {}

export async function takeCameraPhoto(
  camera: CameraHandle,
  zoomFactor: number,
): Promise<SourcePhoto> {
  const photo = await runWithTimeout(() => camera.takePhoto(), CAPTURE_TIMEOUT_MS);
  return { ...photo, lensFocalLengthMm: DEFAULT_FOCAL_LENGTH_MM * zoomFactor };
}

/** Resolves to a copy of the photo, or to `null` on cancel. The system picker needs no permission. */
export async function pickLibraryPhoto(imageFiles: ImageFiles): Promise<SourcePhoto | null> {
  const result = await launchImageLibraryAsync({ mediaTypes: 'images', exif: true });
  if (result.canceled) return null;
  const [{ uri, exif, width, height, mimeType = '' }] = result.assets;
  if (width * height > MAX_LIBRARY_PIXEL_COUNT) {
    await imageFiles.deleteTemporaryFile(uri);
    throw new PhotoTooLargeError(
      `pixel count must be at most ${MAX_LIBRARY_PIXEL_COUNT}, got ${width * height}`,
    );
  }
  return {
    uri,
    lensFocalLengthMm: getExifFocalLengthMm(exif),
    mayBeTransparent: MIME_TYPES_WITH_ALPHA.includes(mimeType),
  };
}
