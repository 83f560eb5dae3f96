import { useTranslation } from 'react-i18next';
import { hasLimitPrice, hasTriggerPrice } from '../../utils/orderClassification';
import { ErrorText } from '../ErrorText';
import { PriceField } from './RoundedField';
import { useViolationMessage } from './useViolationMessage';

/** The trigger and limit price fields that the draft's order type needs. */
export function OrderPriceFields({ market, draft, pricing, onChange }) {
  const { t } = useTranslation();
  const priceError = useViolationMessage(pricing.violation);
  return (
    <>
      {hasTriggerPrice(draft.orderType) && (
        <PriceField
          label={t('trade.form.trigger', { asset: market.quote })}
          market={market}
          value={draft.triggerPrice}
          startValue={pricing.currentPrice}
          onChangeValue={(triggerPrice) => onChange({ triggerPrice })}
        />
      )}
      {hasLimitPrice(draft.orderType) ? (
        <PriceField
          label={t('trade.form.price', { asset: market.quote })}
          market={market}
          limitSide={draft.side}
          value={draft.price ?? ''}
          startValue={pricing.currentPrice}
          error={priceError}
          onChangeValue={(price) => onChange({ price })}
        />
      ) : (
        <ErrorText message={priceError} />
      )}
    </>
  );
}
