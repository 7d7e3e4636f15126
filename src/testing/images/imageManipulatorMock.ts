import { ImageFormat, Skia, type SkImage, type SkRect } from '@shopify/react-native-skia';
import type { ActionCrop, SaveOptions } from 'expo-image-manipulator';

import type { Size } from '@/common/geometry';

import { decodeBytes, drawImage, readTestFile, writeTestFile } from './testImages';

export const SaveFormat = { JPEG: 'jpeg' };

/** The contexts and images that hold native memory on a device until they are released. */
export const unreleasedObjects = new Set<object>();

function createImageRef(image: SkImage) {
  const size = { width: image.width(), height: image.height() };
  const imageRef = {
    ...size,
    image,
    async saveAsync({ compress = 1 }: SaveOptions) {
      return { ...size, uri: writeTestFile(image.encodeToBytes(ImageFormat.JPEG, compress * 100)) };
    },
    release: () => void unreleasedObjects.delete(imageRef),
  };
  unreleasedObjects.add(imageRef);
  return imageRef;
}

function manipulate(source: string | ReturnType<typeof createImageRef>) {
  let image = typeof source === 'string' ? decodeBytes(readTestFile(source)) : source.image;

  function drawRegion(region: SkRect, size: Size) {
    const target = Skia.XYWHRect(0, 0, size.width, size.height);
    image = drawImage(size, (canvas) => canvas.drawImageRect(image, region, target, Skia.Paint()));
    return context;
  }

  const context = {
    resize: ({ width, height }: { width: number; height?: number }) =>
      drawRegion(Skia.XYWHRect(0, 0, image.width(), image.height()), {
        width,
        height: height ?? Math.round((width * image.height()) / image.width()),
      }),
    crop: ({ originX, originY, width, height }: ActionCrop['crop']) =>
      drawRegion(Skia.XYWHRect(originX, originY, width, height), { width, height }),
    renderAsync: async () => createImageRef(image),
    release: () => void unreleasedObjects.delete(context),
  };
  unreleasedObjects.add(context);
  return context;
}

export const ImageManipulator = { manipulate };
