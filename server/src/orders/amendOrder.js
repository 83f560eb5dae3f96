import { Decimal } from '@daric/trading-rules/decimal';
import {
  findRejectionReason,
  findRemainderCancelReason,
  isAwaitingTrigger,
  submitOrder,
} from '../engine/matching/executeOrder.js';
import { planMatches } from '../engine/matching/planMatches.js';
import { runDueOrders } from '../engine/matching/settleMarket.js';
import { assertOpeningTerms } from '../futures/futuresValidation.js';
import { ApiError } from '../http/ApiError.js';
import { inferTriggerDirection, resolveLockPrice } from './buildOrder.js';
import { calculateRequiredLock, dequeueOrder, saveOrder, setOrderLock } from './orderLifecycle.js';
import { orderTable } from './orderRepository.js';
import { assertMarketRules, getOwnOpenOrder } from './orderValidation.js';

/** Returns the fields of `request` that differ from the order's, as Decimals. */
function collectChanges(order, request) {
  const isAmendableByField = {
    price: order.type === 'limit',
    triggerPrice: order.status === 'pending',
    qty: order.quoteQty === null,
    quoteQty: order.quoteQty !== null,
  };
  const changes = {};
  for (const [field, isAmendable] of Object.entries(isAmendableByField)) {
    if (!request[field] || order[field]?.eq(request[field])) {
      continue;
    }
    if (!isAmendable) {
      throw new ApiError(
        400,
        'invalid_request',
        `${field} of orderId=${order.id} is not amendable`,
      );
    }
    changes[field] = Decimal(request[field]);
  }
  return changes;
}

function buildAmendedOrder(order, changes, triggerDirection) {
  const amendedOrder = { ...order, ...changes };
  amendedOrder.lockPrice = resolveLockPrice(amendedOrder);
  if (changes.triggerPrice) {
    amendedOrder.triggerDirection = triggerDirection ?? inferTriggerDirection(amendedOrder);
  }
  if (changes.qty?.lte(order.filledQty)) {
    throw new ApiError(
      422,
      'qty_below_filled',
      `qty=${changes.qty} does not exceed filledQty=${order.filledQty}`,
    );
  }
  assertMarketRules(amendedOrder);
  return amendedOrder;
}

/** Throws if submitting `amendedOrder` would end it without a fill. */
function assertSubmittable(batch, amendedOrder) {
  if (amendedOrder.kind === 'futures' && !amendedOrder.positionId) {
    assertOpeningTerms(amendedOrder);
  }
  if (isAwaitingTrigger(amendedOrder)) {
    return;
  }
  const plan = planMatches(batch, amendedOrder);
  const reason =
    findRejectionReason(amendedOrder, plan) ??
    (plan.matches.length > 0 ? null : findRemainderCancelReason(amendedOrder, plan));
  if (reason) {
    throw new ApiError(
      422,
      'amendment_refused',
      `The amended order would end with reason=${reason}`,
      {
        reason,
      },
    );
  }
}

export const amendOrder = {
  apply(batch, request) {
    const order = getOwnOpenOrder(batch.state, request.userId, request.orderId);
    const market = batch.state.getOpenMarket(order.symbol);
    const changes = collectChanges(order, request);
    const amendedOrder = buildAmendedOrder(order, changes, request.triggerDirection);
    const isIncrease = changes.qty?.gt(order.qty) || changes.quoteQty?.gt(order.quoteQty);
    const keepsPriority = !changes.price && !changes.triggerPrice && !isIncrease;
    if (!keepsPriority) {
      assertSubmittable(batch, amendedOrder);
    }

    // This is the last step that can refuse, and the first that changes anything.
    setOrderLock(batch, amendedOrder, calculateRequiredLock(amendedOrder));
    if (keepsPriority) {
      Object.assign(order, amendedOrder);
      saveOrder(batch, order);
    } else {
      dequeueOrder(order);
      Object.assign(order, amendedOrder);
      submitOrder(batch, order);
      runDueOrders(batch, market);
    }
    return orderTable.serializeRecord(order);
  },
};
