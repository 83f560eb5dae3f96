import { Decimal, getMax, roundDown, sumDecimals, ZERO } from './decimal.js';
import { QUOTE_ASSET, QUOTE_PRECISION } from './notional.js';
import { calculatePnl } from './positions.js';

export const getSpotSymbol = (asset) => `${asset}-${QUOTE_ASSET}`;

export const getTotalBalance = ({ available, locked }) => Decimal(available).plus(locked);

/** Returns the USDT value of `amount` at the last spot price, or null when `asset` has none. */
export function calculateAssetValue(asset, amount, tickersBySymbol) {
  const price = asset === QUOTE_ASSET ? 1 : tickersBySymbol[getSpotSymbol(asset)]?.lastPrice;
  return price == null ? null : Decimal(amount).times(price);
}

/** A position's loss is limited to its margin. Without any price its PnL counts as zero. */
function calculatePositionPnl(position, tickersBySymbol) {
  const ticker = tickersBySymbol[position.symbol];
  const price = ticker?.markPrice ?? ticker?.lastPrice;
  return price == null ? ZERO : getMax(calculatePnl(position, price), ZERO.minus(position.margin));
}

/** Values balances and open positions in USDT. `totalValue` omits the `unpricedAssets`. */
export function calculatePortfolioValue({ balances, positions }, tickersBySymbol) {
  const holdings = balances.map((balance) => ({
    asset: balance.asset,
    value: calculateAssetValue(balance.asset, getTotalBalance(balance), tickersBySymbol),
  }));
  const unrealisedPnl = sumDecimals(
    positions.map((position) => calculatePositionPnl(position, tickersBySymbol)),
  );
  const holdingsValue = sumDecimals(holdings.map(({ value }) => value ?? ZERO));
  return {
    totalValue: roundDown(holdingsValue.plus(unrealisedPnl), QUOTE_PRECISION),
    unrealisedPnl,
    unpricedAssets: holdings.filter(({ value }) => value === null).map(({ asset }) => asset),
  };
}

/**
 * Returns the change in value that deposits and withdrawals do not account for.
 * `percent` is relative to the opening value plus deposits, and null when that is zero.
 */
export function calculateValueChange(totalValue, { openingValue, depositedValue, withdrawnValue }) {
  const capital = Decimal(openingValue).plus(depositedValue);
  const amount = Decimal(totalValue).plus(withdrawnValue).minus(capital);
  return { amount, percent: capital.gt(0) ? amount.div(capital).times(100) : null };
}
