import { createScriptedSocket } from '../../../dev/fakes/createScriptedSocket';
import { createSocketClient } from './createSocketClient';

async function connectClient() {
  const socket = createScriptedSocket({ heartbeatIntervalMs: null });
  const callbacks = {
    onOpen: jest.fn(),
    onTick: jest.fn(),
    onInterrupt: jest.fn(),
    onInvalidSession: jest.fn(),
  };
  const client = createSocketClient({ openWebSocket: socket.openWebSocket, ...callbacks });
  client.connect();
  await jest.advanceTimersByTimeAsync(0);
  return { client, socket, ...callbacks };
}

/** Drops the connection, and returns the time until the client opens the next one. */
async function measureRetryDelayMs(socket) {
  const connectionCount = socket.connections.length;
  const droppedAtMs = Date.now();
  socket.dropConnection();
  while (socket.connections.length === connectionCount) {
    await jest.advanceTimersToNextTimerAsync();
  }
  return Date.now() - droppedAtMs;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('subscriptions', () => {
  test('two subscribers of a channel share one subscription', async () => {
    const { client, socket } = await connectClient();
    client.subscribe('book:BTC-USDT');
    client.subscribe('book:BTC-USDT');
    expect(socket.connections[0].messages).toEqual([{ op: 'subscribe', channel: 'book:BTC-USDT' }]);
  });

  test('a channel is released with its last subscriber', async () => {
    const { client, socket } = await connectClient();
    const unsubscribeFirst = client.subscribe('ticker');
    const unsubscribeSecond = client.subscribe('ticker');

    unsubscribeFirst();
    expect(socket.listChannels()).toEqual(['ticker']);
    unsubscribeSecond();
    expect(socket.listChannels()).toEqual([]);
  });

  test('a frame reaches only the subscribers of its channel', async () => {
    const { client, socket } = await connectClient();
    const onOwnFrame = jest.fn();
    const onOtherFrame = jest.fn();
    client.subscribe('support:own', onOwnFrame);
    client.subscribe('support:other', onOtherFrame);

    socket.sendAgentReply({ channelId: 'own', text: 'Hello' });

    expect(onOwnFrame).toHaveBeenCalledWith(expect.objectContaining({ text: 'Hello' }));
    expect(onOtherFrame).not.toHaveBeenCalled();
  });

  test('subscriptions are replayed on a new connection', async () => {
    const { client, socket } = await connectClient();
    client.subscribe('ticker');
    client.subscribe('trades:BTC-USDT');

    socket.dropConnection();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(socket.listChannels()).toEqual(['ticker', 'trades:BTC-USDT']);
  });
});

describe('stale detection', () => {
  test('the stream is interrupted 10 s after the last tick', async () => {
    const { socket, onInterrupt } = await connectClient();
    await jest.advanceTimersByTimeAsync(6_000);
    socket.sendFrame({ t: 'heartbeat' });

    await jest.advanceTimersByTimeAsync(9_999);
    expect(onInterrupt).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onInterrupt).toHaveBeenCalledTimes(1);
  });

  test('a private frame does not count as a tick', async () => {
    const { socket, onInterrupt } = await connectClient();
    await jest.advanceTimersByTimeAsync(6_000);
    socket.sendFrame({ t: 'order' });
    await jest.advanceTimersByTimeAsync(4_000);
    expect(onInterrupt).toHaveBeenCalledTimes(1);
  });
});

describe('reconnection', () => {
  test('the retry delay doubles from 1 s up to 30 s', async () => {
    const { socket } = await connectClient();
    for (const expectedDelayMs of [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]) {
      expect(await measureRetryDelayMs(socket)).toBe(expectedDelayMs);
    }
  });

  test('a tick resets the retry delay', async () => {
    const { socket } = await connectClient();
    await measureRetryDelayMs(socket);
    await measureRetryDelayMs(socket);
    socket.sendFrame({ t: 'heartbeat' });
    expect(await measureRetryDelayMs(socket)).toBe(1_000);
  });

  test('a discarded socket is closed when its handshake completes', async () => {
    const { client, socket } = await connectClient();
    client.connect();
    client.disconnect();
    const close = jest.spyOn(socket.connections[1].webSocket, 'close');
    await jest.advanceTimersByTimeAsync(0);
    expect(close).toHaveBeenCalledTimes(1);
  });

  test('disconnect cancels a pending retry', async () => {
    const { client, socket } = await connectClient();
    socket.dropConnection();
    client.disconnect();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(socket.connections).toHaveLength(1);
  });
});
