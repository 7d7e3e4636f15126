import { findEdges } from './edges';
import { blurPlane } from './plane';
import { findSegments } from './segments';
import { createWorkingImage } from './workingImage';
import { BLACK, type Box, drawImage, WHITE } from '../testing/drawImage';

function findBoxSegments(box: Box) {
  const { luma } = createWorkingImage(drawImage(BLACK, [[box, WHITE]]));
  return findSegments(findEdges([blurPlane(luma)], 2), 1).segments;
}

test('splits the outline of a box at its corners', () => {
  const lengths = findBoxSegments([50, 20, 150, 180]).map(({ length }) => length);
  expect(lengths.map((length) => Math.round(length / 10) * 10).sort()).toEqual([
    100, 100, 160, 160,
  ]);
});

test('ignores a speck', () => {
  expect(findBoxSegments([50, 50, 54, 54])).toEqual([]);
});
