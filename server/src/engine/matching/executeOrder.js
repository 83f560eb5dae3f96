import { isZero } from '@daric/trading-rules/decimal';
import { getOppositeSide } from '@daric/trading-rules/orders';
import { endOrder, isOrderOpen, restOrder } from '../../orders/orderLifecycle.js';
import { executeTrade } from './executeTrade.js';
import { planMatches } from './planMatches.js';
import { createProviderParty } from './trades.js';

/** Returns why the order's `timeInForce` forbids carrying out `plan`, or null. */
export function findRejectionReason({ timeInForce }, plan) {
  if (timeInForce === 'post_only' && (plan.matches.length > 0 || plan.cancelReason)) {
    return 'post_only';
  }
  return timeInForce === 'fok' && !plan.isComplete ? 'fill_or_kill' : null;
}

/** Carries out the cancellations and matches of `plan`, and leaves the remainder to the caller. */
export function executeMatches(batch, order, plan) {
  const { market, side } = order;
  for (const { order: restingOrder, cancelReason } of plan.cancellations) {
    endOrder(batch, restingOrder, 'cancelled', cancelReason);
  }
  for (const { makerOrder, fill } of plan.matches) {
    const maker = makerOrder ?? createProviderParty(market, getOppositeSide(side));
    executeTrade(batch, market, { maker, taker: order, fill });
  }
}

/** Returns why the part of `order` that `plan` leaves unfilled may not rest, or null. */
export function findRemainderCancelReason({ type, timeInForce }, plan) {
  if (plan.cancelReason) {
    return plan.cancelReason;
  }
  if (type === 'market') {
    return plan.hasReachedLimitPrice ? 'price_protection' : 'no_liquidity';
  }
  return timeInForce === 'ioc' ? 'immediate_or_cancel' : null;
}

function resolveRemainder(batch, order, plan) {
  const cancelReason = findRemainderCancelReason(order, plan);
  if (plan.isComplete) {
    endOrder(batch, order, 'filled');
  } else if (cancelReason) {
    const isRejected = order.type === 'market' && !plan.cancelReason && isZero(order.filledQty);
    endOrder(batch, order, isRejected ? 'rejected' : 'cancelled', cancelReason);
  } else {
    restOrder(batch, order);
  }
}

/** Matches `order` as the taker, then rests or ends it. */
export function executeOrder(batch, order, plan = planMatches(batch, order)) {
  const rejectionReason = findRejectionReason(order, plan);
  if (rejectionReason) {
    endOrder(batch, order, 'rejected', rejectionReason);
    return;
  }
  executeMatches(batch, order, plan);
  if (isOrderOpen(order)) {
    resolveRemainder(batch, order, plan);
  }
}

export function executeTriggeredOrder(batch, order) {
  order.market.stopOrders.delete(order);
  order.status = 'open';
  order.triggeredAt = batch.timestamp;
  executeOrder(batch, order);
}

/** Tests whether `order` is a stop order whose trigger the market has not reached. */
export function isAwaitingTrigger({ status, market, triggerDirection, triggerPrice }) {
  if (status !== 'pending') {
    return false;
  }
  const price = market.triggerReferencePrice;
  return !price || (triggerDirection === 'rise' ? price.lt(triggerPrice) : price.gt(triggerPrice));
}

/** Executes a new or amended order, or queues it until its trigger is reached. */
export function submitOrder(batch, order) {
  if (isAwaitingTrigger(order)) {
    restOrder(batch, order);
  } else if (order.status === 'pending') {
    executeTriggeredOrder(batch, order);
  } else {
    executeOrder(batch, order);
  }
}
