import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    /** 'system', 'light' or 'dark'. */
    appearance: 'system',
    /** A language tag, or null to follow the device. */
    language: null,
    hasSkippedWelcome: false,
    hasBiometricKey: false,
    areBalancesHidden: false,
    spotSymbol: 'BTC-USDT',
    futuresSymbol: 'BTCUSDT',
    leverageBySymbol: {},
    isChartCollapsed: false,
    chartRange: '1d',
    candleInterval: '15m',
    chartIndicator: 'MA',
  },
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: {
    selectPreference: (preferences, key) => preferences[key],
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreference } = preferencesSlice.selectors;
