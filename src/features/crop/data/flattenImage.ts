import { ImageFormat, type SkData } from '@shopify/react-native-skia';

import type { Size } from '@/common/geometry';
import type { WorkletRunner } from '@/infrastructure/device/workletRunner';

import { getOutputSizes, getWarpSize, type OutputKind } from './imageSizes';
import type { Photo } from './photo';
import { runWithFileData } from './runWithFileData';
import { decodeImage, resizeImage, warpImage, runWithDisposal } from './skiaImages';
import type { Corners } from '../domain/corners';
import { getFlattenedSize } from '../domain/flattenedSize';
import { getFlatteningHomography, type Homography } from '../domain/homography';

/** JPEG bytes without EXIF data. */
export type FlattenedImages = Record<OutputKind, Uint8Array>;

const JPEG_QUALITIES = { reading: 90, upload: 80, thumbnail: 80 };
/** A read uploads the reading image within its 10 s timeout. This size takes 2 s at 2 Mbit/s. */
const LARGE_READING_BYTE_COUNT = 500_000;
const LARGE_READING_JPEG_QUALITY = 60;

function renderOutputs(
  jpeg: SkData,
  homography: Homography,
  warpSize: Size,
  outputSizes: Record<OutputKind, Size>,
): FlattenedImages {
  'worklet';
  let image = runWithDisposal(decodeImage(jpeg), (photo) => warpImage(photo, homography, warpSize));

  // Each output is resized from the previous one, so the calls go from largest to smallest.
  function encodeOutput(kind: OutputKind): Uint8Array {
    const size = outputSizes[kind];
    if (size.width !== image.width() || size.height !== image.height()) {
      const resizedImage = resizeImage(image, size);
      image.dispose();
      image = resizedImage;
    }
    return image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITIES[kind]);
  }

  try {
    let reading = encodeOutput('reading');
    if (reading.length > LARGE_READING_BYTE_COUNT) {
      reading = image.encodeToBytes(ImageFormat.JPEG, LARGE_READING_JPEG_QUALITY);
    }
    const upload = encodeOutput('upload');
    return { reading, upload, thumbnail: encodeOutput('thumbnail') };
  } finally {
    image.dispose();
  }
}

/**
 * Maps the area inside `corners` to a rectangle with the paper's true aspect ratio, off the JS
 * thread. The first corner becomes the top-left corner of the output.
 */
export async function flattenImage(
  workletRunner: WorkletRunner,
  photo: Photo,
  corners: Corners,
  focalLengthMm: number,
): Promise<FlattenedImages> {
  const flattenedSize = getFlattenedSize(corners, photo.size, focalLengthMm);
  const outputSizes = getOutputSizes(flattenedSize);
  const warpSize = getWarpSize(flattenedSize, outputSizes.reading);
  const homography = getFlatteningHomography(corners, photo.size, warpSize);
  return runWithFileData(photo.uri, (jpeg) =>
    workletRunner.runWorklet(renderOutputs, jpeg, homography, warpSize, outputSizes),
  );
}
