import { type Corners, toPixelCoordinates } from './corners';
import { applyHomography, getFlatteningHomography } from './homography';
import { getBoxCorners } from './testing/drawImage';

test('maps the corners in the photo to the corners of the output', () => {
  const photoSize = { width: 3000, height: 4000 };
  const corners: Corners = [
    { x: 0.3, y: 0.1 },
    { x: 0.75, y: 0.2 },
    { x: 0.9, y: 0.85 },
    { x: 0.1, y: 0.9 },
  ];
  const homography = getFlatteningHomography(corners, photoSize, { width: 600, height: 900 });

  const mapped = toPixelCoordinates(corners, photoSize).map((corner) =>
    applyHomography(homography, corner),
  );

  expect(mapped).toEqual(
    getBoxCorners([0, 0, 600, 900]).map(({ x, y }) => ({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    })),
  );
});
