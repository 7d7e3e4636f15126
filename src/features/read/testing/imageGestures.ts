import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '@/common/geometry';
import type { Receipt } from '@/features/receipts/domain/receipt';
import { drawEmptyPhoto, writeTestFile } from '@/testing/images/testImages';

import { advanceTime, EMPTY_DRAFT, flushQueries, pressRow, renderRead } from './renderRead';

const ANIMATION_DURATION_MS = 400;
const IMAGE_SIZE = { width: 100, height: 400 };
const VIEWPORT_LAYOUT = { x: 0, y: 0, width: 408, height: 408 };

export async function finishAnimations() {
  await flushQueries();
  await advanceTime(ANIMATION_DURATION_MS);
}

/** Opens Read with an image that lies from (154, 4) to (254, 404) in the viewport. */
export async function renderReadWithImage(overrides: Partial<Receipt> = {}) {
  const result = await renderRead(overrides);
  const image = screen.UNSAFE_getByType(Image);
  writeTestFile(drawEmptyPhoto('white', IMAGE_SIZE), image.props.source.uri);
  fireEvent(screen.getByTestId('image-viewport'), 'layout', {
    nativeEvent: { layout: VIEWPORT_LAYOUT },
  });
  act(() => image.props.onLoad({ source: IMAGE_SIZE }));
  await finishAnimations();
  return result;
}

async function fireGesture(testId: string, events: object[]) {
  await finishAnimations();
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await finishAnimations();
}

export function tapImage(point: Point = { x: 204, y: 204 }) {
  return fireGesture('tap', [point]);
}

export function dragOnImage(start: Point, end: Point, testId: 'drag' | 'long-press-drag' = 'drag') {
  const activationFraction = testId === 'drag' ? 0.1 : 0;
  const translationX = end.x - start.x;
  const translationY = end.y - start.y;
  return fireGesture(testId, [
    { state: State.BEGAN, ...start },
    {
      state: State.ACTIVE,
      x: start.x + activationFraction * translationX,
      y: start.y + activationFraction * translationY,
      translationX: 0,
      translationY: 0,
    },
    { ...end, translationX, translationY },
  ]);
}

export function pinchImage(scale: number) {
  const focalPoint = { focalX: 204, focalY: 204 };
  return fireGesture('pinch', [
    { state: State.ACTIVE, ...focalPoint, scale: 1 },
    { ...focalPoint, scale },
  ]);
}

export async function renderWithAmountSelected(overrides = {}) {
  const result = await renderReadWithImage({ ...EMPTY_DRAFT, ...overrides });
  await pressRow('amount');
  return result;
}
