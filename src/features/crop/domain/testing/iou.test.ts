import { getBoxCorners } from './drawImage';
import { computeIou } from './iou';

const box = getBoxCorners([0, 0, 2, 2]);

test.each([
  ['the same outline', box, 1],
  ['a quarter of overlap', getBoxCorners([1, 1, 3, 3]), 1 / 7],
  ['a disjoint outline', getBoxCorners([3, 3, 4, 4]), 0],
  ['a missed detection', null, 0],
])('scores %s', (_, detected, expected) => {
  expect(computeIou(detected, box)).toBeCloseTo(expected);
});
