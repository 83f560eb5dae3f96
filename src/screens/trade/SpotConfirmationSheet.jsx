import { useTranslation } from 'react-i18next';
import { Card, DetailRow } from '../../components';
import { CoinIcon } from '../../components/CoinIcon';
import { OrderBadge } from '../../components/order-form/OrderBadge';
import { OrderNotes } from '../../components/order-form/OrderNotes';
import { OrderTermRows, PriceImpactRows } from '../../components/order-form/OrderRows';
import { PlaceOrderSheet } from '../../components/order-form/PlaceOrderSheet';
import { SheetAmountHeading } from '../../components/order-form/SheetAmountHeading';
import { useFormatters } from '../../hooks/useFormatters';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';

export function SpotConfirmationSheet({ market, plan, onPlaced, onClose }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { formatBaseAmount, formatEstimate, formatOrderSize, formatRate } = useMarketFormatters(
    market.symbol,
  );
  const { request, estimate, pricing, paidAsset, receivedAsset } = plan;
  const formatReceivedAmount = request.side === 'buy' ? formatBaseAmount : formatEstimate;
  const { isPartial } = estimate.execution;
  const paysOrderSize = !isPartial && (request.side === 'sell' || Boolean(request.quoteQty));
  return (
    <PlaceOrderSheet
      title={t('trade.confirm.title')}
      titleAccessory={<OrderBadge order={{ ...request, kind: market.kind }} />}
      request={request}
      confirmLabel={t(`trade.confirm.submit.${request.side}`)}
      confirmVariant={request.side}
      onPlaced={onPlaced}
      onClose={onClose}
    >
      <SheetAmountHeading
        icon={<CoinIcon asset={receivedAsset} size={44} />}
        label={t('trade.confirm.receiveAbout')}
        amount={formatReceivedAmount(estimate.receivedAmount)}
      />
      <Card>
        {!paysOrderSize && (
          <DetailRow label={t('orders.field.amount')} value={formatOrderSize(request)} />
        )}
        <DetailRow
          label={t('trade.confirm.pay')}
          value={formatAmount(estimate.paidAmount, paidAsset)}
        />
        <OrderTermRows terms={request} />
        <PriceImpactRows symbol={market.symbol} execution={estimate.execution} />
        <DetailRow
          label={t('trade.confirm.fee', { percent: formatRate(estimate.feeRate) })}
          value={formatReceivedAmount(estimate.fee)}
        />
      </Card>
      <OrderNotes market={market} pricing={pricing} isPartial={isPartial} />
    </PlaceOrderSheet>
  );
}
