import { View } from 'react-native';
import { createStylesHook, HEIGHTS, RADII } from '../theme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

/** Lays out a form control with its label above, and its error or hint below. */
export function Field({ label, labelAccessory, hint, error, style, children }) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <View style={styles.labelRow}>
          <AppText variant="footnote" weight="medium" color="textMuted">
            {label}
          </AppText>
          {labelAccessory}
        </View>
      )}
      {children}
      <ErrorText message={error} />
      {!error && Boolean(hint) && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** `frame`, `focused` and `invalid` style the filled box of a control. */
export const useFieldStyles = createStylesHook((colors) => ({
  field: { gap: 8 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: HEIGHTS.field,
    paddingHorizontal: 13,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.sell },
}));
