import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import { searchMarkets } from '../../utils/searchMarkets';

export const SECTIONS = ['favourites', 'spot', 'futures'];

export const FILTERS = {
  all: {
    matchesTicker: () => true,
    defaultSort: { field: 'quoteVolume', direction: 'desc' },
  },
  gainers: {
    matchesTicker: (ticker) => Number(ticker?.changePct) > 0,
    defaultSort: { field: 'changePct', direction: 'desc' },
  },
  losers: {
    matchesTicker: (ticker) => Number(ticker?.changePct) < 0,
    defaultSort: { field: 'changePct', direction: 'asc' },
  },
};

/** Returns the sort order after a press on the column of `field`: 'name' or a ticker field. */
export function getNextSort(sort, field) {
  if (sort.field === field) {
    return { field, direction: sort.direction === 'asc' ? 'desc' : 'asc' };
  }
  return { field, direction: field === 'name' ? 'asc' : 'desc' };
}

/** Markets without a price come last in both directions. */
function sortMarkets(markets, tickersBySymbol, { field, direction }) {
  if (field === 'name') {
    return orderBy(markets, 'base', direction);
  }
  const [pricedMarkets, unpricedMarkets] = partition(
    markets,
    (market) => tickersBySymbol[market.symbol]?.lastPrice,
  );
  const getSortValue = (market) => Number(tickersBySymbol[market.symbol][field]);
  return orderBy(pricedMarkets, getSortValue, direction).concat(unpricedMarkets);
}

/** Returns the rows of the Markets tab. */
export function listMarkets(
  { markets, tickersBySymbol, favouriteSymbols },
  { section, filter, sort, searchText },
) {
  const isInSection = (market) =>
    section === 'favourites' ? favouriteSymbols.includes(market.symbol) : market.kind === section;
  const matchingMarkets = markets.filter(
    (market) =>
      isInSection(market) && FILTERS[filter].matchesTicker(tickersBySymbol[market.symbol]),
  );
  return searchMarkets(sortMarkets(matchingMarkets, tickersBySymbol, sort), searchText);
}
