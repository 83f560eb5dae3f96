import { submitOrder } from '../engine/matching/executeOrder.js';
import { runDueOrders } from '../engine/matching/settleMarket.js';
import { assertCanOpen, getPositionToClose } from '../futures/futuresValidation.js';
import { buildOrder } from './buildOrder.js';
import { endOrder, registerOrder } from './orderLifecycle.js';
import { listOrdersByClientOrderId, orderTable } from './orderRepository.js';
import {
  assertConsistentFields,
  assertMarketRules,
  assertOpenOrderLimit,
  getOwnOpenOrder,
} from './orderValidation.js';

const getIdempotencyKey = ({ userId, clientOrderId }) => `${userId}:${clientOrderId.toLowerCase()}`;

function createOrder(batch, request) {
  const market = batch.state.getOpenMarket(request.symbol);
  assertConsistentFields(market, request);
  const order = buildOrder(batch, market, request);
  assertMarketRules(order);
  if (order.positionId) {
    order.leverage = getPositionToClose(batch.state, order).leverage;
  } else if (order.kind === 'futures') {
    assertCanOpen(order, request.hasAcceptedLeverageRisk);
  }
  assertOpenOrderLimit(order);

  registerOrder(batch, order);
  submitOrder(batch, order);
  runDueOrders(batch, market);
  return order;
}

export const placeOrder = {
  async prefetch(db, requests) {
    const storedOrders = await listOrdersByClientOrderId(db, requests);
    return new Map(storedOrders.map((order) => [getIdempotencyKey(order), order]));
  },
  apply(batch, request, ordersByKey) {
    const key = getIdempotencyKey(request);
    if (!ordersByKey.has(key)) {
      ordersByKey.set(key, createOrder(batch, request));
    }
    return orderTable.serializeRecord(ordersByKey.get(key));
  },
};

export const cancelOrder = {
  apply(batch, { userId, orderId }) {
    const order = getOwnOpenOrder(batch.state, userId, orderId);
    endOrder(batch, order, 'cancelled', 'requested');
    return orderTable.serializeRecord(order);
  },
};

export const cancelAllOrders = {
  apply(batch, { userId, kind, symbol }) {
    const orders = batch.state
      .listMarkets(kind)
      .filter((market) => !symbol || market.symbol === symbol)
      .flatMap((market) => [...market.getUserOrders(userId)]);
    orders.forEach((order) => endOrder(batch, order, 'cancelled', 'requested'));
    return { cancelledCount: orders.length };
  },
};
