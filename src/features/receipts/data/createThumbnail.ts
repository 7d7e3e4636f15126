import { getOutputSizes } from '@/features/crop/data/imageSizes';
import { renderImage, saveTransformedJpeg } from '@/infrastructure/device/imageManipulation';

const THUMBNAIL_JPEG_QUALITY = 0.8;

/** Resolves to the URI of a temporary JPEG, as large as the thumbnail of a captured receipt. */
export async function createThumbnail(imageUri: string): Promise<string> {
  const image = await renderImage(imageUri);
  return saveTransformedJpeg(
    image,
    (context) => context.resize(getOutputSizes(image).thumbnail),
    THUMBNAIL_JPEG_QUALITY,
  ).finally(() => image.release());
}
