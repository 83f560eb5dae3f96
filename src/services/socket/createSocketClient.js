import debounce from 'lodash/debounce';
import { getFrameChannel, isTickFrame } from './channels';

const STALE_TIMEOUT_MS = 10_000;
const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
const INVALID_SESSION_CLOSE_CODE = 4401;

function discardWebSocket(webSocket) {
  // Android ignores close() during the handshake, so a socket that opens later is closed again.
  Object.assign(webSocket, { onopen: () => webSocket.close(), onmessage: null, onclose: null });
  webSocket.close();
}

/**
 * Creates a WebSocket client that reconnects with exponential backoff and replays its subscriptions.
 * @param {() => WebSocket} options.openWebSocket
 * @param {() => void} options.onOpen Called after the subscriptions are sent on a new connection.
 * @param {(frame: object) => void} options.onTick Called with every market data frame and heartbeat.
 * @param {() => void} options.onInterrupt Called when the connection closes or becomes stale.
 * @param {() => void} options.onInvalidSession
 */
export function createSocketClient({
  openWebSocket,
  onOpen,
  onTick,
  onInterrupt,
  onInvalidSession,
}) {
  const subscriptionsByChannel = new Map();
  const restartStaleTimer = debounce(handleInterruption, STALE_TIMEOUT_MS);
  let webSocket = null;
  let isOpen = false;
  let retryTimer = null;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  function sendOperation(op, channel) {
    if (isOpen) {
      webSocket.send(JSON.stringify({ op, channel }));
    }
  }

  function handleOpen() {
    isOpen = true;
    for (const channel of subscriptionsByChannel.keys()) {
      sendOperation('subscribe', channel);
    }
    onOpen();
  }

  function handleMessage({ data }) {
    const frame = JSON.parse(data);
    if (isTickFrame(frame)) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      restartStaleTimer();
      onTick(frame);
    }
    subscriptionsByChannel.get(getFrameChannel(frame))?.forEach(({ onFrame }) => onFrame?.(frame));
  }

  function handleClose({ code }) {
    handleInterruption();
    if (code === INVALID_SESSION_CLOSE_CODE) {
      onInvalidSession();
    }
  }

  function handleInterruption() {
    disconnect();
    retryTimer = setTimeout(openConnection, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    onInterrupt();
  }

  function openConnection() {
    webSocket = Object.assign(openWebSocket(), {
      onopen: handleOpen,
      onmessage: handleMessage,
      onclose: handleClose,
    });
    // The stale timer also bounds the handshake.
    restartStaleTimer();
  }

  function disconnect() {
    clearTimeout(retryTimer);
    restartStaleTimer.cancel();
    if (webSocket) {
      discardWebSocket(webSocket);
    }
    webSocket = null;
    isOpen = false;
  }

  /** Replaces the current connection at once, and resets the backoff. */
  function connect() {
    disconnect();
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    openConnection();
  }

  /** Holds `channel` until the returned function is called. The server sees one subscription per channel. */
  function subscribe(channel, onFrame) {
    if (!subscriptionsByChannel.has(channel)) {
      subscriptionsByChannel.set(channel, new Set());
      sendOperation('subscribe', channel);
    }
    const subscriptions = subscriptionsByChannel.get(channel);
    const subscription = { onFrame };
    subscriptions.add(subscription);

    return function unsubscribe() {
      if (subscriptions.delete(subscription) && subscriptions.size === 0) {
        subscriptionsByChannel.delete(channel);
        sendOperation('unsubscribe', channel);
      }
    };
  }

  return { connect, disconnect, subscribe };
}
