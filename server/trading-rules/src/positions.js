import { Decimal, roundDown, ZERO } from './decimal.js';
import { calculateNotional, QUOTE_PRECISION } from './notional.js';

export const getPositionSide = (openingSide) => (openingSide === 'buy' ? 'long' : 'short');

export const getOpeningSide = (positionSide) => (positionSide === 'long' ? 'buy' : 'sell');

export const getClosingSide = (positionSide) => (positionSide === 'long' ? 'sell' : 'buy');

/** Returns the profit, or the negative loss, of closing the position at `price`, before fees. */
export function calculatePnl({ side, qty, entryValue }, price) {
  const exitValue = calculateNotional(price, qty);
  return side === 'long' ? exitValue.minus(entryValue) : Decimal(entryValue).minus(exitValue);
}

/** Returns the PnL at `price` as a fraction of the margin, or null if the margin is zero. */
export const calculateReturnOnMargin = (position, price) =>
  ZERO.eq(position.margin) ? null : calculatePnl(position, price).div(position.margin);

/** Returns the part of `position` that closing `qty` removes, with its shares rounded down. */
export function calculateClosedShare(position, qty) {
  const isWholePosition = Decimal(qty).eq(position.qty);
  const calculateShare = (amount) =>
    isWholePosition
      ? Decimal(amount)
      : roundDown(Decimal(amount).times(qty).div(position.qty), QUOTE_PRECISION);
  return {
    side: position.side,
    qty: Decimal(qty),
    entryValue: calculateShare(position.entryValue),
    margin: calculateShare(position.margin),
  };
}
