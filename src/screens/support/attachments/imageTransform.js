import { clamp } from 'react-native-reanimated';

/**
 * Worklets that move an image within its viewport, `{ width, height }`. A transform is
 * `{ scale, x, y }`, where `x` and `y` are the offset of the image's centre from the viewport's.
 */
export const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 5;

function clampOffset(offset, viewportLength, scale) {
  'worklet';
  const maxOffset = (viewportLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Moves the image by `distance`, as far as it still covers the viewport. */
export function panImage({ scale, x, y }, viewport, distance) {
  'worklet';
  return {
    scale,
    x: clampOffset(x + distance.x, viewport.width, scale),
    y: clampOffset(y + distance.y, viewport.height, scale),
  };
}

/** Scales the image so that the part under `focalPoint`, in viewport coordinates, stays there. */
export function zoomImage({ scale, x, y }, viewport, focalPoint, requestedScale) {
  'worklet';
  const nextScale = clamp(requestedScale, 1, MAX_SCALE);
  const growth = nextScale / scale - 1;
  return panImage({ scale: nextScale, x, y }, viewport, {
    x: (viewport.width / 2 + x - focalPoint.x) * growth,
    y: (viewport.height / 2 + y - focalPoint.y) * growth,
  });
}
