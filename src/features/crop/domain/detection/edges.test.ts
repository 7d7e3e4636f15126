import { findEdges } from './edges';
import { blurPlane } from './plane';

const SIZE = 20;

function findEdgeColumns(...channels: ((x: number) => number)[]) {
  const planes = channels.map((getValue) => {
    const values = Int32Array.from({ length: SIZE ** 2 }, (_, index) => getValue(index % SIZE));
    return blurPlane({ values, width: SIZE, height: SIZE });
  });
  return [...new Set(findEdges(planes, 1.5).indexes.map((index) => index % SIZE))];
}

test('finds a step of three levels as an edge one pixel wide', () => {
  expect(findEdgeColumns((x) => (x < 10 ? 200 : 203))).toEqual([9]);
});

test('ignores a step below minContrast', () => {
  expect(findEdgeColumns((x) => (x < 10 ? 200 : 201))).toEqual([]);
});

test('finds a step in the second channel', () => {
  expect(
    findEdgeColumns(
      () => 200,
      (x) => (x < 10 ? 0 : 20),
    ),
  ).toEqual([9]);
});

test('ignores smooth shading', () => {
  expect(findEdgeColumns((x) => 128 + 100 * Math.sin((x - 10) / 7))).toEqual([]);
});
