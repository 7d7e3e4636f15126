import type { Quadrilateral } from '../corners';
import type { RgbaImage } from '../image';
import type { Color } from './noise';

export type Box = [left: number, top: number, right: number, bottom: number];

export const WHITE: Color = [230, 230, 230];
export const BLACK: Color = [30, 30, 30];

export function getBoxCorners([left, top, right, bottom]: Box): Quadrilateral {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

/** A row of vertical strokes, 2 px wide and 8 px apart, as a stand-in for text. */
export function createStrokes([left, top, right, bottom]: Box, color = BLACK): [Box, Color][] {
  return Array.from({ length: (right - left) / 8 }, (_, index) => [
    [left + index * 8, top, left + index * 8 + 2, bottom],
    color,
  ]);
}

/** Draws boxes in order on a 200×200 image, in which source and working pixels are equal. */
export function drawImage(background: Color, boxes: [Box, Color][] = []): RgbaImage {
  const [width, height] = [200, 200];
  const data = new Uint8Array(width * height * 4).fill(255);
  const backgroundBox: [Box, Color] = [[0, 0, width, height], background];
  for (const [[left, top, right, bottom], color] of [backgroundBox, ...boxes]) {
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) data.set(color, (y * width + x) * 4);
    }
  }
  return { data, width, height };
}
