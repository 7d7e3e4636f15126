import type { SkData } from '@shopify/react-native-skia';

import { runWithTimeout } from '@/common/runWithTimeout';
import type { WorkletRunner } from '@/infrastructure/device/workletRunner';

import { limitLongSide } from './imageSizes';
import type { Photo } from './photo';
import { decodeImage, readResizedPixels, withDisposal } from './skiaImages';
import { withFileData } from './withFileData';
import { analyzePhoto, type PhotoAnalysis } from '../domain/analyzePhoto';
import type { Size } from '../domain/geometry';
import { ANALYSIS_LONG_SIDE_PX } from '../domain/image';

const DETECTION_TIMEOUT_MS = 8000;

function analyzeJpeg(jpeg: SkData, size: Size): PhotoAnalysis {
  'worklet';
  return analyzePhoto(withDisposal(decodeImage(jpeg), (image) => readResizedPixels(image, size)));
}

/** Finds the corners and checks the photo, off the JS thread. Rejects after 8 seconds. */
export function detectReceipt(workletRunner: WorkletRunner, photo: Photo): Promise<PhotoAnalysis> {
  const size = limitLongSide(photo.size, ANALYSIS_LONG_SIDE_PX);
  return runWithTimeout(
    () => withFileData(photo.previewUri, (jpeg) => workletRunner.run(analyzeJpeg, jpeg, size)),
    DETECTION_TIMEOUT_MS,
  );
}
