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

const SLIDER_TOTAL_PRECISION = 2;

function convertTotalToSize(value, market, { terms, expectedPrice }) {
  const total = roundDown(value || 0, QUOTE_PRECISION);
  if (terms.side === 'buy' && terms.type === 'market') {
    return total.gt(0) ? { quoteQty: total.toString() } : {};
  }
  return expectedPrice ? { qty: roundQty(total.div(expectedPrice), market) } : {};
}

/** Rounds `qty` down to the decimals that the book shows, unless that breaks the minimum notional. */
function shortenQty(qty, market, price) {
  const shortQty = roundDown(qty, market.qtyDisplayPrecision);
  return calculateNotional(price, shortQty).gte(market.minNotional) ? shortQty.toString() : qty;
}

/** 100% uses every digit of the balance, so that no dust remains. A smaller share is shortened. */
function convertPercentToSize({ percent, market, pricing, available }) {
  const amount = applyPercent(available, percent);
  const isWholeBalance = percent === 100;
  const total = isWholeBalance ? amount : roundDown(amount, SLIDER_TOTAL_PRECISION);
  const orderSize =
    pricing.terms.side === 'buy'
      ? convertTotalToSize(total, market, pricing)
      : { qty: roundQty(amount, market) };
  return orderSize.qty && pricing.expectedPrice && !isWholeBalance
    ? { qty: shortenQty(orderSize.qty, market, pricing.expectedPrice) }
    : orderSize;
}

/** Returns `{ quoteQty }` for a market buy sized in USDT, otherwise `{ qty }`, or `{}` if unknown. */
function resolveSize({ market, size: { unit, value }, pricing, available = '0' }) {
  if (unit === 'percent') {
    return convertPercentToSize({ percent: value, market, pricing, available });
  }
  return unit === 'total'
    ? convertTotalToSize(value, market, pricing)
    : { qty: roundQty(value, market) };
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

function findSizeViolation({ market, size, pricing, orderSize, estimate, available, paidAsset }) {
  const { terms, bestPrice } = pricing;
  if (!estimate && available === '0') {
    return { code: 'insufficient_balance', asset: paidAsset };
  }
  // Prices and qty are already rounded, so the minimum notional is the only rule left to break.
  if (!estimate || findOrderViolation(market, { ...terms, ...orderSize, bestPrice })) {
    const isCausedByRounding = size.unit === 'total' && Decimal(size.value).gte(market.minNotional);
    return {
      code: isCausedByRounding ? 'rounded_below_min_notional' : 'below_min_notional',
      amount: market.minNotional,
      asset: market.quote,
    };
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
  const isSizeKnown = size.unit !== 'percent' || available !== undefined;
  const isEntered = isSizeKnown && isPositive(size.value) && Boolean(pricing.expectedPrice);
  const estimate =
    isEntered && (orderSize.qty || orderSize.quoteQty)
      ? estimateSpotOrder({ market, pricing, ...orderSize })
      : null;
  const violation = isEntered
    ? findSizeViolation({ market, size, pricing, orderSize, estimate, available, paidAsset })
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
