import { traceSide } from './traceSide';
import type { RgbaImage } from '../image';
import { BLACK, drawImage, WHITE } from '../testing/drawImage';

function traceTopRows(image: RgbaImage) {
  return traceSide(image, { x: 20, y: 55 }, { x: 180, y: 55 }, 12).map(({ y }) => y);
}

test('follows an edge that is not straight', () => {
  const rows = traceTopRows(
    drawImage(BLACK, [
      [[0, 58, 100, 200], WHITE],
      [[100, 52, 200, 200], WHITE],
    ]),
  );
  expect(rows[0] - rows[rows.length - 1]).toBe(6);
});

test('prefers the faint edge of the paper to a strong printed rule', () => {
  const rows = traceTopRows(
    drawImage(
      [200, 200, 200],
      [
        [[0, 50, 200, 200], WHITE],
        [[0, 64, 200, 66], BLACK],
      ],
    ),
  );
  expect(Math.max(...rows.map((row) => Math.abs(row - 50)))).toBeLessThanOrEqual(1);
});
