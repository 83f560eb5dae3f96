import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme';
import { useLayoutWidth } from './useLayoutWidth';

const DIGIT_WIDTH_EM = 0.66;

/**
 * Returns `[fontSize, onLayout]`: the largest size, up to `maxFontSize`, at which `characterCount`
 * digits fit the measured View. TextInput has no `adjustsFontSizeToFit`.
 */
export function useFittingFontSize(characterCount, maxFontSize) {
  const [width, onLayout] = useLayoutWidth();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fittingFontSize = width / (characterCount * DIGIT_WIDTH_EM * fontScale);
  return [width > 0 ? Math.min(fittingFontSize, maxFontSize) : maxFontSize, onLayout];
}
