import net from 'node:net';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  MAX_WAITING_QUERY_COUNT,
  REQUEST_LIMIT,
  UPLOAD_LIMIT,
} from '../../src/http/admissionControl.js';
import { createConcurrencyLimiter } from '../../src/http/concurrencyLimiter.js';
import { TRADING_RATE_LIMIT } from '../../src/http/tradingRateLimit.js';
import { SOCKET_LIMITS } from '../../src/realtime/protocol.js';
import { BLOCKED_PATH, blockRequests } from '../support/blockRequests.js';
import { connectTestSocket } from '../support/connectTestSocket.js';
import { startTestServer } from '../support/startTestServer.js';
import { expectProblem, sendOrder } from '../support/trading.js';
import { waitUntil } from '../support/waitUntil.js';

const CLIENT_ADDRESS = '192.0.2.1';

let server;
beforeAll(async () => {
  server = await startTestServer({ config: { areRateLimitsEnabled: true, trustedProxyCount: 1 } });
});
afterAll(() => server.stop());

function writeToNewSocket(text) {
  const socket = net.connect(server.port, '127.0.0.1');
  onTestFinished(() => socket.destroy());
  socket.write(text);
  return socket;
}

const waitForStatus = (sendRequest, status) =>
  expect.poll(async () => (await sendRequest()).status, { timeout: 10_000 }).toBe(status);

describe('an address with the maximum of concurrent requests', () => {
  const requestMarkets = (address) => server.api.get('/markets').set('X-Forwarded-For', address);

  async function useAllRequestSlots({ waitForNewRequests }) {
    const request = `GET ${BLOCKED_PATH} HTTP/1.1\r\nHost: a\r\nX-Forwarded-For: ${CLIENT_ADDRESS}\r\n\r\n`;
    const socket = writeToNewSocket(request.repeat(REQUEST_LIMIT.maxCountPerAddress));
    await waitForNewRequests(REQUEST_LIMIT.maxCountPerAddress);
    return socket;
  }

  test('gets 429 while another address is served', async () => {
    await useAllRequestSlots(blockRequests(server));

    await expectProblem(requestMarkets(CLIENT_ADDRESS), 429, 'rate_limited');
    await requestMarkets('192.0.2.2').expect(200);
  });

  test('regains every slot when its connection closes', async () => {
    const blockedRequests = blockRequests(server);
    const socket = await useAllRequestSlots(blockedRequests);

    socket.destroy();

    await waitForStatus(() => requestMarkets(CLIENT_ADDRESS), 200);
    await useAllRequestSlots(blockedRequests);
  });
});

test('a process with the maximum of concurrent uses answers a new address with 503', () => {
  const acquireSlot = createConcurrencyLimiter(server.config, {
    name: 'test',
    maxCount: 1,
    maxCountPerAddress: 1,
  });
  const acquireFrom = (remoteAddress) => acquireSlot({ headers: {}, socket: { remoteAddress } });
  acquireFrom(CLIENT_ADDRESS);

  expect(() => acquireFrom('192.0.2.2')).toThrow(expect.objectContaining({ status: 503 }));
});

test('an address with the maximum of unfinished uploads gets 429', async () => {
  const trader = await server.createTestUser();
  const head = [
    'POST /uploads HTTP/1.1',
    'Host: a',
    `Authorization: Bearer ${trader.token}`,
    'Content-Type: multipart/form-data; boundary=b',
    'Content-Length: 1000',
  ].join('\r\n');
  await trader.api.get('/account').expect(200);

  for (let index = 0; index < UPLOAD_LIMIT.maxCountPerAddress; index += 1) {
    writeToNewSocket(`${head}\r\n\r\n`);
  }

  await waitForStatus(() => trader.api.post('/uploads').field('name', 'value'), 429);
});

test("a request gets 503 instead of joining the pool's full wait queue", async () => {
  const { pool } = server;
  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  const queries = Array.from({ length: MAX_WAITING_QUERY_COUNT }, () => pool.query('SELECT 1'));
  onTestFinished(async () => {
    clients.forEach((client) => client.release());
    await Promise.all(queries);
  });

  await expectProblem(server.api.get('/markets/BTC-USDT/trades'), 503, 'service_unavailable');
});

test('the first socket above maxSocketCountPerAddress is closed with 1013', async () => {
  const { maxSocketCountPerAddress } = SOCKET_LIMITS;
  await Promise.all(
    Array.from({ length: maxSocketCountPerAddress }, () => connectTestSocket(server)),
  );
  await waitUntil(() => server.services.realtime.countSockets() === maxSocketCountPerAddress);

  const socket = await connectTestSocket(server);

  expect(await socket.waitForClose()).toBe(1013);
});

describe('a trader who has used up the trading rate limit', () => {
  const sendBid = (trader) =>
    sendOrder(trader, { symbol: 'BTC-USDT', side: 'buy', price: '100', qty: '1' });

  async function createLimitedTrader() {
    const trader = await server.createTestUser();
    const batchSize = 100;
    for (let sentCount = 0; sentCount < TRADING_RATE_LIMIT.maxCount; sentCount += batchSize) {
      await Promise.all(Array.from({ length: batchSize }, () => sendBid(trader).expect(422)));
    }
    return trader;
  }

  test('gets 429 while another trader is served', async () => {
    await expectProblem(sendBid(await createLimitedTrader()), 429, 'rate_limited');
    await expectProblem(sendBid(await server.createTestUser()), 422, 'insufficient_balance');
  });

  test('can still cancel', async () => {
    const trader = await createLimitedTrader();

    await trader.api.delete('/orders').expect(200);
  });
});
