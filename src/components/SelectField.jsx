import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { HEIGHTS } from '../theme';
import { AppText } from './AppText';
import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Shows the chosen `value` and opens a picker. A compact field, for order forms, hides its label. */
export function SelectField({
  label,
  value,
  detail,
  placeholder,
  leading,
  error,
  isCompact = false,
  onPress,
  style,
}) {
  const fieldStyles = useFieldStyles();
  return (
    <Field label={isCompact ? undefined : label} error={error} style={style}>
      <Touchable
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[
          fieldStyles.frame,
          isCompact && styles.compactFrame,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {leading}
        <AppText
          variant={isCompact ? 'footnote' : 'label'}
          weight={value ? 'semibold' : 'regular'}
          color={value ? 'text' : 'textMuted'}
          style={styles.value}
        >
          {value ?? placeholder}
          {Boolean(detail) && (
            <AppText variant="footnote" color="textMuted">{` ${detail}`}</AppText>
          )}
        </AppText>
        <Icon icon={ChevronDown} size={16} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  compactFrame: { minHeight: HEIGHTS.compactControl, gap: 4, paddingHorizontal: 10 },
  value: { flex: 1 },
});
