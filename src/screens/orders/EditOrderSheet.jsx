import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useAmendOrderMutation } from '../../api';
import { Card, DetailRow } from '../../components';
import { FieldGroup } from '../../components/order-form/FieldGroup';
import { OrderBadge } from '../../components/order-form/OrderBadge';
import { getQtyIncrement } from '../../components/order-form/orderInput';
import { Note, OrderNotes } from '../../components/order-form/OrderNotes';
import { OrderPriceFields } from '../../components/order-form/OrderPriceFields';
import { PriceRow } from '../../components/order-form/OrderRows';
import { RoundedField } from '../../components/order-form/RoundedField';
import { SaveSheet } from '../../components/order-form/SaveSheet';
import { useOrderDraft } from '../../components/order-form/useOrderDraft';
import { useViolationMessage } from '../../components/order-form/useViolationMessage';
import { useBalance } from '../../hooks/useBalance';
import { useMarket } from '../../hooks/useCatalog';
import { useFormatters } from '../../hooks/useFormatters';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { hasFills } from '../../utils/orderClassification';
import { createAmendmentDraft, planOrderAmendment } from './planOrderAmendment';

/** What the trader has for a larger order, besides what this one has locked. */
function AvailableRow({ asset }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { available } = useBalance(asset);
  return <DetailRow label={t('trade.form.available')} value={formatAmount(available, asset)} />;
}

export function EditOrderSheet({ order, onClose }) {
  const { t } = useTranslation();
  const market = useMarket(order.symbol);
  const { pairName, formatBaseAmount, formatQuoteAmount } = useMarketFormatters(order.symbol);
  const { draft, actions, pricing } = useOrderDraft(market, createAmendmentDraft(order));
  const plan = planOrderAmendment({ market, order, size: draft.size, pricing });
  const sizeError = useViolationMessage(plan.violation);
  const mutation = useAmendOrderMutation();
  const sizeFieldProps = order.quoteQty
    ? {
        label: t('trade.form.total', { asset: market.quote }),
        increment: '1',
        onChangeValue: actions.setTotal,
      }
    : {
        label: t('trade.form.amount', { asset: market.base }),
        increment: getQtyIncrement(market, pricing.currentPrice),
        onChangeValue: actions.setQty,
      };

  return (
    <SaveSheet
      title={t('orders.edit.title')}
      titleAccessory={<OrderBadge order={order} />}
      mutation={mutation}
      request={plan.changes && { id: order.id, body: plan.changes }}
      saveLabel={t('orders.edit.save')}
      savedMessage={t('orders.edit.saved')}
      onClose={onClose}
    >
      <FieldGroup>
        <OrderPriceFields
          market={market}
          draft={draft}
          pricing={pricing}
          onChange={actions.updateDraft}
        />
        <RoundedField
          value={draft.size.value}
          roundedValue={plan.roundedSize}
          error={sizeError}
          {...sizeFieldProps}
        />
      </FieldGroup>
      <Card>
        <DetailRow label={t('orders.field.pair')} value={pairName} />
        <PriceRow
          label={t(`orders.edit.currentPrice.${market.kind}`)}
          symbol={order.symbol}
          price={pricing.currentPrice}
        />
        {hasFills(order) && (
          <DetailRow label={t('orders.field.filled')} value={formatBaseAmount(order.filledQty)} />
        )}
        <DetailRow label={t('orders.field.total')} value={formatQuoteAmount(plan.total)} />
        {!order.positionId && <AvailableRow asset={order.lockedAsset} />}
      </Card>
      <FieldGroup>
        <OrderNotes market={market} pricing={pricing} />
        <Note icon={Undo2} text={t('orders.edit.note')} />
      </FieldGroup>
    </SaveSheet>
  );
}
