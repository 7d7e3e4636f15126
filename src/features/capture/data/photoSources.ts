import { launchImageLibraryAsync } from 'expo-image-picker';

import { withTimeout } from '@/features/crop/data/withTimeout';
import { DEFAULT_FOCAL_LENGTH_MM } from '@/features/crop/domain/flattenedSize';
import type { CameraHandle } from '@/infrastructure/device/camera';

import { getExifFocalLengthMm } from '../domain/focalLength';

/** A temporary file in any format, orientation and size. */
export interface SourcePhoto {
  uri: string;
  /** 35 mm equivalent, including zoom. */
  lensFocalLengthMm: number;
}

/** The native promise may never settle if the camera closes during a capture. */
const CAPTURE_TIMEOUT_MS = 15_000;

export async function takeCameraPhoto(
  camera: CameraHandle,
  zoomFactor: number,
): Promise<SourcePhoto> {
  const uri = await withTimeout(camera.takePhoto(), CAPTURE_TIMEOUT_MS);
  return { uri, lensFocalLengthMm: DEFAULT_FOCAL_LENGTH_MM * zoomFactor };
}

/** Resolves to a copy of the photo, or to `null` on cancel. The system picker needs no permission. */
export async function pickLibraryPhoto(): Promise<SourcePhoto | null> {
  const result = await launchImageLibraryAsync({ mediaTypes: 'images', exif: true });
  if (result.canceled) return null;
  const [{ uri, exif }] = result.assets;
  return { uri, lensFocalLengthMm: getExifFocalLengthMm(exif) };
}
