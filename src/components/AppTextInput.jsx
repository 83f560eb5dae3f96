import { StyleSheet, TextInput } from 'react-native';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS, useTheme } from '../theme';

/** An unframed, themed TextInput. `variant` and `weight` are those of AppText. */
export function AppTextInput({ variant = 'label', weight = 'regular', style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[
        styles.input,
        {
          color: colors.text,
          fontSize: TEXT_VARIANTS[variant].fontSize,
          fontFamily: FONT_FAMILIES[weight],
        },
        style,
      ]}
      {...inputProps}
    />
  );
}

// The surrounding field draws the focus indicator.
const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
