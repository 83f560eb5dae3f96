import { useTranslation } from 'react-i18next';
import { PercentSlider } from '../../components/order-form/PercentSlider';
import { RoundedField } from '../../components/order-form/RoundedField';
import { useViolationMessage } from '../../components/order-form/useViolationMessage';
import { ViolationLink } from '../../components/order-form/ViolationLink';

/** The quantity field and slider of an opening or closing order. */
export function QtyFields({ market, size, plan, actions, sliderLabel }) {
  const { t } = useTranslation();
  return (
    <>
      <RoundedField
        label={t('futures.form.qty', { asset: market.base })}
        value={size.unit === 'qty' ? size.value : plan.qty}
        roundedValue={plan.qty}
        increment={market.stepSize}
        error={useViolationMessage(plan.violation)}
        onChangeValue={actions.setQty}
      >
        <ViolationLink violation={plan.violation} />
      </RoundedField>
      <PercentSlider label={sliderLabel} percent={plan.percent} onChange={actions.setPercent} />
    </>
  );
}
