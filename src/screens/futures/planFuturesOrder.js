import { getMax, getMin, roundDown } from '@daric/trading-rules/decimal';
import { FUTURES_FEE_RATES } from '@daric/trading-rules/fees';
import { calculateLiquidationPrice } from '@daric/trading-rules/liquidation';
import {
  calculateMaxOpeningQty,
  calculateOpeningCost,
  estimatePosition,
} from '@daric/trading-rules/margin';
import { calculateAffordableQty } from '@daric/trading-rules/notional';
import { findOrderViolation, getLockPrice } from '@daric/trading-rules/orders';
import { getPositionSide } from '@daric/trading-rules/positions';
import {
  applyPercent,
  calculateSliderPercent,
  findBalanceViolation,
  isPositive,
  roundQty,
} from '../../components/order-form/orderInput';
import { estimateExecution } from '../../components/order-form/orderPricing';
import { resolveExitPrice } from './resolveExitPrice';

const getEntryPrice = ({ isImmediate, bestPrice, expectedPrice }) =>
  isImmediate ? bestPrice : expectedPrice;

/** Returns the largest qty at `price` that keeps the position within the limit, or null without one. */
function calculateQtyLimit({ market, pricing, maxPositionNotional, exposureQty }, price) {
  if (!maxPositionNotional) {
    return null;
  }
  const maxPositionQty = calculateAffordableQty({
    amount: maxPositionNotional,
    price: getMax(price, pricing.currentPrice ?? price),
    stepSize: market.stepSize,
  });
  return getMax(maxPositionQty.minus(exposureQty), 0);
}

/**
 * Returns the qty at 100% of the slider. A market order on either side is sized at the buy
 * protection price, so that it still fits the balance if the price rises before it is confirmed.
 */
function calculateMaxQty(inputs) {
  const { market, pricing, available = '0', leverage } = inputs;
  const { terms, bestPrice } = pricing;
  const buyLockPrice = getLockPrice({
    ...terms,
    side: 'buy',
    bestPrice,
    tickSize: market.tickSize,
  });
  const price = pricing.isImmediate ? getMax(buyLockPrice, bestPrice) : buyLockPrice;
  const affordableQty = calculateMaxOpeningQty({
    available,
    price,
    leverage,
    stepSize: market.stepSize,
  });
  return getMin(affordableQty, calculateQtyLimit(inputs, price) ?? affordableQty);
}

const mergePositions = (addition, position) => ({
  ...addition,
  qty: addition.qty.plus(position.qty),
  entryValue: addition.entryValue.plus(position.entryValue),
  margin: addition.margin.plus(position.margin),
});

/** The result's `position` and `liqPrice` include the open position that the order adds to. */
function estimateOpening({ market, pricing, leverage, openPosition }, qty) {
  const execution = estimateExecution({ market, pricing, qty });
  const fill = { price: execution.averagePrice, qty: execution.qty, leverage };
  const addition = estimatePosition({ ...fill, side: getPositionSide(pricing.terms.side) });
  const position = openPosition ? mergePositions(addition, openPosition) : addition;
  return {
    ...calculateOpeningCost({ ...fill, isMaker: execution.isMaker }),
    execution,
    feeRate: execution.isMaker ? FUTURES_FEE_RATES.maker : FUTURES_FEE_RATES.taker,
    position,
    liqPrice: calculateLiquidationPrice(position, market),
  };
}

function findSizeViolation(inputs, qty, estimate) {
  const { market, size, pricing, available, leverage, maxPositionNotional } = inputs;
  const { terms, bestPrice, lockPrice } = pricing;
  if (pricing.currentPrice === null) {
    return { code: 'no_mark_price' };
  }
  if (calculateQtyLimit(inputs, getEntryPrice(pricing))?.lt(qty ?? market.stepSize)) {
    const amount = roundDown(maxPositionNotional, 0).toString();
    return { code: 'position_limit_exceeded', amount, asset: market.quote };
  }
  if (!qty) {
    return size.unit === 'percent' && available === '0'
      ? { code: 'insufficient_balance', asset: market.quote }
      : { code: 'below_min_qty', amount: market.stepSize, asset: market.base };
  }
  if (findOrderViolation(market, { ...terms, qty, bestPrice })) {
    return { code: 'below_min_notional', amount: market.minNotional, asset: market.quote };
  }
  return findBalanceViolation({
    asset: market.quote,
    available,
    cost: estimate.total,
    lockedAmount: calculateOpeningCost({ price: lockPrice, qty, leverage }).total,
  });
}

/**
 * Derives everything that the futures form and its confirmation show. `request` is null until the
 * order is complete and valid.
 * @param {{ tp: string, sl: string }} inputs.exitPrices As typed.
 * @param {object} [inputs.openPosition] The trader's position on this side of the market.
 * @param {Decimal} inputs.exposureQty The qty of that position plus that of its opening orders.
 */
export function planFuturesOrder(inputs) {
  const { market, size, pricing, leverage, exitPrices } = inputs;
  const isEntered = isPositive(size.value) && Boolean(pricing.expectedPrice);
  const maxQty = isEntered ? calculateMaxQty(inputs) : '0';
  const qty = roundQty(
    size.unit === 'percent' ? applyPercent(maxQty, size.value) : size.value,
    market,
  );
  const estimate = isEntered && qty ? estimateOpening(inputs, qty) : null;
  const violation = isEntered ? findSizeViolation(inputs, qty, estimate) : null;

  const entry = {
    market,
    side: getPositionSide(pricing.terms.side),
    entryPrice: getEntryPrice(pricing),
  };
  const tp = resolveExitPrice({ ...entry, kind: 'tp', value: exitPrices.tp });
  const sl = resolveExitPrice({ ...entry, kind: 'sl', value: exitPrices.sl });
  const isValid = estimate && pricing.isValid && !violation && tp.isValid && sl.isValid;

  return {
    pricing,
    estimate,
    violation,
    entryPrice: entry.entryPrice,
    isAddition: Boolean(inputs.openPosition),
    qty: qty ?? '',
    percent: size.unit === 'percent' ? size.value : calculateSliderPercent(qty, maxQty),
    request: isValid ? { ...pricing.terms, qty, leverage, tp: tp.price, sl: sl.price } : null,
  };
}
