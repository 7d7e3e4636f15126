import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  getAnimatedStyle,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { getButton } from '@/testing/buttons';
import { loadSkia } from '@/testing/images/testImages';
import { findNonWorkletNames } from '@/testing/workletInspection';

import { dragCorner, expectCornerAt, renderDetectedCrop } from '../../testing/renderCrop';

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    ...reanimated,
    __esModule: true,
    useAnimatedProps: jest.fn(reanimated.useAnimatedProps),
    useAnimatedStyle: jest.fn(reanimated.useAnimatedStyle),
    useDerivedValue: jest.fn(reanimated.useDerivedValue),
  };
});

beforeAll(loadSkia);

function getTopLeftHandle() {
  return screen.getByRole('adjustable', { name: 'Top-left corner' });
}

function getMagnifierOpacity() {
  return getAnimatedStyle(screen.getByTestId('magnifier', { includeHiddenElements: true })).opacity;
}

test('animates a handle to its detected corner', async () => {
  await renderDetectedCrop();
  await waitFor(() =>
    expect(getAnimatedStyle(getTopLeftHandle()).transform).toEqual([
      { translateX: expect.closeTo(118) },
      { translateY: expect.closeTo(180) },
    ]),
  );
});

test('moves a corner by the distance that the finger moves', async () => {
  await renderDetectedCrop();
  await dragCorner('topLeft', { x: -30, y: 20 });
  expectCornerAt('Top-left', 20, 25);
});

test('shows the magnifier once a handle is touched', async () => {
  await renderDetectedCrop();
  expect(getMagnifierOpacity()).toBe(0);
  act(() => getByGestureTestId('corner-topLeft').handlers.onBegin({ absoluteX: 0, absoluteY: 0 }));
  await waitFor(() => expect(getMagnifierOpacity()).toBe(1));
});

test('rotates the corners with the photo', async () => {
  await renderDetectedCrop();
  await dragCorner('bottomLeft', { x: -60, y: 0 });
  fireEvent.press(getButton('Rotate 90° clockwise'));
  expectCornerAt('Top-left', 20, 10);
});

test('follows the finger after a rotation', async () => {
  await renderDetectedCrop();
  fireEvent.press(getButton('Rotate 90° clockwise'));
  await dragCorner('topLeft', { x: -30, y: 0 });
  expectCornerAt('Top-left', 10, 30);
});

test.each([
  ['moveUp', 30, 18],
  ['moveDown', 30, 22],
  ['moveLeft', 28, 20],
  ['moveRight', 32, 20],
  ['increment', 28, 18],
  ['decrement', 32, 22],
])('moves a corner with the screen reader action %s', async (actionName, xPercent, yPercent) => {
  await renderDetectedCrop();
  fireEvent(getTopLeftHandle(), 'accessibilityAction', { nativeEvent: { actionName } });
  expectCornerAt('Top-left', xPercent, yPercent);
});

describe('an invalid shape', () => {
  test('disables Use when it is not convex', async () => {
    await renderDetectedCrop();
    await dragCorner('topLeft', { x: 100, y: 200 });
    expect(screen.getByText(/does not cross itself/)).toBeOnTheScreen();
    expect(getButton('Use')).toBeDisabled();
  });

  test('disables Use when it covers less than 10% of the photo', async () => {
    await renderDetectedCrop();
    await dragCorner('topLeft', { x: 0, y: 150 });
    await dragCorner('topRight', { x: 0, y: 150 });
    expect(screen.getByText(/area is too small/)).toBeOnTheScreen();
    expect(getButton('Use')).toBeDisabled();
  });

  test('enables Use again when it is corrected', async () => {
    await renderDetectedCrop();
    await dragCorner('topLeft', { x: 100, y: 200 });
    await dragCorner('topLeft', { x: -100, y: -200 });
    expect(getButton('Use')).toBeEnabled();
  });
});

describe('on the UI thread', () => {
  test('animations call only worklets', async () => {
    await renderDetectedCrop();
    const hooks = [useAnimatedProps, useAnimatedStyle, useDerivedValue];
    const callbacks = hooks.flatMap((hook) => hook.mock.calls.map(([callback]) => callback));
    expect(callbacks.length).toBeGreaterThan(0);
    expect(callbacks.flatMap((callback) => findNonWorkletNames(callback))).toEqual([]);
  });

  test('a drag leaves the thread only to report its result', async () => {
    await renderDetectedCrop();
    const { onBegin, onUpdate, onFinalize } = getByGestureTestId('corner-topLeft').handlers;
    const names = [onBegin, onUpdate, onFinalize].map((callback) => findNonWorkletNames(callback));
    expect(names).toEqual([[], [], ['scheduleOnRN', 'onChange']]);
  });
});
