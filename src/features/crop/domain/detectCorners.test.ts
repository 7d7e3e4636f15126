import { getDistance } from '@/common/geometry';

import { FULL_FRAME_CORNERS } from './corners';
import { detectCorners } from './detectCorners';
import { applyGain } from './testing/degradations';
import { drawImage, WHITE } from './testing/drawImage';
import { computeIou } from './testing/iou';
import { hashCoordinates } from './testing/noise';
import { renderScene } from './testing/renderScene';
import { renderCategoryScene, renderEmptyScene, SCENE_CATEGORIES } from './testing/sceneCategories';

test.each(SCENE_CATEGORIES)('finds the paper in a %s scene', (category) => {
  const { image, corners } = renderCategoryScene(category, SCENE_CATEGORIES.indexOf(category));
  expect(computeIou(detectCorners(image), corners)).toBeGreaterThan(0.95);
});

test('finds the paper in an underexposed photo', () => {
  const { image, corners } = renderScene({ background: 'woodGrain' });
  expect(computeIou(detectCorners(applyGain(image, 0.25)), corners)).toBeGreaterThan(0.95);
});

test('keeps the part of the paper that is in a deep shadow with a straight edge', () => {
  const { image, corners } = renderScene({ background: 'woodGrain', rotationDegrees: 0 });
  const data = image.data.map((value, index) =>
    index < image.data.length / 2 ? value * 0.4 : value,
  );
  expect(computeIou(detectCorners({ ...image, data }), corners)).toBeGreaterThan(0.95);
});

test('finds the paper in a small image with odd dimensions', () => {
  const { image, corners } = renderScene({ size: { width: 301, height: 227 } });
  expect(computeIou(detectCorners(image), corners)).toBeGreaterThan(0.95);
});

test.each([-35, 35])('orders corners clockwise from the top left at %i°', (rotationDegrees) => {
  const { image, corners } = renderScene({ rotationDegrees });
  const errors = detectCorners(image)!.map((corner, index) => getDistance(corner, corners[index]));
  expect(Math.max(...errors)).toBeLessThan(0.01);
});

test('keeps the full frame of an already cropped image', () => {
  const { image } = renderScene({
    size: { width: 384, height: 768 },
    rotationDegrees: 0,
    tiltDegrees: 0,
    frameCoverage: 1,
  });
  expect(detectCorners(image)).toEqual(FULL_FRAME_CORNERS);
});

test.each([0, 1, 2, 3, 4])('returns null for background %i without paper', (seed) => {
  expect(detectCorners(renderEmptyScene(seed).image)).toBeNull();
});

test('returns null for a blank image', () => {
  expect(detectCorners(drawImage(WHITE))).toBeNull();
});

test('returns null for a speckled surface', () => {
  const image = drawImage(WHITE);
  const data = image.data.map((_, index) => 100 + 130 * hashCoordinates(index >> 2, 0, 0));
  expect(detectCorners({ ...image, data })).toBeNull();
});
