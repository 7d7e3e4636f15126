import { LUMA_OFFSET } from './color';
import { sampleSurface, separateInk } from './surface';
import { createWorkingImage } from './workingImage';
import { BLACK, createStrokes, drawImage, WHITE } from '../testing/drawImage';

const image = drawImage(BLACK, [[[41, 20, 160, 180], WHITE], ...createStrokes([60, 90, 140, 110])]);
const surface = separateInk(createWorkingImage(image).packedColors);

test('restores the color of the paper under print', () => {
  expect(sampleSurface(surface, 100, 100).luma).toBe(WHITE[0] + LUMA_OFFSET);
});

test('records print as ink', () => {
  expect(sampleSurface(surface, 100, 100).ink).toBeGreaterThan(0.4);
});

test('does not record the edge of the paper as ink', () => {
  expect(sampleSurface(surface, 41, 100).ink).toBe(0);
});
