import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 740;

/** Tells whether a full-size heading and keypad would not fit on the screen together. */
export const useIsShortWindow = () => useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
