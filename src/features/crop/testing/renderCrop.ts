import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '@/common/geometry';
import { fakeWorkletRunner } from '@/testing/fakeWorkletRunner';
import { createTestPhoto, PAPER_CORNERS } from '@/testing/images/testImages';
import { renderApp } from '@/testing/renderApp';

import type { PhotoAnalysis } from '../domain/analyzePhoto';

/** Lays the editor out so that a 3:4 photo is displayed at 300 × 400. */
export async function layOutEditor() {
  const layout = { x: 0, y: 0, width: 356, height: 600 };
  fireEvent(await screen.findByTestId('corner-editor'), 'layout', { nativeEvent: { layout } });
}

/** Opens Crop on a new photo. `analyzePhoto` replaces detection; flattening is real. */
export async function renderCrop(
  analyzePhoto: () => Promise<PhotoAnalysis> = async () => ({ corners: PAPER_CORNERS, hint: null }),
) {
  const photo = createTestPhoto();
  const runWorklet = jest
    .fn()
    .mockImplementation(fakeWorkletRunner.runWorklet)
    .mockImplementationOnce(analyzePhoto);
  const { account } = await renderApp('Crop', {
    params: { photo, focalLengthMm: 52 },
    services: { workletRunner: { runWorklet } },
  });
  await layOutEditor();
  return { account, photo, runWorklet };
}

export async function renderDetectedCrop() {
  const result = await renderCrop();
  await screen.findByText('Drag the corners to fine-tune');
  return result;
}

/** Drags by `offset`, with a finger that does not start on the centre of the handle. */
export async function dragCorner(name: string, offset: Point) {
  const start = { absoluteX: 500, absoluteY: 500 };
  const end = { absoluteX: 500 + offset.x, absoluteY: 500 + offset.y };
  await act(async () => {
    // Gesture Handler attaches the callbacks of the last render in an immediate.
    await new Promise((resolve) => setImmediate(resolve));
    fireGestureHandler(getByGestureTestId(`corner-${name}`), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]);
  });
}

export function expectCornerAt(label: string, xPercent: number, yPercent: number) {
  expect(screen.getByRole('adjustable', { name: `${label} corner` })).toHaveAccessibilityValue({
    text: `${xPercent}% from the left, ${yPercent}% from the top`,
  });
}
