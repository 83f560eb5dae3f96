import { once } from 'node:events';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { publishUserEvents } from '../../src/messaging/userEvents.js';
import { SOCKET_LIMITS } from '../../src/realtime/protocol.js';
import { connectTestSocket } from '../support/connectTestSocket.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

describe('sessions', () => {
  test('an invalid token is accepted and closed with 4401', async () => {
    const socket = await connectTestSocket(server, { token: 'invalid' });

    expect(await socket.waitForClose()).toBe(4401);
  });

  test("revoking a session closes only that session's socket", async () => {
    const trader = await server.createTestUser();
    const token = await server.services.auth.createSession(server.pool, trader.userId, {
      name: 'Tablet',
      platform: 'ios',
    });
    const revokedSocket = await connectTestSocket(server, trader);
    const otherSocket = await connectTestSocket(server, { token });

    await trader.api.delete('/auth/session').expect(204);

    expect(await revokedSocket.waitForClose()).toBe(4401);
    await otherSocket.waitForRoundTrip();
    expect(otherSocket.webSocket.readyState).toBe(WebSocket.OPEN);
  });

  test('the connection check closes a session whose revocation message was lost', async () => {
    const trader = await server.createTestUser();
    const socket = await connectTestSocket(server, trader);

    await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [trader.userId]);
    server.clock.advanceBy(60_000);
    await server.services.realtime.checkConnections();

    expect(await socket.waitForClose()).toBe(4401);
  });

  test('an expired session is closed with 4401', async () => {
    const socket = await connectTestSocket(server, await server.createTestUser());

    server.clock.advanceBy(31 * 24 * 60 * 60 * 1000);

    expect(await socket.waitForClose()).toBe(4401);
  });
});

describe('malformed input', () => {
  test.each([
    ['{', 'invalid_frame'],
    ['', 'invalid_frame'],
    ['null', 'invalid_frame'],
    ['[]', 'invalid_frame'],
    [Buffer.from([0xff, 0x00]), 'invalid_frame'],
    ['{"op":"publish","channel":"ticker"}', 'invalid_frame'],
    ['{"op":"subscribe","channel":{}}', 'invalid_frame'],
    ['{"op":"subscribe","channel":"__proto__"}', 'unknown_channel'],
    ['{"op":"subscribe","channel":"book:"}', 'unknown_channel'],
    ['{"op":"subscribe","channel":"support:\\u0000"}', 'unknown_channel'],
    ['{"op":"subscribe","channel":"book:NONE-USDT"}', 'market_not_found'],
  ])('%j is answered with %s on an open socket', async (payload, code) => {
    const socket = await connectTestSocket(server, await server.createTestUser());

    socket.webSocket.send(payload);
    await socket.waitForRoundTrip();

    expect(socket.listFrames('error')).toMatchObject([{ code }]);
  });

  test('a handshake at another path is refused', async () => {
    const [error] = await once(new WebSocket(`${server.url.replace('http', 'ws')}/other`), 'error');

    expect(error.message).toContain('400');
  });
});

describe('limits', () => {
  test('a frame above maxFrameBytes closes the socket with 1009', async () => {
    const socket = await connectTestSocket(server);

    socket.webSocket.send('x'.repeat(SOCKET_LIMITS.maxFrameBytes + 1));

    expect(await socket.waitForClose()).toBe(1009);
  });

  test('the first subscription above maxSubscriptionCount is refused', async () => {
    const socket = await connectTestSocket(server);
    const symbols = server.services.markets
      .listSymbols()
      .slice(0, SOCKET_LIMITS.maxSubscriptionCount + 1);

    symbols.forEach((symbol) => socket.sendFrame({ op: 'subscribe', channel: `trades:${symbol}` }));
    await socket.waitForRoundTrip();

    expect(socket.listFrames('error')).toMatchObject([
      { code: 'subscription_limit_exceeded', channel: `trades:${symbols.at(-1)}` },
    ]);
  });

  test('messages above maxMessagesPerWindow close the socket with 1008', async () => {
    const socket = await connectTestSocket(server);

    for (let index = 0; index <= SOCKET_LIMITS.maxMessagesPerWindow; index += 1) {
      socket.sendFrame({ op: 'unsubscribe', channel: 'ticker' });
    }

    expect(await socket.waitForClose()).toBe(1008);
  });

  test('the message count resets with each window', async () => {
    const socket = await connectTestSocket(server);

    for (let windowIndex = 0; windowIndex < 2; windowIndex += 1) {
      for (let index = 1; index < SOCKET_LIMITS.maxMessagesPerWindow - 1; index += 1) {
        socket.sendFrame({ op: 'unsubscribe', channel: 'ticker' });
      }
      await socket.waitForRoundTrip();
      server.clock.advanceBy(SOCKET_LIMITS.messageWindowMs);
    }

    expect(socket.webSocket.readyState).toBe(WebSocket.OPEN);
  });

  test('a socket that stops reading is dropped while another receives every frame', async () => {
    const { countSockets } = server.services.realtime;
    const trader = await server.createTestUser();
    const [slowSocket, fastSocket] = [
      await connectTestSocket(server, trader),
      await connectTestSocket(server, trader),
    ];
    await Promise.all([slowSocket.subscribe('account'), fastSocket.subscribe('account')]);
    await waitUntil(() => countSockets() === 2);
    const frame = { t: 'account', padding: 'x'.repeat(SOCKET_LIMITS.maxBufferedBytes / 2) };
    const frameCount = 40;

    slowSocket.webSocket.pause();
    for (let sentCount = 1; sentCount <= frameCount; sentCount += 1) {
      publishUserEvents(server.messageBus, [{ userId: trader.userId, channel: 'account', frame }]);
      await waitUntil(() => fastSocket.listFrames('account').length === sentCount);
    }

    expect(countSockets()).toBe(1);
  });

  test('a socket that does not answer a ping is dropped at the next check', async () => {
    const socket = await connectTestSocket(server);

    socket.webSocket.pause();
    await server.services.realtime.checkConnections();
    await server.services.realtime.checkConnections();
    socket.webSocket.resume();

    expect(await socket.waitForClose()).toBe(1006);
  });
});

test('stopping the server closes its sockets with 1001', async () => {
  const socket = await connectTestSocket(server);

  await server.restart();

  expect(await socket.waitForClose()).toBe(1001);
});
