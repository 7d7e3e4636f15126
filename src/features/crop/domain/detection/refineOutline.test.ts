import { refineOutline } from './refineOutline';
import { BLACK, type Box, drawImage, getBoxCorners, WHITE } from '../testing/drawImage';
import { computeIou } from '../testing/iou';

const PAPER_BOX: Box = [30, 20, 170, 180];
const image = drawImage(BLACK, [[PAPER_BOX, WHITE]]);
const coarseOutline = getBoxCorners([35, 16, 166, 175]);

test('moves a coarse outline onto the edges of the paper', () => {
  const refined = refineOutline(image, coarseOutline, [false, false, false, false]);
  expect(computeIou(refined, getBoxCorners(PAPER_BOX))).toBeGreaterThan(0.98);
});

test('does not move a frame side', () => {
  const [topLeft, topRight] = refineOutline(image, coarseOutline, [true, false, false, false]);
  expect([topLeft.y, topRight.y]).toEqual([expect.closeTo(16), expect.closeTo(16)]);
});
