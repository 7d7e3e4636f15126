import { getPixelColor } from './color';
import { enclosePrint } from './enclosePrint';
import type { RgbaImage } from '../image';
import {
  BLACK,
  type Box,
  createStrokes,
  drawImage,
  getBoxCorners,
  WHITE,
} from '../testing/drawImage';

const OUTLINE_BOX: Box = [20, 40, 180, 190];

function findTopRow(image: RgbaImage) {
  const [topLeft, topRight] = enclosePrint(
    image,
    getBoxCorners(OUTLINE_BOX),
    getPixelColor(image, 100, 100),
  );
  return (topLeft.y + topRight.y) / 2;
}

test('moves a side past the print that it cuts', () => {
  expect(findTopRow(drawImage(WHITE, createStrokes([40, 34, 160, 46])))).toBeLessThan(34);
});

test('moves a side past a row of print just outside it', () => {
  expect(findTopRow(drawImage(WHITE, createStrokes([40, 26, 160, 34])))).toBeLessThan(26);
});

test('ignores a pattern on a background of another color', () => {
  const image = drawImage(
    [200, 150, 90],
    [...createStrokes([0, 0, 200, 200]), [OUTLINE_BOX, WHITE]],
  );
  expect(findTopRow(image)).toBe(40);
});

test('ignores a shadow along the side', () => {
  expect(findTopRow(drawImage(WHITE, [[[20, 38, 180, 40], BLACK]]))).toBe(40);
});
