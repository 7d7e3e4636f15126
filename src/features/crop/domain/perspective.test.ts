import { toPixelCoordinates } from './corners';
import { recoverPaperShape } from './perspective';
import { projectPaper } from './testing/camera';

test('recovers the rectangle and the tilt that a camera projected', () => {
  const size = { width: 600, height: 800 };
  const pose = {
    aspectRatio: 0.4,
    rotationDegrees: 20,
    tiltDegrees: 30,
    tiltDirectionDegrees: 70,
    frameCoverage: 0.8,
    focalLengthMm: 26,
  };

  const shape = recoverPaperShape(toPixelCoordinates(projectPaper(pose, size), size), size, 26);

  expect(shape).toEqual({
    aspectRatio: expect.closeTo(0.4),
    axisCosine: expect.closeTo(0),
    tiltSine: expect.closeTo(0.5),
  });
});
