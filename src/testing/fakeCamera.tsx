import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { CameraPermission, CameraPreviewProps } from '@/infrastructure/device/camera';

import { drawReceiptPhoto, writeTestFile } from './images/testImages';

interface FakeCameraOptions {
  permission?: CameraPermission;
  /** What the preview reports after it mounts; `starting` reports nothing. */
  status?: 'ready' | 'unavailable' | 'starting';
}

/** Its preview has the test id `camera-preview`. Taking a photo needs `beforeAll(loadSkia)`. */
export function createFakeCamera({
  permission = 'granted',
  status = 'ready',
}: FakeCameraOptions = {}) {
  function Preview({ ref, onReady, onUnavailable, ...settings }: CameraPreviewProps) {
    const reportStatus = useEffectEvent(() => {
      if (camera.status === 'ready') onReady();
      if (camera.status === 'unavailable') onUnavailable();
    });
    useEffect(() => reportStatus(), []);
    useImperativeHandle(ref, () => camera);
    return <View testID="camera-preview" {...settings} />;
  }

  const camera = {
    status,
    Preview,
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async (): Promise<CameraPermission> => 'granted'),
    takePhoto: jest.fn(async () => ({ uri: writeTestFile(drawReceiptPhoto()) })),
    focusAtPoint: jest.fn(async () => undefined),
  };
  return camera;
}
