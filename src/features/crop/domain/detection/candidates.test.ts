import { findCandidates } from './candidates';
import { collectEvidence } from './evidence';
import { createWorkingImage } from './workingImage';
import { BLACK, type Box, drawImage, getBoxCorners, WHITE } from '../testing/drawImage';
import { computeIou } from '../testing/iou';
import type { Color } from '../testing/noise';

function findBoxCandidates(boxes: [Box, Color][]) {
  return findCandidates(collectEvidence(createWorkingImage(drawImage(BLACK, boxes))));
}

test('restores a torn corner as the intersection of its sides', () => {
  const [best] = findBoxCandidates([
    [[50, 20, 150, 180], WHITE],
    [[50, 20, 66, 36], BLACK],
  ]);
  expect(computeIou(best.corners, getBoxCorners([50, 20, 150, 180]))).toBeGreaterThan(0.95);
});

test('uses the border of the photo for a side that is outside it', () => {
  const [best] = findBoxCandidates([[[50, 20, 150, 200], WHITE]]);
  expect(best.sides.filter(({ isFrame }) => isFrame)).toHaveLength(1);
});

test('offers only the full frame when there are no edges', () => {
  const outlines = findBoxCandidates([]).map(({ corners }) => corners);
  expect(outlines).toEqual([getBoxCorners([0, 0, 200, 200])]);
});
