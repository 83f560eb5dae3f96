import { Decimal, getMax, roundUp, ZERO } from './decimal.js';
import { calculateFuturesFee, FUTURES_FEE_RATES } from './fees.js';
import { calculateAffordableQty, calculateNotional, QUOTE_PRECISION } from './notional.js';
import { calculatePnl } from './positions.js';

/** Leverage above this needs the trader's risk acknowledgement. */
export const HIGH_LEVERAGE_THRESHOLD = 50;

/** The trader is notified when a position's margin ratio passes this fraction. */
export const MARGIN_CALL_RATIO = Decimal('0.8');

/** The smallest amount of the quote asset. */
export const QUOTE_UNIT = Decimal(10).pow(-QUOTE_PRECISION);

const ONE = Decimal(1);

export const isValidLeverage = (leverage, { maxLeverage }) =>
  Number.isInteger(leverage) && leverage >= 1 && leverage <= maxLeverage;

export const clampLeverage = (leverage, { maxLeverage }) =>
  Math.min(Math.max(Math.trunc(leverage), 1), maxLeverage);

const calculateMargin = ({ notional, leverage }) =>
  roundUp(Decimal(notional).div(leverage), QUOTE_PRECISION);

/** Returns the `margin`, the `fee` and their `total` for opening `qty` at `price`. */
export function calculateOpeningCost({ price, qty, leverage, isMaker = false }) {
  const notional = calculateNotional(price, qty);
  const margin = calculateMargin({ notional, leverage });
  const fee = calculateFuturesFee({ notional, isMaker });
  return { margin, fee, total: margin.plus(fee) };
}

/** Returns the largest qty whose margin and taker fee at `price` fit `available`. */
export function calculateMaxOpeningQty({ available, price, leverage, stepSize }) {
  const leveragedUnitCost = FUTURES_FEE_RATES.taker.times(leverage).plus(ONE).times(price);
  const calculateQty = (amount) =>
    calculateAffordableQty({ amount: amount.times(leverage), price: leveragedUnitCost, stepSize });

  const qty = calculateQty(Decimal(available));
  // Margin and fee round up separately, so their total can exceed `available` by one unit.
  return calculateOpeningCost({ price, qty, leverage }).total.lte(available)
    ? qty
    : calculateQty(Decimal(available).minus(QUOTE_UNIT));
}

/** Returns the margin that a removal must leave: the initial margin plus any unrealised loss. */
export function calculateMinMargin(position, markPrice) {
  const unrealisedLoss = getMax(calculatePnl(position, markPrice).neg(), ZERO);
  const { entryValue: notional, leverage } = position;
  return calculateMargin({ notional, leverage }).plus(unrealisedLoss);
}

export const calculateRemovableMargin = (position, markPrice) =>
  getMax(Decimal(position.margin).minus(calculateMinMargin(position, markPrice)), ZERO);

/** Returns maintenance margin ÷ (margin + unrealised PnL), capped at 1, where it liquidates. */
export function calculateMarginRatio(position, markPrice, { maintMarginRate }) {
  const maintenanceMargin = Decimal(position.entryValue).times(maintMarginRate);
  const equity = calculatePnl(position, markPrice).plus(position.margin);
  return equity.lte(maintenanceMargin) ? ONE : maintenanceMargin.div(equity);
}

/** Returns the position that opening `qty` at `price` gives. `side` is `long` or `short`. */
export function estimatePosition({ side, price, qty, leverage }) {
  const entryValue = calculateNotional(price, qty);
  const margin = calculateMargin({ notional: entryValue, leverage });
  return { side, qty: Decimal(qty), entryValue, margin, leverage };
}
