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

/** Like `Decimal(value)`, but does not copy a Decimal, which is immutable. */
export const toDecimal = (value) => (value?.constructor === Decimal ? value : new Decimal(value));

// big.js documents `c` as the significant digits, `e` as the exponent and `s` as the sign.
export const isZero = (decimal) => decimal.c[0] === 0;

const isPositive = (decimal) => decimal.s === 1 && !isZero(decimal);

export const isNegative = (decimal) => decimal.s === -1 && !isZero(decimal);

/** Has the sign of `first.cmp(second)`, but does not copy `second` when both are positive. */
export function compareDecimals(first, second) {
  if (!isPositive(first) || !isPositive(second)) {
    return first.cmp(second);
  }
  if (first.e !== second.e) {
    return first.e - second.e;
  }
  const sharedDigitCount = Math.min(first.c.length, second.c.length);
  for (let index = 0; index < sharedDigitCount; index += 1) {
    if (first.c[index] !== second.c[index]) {
      return first.c[index] - second.c[index];
    }
  }
  return first.c.length - second.c.length;
}

const isPowerOfTen = (decimal) => decimal.c.length === 1 && decimal.c[0] === 1;

/** Rounds toward zero to `decimalPlaces`. */
export const roundDown = (value, decimalPlaces) =>
  toDecimal(value).round(decimalPlaces, Decimal.roundDown);

/** Rounds away from zero to `decimalPlaces`. */
export const roundUp = (value, decimalPlaces) =>
  toDecimal(value).round(decimalPlaces, Decimal.roundUp);

export const roundHalfUp = (value, decimalPlaces) =>
  toDecimal(value).round(decimalPlaces, Decimal.roundHalfUp);

/** Rounds a non-negative `value` down to a multiple of `increment`, such as a tick or a step. */
export function roundDownToIncrement(value, increment) {
  const decimal = toDecimal(value);
  const divisor = toDecimal(increment);
  // Most increments are powers of ten, which need no long division.
  return isPowerOfTen(divisor)
    ? roundDown(decimal, -divisor.e)
    : decimal.minus(decimal.mod(divisor));
}

/** Rounds a non-negative `value` up to a multiple of `increment`. */
export function roundUpToIncrement(value, increment) {
  const lowerMultiple = roundDownToIncrement(value, increment);
  return lowerMultiple.eq(value) ? lowerMultiple : lowerMultiple.plus(increment);
}

export const getMin = (first, second) => toDecimal(toDecimal(first).lte(second) ? first : second);

export const getMax = (first, second) => toDecimal(toDecimal(first).gte(second) ? first : second);

export const sumDecimals = (values) => values.reduce((sum, value) => sum.plus(value), ZERO);

export const countDecimalPlaces = (value) => Decimal(value).toString().split('.')[1]?.length ?? 0;
