import { getDistance } from '@/common/geometry';

import {
  fitPhotoFrame,
  getMagnifierCenter,
  getQuarterTurns,
  MAGNIFIER_SIZE,
  moveCorner,
} from './editorGeometry';
import { FALLBACK_CORNERS, shiftCorners } from '../domain/corners';

test('insets the photo from the sides of the editor', () => {
  const frame = fitPhotoFrame({ width: 3000, height: 4000 }, { width: 356, height: 600 });
  expect(frame).toEqual({ x: 28, y: 100, width: 300, height: 400 });
});

test.each([0, 1, 2, 3])(
  'recovers %i quarter turns from the order of the corners',
  (quarterTurns) => {
    expect(getQuarterTurns(shiftCorners(FALLBACK_CORNERS, quarterTurns))).toBe(quarterTurns);
  },
);

test('keeps a moved corner inside the photo', () => {
  expect(moveCorner(FALLBACK_CORNERS, 1, { x: 1.4, y: -0.2 })[1]).toEqual({ x: 1, y: 0 });
});

describe('getMagnifierCenter', () => {
  test('is above the handle where there is room', () => {
    expect(getMagnifierCenter({ x: 200, y: 300 }, 390)).toEqual({ x: 200, y: 204 });
  });

  test.each([28, 160, 292])('stays clear of a finger on the top edge at x %i', (x) => {
    const handle = { x, y: 28 };
    const distance = getDistance(handle, getMagnifierCenter(handle, 320));
    expect(distance - MAGNIFIER_SIZE / 2).toBeGreaterThan(40);
  });
});
