import { memo, useId } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import SVGS_BY_ASSET from '../assets/coinIcons.json';
import { createStylesHook, RADII, useTheme } from '../theme';
import { AppText } from './AppText';

/**
 * An asset's round logo, or its first letter if it has none. Hidden from screen readers.
 * @param {string} props.asset An asset symbol, such as `BTC`.
 */
export const CoinIcon = memo(function CoinIcon({ asset, size = 32, style }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  // SVG ids are global in a browser, where a gradient defined on a hidden screen is not painted.
  const idPrefix = useId().replace(/\W/g, '');
  const svg = SVGS_BY_ASSET[asset];

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size }, !svg && styles.fallback, style]}
    >
      {svg ? (
        <SvgXml xml={svg.replace(/{idPrefix}/g, idPrefix)} width={size} height={size} />
      ) : (
        <AppText
          weight="bold"
          color="accentText"
          allowFontScaling={false}
          style={{ fontSize: size / 2, lineHeight: size }}
        >
          {asset?.[0]}
        </AppText>
      )}
      {isDark && <View style={styles.border} />}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.round,
  },
  fallback: { backgroundColor: colors.accentTint },
  border: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.text,
    opacity: 0.16,
  },
}));
