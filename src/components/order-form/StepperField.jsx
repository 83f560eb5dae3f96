import {
  Decimal,
  getMax,
  roundDownToIncrement,
  roundUpToIncrement,
} from '@daric/trading-rules/decimal';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDecimalInput } from '../../hooks/useDecimalInput';
import { useFittingFontSize } from '../../hooks/useFittingFontSize';
import { HEIGHTS, TEXT_VARIANTS } from '../../theme';
import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { ErrorText } from '../ErrorText';
import { useFieldStyles } from '../Field';
import { IconButton } from '../IconButton';

const BUTTON_WIDTH = 34;
const LABEL_HEIGHT = 17;

function StepButton(buttonProps) {
  return (
    <IconButton
      size={16}
      color="textMuted"
      hitSlop={(HEIGHTS.touchTarget - BUTTON_WIDTH) / 2}
      style={styles.button}
      {...buttonProps}
    />
  );
}

export function FieldHint({ text, color = 'textMuted' }) {
  return text ? (
    <AppText variant="micro" color={color} isNumeric>
      {text}
    </AppText>
  ) : null;
}

/**
 * A compact decimal field between a minus and a plus button, which move to the next multiple of
 * `increment`. `value` and `onChangeValue` are those of `useDecimalInput`. `children` appear below.
 * @param {string} [props.startValue] What the buttons step from while the field is empty.
 * @param {boolean} [props.isOptional] Reports invalid text as null, because '' is then a valid value.
 */
export function StepperField({
  label,
  value,
  onChangeValue,
  increment,
  startValue,
  isOptional = false,
  placeholder = '0',
  hint,
  error,
  children,
}) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { inputProps, error: inputError } = useDecimalInput({ value: value ?? '', onChangeValue });
  const [fontSize, handleLayout] = useFittingFontSize(
    inputProps.value.length,
    TEXT_VARIANTS.body.fontSize,
  );
  const errorMessage = inputError ?? error;
  const currentValue = Decimal(value || startValue || 0);

  useEffect(() => {
    if (isOptional && inputError && value !== null) {
      onChangeValue(null);
    }
  }, [isOptional, inputError, value, onChangeValue]);

  function handleDecrease() {
    const nextValue = getMax(roundUpToIncrement(currentValue, increment).minus(increment), 0);
    onChangeValue(nextValue.eq(0) ? '' : nextValue.toString());
  }

  function handleIncrease() {
    onChangeValue(roundDownToIncrement(currentValue, increment).plus(increment).toString());
  }

  return (
    <View style={styles.field}>
      <View
        style={[
          fieldStyles.frame,
          styles.frame,
          isFocused && fieldStyles.focused,
          Boolean(errorMessage) && fieldStyles.invalid,
        ]}
      >
        <StepButton
          icon={Minus}
          label={t('trade.form.decrease', { label })}
          onPress={handleDecrease}
        />
        <View style={styles.center} onLayout={handleLayout}>
          <AppText
            aria-hidden
            variant="micro"
            color="textMuted"
            align="center"
            style={styles.label}
          >
            {label}
          </AppText>
          <AppTextInput
            aria-label={label}
            weight="semibold"
            placeholder={placeholder}
            style={[styles.input, { fontSize }]}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            {...inputProps}
          />
        </View>
        <StepButton
          icon={Plus}
          label={t('trade.form.increase', { label })}
          onPress={handleIncrease}
        />
      </View>
      <ErrorText message={errorMessage} />
      {!errorMessage && <FieldHint text={hint} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  frame: { gap: 0, minHeight: HEIGHTS.compactControl, paddingHorizontal: 0 },
  button: { width: BUTTON_WIDTH, height: HEIGHTS.compactControl - 2 },
  center: { flex: 1 },
  label: { marginTop: 4 },
  // The input extends under the label, so that a press on the label focuses it.
  input: {
    minHeight: HEIGHTS.compactControl - 3,
    marginTop: -LABEL_HEIGHT,
    paddingTop: LABEL_HEIGHT - 3,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
