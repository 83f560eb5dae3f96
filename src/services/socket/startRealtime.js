import { setupListeners } from '@reduxjs/toolkit/query';
import debounce from 'lodash/debounce';
import { AppState } from 'react-native';
import { api } from '../../api';
import {
  appStateChanged,
  networkChanged,
  selectCanConnect,
  selectIsLive,
  selectIsReconnecting,
  selectIsServerReachable,
  streamInterrupted,
  streamOpened,
  streamResumed,
  streamSuspended,
} from '../../store/connectionSlice';
import { ticksReceived } from '../../store/marketDataSlice';
import { observeStore } from '../../store/observeStore';
import { selectToken, signedOut } from '../../store/sessionSlice';
import { createSocketClient } from './createSocketClient';
import { createTickBuffer } from './createTickBuffer';
import { retryFailedQueries } from './retryFailedQueries';
import { PRIVATE_TAGS, startPrivateChannelSync } from './startPrivateChannelSync';

// After a start or a resume the prices on screen can be hours old, so "Reconnecting" shows early.
const SLOW_HANDSHAKE_THRESHOLD_MS = 3_000;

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
  const reportInterruption = () => dispatch(streamInterrupted());
  const restartHandshakeTimer = debounce(reportInterruption, SLOW_HANDSHAKE_THRESHOLD_MS);

  const socketClient = createSocketClient({
    openWebSocket: () => services.transport.openWebSocket(socketUrl, selectToken(getState())),
    onOpen() {
      restartHandshakeTimer.cancel();
      // Private data may have changed between its last request and this subscription.
      dispatch(api.util.invalidateTags(PRIVATE_TAGS));
      dispatch(streamOpened());
    },
    onTick(frame) {
      tickBuffer.addFrame(frame);
      // Only a heartbeat recovers from a failed request, which bounds the retry rate.
      if (frame.t === 'heartbeat' || selectIsReconnecting(getState())) {
        dispatch(streamResumed());
        dispatch(retryFailedQueries());
      }
    },
    onInterrupt: reportInterruption,
    onInvalidSession: () => dispatch(signedOut()),
  });

  function resetConnection() {
    if (selectCanConnect(getState())) {
      restartHandshakeTimer();
      socketClient.connect();
    } else {
      restartHandshakeTimer.cancel();
      socketClient.disconnect();
      dispatch(streamSuspended());
    }
  }

  /** A response after failed requests shows that the server is back, so the socket need not wait. */
  function skipBackoff(isServerReachable) {
    if (isServerReachable && selectIsReconnecting(getState())) {
      resetConnection();
    }
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    dispatch(appStateChanged(appState)),
  );
  const stopFunctions = [
    observeStore(store, selectCanConnect, resetConnection),
    observeStore(store, selectToken, resetConnection),
    observeStore(store, selectIsServerReachable, skipBackoff),
    socketClient.subscribe('ticker'),
    startPrivateChannelSync({ store, socketClient }),
    startQueryRecovery(store),
    services.network.subscribe((hasNetwork) => dispatch(networkChanged(hasNetwork))),
    () => appStateSubscription.remove(),
    socketClient.disconnect,
    restartHandshakeTimer.cancel,
    tickBuffer.stop,
  ];
  resetConnection();

  return { socketClient, stop: () => stopFunctions.forEach((stop) => stop()) };
}
