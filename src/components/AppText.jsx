import { StyleSheet, Text } from 'react-native';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS, useTheme } from '../theme';

/**
 * The only text component.
 * @param {keyof TEXT_VARIANTS} [props.variant]
 * @param {keyof FONT_FAMILIES} [props.weight] Overrides the variant's weight.
 * @param {string} [props.color] A color token.
 * @param {boolean} [props.isNumeric] Uses fixed-width digits.
 */
export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isNumeric,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ numeric: { fontVariant: ['tabular-nums'] } });
