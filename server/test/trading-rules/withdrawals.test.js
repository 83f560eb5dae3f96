import {
  calculateMaxWithdrawal,
  findWithdrawalViolation,
  parseDestinationTag,
} from '@daric/trading-rules/withdrawals';
import { expect, test } from 'vitest';

const RULES = { precision: 8, decimals: 6, minWithdraw: '10', withdrawFee: '1' };

test.each([
  ['100.12345678', '99.123456'],
  ['0.5', '0'],
])('calculateMaxWithdrawal of available=%s is %s', (available, expectedAmount) => {
  expect(calculateMaxWithdrawal(available, RULES).toString()).toBe(expectedAmount);
});

test.each([
  ['10', null],
  ['99', null],
  ['9.999999', 'below_min_withdraw'],
  ['99.000001', 'insufficient_balance'],
  ['10.0000001', 'too_many_decimals'],
])('findWithdrawalViolation of amount=%s with available=100 is %s', (amount, expectedCode) => {
  expect(findWithdrawalViolation({ amount, available: '100' }, RULES)).toBe(expectedCode);
});

test.each([
  ['0', '0'],
  [' 001 234 ', '1234'],
  ['4294967295', '4294967295'],
  ['4294967296', null],
  ['1e3', null],
  ['', null],
])('parseDestinationTag of "%s" is %s', (text, expectedTag) => {
  expect(parseDestinationTag(text)).toBe(expectedTag);
});
