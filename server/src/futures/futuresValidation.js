import { getMax, roundDown, sumDecimals } from '@daric/trading-rules/decimal';
import { findTpSlViolation } from '@daric/trading-rules/exitPrices';
import { HIGH_LEVERAGE_THRESHOLD, isValidLeverage } from '@daric/trading-rules/margin';
import { isPositiveMultiple, isPriceWithinLimit } from '@daric/trading-rules/orders';
import { getClosingSide, getPositionSide } from '@daric/trading-rules/positions';
import { ApiError } from '../http/ApiError.js';
import { getBestOppositePrice } from '../orders/buildOrder.js';
import { getRemainingQty } from '../orders/orderLifecycle.js';
import { createViolationError } from '../orders/orderValidation.js';

const POSITION_LIMIT_PRECISION = 2;

export const createPositionNotFoundError = (positionId) =>
  new ApiError(404, 'not_found', `positionId=${positionId} is not a position of this account`);

export function getOwnOpenPosition(state, userId, positionId) {
  const position = state.openPositions.get(positionId);
  if (position?.userId !== userId) {
    throw createPositionNotFoundError(positionId);
  }
  return position;
}

export function getPositionToClose(state, { userId, positionId, symbol, side }) {
  const position = getOwnOpenPosition(state, userId, positionId);
  if (position.symbol !== symbol || getClosingSide(position.side) !== side) {
    throw new ApiError(
      422,
      'invalid_position_side',
      `side=${side} in symbol=${symbol} does not close positionId=${positionId}`,
    );
  }
  return position;
}

export function getRequiredMarkPrice({ prices, symbol }) {
  if (!prices.markPrice) {
    throw new ApiError(422, 'no_mark_price', `symbol=${symbol} has no two-sided spot book`);
  }
  return prices.markPrice;
}

/** Returns the market's setting, by default half a pool level. Null means no limit. */
export function getMaxPositionNotional({ maxPositionNotional, spotMarket: { pool } }) {
  return (
    maxPositionNotional ??
    (pool && roundDown(pool.getLevelValue().times('0.5'), POSITION_LIMIT_PRECISION))
  );
}

export function assertValidTpSl(market, { side, entryPrice, ...exitPrices }) {
  for (const [field, price] of Object.entries(exitPrices)) {
    if (price && !isPositiveMultiple(price, market.tickSize)) {
      throw createViolationError(market, { code: 'invalid_tick', field }, price);
    }
  }
  const field = findTpSlViolation({ side, entryPrice, ...exitPrices });
  if (field) {
    throw new ApiError(
      422,
      'invalid_tp_sl',
      `${field}=${exitPrices[field]} is on the wrong side of entryPrice=${entryPrice} for side=${side}`,
      { field },
    );
  }
}

/** Lists `{ qty, leverage }` for the position and the other opening orders on the order's side. */
function listExposures({ id, market, userId, side }) {
  const position = market.positions.find(userId, getPositionSide(side));
  const exposures = [...market.getUserOrders(userId)]
    .filter((order) => order.side === side && !order.positionId && order.id !== id)
    .map((order) => ({ qty: getRemainingQty(order), leverage: order.leverage }));
  return position ? [position, ...exposures] : exposures;
}

function assertLeverage(order, hasAcceptedLeverageRisk) {
  const { leverage, market } = order;
  const { maxLeverage } = market;
  if (!isValidLeverage(leverage, market)) {
    throw new ApiError(
      422,
      'invalid_leverage',
      `leverage=${leverage} is not an integer from 1 to maxLeverage=${maxLeverage}`,
      { maxLeverage },
    );
  }
  if (leverage > HIGH_LEVERAGE_THRESHOLD && !hasAcceptedLeverageRisk) {
    throw new ApiError(
      422,
      'leverage_risk_not_accepted',
      `leverage=${leverage} is above ${HIGH_LEVERAGE_THRESHOLD} and needs the risk acknowledgement`,
    );
  }
  const [exposure] = listExposures(order);
  if (exposure && exposure.leverage !== leverage) {
    throw new ApiError(
      422,
      'leverage_mismatch',
      `leverage=${leverage} differs from ${exposure.leverage}, that of the side's position and orders`,
      { leverage: exposure.leverage },
    );
  }
}

function assertPositionLimit(order, price) {
  const maxNotional = getMaxPositionNotional(order.market);
  const totalQty = sumDecimals([
    getRemainingQty(order),
    ...listExposures(order).map(({ qty }) => qty),
  ]);
  const notional = totalQty.times(price);
  if (maxNotional && notional.gt(maxNotional)) {
    throw new ApiError(
      422,
      'position_limit_exceeded',
      `notional=${notional} of the position and its orders exceeds maxPositionNotional=${maxNotional}`,
      { maxPositionNotional: maxNotional.toString() },
    );
  }
}

function getExpectedEntryPrice(order) {
  const { side, price, triggerPrice, status } = order;
  if (status === 'pending') {
    return price ?? triggerPrice;
  }
  const bestPrice = getBestOppositePrice(order);
  const isMarketable = bestPrice && (!price || isPriceWithinLimit(side, bestPrice, price));
  return isMarketable ? bestPrice : price;
}

/** Checks the rules that depend on the price and qty of an opening order. */
export function assertOpeningTerms(order) {
  const { market, tp, sl } = order;
  const markPrice = getRequiredMarkPrice(market);
  const entryPrice = getExpectedEntryPrice(order) ?? markPrice;
  assertValidTpSl(market, { side: getPositionSide(order.side), entryPrice, tp, sl });
  // A low limit price alone would understate the value of the existing position.
  assertPositionLimit(order, getMax(entryPrice, markPrice));
}

export function assertCanOpen(order, hasAcceptedLeverageRisk) {
  assertLeverage(order, hasAcceptedLeverageRisk);
  assertOpeningTerms(order);
}
