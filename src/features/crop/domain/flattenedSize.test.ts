import { FULL_FRAME_CORNERS, mapCorners } from './corners';
import { getFlattenedSize } from './flattenedSize';
import { projectPaper } from './testing/camera';
import { createRandom } from './testing/noise';

const PHOTO_SIZE = { width: 3000, height: 4000 };

/** Over 300 poses with up to 30° of tilt, and corners up to 4 px off. */
function getMaxAspectRatioError(focalLengthMm: number, assumedFocalLengthMm: number) {
  const random = createRandom(1, 0);
  const errors = Array.from({ length: 300 }, () => {
    const pose = {
      aspectRatio: random(0.25, 2),
      rotationDegrees: random(0, 360),
      tiltDegrees: random(0, 30),
      tiltDirectionDegrees: random(0, 360),
      frameCoverage: random(0.6, 0.95),
      focalLengthMm,
    };
    const corners = mapCorners(projectPaper(pose, PHOTO_SIZE), ({ x, y }) => ({
      x: x + random(-4, 4) / PHOTO_SIZE.width,
      y: y + random(-4, 4) / PHOTO_SIZE.height,
    }));
    const { width, height } = getFlattenedSize(corners, PHOTO_SIZE, assumedFocalLengthMm);
    return Math.abs(width / height / pose.aspectRatio - 1);
  });
  return Math.max(...errors);
}

test.each([26, 52])(
  'recovers the aspect ratio within 3%% through a known %i mm lens',
  (lengthMm) => {
    expect(getMaxAspectRatioError(lengthMm, lengthMm)).toBeLessThan(0.03);
  },
);

test.each([24, 28])(
  'recovers the aspect ratio within 3%% when %i mm is taken for 26',
  (lengthMm) => {
    expect(getMaxAspectRatioError(lengthMm, 26)).toBeLessThan(0.03);
  },
);

test('keeps the size of the photo for the full frame', () => {
  expect(getFlattenedSize(FULL_FRAME_CORNERS, PHOTO_SIZE)).toEqual(PHOTO_SIZE);
});

test('limits a nearly triangular outline to the diagonal of the photo', () => {
  const [, , bottomRight, bottomLeft] = FULL_FRAME_CORNERS;
  const size = getFlattenedSize(
    [{ x: 0.499, y: 0 }, { x: 0.501, y: 0 }, bottomRight, bottomLeft],
    PHOTO_SIZE,
  );
  expect(size.height).toBe(5000);
});
