import { useTranslation } from 'react-i18next';
import { StatRow } from '../../components/StatRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { isOrderOpen } from '../../utils/orderClassification';

/** Returns the filled and requested amounts in the unit in which the order was sized. */
export const getOrderProgress = (order) =>
  order.quoteQty
    ? { filledAmount: order.filledQuoteQty, requestedAmount: order.quoteQty }
    : { filledAmount: order.filledQty, requestedAmount: order.qty };

export function OrderStats({ order }) {
  const { t } = useTranslation();
  const { formatAmount, formatQty } = useFormatters();
  const { base, quote, formatPrice } = useMarketFormatters(order.symbol);
  const { filledAmount, requestedAmount } = getOrderProgress(order);
  const asset = order.quoteQty ? quote : base;
  const requestedText = formatAmount(requestedAmount, asset);
  const priceStat =
    order.averagePrice && !isOrderOpen(order)
      ? {
          label: t('orders.row.averagePrice', { asset: quote }),
          value: formatPrice(order.averagePrice),
        }
      : {
          label: t('trade.form.price', { asset: quote }),
          value: order.price ? formatPrice(order.price) : t('orders.type.market'),
        };

  if (order.triggerPrice && !order.triggeredAt) {
    const comparison = order.triggerDirection === 'rise' ? '≥' : '≤';
    const triggerStat = {
      label: t('trade.form.trigger', { asset: quote }),
      value: `${comparison} ${formatPrice(order.triggerPrice)}`,
    };
    return (
      <StatRow
        stats={[triggerStat, priceStat, { label: t('orders.field.amount'), value: requestedText }]}
      />
    );
  }
  const progressStat = {
    label: t('orders.row.filledOfAmount'),
    value: `${formatQty(filledAmount, asset)} / ${requestedText}`,
  };
  return <StatRow stats={[priceStat, progressStat]} />;
}
