import { createSlice } from '@reduxjs/toolkit';

export const marketDataSlice = createSlice({
  name: 'marketData',
  initialState: { tickersBySymbol: {}, updatedAtMs: null },
  reducers: {},
  selectors: {
    selectTicker: (marketData, symbol) => marketData.tickersBySymbol[symbol],
    selectMarketDataUpdatedAtMs: (marketData) => marketData.updatedAtMs,
  },
});

export const { selectTicker, selectMarketDataUpdatedAtMs } = marketDataSlice.selectors;
