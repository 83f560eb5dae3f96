import {
  Decimal,
  getMax,
  getMin,
  roundDownToIncrement,
  roundHalfUp,
  roundUp,
  roundUpToIncrement,
} from '@daric/trading-rules/decimal';

export const isPositive = (value) => Boolean(value) && Decimal(value).gt(0);

const toPositiveString = (value) => (value.gt(0) ? value.toString() : undefined);

/**
 * Rounds a typed price down to the tick, or up for a sell limit, so that a limit is never worse than
 * typed. Returns undefined for an empty or zero result.
 */
export function roundPrice(price, { tickSize }, limitSide) {
  const roundToIncrement = limitSide === 'sell' ? roundUpToIncrement : roundDownToIncrement;
  return toPositiveString(roundToIncrement(price || 0, tickSize));
}

/** Rounds a typed qty down to the step. Returns undefined for an empty or zero result. */
export const roundQty = (qty, { stepSize }) =>
  toPositiveString(roundDownToIncrement(qty || 0, stepSize));

/** Returns the power of ten of the base asset that is worth nearest to 1 USDT at `price`. */
export function getQtyIncrement({ stepSize }, price) {
  if (!isPositive(price)) {
    return stepSize;
  }
  const exponent = -Math.round(Math.log10(Number(price)));
  return getMax(`1e${exponent}`, stepSize).toString();
}

export const applyPercent = (amount, percent) => Decimal(amount).times(percent).div(100);

/** Returns `part` as a whole percentage of `total`, from 0 to 100. */
export function calculateSliderPercent(part, total) {
  return isPositive(part) && isPositive(total)
    ? roundHalfUp(getMin(part, total).times(100).div(total), 0).toNumber()
    : 0;
}

/**
 * Returns the Violation of an order that `available` does not cover, or null. A market order locks
 * more than its expected `cost`, which has its own message.
 */
export function findBalanceViolation({ asset, available, cost, lockedAmount }) {
  if (available === undefined || Decimal(lockedAmount).lte(available)) {
    return null;
  }
  return Decimal(cost).gt(available)
    ? { code: 'insufficient_balance', asset }
    : { code: 'insufficient_reserve', asset, amount: roundUp(lockedAmount, 2).toString() };
}
