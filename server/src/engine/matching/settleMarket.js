import { getMin } from '@daric/trading-rules/decimal';
import { createFill } from '@daric/trading-rules/fillEstimate';
import { getOppositeSide, isPriceWithinLimit } from '@daric/trading-rules/orders';
import { endOrder } from '../../orders/orderLifecycle.js';
import { executeTriggeredOrder } from './executeOrder.js';
import { executeTrade } from './executeTrade.js';
import { createFillLimits } from './planMatches.js';
import { createProviderParty } from './trades.js';

/** Returns the best resting order that the liquidity provider's opposite level crosses, or null. */
function findCrossing(market) {
  if (!market?.isOpen) {
    return null;
  }
  for (const side of ['buy', 'sell']) {
    const orderPrice = market.book[side].getFirstPrice();
    const [level] = orderPrice ? market.iterateProviderLevels(getOppositeSide(side)) : [];
    if (level && isPriceWithinLimit(side, level.price, orderPrice)) {
      const [order] = market.book[side];
      return { order, level };
    }
  }
  return null;
}

/** Fills a crossed order at its own price, with the liquidity provider as the taker. */
function fillCrossedOrder(batch, { order, level }) {
  const { market, side, price } = order;
  const { qty, cancelReason } = createFillLimits(batch, market).limitMakerFill(order);
  if (cancelReason) {
    endOrder(batch, order, 'cancelled', cancelReason);
    return;
  }
  executeTrade(batch, market, {
    maker: order,
    taker: createProviderParty(market, getOppositeSide(side)),
    fill: createFill(price, getMin(qty, level.qty)),
  });
}

/**
 * Fills the spot and futures orders that the pool has crossed, and executes triggered spot stop
 * orders. Each can cause more of the other; the loop ends because each step consumes an order.
 */
export function runDueOrders(batch, { spotMarket }) {
  for (;;) {
    const crossing = findCrossing(spotMarket) ?? findCrossing(spotMarket.futuresMarket);
    if (crossing) {
      fillCrossedOrder(batch, crossing);
    } else if (spotMarket.triggeredOrders.length > 0) {
      executeTriggeredOrder(batch, spotMarket.triggeredOrders.shift());
    } else {
      return;
    }
  }
}

/** Ends a command that changed a pool's balances or a market's settings without a trade. */
export function settleMarket(batch, market) {
  market.spotMarket.flagPoolChange();
  runDueOrders(batch, market);
}
