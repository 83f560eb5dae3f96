import { useTranslation } from 'react-i18next';
import { PercentSlider } from '../../components/order-form/PercentSlider';
import { RoundedField } from '../../components/order-form/RoundedField';
import { useViolationMessage } from '../../components/order-form/useViolationMessage';
import { ViolationLink } from '../../components/order-form/ViolationLink';
import { getQtyIncrement } from './planSpotOrder';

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
        value={size.unit === 'total' ? size.value : plan.total}
        roundedValue={plan.total}
        increment="1"
        onChangeValue={actions.setTotal}
        {...(size.unit !== 'qty' && errorProps)}
      />
    </>
  );
}
