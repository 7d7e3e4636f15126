import { fitToFrame, isOutsideFrame } from './fitToFrame';
import type { Corners } from '../corners';
import { getBoxCorners } from '../testing/drawImage';

function createDiamond(topY: number): Corners {
  return [
    { x: 0.5, y: topY },
    { x: 0.9, y: 0.4 },
    { x: 0.5, y: 0.8 },
    { x: 0.1, y: 0.4 },
  ];
}

describe('fitToFrame', () => {
  test('clamps a corner that is slightly outside', () => {
    expect(fitToFrame(createDiamond(-0.01))).toEqual(createDiamond(0));
  });

  test('returns the bounding box when a corner is far outside', () => {
    expect(fitToFrame(createDiamond(-0.1))).toEqual(getBoxCorners([0.1, 0, 0.9, 0.8]));
  });
});

describe('isOutsideFrame', () => {
  test('is false for a corner that touches the border', () => {
    expect(isOutsideFrame(createDiamond(0))).toBe(false);
  });

  test('is true for a side along the border', () => {
    expect(isOutsideFrame(getBoxCorners([0.2, 0, 0.8, 0.9]))).toBe(true);
  });
});
