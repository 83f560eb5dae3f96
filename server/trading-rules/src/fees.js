import { Decimal, roundUp } from './decimal.js';
import { QUOTE_PRECISION } from './notional.js';

export const SPOT_FEE_RATES = { maker: Decimal('0.0008'), taker: Decimal('0.001') };
export const FUTURES_FEE_RATES = { maker: Decimal('0.0002'), taker: Decimal('0.0005') };

const selectRate = (rates, isMaker) => (isMaker ? rates.maker : rates.taker);

/** Returns the fee in the received asset: the base for a buy, the quote for a sell. */
export function calculateSpotFee({ side, qty, quoteQty, basePrecision, isMaker = false }) {
  const rate = selectRate(SPOT_FEE_RATES, isMaker);
  return side === 'buy'
    ? roundUp(rate.times(qty), basePrecision)
    : roundUp(rate.times(quoteQty), QUOTE_PRECISION);
}

export const calculateFuturesFee = ({ notional, isMaker = false }) =>
  roundUp(selectRate(FUTURES_FEE_RATES, isMaker).times(notional), QUOTE_PRECISION);
