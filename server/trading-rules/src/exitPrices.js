import { Decimal, roundDownToIncrement, roundUpToIncrement } from './decimal.js';

export const TRAILING_STOP_PCT_RANGE = { min: '0.1', max: '20' };

const ONE_PERCENT = Decimal('0.01');

/** Returns `tp` or `sl`, whichever is on the wrong side of `entryPrice`, or null. */
export function findTpSlViolation({ side, entryPrice, tp, sl }) {
  const profitSign = side === 'long' ? 1 : -1;
  if (tp && Decimal(tp).cmp(entryPrice) !== profitSign) {
    return 'tp';
  }
  if (sl && Decimal(sl).cmp(entryPrice) !== -profitSign) {
    return 'sl';
  }
  return null;
}

export const isValidTrailingStopPct = (trailingStopPct) =>
  Decimal(trailingStopPct).gte(TRAILING_STOP_PCT_RANGE.min) &&
  Decimal(trailingStopPct).lte(TRAILING_STOP_PCT_RANGE.max);

/** Returns the price `trailingStopPct` percent behind `markPrice`, rounded away from it. */
export function calculateTrailingStopPrice({ side, markPrice, trailingStopPct, tickSize }) {
  const distance = ONE_PERCENT.times(trailingStopPct).times(markPrice);
  return side === 'long'
    ? roundDownToIncrement(Decimal(markPrice).minus(distance), tickSize)
    : roundUpToIncrement(Decimal(markPrice).plus(distance), tickSize);
}

/** Returns the mark price at which a trailing stop advances by its next tick. */
export function calculateTrailingAdvancePrice(
  { side, trailingStopPrice, trailingStopPct },
  tickSize,
) {
  const rate = ONE_PERCENT.times(trailingStopPct);
  return side === 'long'
    ? Decimal(trailingStopPrice).plus(tickSize).div(Decimal(1).minus(rate))
    : Decimal(trailingStopPrice).minus(tickSize).div(Decimal(1).plus(rate));
}
