import { getDistance } from '@/common/geometry';

import { getColorDistance, getPixelColor } from './color';
import { locatePrint } from './locatePrint';
import { separateInk } from './surface';
import { createWorkingImage } from './workingImage';
import { createStrokes, drawImage, WHITE } from '../testing/drawImage';

const image = drawImage(WHITE, [
  [
    [10, 10, 110, 90],
    [240, 180, 110],
  ],
  ...createStrokes([20, 30, 100, 70]),
]);
const print = locatePrint(separateInk(createWorkingImage(image).packedColors));

test('finds the center of the print', () => {
  expect(getDistance(print.center, { x: 60, y: 50 })).toBeLessThan(15);
});

test('takes the paper color from under the print, not from the brightest surface', () => {
  expect(getColorDistance(print.paperColor, getPixelColor(image, 15, 15))).toBeLessThan(0.02);
});
