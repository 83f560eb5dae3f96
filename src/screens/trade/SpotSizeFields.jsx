import { roundHalfUp } from '@daric/trading-rules/decimal';
import { useTranslation } from 'react-i18next';
import { getQtyIncrement } from '../../components/order-form/orderInput';
import { PercentSlider } from '../../components/order-form/PercentSlider';
import { RoundedField } from '../../components/order-form/RoundedField';
import { useViolationMessage } from '../../components/order-form/useViolationMessage';
import { ViolationLink } from '../../components/order-form/ViolationLink';

const DERIVED_TOTAL_DIGIT_COUNT = 7;

/** Rounds a derived total so that it fits its field. The confirmation shows every digit. */
function shortenTotal(total) {
  const integerDigitCount = total.split('.')[0].length;
  const decimalPlaces = Math.max(DERIVED_TOTAL_DIGIT_COUNT - integerDigitCount, 2);
  return total && roundHalfUp(total, decimalPlaces).toString();
}

/** Amount, slider and total. An error appears at the amount if that was typed, else at the total. */
export function SpotSizeFields({ market, size, plan, actions }) {
  const { t } = useTranslation();
  const { currentPrice, expectedPrice } = plan.pricing;
  const errorProps = {
    error: useViolationMessage(plan.violation),
    children: (
      <ViolationLink
        violation={plan.violation}
        conversion={{ fromAsset: plan.paidAsset, toAsset: plan.receivedAsset }}
      />
    ),
  };
  return (
    <>
      <RoundedField
        label={t('trade.form.amount', { asset: market.base })}
        value={size.unit === 'qty' ? size.value : plan.qty}
        roundedValue={plan.qty}
        increment={getQtyIncrement(market, currentPrice ?? expectedPrice)}
        onChangeValue={actions.setQty}
        {...(size.unit === 'qty' && errorProps)}
      />
      <PercentSlider
        label={t('trade.form.percentOfBalance')}
        percent={plan.percent}
        onChange={actions.setPercent}
      />
      <RoundedField
        label={t('trade.form.total', { asset: market.quote })}
        value={size.unit === 'total' ? size.value : shortenTotal(plan.total)}
        roundedValue={size.unit === 'total' ? plan.total : undefined}
        increment="1"
        onChangeValue={actions.setTotal}
        {...(size.unit !== 'qty' && errorProps)}
      />
    </>
  );
}
