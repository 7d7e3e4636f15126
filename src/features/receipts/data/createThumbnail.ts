import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const THUMBNAIL_WIDTH_PX = 192;
const THUMBNAIL_QUALITY = 0.7;

/** Resolves to the URI of a temporary JPEG. */
export async function createThumbnail(imageUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(imageUri).resize({ width: THUMBNAIL_WIDTH_PX });
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: THUMBNAIL_QUALITY })
    .finally(() => image.release());
  return uri;
}
