import {
  FIT_ZOOM,
  getEnlargedWidth,
  getImageFrame,
  getScrollableAxes,
  scaleImage,
  toImagePoint,
  translateImage,
} from './zoomGeometry';

const VIEWPORT = { width: 408, height: 408, imageAspectRatio: 0.25 };
const ENLARGED_ZOOM = { imageWidth: 400, centerX: 0.5, centerY: 0.5 };
const ENLARGED_FRAME = getImageFrame(ENLARGED_ZOOM, VIEWPORT);

test('fits and centres the whole image', () => {
  expect(getImageFrame(FIT_ZOOM, VIEWPORT)).toEqual({ x: 154, y: 4, width: 100, height: 400 });
});

test('keeps the size and centre when the viewport shrinks', () => {
  const frame = getImageFrame(ENLARGED_ZOOM, { ...VIEWPORT, height: 100 });

  expect(frame).toEqual({ x: 4, y: -750, width: 400, height: 1600 });
});

test('scrolls only along the axis that overflows', () => {
  const zoom = translateImage(ENLARGED_FRAME, VIEWPORT, { x: 50, y: 100 });

  expect(getImageFrame(zoom, VIEWPORT)).toEqual({ ...ENLARGED_FRAME, y: ENLARGED_FRAME.y + 100 });
});

test('stops scrolling at the edge of the image', () => {
  const zoom = translateImage(ENLARGED_FRAME, VIEWPORT, { x: 0, y: 9000 });

  expect(getImageFrame(zoom, VIEWPORT).y).toBe(4);
});

test('keeps the point under a pinch in place', () => {
  const focalPoint = { x: 104, y: 304 };
  const frame = getImageFrame(scaleImage(ENLARGED_FRAME, VIEWPORT, 2, focalPoint), VIEWPORT);

  expect(toImagePoint(focalPoint, frame)).toEqual(toImagePoint(focalPoint, ENLARGED_FRAME));
});

test.each([
  [0.01, 100],
  [100, 1632],
])('limits a pinch by a factor of %d to a width of %d', (factor, expectedWidth) => {
  expect(scaleImage(ENLARGED_FRAME, VIEWPORT, factor, { x: 0, y: 0 }).imageWidth).toBe(
    expectedWidth,
  );
});

test('enlarges a long image so that it scrolls only vertically', () => {
  const frame = getImageFrame({ ...FIT_ZOOM, imageWidth: getEnlargedWidth(VIEWPORT) }, VIEWPORT);

  expect(getScrollableAxes(frame, VIEWPORT)).toEqual({ x: false, y: true });
});

test('doubles an image that already fills the width', () => {
  expect(getEnlargedWidth({ ...VIEWPORT, imageAspectRatio: 2 })).toBe(800);
});
