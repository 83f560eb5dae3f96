import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { hasFills } from '../../utils/orderClassification';
import { DetailRow } from '../DetailRow';
import { isPositive } from './orderInput';

const NEGLIGIBLE_PRICE_IMPACT = '0.0001';
const HIGH_PRICE_IMPACT = '0.005';

/** A DetailRow for an optional price. It renders nothing without one. */
export function PriceRow({ symbol, price, ...rowProps }) {
  const { formatPriceWithUnit } = useMarketFormatters(symbol);
  return price ? <DetailRow value={formatPriceWithUnit(price)} {...rowProps} /> : null;
}

/** The trigger price, limit price and time in force of an Order or a request. */
export function OrderTermRows({ terms: { symbol, triggerPrice, price, timeInForce } }) {
  const { t } = useTranslation();
  return (
    <>
      <PriceRow label={t('orders.field.triggerPrice')} symbol={symbol} price={triggerPrice} />
      <PriceRow label={t('orders.field.limitPrice')} symbol={symbol} price={price} />
      {Boolean(price) && timeInForce !== 'gtc' && (
        <DetailRow
          label={t('orders.field.timeInForce')}
          value={t(`orders.timeInForce.${timeInForce}`)}
        />
      )}
    </>
  );
}

/** What an Order has filled and cost, and what it still locks. */
export function OrderFillRows({ order }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { formatBaseAmount, formatOrderSize, formatQuoteAmount } = useMarketFormatters(
    order.symbol,
  );
  return (
    <>
      {hasFills(order) && order.status !== 'filled' && (
        <DetailRow label={t('orders.field.amount')} value={formatOrderSize(order)} />
      )}
      {hasFills(order) && (
        <>
          <DetailRow label={t('orders.field.filled')} value={formatBaseAmount(order.filledQty)} />
          <PriceRow
            label={t('orders.field.averagePrice')}
            symbol={order.symbol}
            price={order.averagePrice}
          />
          <DetailRow
            label={t('orders.field.total')}
            value={formatQuoteAmount(order.filledQuoteQty)}
          />
          <DetailRow
            label={t('orders.field.fee')}
            value={formatAmount(order.fee, order.feeAsset)}
          />
        </>
      )}
      {isPositive(order.lockedAmount) && (
        <DetailRow
          label={t('orders.field.locked')}
          value={formatAmount(order.lockedAmount, order.lockedAsset)}
        />
      )}
    </>
  );
}

/** The average price and price impact of an `estimateExecution` result that comes from the book. */
export function PriceImpactRows({ symbol, execution: { averagePrice, priceImpact } }) {
  const { t } = useTranslation();
  const { formatRate } = useMarketFormatters(symbol);
  if (!priceImpact) {
    return null;
  }
  const impactProps = priceImpact.lt(NEGLIGIBLE_PRICE_IMPACT)
    ? {
        value: t('trade.confirm.under', { percent: formatRate(NEGLIGIBLE_PRICE_IMPACT) }),
        valueColor: 'buy',
      }
    : {
        value: formatRate(priceImpact),
        valueColor: priceImpact.gte(HIGH_PRICE_IMPACT) ? 'sell' : 'text',
      };
  return (
    <>
      <PriceRow label={t('orders.field.averagePrice')} symbol={symbol} price={averagePrice} />
      <DetailRow label={t('trade.confirm.priceImpact')} {...impactProps} />
    </>
  );
}
