import { IDENTITY_TRANSFORM, panImage, zoomImage } from './imageTransform';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

test('zoomImage keeps the focal point in place', () => {
  const transform = zoomImage(IDENTITY_TRANSFORM, VIEWPORT, { x: 100, y: 600 }, 2);
  expect(transform).toEqual({ scale: 2, x: 100, y: -200 });
});

test.each([
  [0.5, 1],
  [9, 5],
])('zoomImage limits requestedScale=%s to %s', (requestedScale, expectedScale) => {
  expect(zoomImage(IDENTITY_TRANSFORM, VIEWPORT, CENTER, requestedScale).scale).toBe(expectedScale);
});

test('panImage stops at the edges of the image', () => {
  const transform = panImage({ scale: 2, x: 0, y: 0 }, VIEWPORT, { x: 999, y: -999 });
  expect(transform).toEqual({ scale: 2, x: 200, y: -400 });
});
