import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { isPositive, roundPrice } from './orderInput';
import { StepperField } from './StepperField';

/** A StepperField that shows `roundedValue`, which the order uses, when it differs from `value`. */
export function RoundedField({ value, roundedValue, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isRounded = Boolean(roundedValue) && roundedValue !== value;
  return (
    <StepperField
      value={value}
      hint={isRounded && t('trade.form.roundedTo', { value: formatNumber(roundedValue) })}
      {...fieldProps}
    />
  );
}

/** A RoundedField for a price of `market`. `limitSide` is that of `roundPrice`. */
export function PriceField({ market, limitSide, value, error, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const roundedPrice = roundPrice(value, market, limitSide);
  const isBelowTick = isPositive(value) && !roundedPrice;
  return (
    <RoundedField
      value={value}
      roundedValue={roundedPrice}
      increment={market.tickSize}
      error={
        isBelowTick ? t('trade.form.belowTick', { price: formatNumber(market.tickSize) }) : error
      }
      {...fieldProps}
    />
  );
}
