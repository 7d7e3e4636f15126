import { screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { loadSkia } from '@/testing/images/testImages';
import { AMOUNT_READ } from '@/testing/receiptFactories';
import { findNonWorkletNames } from '@/testing/workletInspection';

import {
  dragOnImage,
  finishAnimations,
  pinchImage,
  renderReadWithImage,
  renderWithAmountSelected,
} from '../../testing/imageGestures';
import { buildReading, getRequestBodies, stubReply } from '../../testing/readApiFakes';
import { pressButton, pressRow } from '../../testing/renderRead';

beforeAll(loadSkia);
beforeEach(() => stubReply('POST /read', buildReading('1280')));

function getDisplayedFrame() {
  const { transform } = getAnimatedStyle(screen.getByRole('img', { name: 'Receipt image' }));
  const { translateY, scale } = Object.assign({}, ...(transform as object[]));
  const layout = { width: 400, height: 1600 };
  return { width: layout.width * scale, y: translateY + (layout.height * (1 - scale)) / 2 };
}

describe('with the whole image in view', () => {
  test('a drag reads the box', async () => {
    await renderWithAmountSelected();
    await dragOnImage({ x: 229, y: 214 }, { x: 179, y: 194 });

    expect(getRequestBodies()).toMatchObject([{ x: '0.25', w: '0.5' }]);
  });

  test('an unsteady tap reads the point', async () => {
    await renderWithAmountSelected();
    await dragOnImage({ x: 204, y: 204 }, { x: 214, y: 208 });

    expect(getRequestBodies()).toMatchObject([{ x: '0.5', w: '0', h: '0' }]);
  });

  test('a stroke along a line of text reads its middle', async () => {
    await renderWithAmountSelected();
    await dragOnImage({ x: 179, y: 204 }, { x: 229, y: 206 });

    expect(getRequestBodies()).toMatchObject([{ x: '0.5', w: '0', h: '0' }]);
  });

  test('a pinch zooms', async () => {
    await renderReadWithImage();
    await pinchImage(3);

    expect(getDisplayedFrame().width).toBe(300);
  });

  test('selecting a row centres its region at a legible size', async () => {
    const region = { x: 0.5, y: 0.74, w: 0.2, h: 0.02 };
    await renderReadWithImage({ fieldReads: [{ ...AMOUNT_READ, region }] });
    await pressRow('amount');
    await finishAnimations();

    expect(getDisplayedFrame()).toEqual({ width: 280, y: expect.closeTo(204 - 0.75 * 1120) });
  });
});

describe('zoomed on a long receipt', () => {
  beforeEach(async () => {
    await renderWithAmountSelected();
    await pressButton('Zoom');
  });

  test('a vertical drag scrolls and reads nothing', async () => {
    await dragOnImage({ x: 204, y: 304 }, { x: 214, y: 104 });

    expect(getDisplayedFrame().y).toBeCloseTo(-196);
    expect(getRequestBodies()).toEqual([]);
  });

  test('a horizontal drag reads the box', async () => {
    await dragOnImage({ x: 114, y: 194 }, { x: 294, y: 224 });

    expect(getRequestBodies()).toMatchObject([{ x: '0.25', w: '0.5' }]);
  });

  test('a vertical drag after a long press reads the box', async () => {
    await dragOnImage({ x: 114, y: 104 }, { x: 204, y: 304 }, 'long-press-drag');

    expect(getRequestBodies()).toMatchObject([{ x: '0.25', w: '0.25' }]);
  });

  test('the hint names the long press once every drag scrolls', async () => {
    await pinchImage(2);

    expect(screen.getByText('Amount: tap, or hold and drag')).toBeOnTheScreen();
  });

  test('the Fit button shows the whole image again', async () => {
    await finishAnimations();
    await pressButton('Fit');
    await finishAnimations();

    expect(getDisplayedFrame()).toEqual({ width: 100, y: 4 });
  });
});

test.each([
  ['tap', ['reportRegion']],
  ['drag', ['reportRegion']],
  ['long-press-drag', ['reportRegion', 'playLongPressHaptic']],
  ['pinch', ['setSettledZoom']],
])('the %s gesture leaves the UI thread only for %j', async (testId, scheduledNames) => {
  await renderReadWithImage();
  const callbacks = Object.values(getByGestureTestId(testId).handlers);
  const names = callbacks.flatMap((callback) => findNonWorkletNames(callback));

  expect(new Set(names)).toEqual(new Set(['scheduleOnRN', ...scheduledNames]));
});
