import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { api } from '../../api';
import {
  appStateChanged,
  networkChanged,
  selectCanConnect,
  selectIsLive,
  selectIsReconnecting,
  streamInterrupted,
  streamResumed,
} from '../../store/connectionSlice';
import { ticksReceived } from '../../store/marketDataSlice';
import { observeStore } from '../../store/observeStore';
import { selectToken, signedOut } from '../../store/sessionSlice';
import { createSocketClient } from './createSocketClient';
import { createTickBuffer } from './createTickBuffer';
import { PRIVATE_TAGS, startPrivateChannelSync } from './startPrivateChannelSync';

/** Refetches every mounted query when the app is live again, because frames were missed meanwhile. */
const startQueryRecovery = (store) =>
  setupListeners(store.dispatch, (dispatch, { onOnline, onOffline }) =>
    observeStore(store, selectIsLive, (isLive) => dispatch(isLive ? onOnline() : onOffline())),
  );

/** Connects the app's one socket to the store, the session, the network state and the app state. */
export function startRealtime({ config, store, services }) {
  const { dispatch, getState } = store;
  const socketUrl = `${config.apiUrl.replace(/^http/, 'ws')}/ws`;
  const tickBuffer = createTickBuffer((batch) => dispatch(ticksReceived(batch)));

  const socketClient = createSocketClient({
    openWebSocket: () => services.transport.openWebSocket(socketUrl, selectToken(getState())),
    // Private data may have changed between its last request and this subscription.
    onOpen: () => dispatch(api.util.invalidateTags(PRIVATE_TAGS)),
    onTick(frame) {
      tickBuffer.addFrame(frame);
      // After a failed request, only a heartbeat ends the offline state, which bounds the retry rate.
      if (frame.t === 'heartbeat' || selectIsReconnecting(getState())) {
        dispatch(streamResumed());
      }
    },
    onInterrupt: () => dispatch(streamInterrupted()),
    onInvalidSession: () => dispatch(signedOut()),
  });

  function resetConnection() {
    if (selectCanConnect(getState())) {
      socketClient.connect();
    } else {
      socketClient.disconnect();
    }
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    dispatch(appStateChanged(appState)),
  );
  const stopFunctions = [
    observeStore(store, selectCanConnect, resetConnection),
    observeStore(store, selectToken, resetConnection),
    socketClient.subscribe('ticker'),
    startPrivateChannelSync({ store, socketClient }),
    startQueryRecovery(store),
    services.network.subscribe((hasNetwork) => dispatch(networkChanged(hasNetwork))),
    () => appStateSubscription.remove(),
    socketClient.disconnect,
    tickBuffer.stop,
  ];
  resetConnection();

  return { socketClient, stop: () => stopFunctions.forEach((stop) => stop()) };
}
