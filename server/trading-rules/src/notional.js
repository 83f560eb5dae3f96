import { roundDown, roundDownToIncrement, roundHalfUp, toDecimal } from './decimal.js';

/** Every market is quoted, and every position margined, in this asset. */
export const QUOTE_ASSET = 'USDT';
export const QUOTE_PRECISION = 8;

const AVERAGE_PRICE_PRECISION = 16;

/** Returns price × qty, rounded down to the quote precision. */
export const calculateNotional = (price, qty) =>
  roundDown(toDecimal(price).times(qty), QUOTE_PRECISION);

export const calculateAveragePrice = (notional, qty) =>
  roundHalfUp(toDecimal(notional).div(qty), AVERAGE_PRICE_PRECISION);

/** Returns the largest multiple of `stepSize` that `amount` pays for at `price`. */
export const calculateAffordableQty = ({ amount, price, stepSize }) =>
  roundDownToIncrement(toDecimal(amount).div(price), stepSize);
