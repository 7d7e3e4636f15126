import type { SkData } from '@shopify/react-native-skia';

import type { Size } from '@/common/geometry';
import { runWithTimeout } from '@/common/runWithTimeout';
import type { WorkletRunner } from '@/infrastructure/device/workletRunner';

import { limitLongSide } from './imageSizes';
import type { Photo } from './photo';
import { runWithFileData } from './runWithFileData';
import { decodeImage, readResizedPixels, runWithDisposal } from './skiaImages';
import { analyzePhoto, type PhotoAnalysis } from '../domain/analyzePhoto';
import { ANALYSIS_LONG_SIDE_PX } from '../domain/image';

const DETECTION_TIMEOUT_MS = 8000;

function analyzeJpeg(jpeg: SkData, size: Size): PhotoAnalysis {
  'worklet';
  return analyzePhoto(
    runWithDisposal(decodeImage(jpeg), (image) => readResizedPixels(image, size)),
  );
}

/** Finds the corners and checks the photo, off the JS thread. Rejects after 8 seconds. */
export function detectReceipt(workletRunner: WorkletRunner, photo: Photo): Promise<PhotoAnalysis> {
  const size = limitLongSide(photo.size, ANALYSIS_LONG_SIDE_PX);
  return runWithTimeout(
    () =>
      runWithFileData(photo.previewUri, (jpeg) =>
        workletRunner.runWorklet(analyzeJpeg, jpeg, size),
      ),
    DETECTION_TIMEOUT_MS,
  );
}
