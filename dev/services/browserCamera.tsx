import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { type ReactNode, useEffect, useImperativeHandle } from 'react';

import type { Camera, CameraPreviewProps } from '@/infrastructure/device/camera';

import { type CaptureControls, useCaptureControls } from './captureControls';
import { drawEmptyMat, drawSample, MAT_EDGE_COLOR, zoomPhoto } from '../samples/drawSample';
import { createSample, DEFAULT_PHOTO_SIZE } from '../samples/samples';

async function drawScene(scene: CaptureControls['scene']): Promise<{ photo: Blob; uri: string }> {
  const photo = await (scene === 'noReceipt' || scene === 'file'
    ? drawEmptyMat(DEFAULT_PHOTO_SIZE)
    : drawSample(createSample(scene, dayjs().format('YYYY-MM-DD'))));
  return { photo, uri: URL.createObjectURL(photo) };
}

function pickImageFile(): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.onchange = () => input.files && resolve(input.files[0]);
    input.oncancel = () => reject(new Error('scene is "file", but no file was chosen'));
    input.click();
  });
}

function BrowserCameraPreview({
  ref,
  isTorchOn,
  zoomFactor,
  onReady,
  onUnavailable,
}: CameraPreviewProps): ReactNode {
  const { scene, cameraFault } = useCaptureControls();
  const { data: drawing } = useQuery({
    queryKey: ['cameraScene', scene],
    queryFn: () => drawScene(scene),
    gcTime: Infinity,
  });

  useEffect(() => {
    if (cameraFault === 'missing') onUnavailable();
  }, [cameraFault, onUnavailable]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (cameraFault === 'captureFails') throw new Error('cameraFault is "captureFails"');
      if (cameraFault === 'captureHangs') await new Promise(() => undefined);
      const photo =
        scene === 'file' ? await pickImageFile() : (drawing ?? (await drawScene(scene))).photo;
      return { uri: URL.createObjectURL(await zoomPhoto(photo, zoomFactor)) };
    },
    async focusAtPoint(point) {
      window.cameraFocusPoint = point;
    },
  }));

  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        // Centres the sample in the guide; the mat continues around it.
        padding: '56px 0 164px',
        display: 'flex',
        justifyContent: 'center',
        overflow: 'hidden',
        background: MAT_EDGE_COLOR,
        filter: isTorchOn ? 'brightness(1.1)' : undefined,
      }}
    >
      {drawing && (
        <img
          src={drawing.uri}
          alt=""
          onLoad={onReady}
          style={{ height: '100%', scale: zoomFactor }}
        />
      )}
    </div>
  );
}

export const browserCamera: Camera = {
  Preview: BrowserCameraPreview,
  getPermission: async () => useCaptureControls.getState().permission,
  async requestPermission() {
    const permission = useCaptureControls.getState().permissionAnswer;
    useCaptureControls.setState({ permission });
    return permission;
  },
};
