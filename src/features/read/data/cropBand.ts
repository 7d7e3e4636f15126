import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Region } from '@/features/receipts/domain/receipt';

import { type Band, getBand } from '../domain/regions';

const BAND_JPEG_QUALITY = 0.9;

/** Writes the band around `region` to a temporary JPEG, at the resolution of the image. */
export async function cropBand(
  imageUri: string,
  region: Region,
): Promise<{ band: Band; uri: string }> {
  const context = ImageManipulator.manipulate(imageUri);
  try {
    const image = await context.renderAsync();
    const { width, height } = image;
    image.release();

    const band = getBand(region, { width, height });
    const bandImage = await context
      .crop({
        originX: 0,
        originY: Math.round(band.y * height),
        width,
        height: Math.round(band.h * height),
      })
      .renderAsync();
    const { uri } = await bandImage
      .saveAsync({ format: SaveFormat.JPEG, compress: BAND_JPEG_QUALITY })
      .finally(() => bandImage.release());
    return { band, uri };
  } finally {
    context.release();
  }
}
