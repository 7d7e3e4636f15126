import { SaveFormat } from 'expo-image-manipulator';

import type { Size } from '@/common/geometry';
import type { ImageFiles } from '@/infrastructure/device/imageFiles';
import { type ImageTransform, renderImage } from '@/infrastructure/device/imageManipulation';

import { getPreviewSize, limitPixelCount } from './imageSizes';

/** An upright JPEG without EXIF data. Every later step can ignore orientation and format. */
export interface Photo {
  uri: string;
  size: Size;
  /** A smaller copy for display and corner detection; equal to `uri` if the photo is small. */
  previewUri: string;
}

const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.92 };

/**
 * Accepts any image that the platform decodes, such as HEIC, and writes temporary files. The
 * sides of a portrait photo are trimmed to `visibleAspectRatio`, which is width divided by height.
 */
export async function normalizePhoto(
  sourceUri: string,
  visibleAspectRatio = Infinity,
): Promise<Photo> {
  let image = await renderImage(sourceUri);

  // Each step replaces `image`, so that a 48 MP bitmap is released as early as possible.
  async function applyTransform(transform: ImageTransform): Promise<void> {
    const transformedImage = await renderImage(image, transform);
    image.release();
    image = transformedImage;
  }

  async function saveJpeg(size: Size): Promise<string> {
    if (size.width !== image.width) await applyTransform((context) => context.resize(size));
    return (await image.saveAsync(JPEG_OPTIONS)).uri;
  }

  try {
    const { width, height } = image;
    const margin = Math.floor((width - height * visibleAspectRatio) / 2);
    if (height > width && margin > 0) {
      const region = { originX: margin, originY: 0, width: width - 2 * margin, height };
      await applyTransform((context) => context.crop(region));
    }
    const size = limitPixelCount(image);
    const previewSize = getPreviewSize(size);
    const uri = await saveJpeg(size);
    const previewUri = previewSize.width === size.width ? uri : await saveJpeg(previewSize);
    return { uri, size, previewUri };
  } finally {
    image.release();
  }
}

/** Opens the stored original of a receipt, which `normalizePhoto` wrote earlier. */
export async function openStoredPhoto(uri: string): Promise<Photo> {
  const image = await renderImage(uri);
  const size = { width: image.width, height: image.height };
  image.release();
  return { uri, size, previewUri: uri };
}

export async function deleteTemporaryPhoto(imageFiles: ImageFiles, photo: Photo): Promise<void> {
  for (const uri of new Set([photo.uri, photo.previewUri])) {
    await imageFiles.deleteTemporaryFile(uri);
  }
}
