import { CODE_LENGTH, normalizeCode } from '@daric/trading-rules/credentials';
import range from 'lodash/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { ErrorText } from './ErrorText';
import { useFieldStyles } from './Field';

/** A whole code that is pasted after typed digits replaces them. */
function extractCode(text, previousCode) {
  const digits = normalizeCode(text);
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  return (addedDigits.length >= CODE_LENGTH ? addedDigits : digits).slice(0, CODE_LENGTH);
}

/** Takes an e-mail code. One transparent input covers the boxes, so paste and autofill work. */
export function CodeInput({ value, onChangeValue, onComplete, error, ...inputProps }) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text) {
    const code = extractCode(text, value);
    onChangeValue(code);
    if (code.length === CODE_LENGTH && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <View style={fieldStyles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {range(CODE_LENGTH).map((index) => (
            <View
              key={index}
              style={[
                fieldStyles.frame,
                styles.box,
                isFocused && index === value.length && fieldStyles.focused,
                Boolean(error) && fieldStyles.invalid,
              ]}
            >
              <AppText variant="title" weight="semibold" isNumeric>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <AppTextInput
          aria-label={t('auth.code.label')}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
      <ErrorText message={error} variant="footnote" align="center" />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: { flex: 1, justifyContent: 'center', minHeight: 58, paddingHorizontal: 0 },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
