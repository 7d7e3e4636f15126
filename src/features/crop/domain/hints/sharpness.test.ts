import { isBlurred } from './sharpness';
import { applyDefocus } from '../testing/degradations';
import { createStrokes, drawImage, getBoxCorners, WHITE } from '../testing/drawImage';
import type { Color } from '../testing/noise';

const outline = getBoxCorners([10, 10, 190, 190]);

function drawText(inkColor: Color) {
  const rowTops = [30, 60, 90, 120, 150];
  return drawImage(
    WHITE,
    rowTops.flatMap((top) => createStrokes([20, top, 180, top + 10], inkColor)),
  );
}

test('reports defocused print', () => {
  expect(isBlurred(applyDefocus(drawText([30, 30, 30]), 7), outline)).toBe(true);
});

test('does not report faded print that is sharp', () => {
  expect(isBlurred(drawText([205, 205, 205]), outline)).toBe(false);
});

test('does not report blank paper', () => {
  expect(isBlurred(drawImage(WHITE), outline)).toBe(false);
});
