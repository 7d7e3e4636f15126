import { collectEvidence } from './evidence';
import { scoreCandidate } from './scoreCandidate';
import { createWorkingImage } from './workingImage';
import {
  BLACK,
  type Box,
  createStrokes,
  drawImage,
  getBoxCorners,
  WHITE,
} from '../testing/drawImage';

const PAPER_BOX: Box = [50, 20, 150, 180];
const textRows = [35, 65, 95, 125, 155].flatMap((top) => createStrokes([62, top, 142, top + 12]));
const evidence = collectEvidence(
  createWorkingImage(drawImage(BLACK, [[PAPER_BOX, WHITE], ...textRows])),
);

function scoreBox(box: Box) {
  const corners = getBoxCorners(box);
  const sides = corners.map(() => ({ isFrame: false, support: 0.8, overshoot: 0 }));
  return scoreCandidate({ corners, sides, weight: 0 }, evidence);
}

test('gives the outline of the paper positive log-odds', () => {
  expect(scoreBox(PAPER_BOX)).toBeGreaterThan(0);
});

test('gives a lower score to an outline that leaves print out', () => {
  expect(scoreBox([50, 52, 150, 148])).toBeLessThan(scoreBox(PAPER_BOX));
});

test('gives a lower score to an outline that includes background', () => {
  expect(scoreBox([20, 20, 180, 180])).toBeLessThan(scoreBox(PAPER_BOX));
});
