import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageFiles } from '@/infrastructure/device/imageFiles';

import { getPreviewSize, limitPixelCount } from './imageSizes';
import type { Size } from '../domain/geometry';

/** An upright JPEG without EXIF data. Every later step can ignore orientation and format. */
export interface Photo {
  uri: string;
  size: Size;
  /** A smaller copy for display and corner detection; equal to `uri` if the photo is small. */
  previewUri: string;
}

const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.92 };

async function renderImage(source: string | ImageRef, size?: Size): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** Accepts any image that the platform decodes, such as HEIC, and writes temporary files. */
export async function normalizePhoto(sourceUri: string): Promise<Photo> {
  let image = await renderImage(sourceUri);

  // Each resize replaces `image`, so that a 48 MP bitmap is released as early as possible.
  async function saveJpeg(size: Size): Promise<string> {
    if (size.width !== image.width || size.height !== image.height) {
      const resizedImage = await renderImage(image, size);
      image.release();
      image = resizedImage;
    }
    return (await image.saveAsync(JPEG_OPTIONS)).uri;
  }

  try {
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
