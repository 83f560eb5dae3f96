import { getMin, toDecimal, ZERO } from '@daric/trading-rules/decimal';
import { getLockPrice, getOppositeSide, getTriggerDirection } from '@daric/trading-rules/orders';
import { getBestPrice } from '../engine/matching/offers.js';

export const toOptionalDecimal = (value) => (value ? toDecimal(value) : null);

/** Returns the best price that `order` could match now, or null. */
export const getBestOppositePrice = ({ market, side }) =>
  getBestPrice(market, getOppositeSide(side));

/** Returns the price at which `order` locks funds, or null for a market order in an empty book. */
export function resolveLockPrice(order) {
  const { market, side, price, triggerPrice, protectionPrice } = order;
  if (price) {
    return price;
  }
  const bestPrice = getBestOppositePrice(order);
  const defaultPrice = getLockPrice({ side, triggerPrice, bestPrice, tickSize: market.tickSize });
  if (side === 'sell' || !protectionPrice || !defaultPrice) {
    return defaultPrice;
  }
  return triggerPrice ? protectionPrice : getMin(protectionPrice, defaultPrice);
}

export const inferTriggerDirection = ({ market, side, triggerPrice }) =>
  getTriggerDirection({ side, triggerPrice, currentPrice: market.triggerReferencePrice });

function resolveTimeInForce({ type, timeInForce = 'gtc' }) {
  return type === 'market' && timeInForce === 'gtc' ? 'ioc' : timeInForce;
}

/** Builds the record for an order request. It has no id until `registerOrder` accepts it. */
export function buildOrder(batch, market, request, origin = 'trader') {
  const { side, type } = request;
  const isSpot = market.kind === 'spot';
  const order = {
    id: null,
    clientOrderId: request.clientOrderId?.toLowerCase() ?? null,
    userId: request.userId,
    symbol: market.symbol,
    kind: market.kind,
    origin,
    side,
    type,
    timeInForce: resolveTimeInForce(request),
    price: toOptionalDecimal(request.price),
    protectionPrice: type === 'market' ? toOptionalDecimal(request.protectionPrice) : null,
    triggerPrice: toOptionalDecimal(request.triggerPrice),
    triggerDirection: null,
    qty: toOptionalDecimal(request.qty) ?? ZERO,
    quoteQty: toOptionalDecimal(request.quoteQty),
    leverage: request.leverage ?? null,
    tp: toOptionalDecimal(request.tp),
    sl: toOptionalDecimal(request.sl),
    positionId: request.positionId ?? null,
    status: request.triggerPrice ? 'pending' : 'open',
    cancelReason: null,
    filledQty: ZERO,
    filledQuoteQty: ZERO,
    filledNotional: ZERO,
    averagePrice: null,
    fee: ZERO,
    feeAsset: isSpot && side === 'buy' ? market.base : market.quote,
    lockPrice: null,
    lockedAmount: ZERO,
    lockedAsset: isSpot && side === 'sell' ? market.base : market.quote,
    priority: '0',
    createdAt: batch.timestamp,
    triggeredAt: null,
    updatedAt: batch.timestamp,
    market,
  };
  order.lockPrice = resolveLockPrice(order);
  if (order.triggerPrice) {
    order.triggerDirection = request.triggerDirection ?? inferTriggerDirection(order);
  }
  return order;
}
