import { SaveFormat } from 'expo-image-manipulator';

import { getOutputSizes } from '@/features/crop/data/imageSizes';
import { renderImage } from '@/features/crop/data/photo';

const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8 };

/** Resolves to the URI of a temporary JPEG, as large as the thumbnail of a captured receipt. */
export async function createThumbnail(imageUri: string): Promise<string> {
  const image = await renderImage(imageUri);
  const thumbnail = await renderImage(image, (context) =>
    context.resize(getOutputSizes(image).thumbnail),
  ).finally(() => image.release());
  const { uri } = await thumbnail.saveAsync(JPEG_OPTIONS).finally(() => thumbnail.release());
  return uri;
}
