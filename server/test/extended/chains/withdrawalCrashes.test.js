import { fork } from 'node:child_process';
import { once } from 'node:events';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dropDatabase } from '../../../dev/database.js';
import { createPool } from '../../../src/db/pool.js';
import { createLogger } from '../../../src/logger.js';
import { startAnvil } from '../../support/chains/startAnvil.js';
import { mineUntil, mineUntilFinished } from '../../support/chains/testChain.js';
import { findFreePort } from '../../support/findFreePort.js';
import { createTestConfig } from '../../support/startTestServer.js';
import { expectReconciled } from '../../support/trading.js';
import { getBalance, TEST_PIN } from '../../support/transfers.js';
import { waitUntil } from '../../support/waitUntil.js';

const SERVER_SCRIPT = new URL('../../support/chains/crashingServer.js', import.meta.url);

let chain;
let config;
let pool;
let serverProcess;

async function startServerProcess() {
  serverProcess = fork(
    SERVER_SCRIPT,
    [JSON.stringify({ config, environment: chain.environment })],
    { execArgv: [] },
  );
  await once(serverProcess, 'message');
}

async function scheduleCrash(step) {
  serverProcess.send(step);
  await once(serverProcess, 'message');
}

async function createTrader() {
  const api = supertest.agent(`http://127.0.0.1:${config.port}`);
  const { body } = await api.post('/dev/users').send({ pin: TEST_PIN, balances: { USDT: '100' } });
  return { ...body, api: api.auth(body.token, { type: 'bearer' }) };
}

async function requestWithdrawal({ api, email }, withdrawal) {
  const { body: intent } = await api
    .post('/withdrawal-intents')
    .send({ ...withdrawal, isDeviceRooted: false })
    .expect(200);
  const { subject } = await waitUntil(
    async () => (await api.get('/dev/emails').query({ to: email })).body.items[0],
  );
  await api
    .post('/withdrawals')
    .send({ intentId: intent.id, code: subject.match(/\d{6}/)[0], pin: TEST_PIN })
    .expect(200);
}

beforeAll(async () => {
  chain = await startAnvil();
  await chain.fundGas();
  await chain.sendPayment({ asset: 'USDT', address: chain.hotWalletAddress, amount: '10000' });
  await chain.mineBlocks(1);
  config = await createTestConfig({ port: await findFreePort() });
  pool = createPool(config, createLogger(config));
  await startServerProcess();
});
afterAll(async () => {
  serverProcess.kill('SIGKILL');
  await chain.stop();
  await pool.end();
  await dropDatabase(config.databaseUrl);
});

test.each([
  'before signing',
  'between signing and storing',
  'between storing and broadcasting',
  'after broadcasting',
  'after mining',
  'during settlement',
])('SIGKILL %s pays a withdrawal exactly once', async (step) => {
  const trader = await createTrader();
  const withdrawal = {
    asset: 'USDT',
    network: 'ERC20',
    address: await chain.createRecipient(),
    amount: '50',
  };
  await scheduleCrash(step);
  await requestWithdrawal(trader, withdrawal);
  await mineUntil(chain, () => serverProcess.signalCode === 'SIGKILL');

  await startServerProcess();
  await mineUntilFinished(chain, trader, 'withdrawal');

  expect(await chain.getBalance(withdrawal)).toBe('50');
  expect(await getBalance(trader, 'USDT')).toEqual({ available: '46', locked: '0' });
  await expectReconciled({ pool });
});
