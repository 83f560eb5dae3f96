import {
  compareDecimals,
  Decimal,
  roundDown,
  roundDownToIncrement,
  roundUpToIncrement,
  toDecimal,
  ZERO,
} from './decimal.js';
import { calculateNotional, QUOTE_PRECISION } from './notional.js';

/** A market order fills at most this fraction past the best price. */
export const PRICE_PROTECTION_RATE = Decimal('0.02');

const BUY_PROTECTION_FACTOR = Decimal(1).plus(PRICE_PROTECTION_RATE);
const SELL_PROTECTION_FACTOR = Decimal(1).minus(PRICE_PROTECTION_RATE);

export const getOppositeSide = (side) => (side === 'buy' ? 'sell' : 'buy');

/** Tests whether an order on `side` with `limitPrice` accepts a fill at `price`. */
export function isPriceWithinLimit(side, price, limitPrice) {
  const comparison = compareDecimals(toDecimal(price), toDecimal(limitPrice));
  return side === 'buy' ? comparison <= 0 : comparison >= 0;
}

/** Returns the worst price of a market order, rounded to the tick toward `bestPrice`. */
export function calculateProtectionPrice({ side, bestPrice, tickSize }) {
  return side === 'buy'
    ? roundDownToIncrement(BUY_PROTECTION_FACTOR.times(bestPrice), tickSize)
    : roundUpToIncrement(SELL_PROTECTION_FACTOR.times(bestPrice), tickSize);
}

/**
 * Returns the price at which an order locks funds: its limit `price`, or for a market order the
 * protection price (buy) or the expected price (sell). Null when there is no reference price.
 */
export function getLockPrice({ side, price, triggerPrice, bestPrice, tickSize }) {
  if (price) {
    return Decimal(price);
  }
  const expectedPrice = triggerPrice ?? bestPrice;
  if (!expectedPrice) {
    return null;
  }
  return side === 'buy'
    ? calculateProtectionPrice({ side, bestPrice: expectedPrice, tickSize })
    : Decimal(expectedPrice);
}

/** Returns the move, `rise` or `fall`, that takes `currentPrice` to `triggerPrice`. */
export function getTriggerDirection({ side, triggerPrice, currentPrice }) {
  if (!currentPrice || Decimal(triggerPrice).eq(currentPrice)) {
    return side === 'buy' ? 'rise' : 'fall';
  }
  return Decimal(triggerPrice).gt(currentPrice) ? 'rise' : 'fall';
}

export const isPositiveMultiple = (value, increment) =>
  ZERO.lt(value) && roundDownToIncrement(value, increment).eq(value);

const isValidQuoteQty = (quoteQty) =>
  ZERO.lt(quoteQty) && roundDown(quoteQty, QUOTE_PRECISION).eq(quoteQty);

/**
 * Returns `{ code, field }` for the first rule of `market` that an order breaks, or null.
 * A market order is valued at its `triggerPrice`, or else at `bestPrice`.
 */
export function findOrderViolation(
  market,
  { price, triggerPrice, qty, quoteQty, bestPrice, isClosing = false },
) {
  if (price && !isPositiveMultiple(price, market.tickSize)) {
    return { code: 'invalid_tick', field: 'price' };
  }
  if (triggerPrice && !isPositiveMultiple(triggerPrice, market.tickSize)) {
    return { code: 'invalid_tick', field: 'triggerPrice' };
  }
  const field = quoteQty ? 'quoteQty' : 'qty';
  if (quoteQty ? !isValidQuoteQty(quoteQty) : !isPositiveMultiple(qty, market.stepSize)) {
    return { code: 'invalid_step', field };
  }
  const expectedPrice = price ?? triggerPrice ?? bestPrice;
  const notional = quoteQty ?? (expectedPrice && calculateNotional(expectedPrice, qty));
  if (!isClosing && notional && toDecimal(notional).lt(market.minNotional)) {
    return { code: 'below_min_notional', field };
  }
  return null;
}
