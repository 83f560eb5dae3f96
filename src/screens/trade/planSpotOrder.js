import { Decimal, roundDown } from '@daric/trading-rules/decimal';
import { calculateSpotFee, SPOT_FEE_RATES } from '@daric/trading-rules/fees';
import { calculateNotional, QUOTE_PRECISION } from '@daric/trading-rules/notional';
import { findOrderViolation } from '@daric/trading-rules/orders';
import {
  applyPercent,
  calculateSliderPercent,
  findBalanceViolation,
  isPositive,
  roundQty,
} from '../../components/order-form/orderInput';
import { estimateExecution } from '../../components/order-form/orderPricing';

function convertPercentToSize(percent, side, available) {
  const amount = applyPercent(available ?? 0, percent);
  return side === 'buy'
    ? { unit: 'total', value: percent === 100 ? amount : roundDown(amount, 2) }
    : { unit: 'qty', value: amount };
}

/** Returns `{ quoteQty }` for a market buy sized in USDT, otherwise `{ qty }`, or `{}` if unknown. */
function resolveSize({ market, size, pricing: { terms, expectedPrice }, available }) {
  const { unit, value } =
    size.unit === 'percent' ? convertPercentToSize(size.value, terms.side, available) : size;
  if (unit === 'qty') {
    return { qty: roundQty(value, market) };
  }
  const total = roundDown(value || 0, QUOTE_PRECISION);
  if (terms.side === 'buy' && terms.type === 'market') {
    return total.gt(0) ? { quoteQty: total.toString() } : {};
  }
  return expectedPrice ? { qty: roundQty(total.div(expectedPrice), market) } : {};
}

function estimateSpotOrder({ market, pricing, qty, quoteQty }) {
  const { side, price } = pricing.terms;
  const execution = estimateExecution({ market, pricing, qty, quoteQty });
  const fee = calculateSpotFee({ side, basePrecision: market.basePrecision, ...execution });
  const isBuy = side === 'buy';
  return {
    execution,
    fee,
    feeRate: execution.isMaker ? SPOT_FEE_RATES.maker : SPOT_FEE_RATES.taker,
    total: quoteQty ?? (price ? calculateNotional(price, qty) : execution.quoteQty).toString(),
    paidAmount: isBuy ? execution.quoteQty : execution.qty,
    receivedAmount: (isBuy ? execution.qty : execution.quoteQty).minus(fee),
    lockedAmount: Decimal(isBuy ? (quoteQty ?? calculateNotional(pricing.lockPrice, qty)) : qty),
  };
}

function findSizeViolation({ market, pricing, orderSize, estimate, available, paidAsset }) {
  const { terms, bestPrice } = pricing;
  if (!estimate && available === '0') {
    return { code: 'insufficient_balance', asset: paidAsset };
  }
  // Prices and qty are already rounded, so the minimum notional is the only rule left to break.
  if (!estimate || findOrderViolation(market, { ...terms, ...orderSize, bestPrice })) {
    return { code: 'below_min_notional', amount: market.minNotional, asset: market.quote };
  }
  return findBalanceViolation({
    asset: paidAsset,
    available,
    cost: terms.side === 'buy' ? estimate.total : orderSize.qty,
    lockedAmount: estimate.lockedAmount,
  });
}

/**
 * Derives everything that the spot form and its confirmation show. `request` is null until the
 * order is complete and valid.
 * @param {string} [available] The balance of the paid asset, if it is known.
 */
export function planSpotOrder({ market, size, pricing, available }) {
  const [paidAsset, receivedAsset] =
    pricing.terms.side === 'buy' ? [market.quote, market.base] : [market.base, market.quote];
  const orderSize = resolveSize({ market, size, pricing, available });
  const isEntered = isPositive(size.value) && Boolean(pricing.expectedPrice);
  const estimate =
    isEntered && (orderSize.qty || orderSize.quoteQty)
      ? estimateSpotOrder({ market, pricing, ...orderSize })
      : null;
  const violation = isEntered
    ? findSizeViolation({ market, pricing, orderSize, estimate, available, paidAsset })
    : null;

  return {
    pricing,
    paidAsset,
    receivedAsset,
    estimate,
    violation,
    qty: orderSize.qty ?? estimate?.execution.qty.toString() ?? '',
    total: orderSize.quoteQty ?? estimate?.total ?? '',
    percent:
      size.unit === 'percent'
        ? size.value
        : calculateSliderPercent(estimate?.lockedAmount, available),
    request: estimate && pricing.isValid && !violation ? { ...pricing.terms, ...orderSize } : null,
  };
}
