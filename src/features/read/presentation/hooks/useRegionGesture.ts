import * as Haptics from 'expo-haptics';
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Frame, getDistance, type Point } from '@/common/geometry';
import type { ImageZoom } from '@/components/zoom/useImageZoom';
import { getScrollableAxes, toImagePoint } from '@/components/zoom/zoomGeometry';
import type { Region } from '@/features/receipts/domain/receipt';

import { createRegion, getRegionCenter } from '../../domain/regions';

const LONG_PRESS_MS = 400;
/** A shorter drag, in points, is an unsteady tap. */
const MIN_BOX_DIAGONAL = 20;
/** A flatter drag, in points, traces a line of text instead of enclosing it. */
const MIN_BOX_HEIGHT = 6;
/** A touch further than this from the image, in points, reads nothing. */
const IMAGE_HIT_SLOP = 12;

/** Two opposite corners in viewport coordinates. */
export interface DragBox {
  start: Point;
  end: Point;
}

interface RegionGesture {
  gesture: ComposedGesture;
  /** The box under the finger, or null while none is being drawn. */
  dragBox: SharedValue<DragBox | null>;
}

function findRegion({ start, end }: DragBox, frame: Frame): Region | null {
  const intersectsImage =
    Math.max(start.x, end.x) >= frame.x - IMAGE_HIT_SLOP &&
    Math.min(start.x, end.x) <= frame.x + frame.width + IMAGE_HIT_SLOP &&
    Math.max(start.y, end.y) >= frame.y - IMAGE_HIT_SLOP &&
    Math.min(start.y, end.y) <= frame.y + frame.height + IMAGE_HIT_SLOP;
  if (!intersectsImage) return null;

  const isTap = getDistance(start, end) < MIN_BOX_DIAGONAL;
  const region = createRegion(toImagePoint(start, frame), toImagePoint(isTap ? start : end, frame));
  const center = getRegionCenter(region);
  return region.h * frame.height < MIN_BOX_HEIGHT ? createRegion(center, center) : region;
}

function playLongPressHaptic(): void {
  void Haptics.selectionAsync();
}

/**
 * A drag scrolls if it starts along an axis on which the image overflows, and otherwise draws a
 * box. On a long receipt, up and down therefore scroll, and a drag along a line of text draws.
 * A drag after a long press always draws.
 */
export function useRegionGesture(
  imageZoom: ImageZoom,
  onRegion: (region: Region) => void,
): RegionGesture {
  const { frame, viewport, pinchGesture, scrollBy } = imageZoom;
  const dragBox = useSharedValue<DragBox | null>(null);
  const touchOrigin = useSharedValue<Point>({ x: 0, y: 0 });
  const isMultiTouch = useSharedValue(false);

  const reportRegion = (box: DragBox, imageFrame: Frame): void => {
    const region = findRegion(box, imageFrame);
    if (region) onRegion(region);
  };

  const addDragHandlers = (panGesture: PanGesture): PanGesture =>
    panGesture
      .averageTouches(true)
      // A second finger starts a pinch, which must not end as a tap or a box.
      .onTouchesDown(({ numberOfTouches }) => {
        'worklet';
        isMultiTouch.set(numberOfTouches > 1);
        dragBox.set(null);
      })
      .onChange(({ x, y, changeX, changeY }) => {
        'worklet';
        const box = dragBox.get();
        if (box) dragBox.set({ start: box.start, end: { x, y } });
        else scrollBy({ x: changeX, y: changeY });
      })
      .onEnd((_event, isSuccessful) => {
        'worklet';
        const box = dragBox.get();
        if (box && isSuccessful) scheduleOnRN(reportRegion, box, frame.get());
        dragBox.set(null);
      });

  const dragGesture = addDragHandlers(Gesture.Pan())
    .withTestId('drag')
    .onBegin(({ x, y }) => {
      'worklet';
      touchOrigin.set({ x, y });
    })
    .onStart(({ x, y }) => {
      'worklet';
      const start = touchOrigin.get();
      const axis = Math.abs(x - start.x) >= Math.abs(y - start.y) ? 'x' : 'y';
      const isScroll = isMultiTouch.get() || getScrollableAxes(frame.get(), viewport)[axis];
      if (!isScroll) dragBox.set({ start, end: { x, y } });
    });

  const longPressDragGesture = addDragHandlers(Gesture.Pan())
    .withTestId('long-press-drag')
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x, y }) => {
      'worklet';
      if (isMultiTouch.get()) return;
      dragBox.set({ start: { x, y }, end: { x, y } });
      scheduleOnRN(playLongPressHaptic);
    });

  const tapGesture = Gesture.Tap()
    .withTestId('tap')
    .onEnd(({ x, y }, isSuccessful) => {
      'worklet';
      if (!isSuccessful || isMultiTouch.get()) return;
      scheduleOnRN(reportRegion, { start: { x, y }, end: { x, y } }, frame.get());
    });

  const oneFingerGesture = Gesture.Race(longPressDragGesture, dragGesture, tapGesture);
  return { gesture: Gesture.Simultaneous(pinchGesture, oneFingerGesture), dragBox };
}
