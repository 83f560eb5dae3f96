import { countDecimalPlaces, Decimal, getMax, roundDown, ZERO } from './decimal.js';

export const MAX_DESTINATION_TAG = 2 ** 32 - 1;

/** Returns an XRP destination tag in canonical form, or null if `text` is not one. 0 is a valid tag. */
export function parseDestinationTag(text) {
  const digits = text.replace(/\s/g, '');
  return /^\d+$/.test(digits) && Number(digits) <= MAX_DESTINATION_TAG
    ? String(Number(digits))
    : null;
}

/** An amount must fit both the asset's ledger `precision` and its `decimals` on the network. */
export const getWithdrawalDecimals = ({ precision, decimals }) => Math.min(precision, decimals);

/** The recipient gets `amount`; the trader pays this total. */
export const calculateWithdrawalTotal = ({ amount, fee }) => Decimal(amount).plus(fee);

export function calculateMaxWithdrawal(available, rules) {
  return roundDown(
    getMax(Decimal(available).minus(rules.withdrawFee), ZERO),
    getWithdrawalDecimals(rules),
  );
}

/**
 * Returns the error code of the first rule that `amount` breaks, or null.
 * @param {{ precision: number, decimals: number, minWithdraw: string, withdrawFee: string }} rules
 */
export function findWithdrawalViolation({ amount, available }, rules) {
  if (countDecimalPlaces(amount) > getWithdrawalDecimals(rules)) {
    return 'too_many_decimals';
  }
  if (Decimal(amount).lt(rules.minWithdraw) || Decimal(amount).eq(ZERO)) {
    return 'below_min_withdraw';
  }
  if (calculateWithdrawalTotal({ amount, fee: rules.withdrawFee }).gt(available)) {
    return 'insufficient_balance';
  }
  return null;
}
