import partition from 'lodash/partition';
import { filterBySearchText, normalizeSearchText } from './searchText';

/** Keeps the markets whose symbol or coin name contains `query`. Symbols that start with it come first. */
export function searchMarkets(markets, query) {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    return markets;
  }
  const matches = filterBySearchText(markets, query, (market) => [market.symbol, market.baseName]);
  return partition(matches, (market) =>
    normalizeSearchText(market.symbol).startsWith(normalizedQuery),
  ).flat();
}
