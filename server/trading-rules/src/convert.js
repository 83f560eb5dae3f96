import { Decimal } from './decimal.js';

export const QUOTE_TTL_MS = 10_000;

const UNIT_PRICE_SIGNIFICANT_DIGITS = 6;

/** Expresses a quote as a price: in USDT if it is one side, or else in the cheaper asset. */
export function getUnitPrice({ fromAsset, toAsset, fromAmount, toAmount }) {
  const isFromAssetBase =
    toAsset === 'USDT' || (fromAsset !== 'USDT' && Decimal(toAmount).gte(fromAmount));
  const price = isFromAssetBase
    ? Decimal(toAmount).div(fromAmount)
    : Decimal(fromAmount).div(toAmount);
  return {
    baseAsset: isFromAssetBase ? fromAsset : toAsset,
    quoteAsset: isFromAssetBase ? toAsset : fromAsset,
    price: price.prec(UNIT_PRICE_SIGNIFICANT_DIGITS, Decimal.roundHalfUp),
  };
}

/** Returns the percentage by which `rate` differs from `marketRate`; negative gives the trader less. */
export const calculateRateDeviationPct = ({ rate, marketRate }) =>
  Decimal(rate).minus(marketRate).div(marketRate).times(100);
