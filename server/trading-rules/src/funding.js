import { Decimal, getMax, getMin, roundDown, roundHalfUp, roundUp, ZERO } from './decimal.js';
import { QUOTE_PRECISION } from './notional.js';

export const FUNDING_INTERVAL_MS = 8 * 60 * 60 * 1000;

const INTEREST_RATE = Decimal('0.0001');
const MAX_INTEREST_ADJUSTMENT = Decimal('0.0005');
const MAX_RATE_PER_MAINT_MARGIN_RATE = Decimal('0.75');
const RATE_PRECISION = 8;
const PREMIUM_PRECISION = 12;

const clampMagnitude = (value, limit) => getMax(getMin(value, limit), limit.neg());

/** Returns the first of 00:00, 08:00 and 16:00 UTC after `timeMs`. */
export const getNextFundingTimeMs = (timeMs) =>
  (Math.floor(timeMs / FUNDING_INTERVAL_MS) + 1) * FUNDING_INTERVAL_MS;

export const calculatePremium = (futuresMidPrice, indexPrice) =>
  roundHalfUp(Decimal(futuresMidPrice).minus(indexPrice).div(indexPrice), PREMIUM_PRECISION);

/** Returns the rate of one interval. Longs pay a positive rate, and shorts a negative one. */
export function calculateFundingRate({ averagePremium, maintMarginRate }) {
  const adjustment = clampMagnitude(INTEREST_RATE.minus(averagePremium), MAX_INTEREST_ADJUSTMENT);
  const maxRate = MAX_RATE_PER_MAINT_MARGIN_RATE.times(maintMarginRate);
  return roundDown(clampMagnitude(adjustment.plus(averagePremium), maxRate), RATE_PRECISION);
}

/** Returns what `position` receives, or the negative amount, at most its margin, that it pays. */
export function calculateFundingPayment({ side, qty, margin }, { markPrice, rate }) {
  const amountToShorts = Decimal(qty).times(markPrice).times(rate);
  const amount = side === 'short' ? amountToShorts : amountToShorts.neg();
  return amount.gte(ZERO)
    ? roundDown(amount, QUOTE_PRECISION)
    : getMax(roundUp(amount, QUOTE_PRECISION), Decimal(margin).neg());
}
