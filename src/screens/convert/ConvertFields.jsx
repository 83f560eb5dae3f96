import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, AppTextInput, IconButton } from '../../components';
import { useDecimalInput } from '../../hooks/useDecimalInput';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook, RADII } from '../../theme';
import { AssetAmountCard } from './AssetAmountCard';
import { useEstimatedAmount } from './useEstimatedAmount';

const FLIP_BUTTON_SIZE = 46;
const CARD_GAP = 6;

/** The From and To cards with the flip button. `form` is the result of `useConvertForm`. */
export function ConvertFields({ form, quotedAmount, isSubmitted }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const [isFocused, setIsFocused] = useState(false);
  const { inputProps, error: inputError } = useDecimalInput({
    value: form.values.fromAmount,
    onChangeValue: form.setFromAmount,
  });
  // A submitted conversion can debit the balance before its reply arrives.
  const amountError = isSubmitted ? undefined : (inputError ?? form.amountError);
  const estimatedAmount = useEstimatedAmount(form.values);
  const toAmountText =
    estimatedAmount && !quotedAmount
      ? `≈ ${formatNumber(estimatedAmount)}`
      : formatNumber(quotedAmount);

  return (
    <View>
      <AssetAmountCard
        label={t('convert.from')}
        sheetTitle={t('convert.fromSheetTitle')}
        asset={form.values.fromAsset}
        amountLength={inputProps.value.length}
        error={amountError}
        isFocused={isFocused}
        isDisabled={isSubmitted}
        onChangeAsset={form.setFromAsset}
        onMax={form.setFromAmount}
        renderAmount={(variant) => (
          <AppTextInput
            aria-label={t('convert.amount')}
            placeholder="0"
            variant={variant}
            weight="bold"
            readOnly={isSubmitted}
            style={styles.input}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            {...inputProps}
          />
        )}
      />
      <IconButton
        icon={ArrowDownUp}
        size={18}
        color="onPrimary"
        label={t('convert.flip')}
        disabled={isSubmitted}
        style={styles.flipButton}
        onPress={form.flipPair}
      />
      <AssetAmountCard
        label={t('convert.to')}
        sheetTitle={t('convert.toSheetTitle')}
        asset={form.values.toAsset}
        amountLength={toAmountText.length}
        isDisabled={isSubmitted}
        onChangeAsset={form.setToAsset}
        renderAmount={(variant) => (
          <AppText
            variant={variant}
            weight="bold"
            color={quotedAmount ? 'text' : 'textMuted'}
            align="right"
          >
            {toAmountText}
          </AppText>
        )}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: { flex: 1, textAlign: 'right' },
  flipButton: {
    zIndex: 1,
    alignSelf: 'center',
    width: FLIP_BUTTON_SIZE,
    height: FLIP_BUTTON_SIZE,
    marginVertical: (CARD_GAP - FLIP_BUTTON_SIZE) / 2,
    borderRadius: RADII.round,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
