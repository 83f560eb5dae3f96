import { Decimal } from './decimal.js';

export const VALUATION_ASSET = 'USDT';

export const getSpotSymbol = (asset) => `${asset}-${VALUATION_ASSET}`;

export const getTotalBalance = ({ available, locked }) => Decimal(available).plus(locked);

/** Returns the USDT value of `amount` at the last spot price, or null when `asset` has none. */
export function calculateAssetValue(asset, amount, tickersBySymbol) {
  const price = asset === VALUATION_ASSET ? 1 : tickersBySymbol[getSpotSymbol(asset)]?.lastPrice;
  return price == null ? null : Decimal(amount).times(price);
}
