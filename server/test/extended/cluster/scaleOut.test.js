import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { forkServer, routeTraderTo } from '../../support/cluster/forkServer.js';
import { startNatsServer } from '../../support/cluster/startNatsServer.js';
import { connectTestSocket } from '../../support/connectTestSocket.js';
import { FAULT_TIMEOUT_MS } from '../../support/faults/faultSettings.js';
import { expectOrdersAppliedOnce, runLoadWithFaults } from '../../support/faults/orderLoad.js';
import { startTestServer } from '../../support/startTestServer.js';
import {
  createTestMarket,
  expectProblem,
  expectReconciled,
  placeOrder,
  sendOrder,
} from '../../support/trading.js';
import { waitUntil } from '../../support/waitUntil.js';

const BID = { symbol: 'BTC-USDT', side: 'buy', price: '100', qty: '1' };

let nats;
let leader;
let follower;
let otherFollower;

beforeAll(async () => {
  nats = await startNatsServer();
  leader = await startTestServer({ config: { natsUrl: nats.url } });
  [follower, otherFollower] = await Promise.all([
    forkServer(leader.config),
    forkServer(leader.config),
  ]);
});

afterAll(async () => {
  await Promise.all([follower.kill(), otherFollower.kill(), nats.stop()]);
  await expectReconciled(leader);
  await leader.stop();
});

const createTrader = () => leader.createTestUser({ balances: { USDT: '1000' } });

const waitForHealthStatus = (server, status) =>
  waitUntil(async () => (await server.api.get('/health')).status === status);

/** Runs `callback` while NATS is down, and resolves once every process has reconnected. */
async function runWithoutNats(callback) {
  await nats.stop();
  try {
    await waitUntil(async () => (await follower.api.get('/markets')).status === 503);
    return await callback();
  } finally {
    await nats.start();
    await waitForHealthStatus(follower, 200);
    await waitForHealthStatus(otherFollower, 200);
  }
}

test('an order sent to a follower reaches sockets on every process', async () => {
  const trader = await createTrader();
  const sockets = await Promise.all(
    [leader, follower, otherFollower].map((server) => connectTestSocket(server, trader)),
  );
  await Promise.all(sockets.map((socket) => socket.subscribe('orders')));

  const order = await placeOrder(routeTraderTo(follower, trader), BID);

  for (const socket of sockets) {
    expect(await socket.waitForFrame(({ t }) => t === 'order')).toEqual({ t: 'order', ...order });
  }
});

test("a follower's socket receives book changes", async () => {
  const socket = await connectTestSocket(follower);
  await socket.subscribe('book:ETH-USDT');
  await socket.waitForFrame(({ t }) => t === 'book');

  await placeOrder(await createTrader(), { ...BID, symbol: 'ETH-USDT' });

  const { bids } = await socket.waitForFrame((frame) => frame.bids?.length > 0);
  expect(bids).toEqual([['100', '1']]);
});

test("a follower returns the engine's refusal", async () => {
  const trader = routeTraderTo(follower, await createTrader());

  await expectProblem(sendOrder(trader, { ...BID, qty: '11' }), 422, 'insufficient_balance');
});

test('a session that one follower revokes ends on the other processes', async () => {
  const trader = await createTrader();
  const servers = [leader, otherFollower];
  const sockets = await Promise.all(servers.map((server) => connectTestSocket(server, trader)));

  await routeTraderTo(follower, trader).api.delete('/auth/session').expect(204);

  expect(await Promise.all(sockets.map((socket) => socket.waitForClose()))).toEqual([4401, 4401]);
  for (const server of servers) {
    await routeTraderTo(server, trader).api.get('/balances').expect(401);
  }
});

describe('while NATS is down', () => {
  test('the leader trades', async () => {
    const trader = await createTrader();

    expect(await runWithoutNats(() => placeOrder(trader, BID))).toMatchObject({ status: 'open' });
  });

  test('a follower closes its sockets with 1013', async () => {
    const socket = await connectTestSocket(follower, await createTrader());

    expect(await runWithoutNats(socket.waitForClose)).toBe(1013);
  });
});

describe('after a NATS outage', () => {
  test('a follower refuses a cached session that was revoked during it', async () => {
    const trader = await createTrader();
    const followerApi = routeTraderTo(follower, trader).api;
    await followerApi.get('/balances').expect(200);

    await runWithoutNats(() => trader.api.delete('/auth/session').expect(204));

    await followerApi.get('/balances').expect(401);
  });

  test('a follower serves a market that opened during it', async () => {
    const { spotSymbol } = await runWithoutNats(() => createTestMarket(leader));

    await expect
      .poll(async () => (await follower.api.get(`/markets/${spotSymbol}/book`)).status, {
        timeout: 5000,
      })
      .toBe(200);
  });

  test('each order of a running load is applied once', { timeout: FAULT_TIMEOUT_MS }, async () => {
    const restartNats = () => runWithoutNats(() => waitForHealthStatus(otherFollower, 503));

    const load = await runLoadWithFaults(leader, restartNats, [follower.url, otherFollower.url]);

    await expectOrdersAppliedOnce(leader.pool, load);
  });
});
