import { getClosingSide } from '@daric/trading-rules/positions';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Callout, Card, ChipGroup, DetailRow } from '../../components';
import { FieldGroup } from '../../components/order-form/FieldGroup';
import { OrderNotes } from '../../components/order-form/OrderNotes';
import { OrderPriceFields } from '../../components/order-form/OrderPriceFields';
import { PriceRow } from '../../components/order-form/OrderRows';
import { PlaceOrderSheet } from '../../components/order-form/PlaceOrderSheet';
import { useOrderDraft } from '../../components/order-form/useOrderDraft';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { getSignColor } from '../../utils/numberFormatters';
import { ORDER_TYPES } from '../../utils/orderClassification';
import { planClosingOrder } from './planClosingOrder';
import { PositionTag } from './PositionTag';
import { QtyFields } from './QtyFields';

export function ClosePositionSheet({ market, position, onClose }) {
  const { t } = useTranslation();
  const { symbol } = market;
  const { formatEstimate, formatPriceWithUnit } = useMarketFormatters(symbol);
  const { draft, actions, pricing } = useOrderDraft(market, {
    side: getClosingSide(position.side),
    size: { unit: 'percent', value: 100 },
  });
  const plan = planClosingOrder({ market, position, size: draft.size, pricing });
  const { estimate } = plan;

  return (
    <PlaceOrderSheet
      title={t('futures.close.open')}
      titleAccessory={<PositionTag position={position} />}
      request={plan.request}
      confirmLabel={
        draft.orderType === 'market' ? t('futures.close.atMarket') : t('futures.close.placeOrder')
      }
      onClose={onClose}
    >
      <FieldGroup>
        <ChipGroup
          label={t('trade.orderType.title')}
          options={ORDER_TYPES.map((value) => ({ value, label: t(`orders.type.${value}`) }))}
          value={draft.orderType}
          style={styles.orderTypes}
          onChange={(orderType) => actions.updateDraft({ orderType })}
        />
        <OrderPriceFields
          market={market}
          draft={draft}
          pricing={pricing}
          onChange={actions.updateDraft}
        />
        <QtyFields
          market={market}
          size={draft.size}
          plan={plan}
          actions={actions}
          sliderLabel={t('futures.close.percentOfPosition')}
        />
      </FieldGroup>
      <Card>
        <PriceRow label={t('futures.entryPrice')} symbol={symbol} price={position.entryPrice} />
        <PriceRow label={t('futures.markPrice')} symbol={symbol} price={pricing.currentPrice} />
        <DetailRow
          label={t('futures.close.exitPrice')}
          value={formatPriceWithUnit(estimate?.execution.averagePrice)}
        />
        <DetailRow
          label={t('futures.close.pnl')}
          value={formatEstimate(estimate?.pnl, { isSigned: true })}
          valueColor={getSignColor(estimate?.pnl)}
        />
        <DetailRow label={t('trade.form.fee')} value={formatEstimate(estimate?.fee)} />
        <DetailRow
          label={t('futures.close.returned')}
          value={formatEstimate(estimate?.returnedAmount)}
          valueWeight="bold"
        />
      </Card>
      {plan.isTriggerBeyondLiquidation && (
        <Callout icon={TriangleAlert} message={t('futures.close.beyondLiquidation')} />
      )}
      <OrderNotes market={market} pricing={pricing} isPartial={estimate?.execution.isPartial} />
    </PlaceOrderSheet>
  );
}

const styles = StyleSheet.create({ orderTypes: { flexWrap: 'wrap' } });
