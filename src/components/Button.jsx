import { ActivityIndicator, StyleSheet } from 'react-native';
import { HEIGHTS, RADII, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', foreground: 'text' },
  buy: { background: 'buy', foreground: 'onBuySell' },
  sell: { background: 'sell', foreground: 'onBuySell' },
};
const DISABLED_COLORS = { background: 'border', foreground: 'textMuted' };

const SIZES = {
  large: { minHeight: HEIGHTS.button, textVariant: 'label' },
  medium: { minHeight: HEIGHTS.compactControl, textVariant: 'body' },
  small: { minHeight: 34, textVariant: 'caption' },
};

/**
 * @param {keyof VARIANT_COLORS} [props.variant] 'sell' also marks destructive actions.
 * @param {keyof SIZES} [props.size]
 * @param {boolean} [props.isBusy] Shows a spinner and ignores presses.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isDisabled = false,
  isBusy = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const { minHeight, textVariant } = SIZES[size];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={Math.max(0, (HEIGHTS.touchTarget - minHeight) / 2)}
      style={[styles.button, { minHeight, backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} aria-hidden />
      ) : (
        <>
          {icon && <Icon icon={icon} size={18} color={foreground} />}
          <AppText
            variant={textVariant}
            weight="semibold"
            color={foreground}
            align="center"
            style={styles.label}
          >
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.round,
  },
  label: { flexShrink: 1 },
});
