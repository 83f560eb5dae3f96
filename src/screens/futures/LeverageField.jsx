import { clampLeverage } from '@daric/trading-rules/margin';
import uniq from 'lodash/uniq';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, AppTextInput, Field, IconButton, useFieldStyles } from '../../components';
import { FieldGroup } from '../../components/order-form/FieldGroup';
import { MarkedSlider } from '../../components/order-form/MarkedSlider';
import { useDecimalInput } from '../../hooks/useDecimalInput';

const STOP_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
const DIGIT_WIDTH = 22;

function listStops(market) {
  const values = STOP_FRACTIONS.map((fraction) =>
    clampLeverage(Math.round(market.maxLeverage * fraction), market),
  );
  return uniq(values).map((value) => ({ value, label: `${value}x` }));
}

/** A stepper and a slider, both capped at the market's maximum. `leverage` is null while empty. */
export function LeverageField({ market, leverage, onChange }) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const [isCapped, setIsCapped] = useState(false);
  const label = t('futures.leverage.title');

  function selectLeverage(requestedLeverage) {
    setIsCapped(requestedLeverage > market.maxLeverage);
    onChange(clampLeverage(requestedLeverage, market));
  }

  const { inputProps, error } = useDecimalInput({
    value: String(leverage ?? ''),
    onChangeValue: (value) => (value === '' ? onChange(null) : selectLeverage(Number(value))),
  });

  return (
    <FieldGroup>
      <Field
        error={error}
        hint={
          isCapped &&
          t('futures.leverage.capped', { symbol: market.symbol, leverage: market.maxLeverage })
        }
      >
        <View style={[fieldStyles.frame, styles.frame, Boolean(error) && fieldStyles.invalid]}>
          <IconButton
            icon={Minus}
            size={20}
            label={t('trade.form.decrease', { label })}
            onPress={() => selectLeverage((leverage ?? 0) - 1)}
          />
          <AppTextInput
            aria-label={t('futures.leverage.inputLabel')}
            variant="display"
            weight="bold"
            {...inputProps}
            inputMode="numeric"
            style={[styles.input, { flexBasis: inputProps.value.length * DIGIT_WIDTH }]}
          />
          <AppText aria-hidden variant="display" style={styles.unit}>
            x
          </AppText>
          <IconButton
            icon={Plus}
            size={20}
            label={t('trade.form.increase', { label })}
            onPress={() => selectLeverage((leverage ?? 0) + 1)}
          />
        </View>
      </Field>
      <MarkedSlider
        label={label}
        stops={listStops(market)}
        value={leverage ?? 1}
        valueText={`${leverage ?? 1}x`}
        onChange={selectLeverage}
      />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0, minHeight: 64, paddingHorizontal: 2 },
  input: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', textAlign: 'right' },
  unit: { flexGrow: 1 },
});
