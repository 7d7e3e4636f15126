import { useEffect, useLayoutEffect } from 'react';
import {
  type DerivedValue,
  Easing,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { type Corners, FALLBACK_CORNERS } from '../../domain/corners';
import { blendCorners } from '../editorGeometry';

const SNAP_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };

export interface AnimatedCorners {
  /** Follows the finger during a drag, and React's `corners` at all other times. */
  targetCorners: SharedValue<Corners>;
  /** Equals `targetCorners` once the animation to the detected corners has ended. */
  displayedCorners: DerivedValue<Corners>;
  draggedIndex: SharedValue<number | null>;
}

/** Mirrors `corners` on the UI thread, so that dragging causes no React render. */
export function useAnimatedCorners(corners: Corners, isDetecting: boolean): AnimatedCorners {
  const targetCorners = useSharedValue(corners);
  const draggedIndex = useSharedValue<number | null>(null);
  const progress = useSharedValue(isDetecting ? 0 : 1);

  useLayoutEffect(() => {
    targetCorners.set(corners);
  }, [corners, targetCorners]);

  useEffect(() => {
    if (!isDetecting) progress.set(withTiming(1, SNAP_TIMING));
  }, [isDetecting, progress]);

  const displayedCorners = useDerivedValue(() =>
    blendCorners(FALLBACK_CORNERS, targetCorners.get(), progress.get()),
  );
  return { targetCorners, displayedCorners, draggedIndex };
}
