import {
  compareDecimals,
  Decimal,
  isNegative,
  isZero,
  roundDownToIncrement,
  toDecimal,
} from '@daric/trading-rules/decimal';
import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const createDecimalArbitrary = (coefficientArbitrary) =>
  fc
    .tuple(coefficientArbitrary, fc.integer({ min: -20, max: 6 }))
    .map(([coefficient, exponent]) => Decimal(`${coefficient}e${exponent}`));

test('roundDownToIncrement subtracts the remainder, for a power of ten as for any increment', () => {
  const values = createDecimalArbitrary(fc.bigInt({ min: 0n, max: 10n ** 24n }));
  const increments = createDecimalArbitrary(fc.constantFrom(1, 5, 10, 11, 25));
  fc.assert(
    fc.property(values, increments, (value, increment) => {
      const expectedMultiple = value.minus(value.mod(increment));
      expect(roundDownToIncrement(value, increment).toString()).toBe(expectedMultiple.toString());
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['0.000', { isZero: true, isNegative: false }],
  ['-0', { isZero: true, isNegative: false }],
  ['0.001', { isZero: false, isNegative: false }],
  ['-0.001', { isZero: false, isNegative: true }],
])('the sign of %s is %j', (text, expectedSign) => {
  const decimal = Decimal(text);
  expect({ isZero: isZero(decimal), isNegative: isNegative(decimal) }).toEqual(expectedSign);
});

test('toDecimal gives a number of another big.js constructor the settings of Decimal', () => {
  expect(toDecimal(Big('1e-9')).toString()).toBe('0.000000001');
});

test('compareDecimals has the sign of cmp', () => {
  const values = createDecimalArbitrary(fc.integer({ min: -20, max: 2000 }));
  fc.assert(
    fc.property(values, values, (first, other) => {
      for (const second of [other, first, first.plus(other), first.plus(other).minus(other)]) {
        expect(Math.sign(compareDecimals(first, second))).toBe(first.cmp(second));
      }
    }),
    { seed: 1, numRuns: 5000 },
  );
});
