import { FALLBACK_CORNERS, rotateCorners, shiftCorners, validateCorners } from './corners';
import { getBoxCorners } from './testing/drawImage';

const [topLeft, topRight, bottomRight, bottomLeft] = FALLBACK_CORNERS;

describe('validateCorners', () => {
  test('accepts the fallback corners', () => {
    expect(validateCorners(FALLBACK_CORNERS)).toBeNull();
  });

  test('accepts exactly 10% of the image', () => {
    expect(validateCorners(getBoxCorners([0, 0, 0.1, 1]))).toBeNull();
  });

  test('rejects less than 10% of the image', () => {
    expect(validateCorners(getBoxCorners([0, 0, 0.099, 1]))).toBe('tooSmall');
  });

  test('rejects a concave outline', () => {
    expect(validateCorners([topLeft, topRight, { x: 0.3, y: 0.3 }, bottomLeft])).toBe('notConvex');
  });

  test('rejects crossed sides', () => {
    expect(validateCorners([topLeft, topRight, bottomLeft, bottomRight])).toBe('notConvex');
  });

  test('rejects a mirrored outline', () => {
    expect(validateCorners([topRight, topLeft, bottomLeft, bottomRight])).toBe('notConvex');
  });
});

describe('shiftCorners', () => {
  test('starts at the bottom-left corner after one clockwise turn', () => {
    expect(shiftCorners(FALLBACK_CORNERS, 1)).toEqual([bottomLeft, topLeft, topRight, bottomRight]);
  });

  test('turns counter-clockwise for a negative count', () => {
    expect(shiftCorners(FALLBACK_CORNERS, -1)).toEqual([
      topRight,
      bottomRight,
      bottomLeft,
      topLeft,
    ]);
  });
});

describe('rotateCorners', () => {
  test('moves a box from the top left to the top right in one turn', () => {
    const rotated = rotateCorners(getBoxCorners([0, 0, 0.5, 0.25]), 1);

    expect(shiftCorners(rotated, 1)).toEqual(getBoxCorners([0.75, 0, 1, 0.5]));
  });
});
