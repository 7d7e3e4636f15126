import { hasGlare, isDark, samplePatches } from './exposure';
import { BLACK, createStrokes, drawImage, getBoxCorners, WHITE } from '../testing/drawImage';

const outline = getBoxCorners([0, 0, 200, 200]);

test('does not report darkness when half of the paper is well lit', () => {
  const image = drawImage(WHITE, [[[0, 0, 200, 100], BLACK]]);
  expect(isDark(samplePatches(image, outline))).toBe(false);
});

test('reports glare for a clipped area on darker paper', () => {
  const image = drawImage(
    [200, 200, 200],
    [
      [
        [80, 80, 120, 120],
        [255, 255, 255],
      ],
    ],
  );
  expect(hasGlare(samplePatches(image, outline))).toBe(true);
});

test('does not report glare for the pure white paper of a scan', () => {
  const image = drawImage([255, 255, 255], createStrokes([20, 20, 180, 40]));
  expect(hasGlare(samplePatches(image, outline))).toBe(false);
});
