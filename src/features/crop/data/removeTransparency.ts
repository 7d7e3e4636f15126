import { AlphaType, ImageFormat, type SkData } from '@shopify/react-native-skia';

import type { WorkletRunner } from '@/infrastructure/device/workletRunner';

import { runWithFileData } from './runWithFileData';
import { compositeOnWhite, decodeImage, runWithDisposal } from './skiaImages';

const JPEG_QUALITY = 95;

function encodeOpaqueCopy(data: SkData): string | null {
  'worklet';
  return runWithDisposal(decodeImage(data), (image) => {
    if (image.getImageInfo().alphaType === AlphaType.Opaque) return null;
    return runWithDisposal(compositeOnWhite(image), (copy) =>
      copy.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY),
    );
  });
}

/**
 * Resolves to a data URI of the image on a white background, or to `uri` if it has no alpha channel.
 * A conversion to JPEG would turn transparent pixels black, which hides black text.
 */
export async function removeTransparency(
  workletRunner: WorkletRunner,
  uri: string,
): Promise<string> {
  const base64 = await runWithFileData(uri, (data) =>
    workletRunner.runWorklet(encodeOpaqueCopy, data),
  );
  return base64 === null ? uri : `data:image/jpeg;base64,${base64}`;
}
