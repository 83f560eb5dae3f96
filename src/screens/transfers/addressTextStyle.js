import { Platform } from 'react-native';

// Inter draws an x between digits as a multiplication sign, and `fontVariant` cannot disable that on iOS.
export const ADDRESS_TEXT_STYLE = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  fontSize: 14,
  lineHeight: 22,
};
