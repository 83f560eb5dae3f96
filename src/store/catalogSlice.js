import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import { api } from '../api';

const indexBySymbol = (items) => keyBy(items, 'symbol');
const selectMarketsBySymbol = createSelector((catalog) => catalog.markets, indexBySymbol);
const selectAssetsBySymbol = createSelector((catalog) => catalog.assets, indexBySymbol);

/** An unchanged list keeps its identity, so that a periodic refresh re-renders nothing. */
function createListReducer(listName) {
  return (state, { payload }) => {
    if (!isEqual(original(state)[listName], payload.items)) {
      state[listName] = payload.items;
    }
  };
}

/** Markets and assets, which outlive the query cache. Each list is undefined until it is loaded. */
export const catalogSlice = createSlice({
  name: 'catalog',
  initialState: { markets: undefined, assets: undefined },
  reducers: {
    catalogRestored: (_state, { payload }) => payload,
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(api.endpoints.listMarkets.matchFulfilled, createListReducer('markets'))
      .addMatcher(api.endpoints.listAssets.matchFulfilled, createListReducer('assets')),
  selectors: {
    selectMarkets: (catalog) => catalog.markets,
    selectAssets: (catalog) => catalog.assets,
    selectMarket: (catalog, symbol) => selectMarketsBySymbol(catalog)[symbol],
    selectAsset: (catalog, symbol) => selectAssetsBySymbol(catalog)[symbol],
  },
});

export const { catalogRestored } = catalogSlice.actions;
export const { selectMarkets, selectAssets, selectMarket, selectAsset } = catalogSlice.selectors;
