import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    hasNetwork: true,
    isServerReachable: true,
    isReconnecting: false,
    isInBackground: false,
    /** True from the moment that the app closes its socket until the next one opens. */
    isStreamSuspended: false,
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
    streamSuspended(state) {
      state.isStreamSuspended = true;
    },
    streamOpened(state) {
      state.isStreamSuspended = false;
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
    selectIsServerReachable: (connection) => connection.isServerReachable,
    selectIsReconnecting: (connection) => connection.isReconnecting,
    selectCanConnect: (connection) => connection.hasNetwork && !connection.isInBackground,
    /** Tells whether socket frames are expected to arrive. */
    selectIsLive: (connection) =>
      connection.hasNetwork && !connection.isStreamSuspended && !connection.isReconnecting,
  },
});

export const {
  networkChanged,
  serverReachabilityChanged,
  appStateChanged,
  streamSuspended,
  streamOpened,
  streamInterrupted,
  streamResumed,
} = connectionSlice.actions;
export const {
  selectIsOffline,
  selectIsServerReachable,
  selectIsReconnecting,
  selectCanConnect,
  selectIsLive,
} = connectionSlice.selectors;
