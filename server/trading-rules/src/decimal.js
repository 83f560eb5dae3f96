import Big from 'big.js';

/**
 * The constructor for every amount. Its `toString` and `toJSON` never use an exponent, and its
 * division truncates at 40 decimal places, so a quotient that is then rounded down is exact.
 */
export const Decimal = Big();
Decimal.NE = -1e6;
Decimal.PE = 1e6;
Decimal.DP = 40;
Decimal.RM = Decimal.roundDown;

export const ZERO = Decimal(0);

/** Rounds toward zero to `decimalPlaces`. */
export const roundDown = (value, decimalPlaces) =>
  Decimal(value).round(decimalPlaces, Decimal.roundDown);

/** Rounds away from zero to `decimalPlaces`. */
export const roundUp = (value, decimalPlaces) =>
  Decimal(value).round(decimalPlaces, Decimal.roundUp);

export const roundHalfUp = (value, decimalPlaces) =>
  Decimal(value).round(decimalPlaces, Decimal.roundHalfUp);

/** Rounds a non-negative `value` down to a multiple of `increment`, such as a tick or a step. */
export const roundDownToIncrement = (value, increment) =>
  Decimal(value).minus(Decimal(value).mod(increment));

/** Rounds a non-negative `value` up to a multiple of `increment`. */
export function roundUpToIncrement(value, increment) {
  const lowerMultiple = roundDownToIncrement(value, increment);
  return lowerMultiple.eq(value) ? lowerMultiple : lowerMultiple.plus(increment);
}

export const getMin = (first, second) => Decimal(Decimal(first).lte(second) ? first : second);

export const getMax = (first, second) => Decimal(Decimal(first).gte(second) ? first : second);

export const sumDecimals = (values) => values.reduce((sum, value) => sum.plus(value), ZERO);

export const countDecimalPlaces = (value) => Decimal(value).toString().split('.')[1]?.length ?? 0;
