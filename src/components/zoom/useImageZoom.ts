import { useState } from 'react';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import {
  type DerivedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Frame, Point } from '@/common/geometry';

import {
  FIT_ZOOM,
  getImageFrame,
  scaleImage,
  translateImage,
  type Viewport,
  type Zoom,
} from './zoomGeometry';

export interface ImageZoom {
  viewport: Viewport;
  /** Where the image is at this moment, on the UI thread. */
  frame: DerivedValue<Frame>;
  /** The frame at the end of the last pinch or `zoomTo`, for decisions during rendering. */
  settledFrame: Frame;
  pinchGesture: PinchGesture;
  /** A worklet, for the caller's pan gesture. */
  scrollBy: (change: Point) => void;
  zoomTo: (zoom: Zoom) => void;
  updateViewport: (changes: Partial<Viewport>) => void;
}

/** The zoom state of one `ImageViewport`. */
export function useImageZoom(): ImageZoom {
  const [viewport, setViewport] = useState<Viewport>({ width: 1, height: 1, imageAspectRatio: 1 });
  const [settledZoom, setSettledZoom] = useState(FIT_ZOOM);
  const zoom = useSharedValue(FIT_ZOOM);
  const frame = useDerivedValue(() => getImageFrame(zoom.get(), viewport));

  const pinchGesture = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      const currentFrame = getImageFrame(zoom.get(), viewport);
      zoom.set(scaleImage(currentFrame, viewport, scaleChange, { x: focalX, y: focalY }));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(setSettledZoom, zoom.get());
    });

  return {
    viewport,
    frame,
    settledFrame: getImageFrame(settledZoom, viewport),
    pinchGesture,
    scrollBy: (change) => {
      'worklet';
      zoom.set(translateImage(getImageFrame(zoom.get(), viewport), viewport, change));
    },
    zoomTo: (targetZoom) => {
      setSettledZoom(targetZoom);
      zoom.set(withTiming({ ...targetZoom }));
    },
    updateViewport: (changes) => setViewport((current) => ({ ...current, ...changes })),
  };
}
