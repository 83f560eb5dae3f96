import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, isServerReachable: true, isReconnecting: false },
  reducers: {
    networkChanged(state, { payload: hasNetwork }) {
      state.hasNetwork = hasNetwork;
    },
    serverReachabilityChanged(state, { payload: isServerReachable }) {
      state.isServerReachable = isServerReachable;
    },
    streamInterrupted(state) {
      state.isReconnecting = true;
    },
    streamResumed(state) {
      state.isReconnecting = false;
      state.isServerReachable = true;
    },
  },
  selectors: {
    selectIsOffline: (connection) => !connection.hasNetwork || !connection.isServerReachable,
    selectIsReconnecting: (connection) => connection.isReconnecting,
  },
});

export const { networkChanged, serverReachabilityChanged, streamInterrupted, streamResumed } =
  connectionSlice.actions;
export const { selectIsOffline, selectIsReconnecting } = connectionSlice.selectors;
