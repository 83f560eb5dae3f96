import { findOrderViolation } from '@daric/trading-rules/orders';
import { ApiError } from '../http/ApiError.js';
import { getBestOppositePrice } from './buildOrder.js';

export const MAX_OPEN_ORDERS = 200;

const SETTING_BY_VIOLATION_CODE = {
  invalid_tick: { setting: 'tickSize', rule: 'is not a positive multiple of' },
  invalid_step: { setting: 'stepSize', rule: 'is zero or more precise than allowed by' },
  below_min_notional: { setting: 'minNotional', rule: 'gives a notional below' },
};

/** Returns the refusal for a violation that `findOrderViolation` reports. */
export function createViolationError(market, { code, field }, value) {
  const { setting, rule } = SETTING_BY_VIOLATION_CODE[code];
  return new ApiError(422, code, `${field}=${value} ${rule} ${setting}=${market[setting]}`, {
    field,
    [setting]: market[setting].toString(),
  });
}

export const createOrderNotFoundError = (orderId) =>
  new ApiError(404, 'not_found', `orderId=${orderId} is not an order of this account`);

export function getOwnOpenOrder(state, userId, orderId) {
  const order = state.openOrders.get(orderId);
  if (order?.userId !== userId) {
    throw createOrderNotFoundError(orderId);
  }
  return order;
}

function findFieldConflict(kind, request) {
  const { side, type, timeInForce, price, qty, quoteQty, leverage, tp, sl, positionId } = request;
  if ((type === 'limit') !== Boolean(price)) {
    return 'price is required for type=limit and not allowed for type=market';
  }
  if (Boolean(qty) === Boolean(quoteQty)) {
    return 'Exactly one of qty and quoteQty is required';
  }
  if (quoteQty && !(kind === 'spot' && type === 'market' && side === 'buy')) {
    return 'quoteQty is allowed only for a spot market buy';
  }
  if (type === 'market' && timeInForce === 'post_only') {
    return 'timeInForce=post_only requires type=limit';
  }
  if (kind === 'spot' && (leverage || tp || sl || positionId)) {
    return 'leverage, tp, sl and positionId are not allowed in a spot market';
  }
  if (positionId && (tp || sl)) {
    return 'tp and sl are not allowed together with positionId';
  }
  return null;
}

/** Throws 400 for a combination of request fields that describes no order. */
export function assertConsistentFields(market, request) {
  const conflict = findFieldConflict(market.kind, request);
  if (conflict) {
    throw new ApiError(400, 'invalid_request', conflict);
  }
}

/** Checks the tick, the step and the minimum notional. */
export function assertMarketRules(order) {
  const { market, price, triggerPrice, qty, quoteQty, positionId } = order;
  const violation = findOrderViolation(market, {
    price,
    triggerPrice,
    qty,
    quoteQty,
    bestPrice: price ? null : getBestOppositePrice(order),
    isClosing: positionId !== null,
  });
  if (violation) {
    throw createViolationError(market, violation, order[violation.field]);
  }
}

/** An order that cannot stay open is exempt, so a trader at the limit can still exit. */
export function assertOpenOrderLimit({ market, userId, status, timeInForce }) {
  const canStayOpen = status === 'pending' || timeInForce === 'gtc' || timeInForce === 'post_only';
  if (canStayOpen && market.getUserOrders(userId).size >= MAX_OPEN_ORDERS) {
    throw new ApiError(
      422,
      'too_many_open_orders',
      `The account has maxOpenOrders=${MAX_OPEN_ORDERS} open orders in symbol=${market.symbol}`,
      { maxOpenOrders: MAX_OPEN_ORDERS },
    );
  }
}
