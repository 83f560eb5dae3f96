import { isNegative, isZero, ZERO } from '@daric/trading-rules/decimal';
import { calculateOpeningCost } from '@daric/trading-rules/margin';
import { calculateAveragePrice, calculateNotional } from '@daric/trading-rules/notional';
import { fillTable } from './fillRepository.js';
import { orderTable } from './orderRepository.js';

const OPEN_STATUSES = new Set(['pending', 'open', 'partially_filled']);

export const isOrderOpen = ({ status }) => OPEN_STATUSES.has(status);

export const getRemainingQty = ({ qty, filledQty }) =>
  isZero(filledQty) ? qty : qty.minus(filledQty);

/** Returns the amount of `lockedAsset` that the unfilled part of `order` needs. */
export function calculateRequiredLock(order) {
  const { kind, side, quoteQty, lockPrice, leverage } = order;
  if (quoteQty) {
    return quoteQty.minus(order.filledQuoteQty);
  }
  const qty = getRemainingQty(order);
  if (kind === 'spot' && side === 'sell') {
    return qty;
  }
  if (order.positionId || !lockPrice) {
    return ZERO;
  }
  return kind === 'spot'
    ? calculateNotional(lockPrice, qty)
    : calculateOpeningCost({ price: lockPrice, qty, leverage }).total;
}

/** Locks or unlocks the difference to `amount`. Throws `insufficient_balance` before any change. */
export function setOrderLock({ ledger }, order, amount) {
  const difference = amount.minus(order.lockedAmount);
  if (isNegative(difference)) {
    ledger.unlockBalance(order.userId, order.lockedAsset, difference.neg());
  } else if (!isZero(difference)) {
    ledger.lockBalance(order.userId, order.lockedAsset, difference);
  }
  order.lockedAmount = amount;
}

export function saveOrder(batch, order) {
  order.updatedAt = batch.timestamp;
  order.market.hasUnpublishedBookChange = true;
  batch.saveRecord(orderTable, order);
}

/** Locks the funds of a new order and assigns its id. */
export function registerOrder(batch, order) {
  setOrderLock(batch, order, calculateRequiredLock(order));
  order.id = batch.state.allocateSerial('order');
  batch.state.addOrder(order);
  saveOrder(batch, order);
}

/** Adds `order` to the stop order index if it is pending, and to the book otherwise. */
export function enqueueOrder(order) {
  if (order.status === 'pending') {
    order.market.stopOrders.set(order, order.triggerDirection, order.triggerPrice);
  } else {
    order.market.book[order.side].add(order.price, order);
  }
}

export function dequeueOrder(order) {
  if (order.status === 'pending') {
    order.market.stopOrders.delete(order);
  } else if (order.price) {
    order.market.book[order.side].delete(order.price, order);
  }
}

/** Leaves `order` waiting behind the others at its price. */
export function restOrder(batch, order) {
  order.priority = batch.state.allocateSerial('priority');
  enqueueOrder(order);
  saveOrder(batch, order);
}

/** Gives `order` its final `status` and unlocks what remains. */
export function endOrder(batch, order, status, cancelReason = null) {
  dequeueOrder(order);
  batch.state.deleteOrder(order);
  setOrderLock(batch, order, ZERO);
  order.status = status;
  order.cancelReason = cancelReason;
  saveOrder(batch, order);
}

/** Adds `fill` to the order's totals, and unlocks the funds that the filled part held. */
export function applyFill(batch, order, { price, qty, quoteQty }) {
  order.filledQty = order.filledQty.plus(qty);
  order.filledQuoteQty = order.filledQuoteQty.plus(quoteQty);
  order.filledNotional = order.filledNotional.plus(price.times(qty));
  order.averagePrice =
    order.averagePrice && !order.averagePrice.eq(price)
      ? calculateAveragePrice(order.filledNotional, order.filledQty)
      : price;
  order.status = 'partially_filled';

  if (order.quoteQty) {
    order.qty = order.filledQty;
  } else if (order.filledQty.eq(order.qty)) {
    endOrder(batch, order, 'filled');
    return;
  }
  setOrderLock(batch, order, calculateRequiredLock(order));
  saveOrder(batch, order);
}

/** Adds a settled fill, with the fee that it cost, to the trader's history. */
export function recordFill(batch, order, fill, { fee, isMaker, realisedPnl = null }) {
  order.fee = order.fee.plus(fee);
  batch.saveRecord(fillTable, {
    id: batch.state.allocateSerial('fill'),
    orderId: order.id,
    userId: order.userId,
    symbol: order.symbol,
    kind: order.kind,
    side: order.side,
    price: fill.price,
    qty: fill.qty,
    quoteQty: fill.quoteQty,
    fee,
    feeAsset: order.feeAsset,
    realisedPnl,
    isMaker,
    createdAt: batch.timestamp,
  });
}
