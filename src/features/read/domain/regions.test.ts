import * as fc from 'fast-check';

import { createRegion, getBand, toBandRegion, toImageRegion } from './regions';

const IMAGE_SIZE = { width: 1000, height: 4000 };
const TAP = { x: 0.5, y: 0.5, w: 0, h: 0 };

test('orders the corners of a box and cuts it to the image', () => {
  expect(createRegion({ x: 1.5, y: 0.5 }, { x: 0.25, y: -1 })).toEqual({
    x: 0.25,
    y: 0,
    w: 0.75,
    h: 0.5,
  });
});

test('centres a band of 0.3 image widths on a tap', () => {
  expect(getBand(TAP, IMAGE_SIZE)).toEqual({ y: 1850 / 4000, h: 300 / 4000 });
});

test('adds 0.1 image widths above and below a box', () => {
  const box = { x: 0, y: 0.5, w: 1, h: 0.25 };

  expect(getBand(box, IMAGE_SIZE)).toEqual({ y: 1900 / 4000, h: 1200 / 4000 });
});

test('ends a band at the edge of the image', () => {
  expect(getBand({ ...TAP, y: 1 }, IMAGE_SIZE)).toEqual({ y: 3850 / 4000, h: 150 / 4000 });
});

test('a tap stays a tap in its band', () => {
  expect(toBandRegion(TAP, getBand(TAP, IMAGE_SIZE))).toMatchObject({ w: 0, h: 0 });
});

test('any region maps to its band and back', () => {
  const coordinates = fc.double({ min: 0, max: 1, noNaN: true });
  const points = fc.record({ x: coordinates, y: coordinates });
  fc.assert(
    fc.property(points, points, (start, end) => {
      const region = createRegion(start, end);
      const band = getBand(region, IMAGE_SIZE);

      expect(toImageRegion(toBandRegion(region, band), band)).toEqual({
        x: region.x,
        y: expect.closeTo(region.y, 9),
        w: expect.closeTo(region.w, 9),
        h: expect.closeTo(region.h, 9),
      });
    }),
    { seed: 1 },
  );
});
