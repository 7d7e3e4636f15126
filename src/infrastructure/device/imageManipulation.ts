import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

export type ImageTransform = (context: ImageManipulatorContext) => ImageManipulatorContext;

/** The caller must release the result. */
export async function renderImage(
  source: string | ImageRef,
  transform?: ImageTransform,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (transform?.(context) ?? context).renderAsync();
  } finally {
    context.release();
  }
}

/** Resolves to the URI of a temporary JPEG. `quality` is 0–1. */
export async function saveTransformedJpeg(
  source: ImageRef,
  transform: ImageTransform,
  quality: number,
): Promise<string> {
  const image = await renderImage(source, transform);
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    image.release();
  }
}
