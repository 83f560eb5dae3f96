import { createSlice } from '@reduxjs/toolkit';

const isOffline = (connection) => !connection.hasNetwork || !connection.isServerReachable;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    hasNetwork: true,
    isServerReachable: true,
    isReconnecting: false,
    isInBackground: false,
  },
  reducers: {
    networkChanged(state, { payload: hasNetwork }) {
      // Requests that failed without a network say nothing about the server.
      if (hasNetwork && !state.hasNetwork) {
        state.isServerReachable = true;
      }
      state.hasNetwork = hasNetwork;
    },
    serverReachabilityChanged(state, { payload: isServerReachable }) {
      state.isServerReachable = isServerReachable;
    },
    appStateChanged(state, { payload: appState }) {
      state.isInBackground = appState === 'background';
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
    selectIsOffline: isOffline,
    selectIsReconnecting: (connection) => connection.isReconnecting,
    selectCanConnect: (connection) => connection.hasNetwork && !connection.isInBackground,
    /** Tells whether socket frames are expected to arrive. */
    selectIsLive: (connection) =>
      !isOffline(connection) && !connection.isReconnecting && !connection.isInBackground,
  },
});

export const {
  networkChanged,
  serverReachabilityChanged,
  appStateChanged,
  streamInterrupted,
  streamResumed,
} = connectionSlice.actions;
export const { selectIsOffline, selectIsReconnecting, selectCanConnect, selectIsLive } =
  connectionSlice.selectors;
