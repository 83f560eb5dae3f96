import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createDevServer } from '../../dev/createDevServer.js';
import { dropDatabase } from '../../dev/database.js';
import { MAX_QUEUE_LENGTH } from '../../src/engine/writer/CommandQueue.js';
import { LazyTransaction } from '../../src/engine/writer/LazyTransaction.js';
import { WRITER_APPLICATION_NAME } from '../../src/engine/writer/WriterSession.js';
import { ApiError } from '../../src/http/ApiError.js';
import { cancelAllOrders } from '../../src/orders/orderCommands.js';
import { startProxiedServer } from '../support/startProxiedServer.js';
import { createTestConfig } from '../support/startTestServer.js';
import { expectReconciled, getBook, getOrder, listItems } from '../support/trading.js';
import { createSpotFixture } from '../support/tradingFixture.js';
import { waitUntil } from '../support/waitUntil.js';

const BID = { side: 'buy', type: 'limit', price: '100', qty: '1' };

let proxy;
let server;

beforeAll(async () => {
  ({ proxy, server } = await startProxiedServer());
});

afterAll(async () => {
  await expectReconciled(server);
  await server.stop();
  proxy.close();
});

const executeCommand = (type, payload) => server.services.engine.execute(type, payload);

const executeBid = (symbol, { userId }) =>
  executeCommand('placeOrder', { ...BID, symbol, userId, clientOrderId: randomUUID() });

test('open orders keep their time priority across a restart', async () => {
  const { buyer, seller } = await createSpotFixture(server);
  const amendedOrder = await buyer.placeBuy({ ...BID, price: '99' });
  const firstOrder = await buyer.placeBuy(BID);
  await buyer.api.patch(`/orders/${amendedOrder.id}`).send({ price: '100' }).expect(200);

  await server.restart();
  await seller.placeSell({ qty: '1' });

  expect(await getOrder(buyer, firstOrder)).toMatchObject({ status: 'filled' });
});

describe('a command that fails after changing the state', () => {
  test.each([
    ['a failing write', (batch) => batch.addWrite((db) => db.query('SELECT 1 / 0'))],
    [
      'a late refusal',
      () => {
        throw new ApiError(422, 'invalid_request', 'Refused after a change');
      },
    ],
  ])('through %s is undone, and the rest of its batch commits once', async (name, causeFailure) => {
    const { symbol, buyer } = await createSpotFixture(server);
    server.services.engine.registerCommands({
      cancelAndFail: {
        apply(batch, payload) {
          cancelAllOrders.apply(batch, payload);
          causeFailure(batch);
        },
      },
    });

    const results = await Promise.allSettled([
      executeBid(symbol, buyer),
      executeCommand('cancelAndFail', { userId: buyer.userId }),
      executeBid(symbol, buyer),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect((await getBook(server, symbol)).bids).toEqual([['100', '2']]);
    expect(await listItems(buyer, '/orders', { status: 'open' })).toHaveLength(2);
  });
});

test('a write that fails because the disk is full returns 503', async () => {
  server.services.engine.registerCommands({
    writeToFullDisk: {
      apply: (batch) => batch.addWrite((db) => db.query('DO $$ BEGIN RAISE disk_full; END $$')),
    },
  });

  await expect(executeCommand('writeToFullDisk')).rejects.toMatchObject({ status: 503 });
});

describe('a lost connection', () => {
  test.each([
    { moment: 'before', isCommitDelivered: false },
    { moment: 'after', isCommitDelivered: true },
  ])('just $moment COMMIT applies a command exactly once', async ({ isCommitDelivered }) => {
    const { buyer, seller } = await createSpotFixture(server);
    const referenceId = randomUUID();
    proxy.breakAtCommit({ marker: referenceId, isCommitDelivered });

    await executeCommand('transferFunds', {
      fromAccountId: buyer.userId,
      toAccountId: seller.userId,
      asset: 'USDT',
      amount: '10',
      type: 'allocation',
      referenceId,
    });

    expect(proxy.hasPendingFault()).toBe(false);
    expect(await seller.getBalance()).toEqual({ available: '10', locked: '0' });
  });

  test('while idle is replaced without a restart', async () => {
    const { buyer } = await createSpotFixture(server);
    await server.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1`,
      [WRITER_APPLICATION_NAME],
    );

    expect(await buyer.placeBuy(BID)).toMatchObject({ status: 'open' });
  });
});

test('the status of a transaction from before a PostgreSQL crash is unknown', async () => {
  const statsResetTimeBeforeCrash = '2000-01-01T00:00:00Z';
  const client = await server.pool.connect();
  onTestFinished(() => client.release());
  const transaction = new LazyTransaction(client);
  await transaction.query('SELECT 1');
  await transaction.commit();

  expect(await transaction.resolveStatus(server.pool, statsResetTimeBeforeCrash)).toBe('unknown');
});

test('a full queue refuses further commands with engine_overloaded', async () => {
  const results = await Promise.allSettled(
    Array.from({ length: MAX_QUEUE_LENGTH + 1 }, () => executeCommand('ping')),
  );

  expect(results[0].status).toBe('fulfilled');
  expect(results.at(-1).reason).toMatchObject({ status: 503, code: 'engine_overloaded' });
});

test('a standby is unhealthy and runs no leader task until the leader stops', async () => {
  const config = await createTestConfig();
  const leader = await createDevServer({ config });
  const standby = await createDevServer({ config });
  onTestFinished(() => standby.stop().then(() => dropDatabase(config.databaseUrl)));
  await leader.start();
  const standbyApi = supertest(`http://127.0.0.1:${await standby.start()}`);
  const startTask = vi.fn();
  await standby.context.services.engine.registerLeaderTask(startTask);

  await standbyApi.get('/health').expect(503);
  expect(startTask).not.toHaveBeenCalled();
  await leader.stop();

  await waitUntil(async () => (await standbyApi.get('/health')).ok);
  expect(startTask).toHaveBeenCalledOnce();
});
