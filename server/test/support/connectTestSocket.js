import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { waitUntil } from './waitUntil.js';

/** Opens a socket that records its frames and closes when the current test ends. */
export async function connectTestSocket(server, { token } = {}) {
  const webSocket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`, {
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  const frames = [];
  let closeCode;
  webSocket.on('message', (data) => frames.push(JSON.parse(data)));
  webSocket.on('close', (code) => {
    closeCode = code;
  });
  onTestFinished(() => webSocket.terminate());
  await once(webSocket, 'open');

  const sendFrame = (frame) => webSocket.send(JSON.stringify(frame));
  const waitForFrame = (predicate) => waitUntil(() => frames.find(predicate));

  // The server handles frames in order, so the refusal of a unique channel is a barrier.
  async function waitForRoundTrip() {
    const channel = randomUUID();
    sendFrame({ op: 'subscribe', channel });
    const refusal = await waitForFrame((frame) => frame.channel === channel);
    frames.splice(frames.indexOf(refusal), 1);
  }

  return {
    webSocket,
    frames,
    sendFrame,
    waitForFrame,
    waitForRoundTrip,
    listFrames: (type) => frames.filter(({ t }) => t === type),
    /** Resolves with the close code. */
    waitForClose: () => waitUntil(() => closeCode),
    subscribe(channel) {
      sendFrame({ op: 'subscribe', channel });
      return waitForRoundTrip();
    },
    unsubscribe(channel) {
      sendFrame({ op: 'unsubscribe', channel });
      return waitForRoundTrip();
    },
  };
}
