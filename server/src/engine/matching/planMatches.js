import { getMax, getMin, isZero, ZERO } from '@daric/trading-rules/decimal';
import { FillSequence } from '@daric/trading-rules/fillEstimate';
import {
  calculateProtectionPrice,
  getOppositeSide,
  isPriceWithinLimit,
} from '@daric/trading-rules/orders';
import { FuturesFillLimits } from '../../futures/FuturesFillLimits.js';
import { getRemainingQty } from '../../orders/orderLifecycle.js';
import { getBestPrice, iterateOffers } from './offers.js';

const MAX_MATCH_COUNT = 10_000;

/** A spot order has locked all that it can spend, so nothing else limits its fills. */
const SPOT_FILL_LIMITS = {
  getFillableQty: getRemainingQty,
  limitMakerFill: (order) => ({ qty: getRemainingQty(order) }),
  limitTakerFill: (price, qty) => ({ qty }),
  recordMatch() {},
};

export const createFillLimits = (batch, market, takerOrder) =>
  market.kind === 'futures' ? new FuturesFillLimits(batch, takerOrder) : SPOT_FILL_LIMITS;

/** Returns the worst price that `order` accepts, or null for any price. */
function getLimitPrice(order, bestPrice) {
  const { market, kind, origin, side, price, protectionPrice, lockPrice, quoteQty } = order;
  if (price || origin === 'liquidation' || !bestPrice) {
    return price;
  }
  const isBoundByLock = kind === 'spot' && side === 'buy' && !quoteQty;
  const bounds = [
    calculateProtectionPrice({ side, bestPrice, tickSize: market.tickSize }),
    protectionPrice,
    isBoundByLock && lockPrice,
  ];
  return bounds.filter(Boolean).reduce(side === 'buy' ? getMin : getMax);
}

function limitOffer(offer, takerOrder, limits) {
  if (!offer.order) {
    return offer;
  }
  return offer.order.userId === takerOrder.userId
    ? { qty: ZERO, cancelReason: 'self_trade' }
    : limits.limitMakerFill(offer.order);
}

/**
 * @typedef {object} MatchPlan
 * @property {{ makerOrder?: object, fill: object }[]} matches Without a `makerOrder`, the maker is
 *   the liquidity provider.
 * @property {{ order: object, cancelReason: string }[]} cancellations Resting orders in the way
 *   that cannot fill.
 * @property {boolean} isComplete Whether the matches fill the order.
 * @property {boolean} hasReachedLimitPrice Whether the next offer is past the order's price.
 * @property {string | null} cancelReason Why the order may neither continue nor rest.
 */

/**
 * Computes what `order` would match as the taker. It changes nothing.
 * @returns {MatchPlan}
 */
export function planMatches(batch, order) {
  const { market, side, quoteQty } = order;
  const limits = createFillLimits(batch, market, order);
  const qty = limits.getFillableQty(order);
  const sequence = new FillSequence({ qty, quoteQty, stepSize: market.stepSize });
  const bestPrice = getBestPrice(market, getOppositeSide(side));
  const limitPrice = getLimitPrice(order, bestPrice);
  const isPastLimit = (price) =>
    limitPrice !== null && !isPriceWithinLimit(side, price, limitPrice);
  const plan = {
    matches: [],
    cancellations: [],
    isComplete: false,
    hasReachedLimitPrice: bestPrice !== null && isPastLimit(bestPrice),
    cancelReason: null,
  };

  // Most limit orders do not reach the best price, and need no iterator over the book.
  const offers = plan.hasReachedLimitPrice ? [] : iterateOffers(market, getOppositeSide(side));
  for (const offer of offers) {
    if (isPastLimit(offer.price)) {
      plan.hasReachedLimitPrice = true;
      break;
    }
    const makerLimit = limitOffer(offer, order, limits);
    if (makerLimit.cancelReason) {
      plan.cancellations.push({ order: offer.order, cancelReason: makerLimit.cancelReason });
      continue;
    }
    const takerLimit =
      plan.matches.length < MAX_MATCH_COUNT
        ? limits.limitTakerFill(offer.price, sequence.sizeFill(offer.price, makerLimit.qty))
        : { qty: ZERO, cancelReason: 'match_limit' };
    plan.cancelReason = takerLimit.cancelReason ?? null;
    if (isZero(takerLimit.qty)) {
      break;
    }
    const match = { makerOrder: offer.order, fill: sequence.addFill(offer.price, takerLimit.qty) };
    plan.matches.push(match);
    limits.recordMatch(match);
    if (plan.cancelReason || sequence.isComplete) {
      break;
    }
  }

  sequence.absorbQuoteDust();
  plan.isComplete = sequence.isComplete;
  return plan;
}
