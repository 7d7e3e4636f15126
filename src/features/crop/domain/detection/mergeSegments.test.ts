import { mergeSegments } from './mergeSegments';

function createSegment(x: number, y: number, directionX: 0 | 1, weight = 40) {
  const directionY = 1 - directionX;
  return {
    line: { x, y, directionX, directionY },
    start: { x: x - 20 * directionX, y: y - 20 * directionY },
    end: { x: x + 20 * directionX, y: y + 20 * directionY },
    length: 40,
    weight,
  };
}

test('joins collinear segments across a gap', () => {
  const lines = mergeSegments([createSegment(30, 50, 1), createSegment(130, 50, 1)]);
  expect(lines).toEqual([{ x: 80, y: 50, directionX: 1, directionY: 0 }]);
});

test('keeps parallel segments apart', () => {
  expect(mergeSegments([createSegment(30, 50, 1), createSegment(30, 60, 1)])).toHaveLength(2);
});

test('keeps a weak line that crosses many strong stripes', () => {
  const stripes = Array.from({ length: 100 }, (_, index) => createSegment(50, index * 5, 1));
  const crossing = createSegment(50, 50, 0, 10);
  expect(mergeSegments([...stripes, crossing])).toContainEqual(crossing.line);
});
