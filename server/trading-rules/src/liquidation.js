import { Decimal, getMax, roundDownToIncrement, roundUpToIncrement, ZERO } from './decimal.js';

/** Returns the price at which margin + PnL equals `equity`, rounded to the tick toward entry. */
export function calculatePriceAtEquity({ side, qty, entryValue, margin }, equity, tickSize) {
  const loss = Decimal(margin).minus(equity);
  return side === 'long'
    ? roundUpToIncrement(getMax(Decimal(entryValue).minus(loss), ZERO).div(qty), tickSize)
    : roundDownToIncrement(Decimal(entryValue).plus(loss).div(qty), tickSize);
}

/** Returns entry × (1 ± mmr) ∓ margin ÷ qty, with the upper signs for a long. */
export const calculateLiquidationPrice = (position, { maintMarginRate, tickSize }) =>
  calculatePriceAtEquity(position, Decimal(position.entryValue).times(maintMarginRate), tickSize);

/** Returns the price at which the loss equals the margin. */
export const calculateBankruptcyPrice = (position, { tickSize }) =>
  calculatePriceAtEquity(position, ZERO, tickSize);

/** Returns the adverse price move, as a fraction of entry, that liquidates a new position. */
export const calculateLiquidationMove = ({ leverage, maintMarginRate }) =>
  Decimal(1).div(leverage).minus(maintMarginRate);

/** Tests whether `price` is at or beyond `lossPrice` in the direction in which `side` loses. */
export const hasReachedLossPrice = (side, price, lossPrice) =>
  side === 'long' ? Decimal(price).lte(lossPrice) : Decimal(price).gte(lossPrice);
