import type { Region } from '@/features/receipts/domain/receipt';
import { renderImage, saveTransformedJpeg } from '@/infrastructure/device/imageManipulation';

import { type Band, getBand } from '../domain/regions';

const BAND_JPEG_QUALITY = 0.9;

/** Writes the band around `region` to a temporary JPEG, at the resolution of the image. */
export async function cropBand(
  imageUri: string,
  region: Region,
): Promise<{ band: Band; uri: string }> {
  const image = await renderImage(imageUri);
  try {
    const { width, height } = image;
    const band = getBand(region, { width, height });
    const rectangle = {
      originX: 0,
      originY: Math.round(band.y * height),
      width,
      height: Math.round(band.h * height),
    };
    const uri = await saveTransformedJpeg(
      image,
      (context) => context.crop(rectangle),
      BAND_JPEG_QUALITY,
    );
    return { band, uri };
  } finally {
    image.release();
  }
}
