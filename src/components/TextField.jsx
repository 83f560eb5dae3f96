import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppTextInput } from './AppTextInput';
import { Field, useFieldStyles } from './Field';
import { Icon } from './Icon';

/** A labelled text input. `icon` precedes the text and `accessory` follows it. */
export function TextField({
  label,
  labelAccessory,
  hint,
  error,
  icon,
  accessory,
  style,
  frameStyle,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} labelAccessory={labelAccessory} hint={hint} error={error} style={style}>
      <View
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          frameStyle,
        ]}
      >
        {icon && <Icon icon={icon} size={18} color="textMuted" />}
        <AppTextInput
          aria-label={label ?? inputProps.placeholder}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {accessory}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch' },
  multilineInput: { paddingVertical: 13, textAlignVertical: 'top' },
});
