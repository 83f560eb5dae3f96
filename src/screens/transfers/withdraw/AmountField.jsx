import {
  calculateMaxWithdrawal,
  calculateWithdrawalTotal,
  getWithdrawalDecimals,
} from '@daric/trading-rules/withdrawals';
import { useTranslation } from 'react-i18next';
import { AppText, DecimalField, TextButton } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

/** @param {object} props.form The result of `useWithdrawForm`. */
export function AmountField({ asset: { symbol }, form }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { rules, available, amountViolation } = form;
  const formatLimit = (limit) => formatAmount(limit, symbol, { minDecimals: 0 });

  function describeViolation() {
    const maximum = calculateMaxWithdrawal(available, rules);
    if (maximum.lt(rules.minWithdraw)) {
      const total = calculateWithdrawalTotal({ amount: rules.minWithdraw, fee: rules.withdrawFee });
      return t('transfers.withdraw.balanceTooSmall', { total: formatLimit(total) });
    }
    return t(`transfers.amountError.${amountViolation}`, {
      minimum: formatLimit(rules.minWithdraw),
      maximum: formatLimit(maximum),
      decimals: getWithdrawalDecimals(rules),
    });
  }

  return (
    <DecimalField
      label={t('transfers.withdraw.amount')}
      labelAccessory={
        <AppText variant="footnote" color="textMuted" isNumeric>
          {t('transfers.withdraw.available', { amount: formatAmount(available, symbol) })}
        </AppText>
      }
      variant="headline"
      placeholder="0"
      unit={symbol}
      value={form.amount}
      onChangeValue={form.setAmount}
      accessory={
        <TextButton
          label={t('transfers.withdraw.max')}
          isDisabled={!form.canCheckAmount}
          onPress={form.setMaxAmount}
        />
      }
      hint={
        rules
          ? t('transfers.withdraw.minimum', { amount: formatLimit(rules.minWithdraw) })
          : t('transfers.withdraw.networkFirst')
      }
      error={amountViolation && describeViolation()}
    />
  );
}
