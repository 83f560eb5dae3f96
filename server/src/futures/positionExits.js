import { calculateTrailingStopPrice } from '@daric/trading-rules/exitPrices';
import { getClosingSide } from '@daric/trading-rules/positions';
import { executeOrder } from '../engine/matching/executeOrder.js';
import { planMatches } from '../engine/matching/planMatches.js';
import { runDueOrders } from '../engine/matching/settleMarket.js';
import { buildOrder } from '../orders/buildOrder.js';
import { registerOrder } from '../orders/orderLifecycle.js';
import { savePosition } from './positionLifecycle.js';

const EXITS_IN_PRIORITY_ORDER = ['stop_loss', 'trailing_stop', 'take_profit'];

/** Builds a market order with which the engine itself closes `qty` of `position`. */
export function buildClosingOrder(batch, position, origin, qty = position.qty) {
  const { id: positionId, userId, market, leverage } = position;
  const side = getClosingSide(position.side);
  return buildOrder(
    batch,
    market,
    { userId, side, type: 'market', qty, positionId, leverage },
    origin,
  );
}

/** Stores an order only when it can fill, because the attempt repeats on each mark price. */
function attemptExit(batch, position) {
  const order = buildClosingOrder(batch, position, position.pendingExit);
  const plan = planMatches(batch, order);
  if (plan.matches.length > 0 || plan.cancellations.length > 0) {
    registerOrder(batch, order);
    executeOrder(batch, order, plan);
    runDueOrders(batch, position.market);
  }
}

/** Triggers the exits that the mark price has reached, and retries those triggered earlier. */
export function executeExits(batch, { positions, prices }) {
  for (const exit of EXITS_IN_PRIORITY_ORDER) {
    for (const position of positions.listTriggered(exit, prices.markPrice)) {
      position.pendingExit = exit;
      savePosition(batch, position);
    }
  }
  // The iteration skips a position that an earlier exit has closed, because it leaves the set.
  for (const position of positions.exitingPositions) {
    attemptExit(batch, position);
  }
}

export function advanceTrailingStops(batch, { positions, prices: { markPrice }, tickSize }) {
  for (const position of positions.listTriggered('trailing_advance', markPrice)) {
    const { side, trailingStopPct } = position;
    position.trailingStopPrice = calculateTrailingStopPrice({
      side,
      markPrice,
      trailingStopPct,
      tickSize,
    });
    savePosition(batch, position);
  }
}
