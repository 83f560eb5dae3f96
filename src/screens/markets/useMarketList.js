import { createSelector } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectMarkets } from '../../store/catalogSlice';
import { selectFavouriteSymbols } from '../../store/favouritesSlice';
import { selectRankingTickersBySymbol } from '../../store/marketDataSlice';
import { FILTERS, getNextSort, listMarkets } from './listMarkets';

/** Holds the controls of the Markets tab. Tickers cause a render only when they change the rows' order. */
export function useMarketList() {
  const [section, setSection] = useState('spot');
  const [filter, setFilter] = useState('all');
  const [sort, setSort] = useState(FILTERS.all.defaultSort);
  const [searchText, setSearchText] = useState('');

  const selectListedMarkets = useMemo(
    () =>
      createSelector(
        [selectMarkets, selectRankingTickersBySymbol, selectFavouriteSymbols],
        (markets = [], tickersBySymbol, favouriteSymbols) =>
          listMarkets(
            { markets, tickersBySymbol, favouriteSymbols },
            { section, filter, sort, searchText },
          ),
      ),
    [section, filter, sort, searchText],
  );

  return {
    markets: useSelector(selectListedMarkets, shallowEqual),
    section,
    filter,
    sort,
    searchText,
    setSection,
    setSearchText,
    changeFilter(nextFilter) {
      setFilter(nextFilter);
      setSort(FILTERS[nextFilter].defaultSort);
    },
    sortByField: (field) => setSort(getNextSort(sort, field)),
  };
}
