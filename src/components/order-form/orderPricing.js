import { Decimal } from '@daric/trading-rules/decimal';
import { estimateFill } from '@daric/trading-rules/fillEstimate';
import { calculateAffordableQty, calculateNotional } from '@daric/trading-rules/notional';
import {
  calculateProtectionPrice,
  getLockPrice,
  getTriggerDirection,
  isPriceWithinLimit,
} from '@daric/trading-rules/orders';
import { hasLimitPrice, hasTriggerPrice } from '../../utils/orderClassification';
import { roundPrice } from './orderInput';

/**
 * A broken rule of an order form. `amount` and `asset` are the figure that its message names.
 * @typedef {{ code: string, amount?: string, asset?: string }} Violation
 */

/**
 * Resolves the side, type and prices of `draft` against the book.
 * - `terms`: the fields of POST /orders that do not depend on the size.
 * - `expectedPrice`: what the order is valued at; undefined until it is known.
 * - `isImmediate`: the order would match on arrival.
 * @param {string} [currentPrice] What a stop watches: the last price (spot) or the mark price.
 */
export function resolveOrderPricing({ market, draft, book, currentPrice }) {
  const { side, orderType, timeInForce } = draft;
  const { tickSize } = market;
  const isLimit = hasLimitPrice(orderType);
  const isStop = hasTriggerPrice(orderType);
  const levels = (side === 'buy' ? book?.asks : book?.bids) ?? [];
  const bestPrice = levels[0]?.[0];

  const terms = { symbol: market.symbol, side, type: isLimit ? 'limit' : 'market' };
  let expectedPrice = bestPrice;
  if (orderType === 'market' && bestPrice) {
    terms.protectionPrice = calculateProtectionPrice({ side, bestPrice, tickSize }).toString();
  }
  if (isStop) {
    const triggerPrice = roundPrice(draft.triggerPrice, market);
    terms.triggerPrice = triggerPrice;
    terms.triggerDirection =
      triggerPrice && getTriggerDirection({ side, triggerPrice, currentPrice });
    expectedPrice = triggerPrice;
  }
  if (isLimit) {
    terms.price = roundPrice(draft.price, market, side);
    terms.timeInForce = timeInForce;
    expectedPrice = terms.price;
  }

  const isImmediate =
    !isStop &&
    Boolean(bestPrice && expectedPrice) &&
    isPriceWithinLimit(side, bestPrice, expectedPrice);

  let violation = null;
  if (orderType === 'market' && book && !bestPrice) {
    violation = { code: 'empty_book' };
  } else if (terms.timeInForce === 'post_only' && isImmediate) {
    violation = { code: 'post_only_would_match' };
  }

  return {
    terms,
    levels,
    bestPrice,
    currentPrice,
    expectedPrice,
    lockPrice: expectedPrice && getLockPrice({ ...terms, bestPrice, tickSize }),
    isStop,
    isImmediate,
    violation,
    isValid: Boolean(expectedPrice) && (!isStop || Boolean(terms.triggerPrice)) && !violation,
  };
}

/** A stop-limit order can match on arrival once it triggers, so it is estimated as a taker. */
function isMakerOrder({ terms, isStop, isImmediate }) {
  return (
    terms.timeInForce === 'post_only' || (terms.timeInForce === 'gtc' && !isStop && !isImmediate)
  );
}

/**
 * Estimates the fills of an order of `qty` or `quoteQty`: from the book if it fills and ends on
 * arrival, otherwise at its expected price. `isPartial` marks an order that cannot rest and that the
 * book cannot fill in full.
 */
export function estimateExecution({ market: { stepSize }, pricing, qty, quoteQty }) {
  const { terms, levels, expectedPrice } = pricing;
  const isMaker = isMakerOrder(pricing);

  if (pricing.isImmediate) {
    const limitPrice = terms.price ?? terms.protectionPrice;
    const { isComplete, ...fill } = estimateFill({
      side: terms.side,
      levels,
      qty,
      quoteQty,
      limitPrice,
      stepSize,
    });
    const canEndPartlyFilled = terms.type === 'market' || terms.timeInForce === 'ioc';
    if (fill.averagePrice && (isComplete || canEndPartlyFilled)) {
      return { ...fill, isMaker, isPartial: !isComplete };
    }
  }
  return {
    qty: Decimal(
      qty ?? calculateAffordableQty({ amount: quoteQty, price: expectedPrice, stepSize }),
    ),
    quoteQty: Decimal(quoteQty ?? calculateNotional(expectedPrice, qty)),
    averagePrice: Decimal(expectedPrice),
    priceImpact: null,
    isMaker,
    isPartial: !pricing.isStop && ['ioc', 'fok'].includes(terms.timeInForce),
  };
}
