import { calculateRate } from './convertPricing.js';

/** Returns the API's ConvertQuote. */
export function serializeQuote(quote, now) {
  const { id, fromAsset, toAsset, fromAmount, toAmount, marketRate, status, expiresAt } = quote;
  return {
    id,
    fromAsset,
    toAsset,
    fromAmount,
    toAmount,
    rate: calculateRate(toAmount, fromAmount).toString(),
    marketRate,
    fee: '0',
    status,
    expiresAt,
    expiresInMs: status === 'quoted' ? new Date(expiresAt) - now : 0,
    executedAt: quote.executedAt,
  };
}
