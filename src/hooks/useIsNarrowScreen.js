import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Tells whether rows need their narrow layout, because of a small screen or large text. */
export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
