import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { createFakeAddress } from '../../dev/chain/fakeAddresses.js';
import { creditAccount } from '../../dev/creditAccount.js';
import { listAuditEntries } from '../../src/agent-console/audit/auditRepository.js';
import { raiseAlert } from '../../src/alerts/alertRepository.js';
import { listBalances } from '../../src/ledger/ledgerRepository.js';
import { SYSTEM_ACCOUNT_IDS } from '../../src/ledger/systemAccounts.js';
import { signInStaff } from '../support/consoleClient.js';
import { startTestServer } from '../support/startTestServer.js';
import { expectReconciled } from '../support/trading.js';
import {
  getBalance,
  getDepositAddress,
  requestWithdrawal,
  TEST_PIN,
  waitForTransfer,
} from '../support/transfers.js';
import { waitUntil } from '../support/waitUntil.js';

const { operator, insuranceFund } = SYSTEM_ACCOUNT_IDS;

let server;
let admin;

beforeAll(async () => {
  server = await startTestServer();
  admin = await signInStaff(server, 'admin');
  await server.pool.query('UPDATE networks SET confirmation_count = 1');
});
afterEach(() => expectReconciled(server));
afterAll(() => server.stop());

const getSystemBalance = async (accountId, asset) =>
  (await listBalances(server.pool, accountId)).find((balance) => balance.asset === asset)
    ?.available;

const listEntries = (action) => listAuditEntries(server.pool, { action, limit: 50 });

const waitForPageText = (path, text) =>
  waitUntil(async () => (await admin.getPage(path)).includes(text));

const postOrder = (trader, fields) =>
  trader.api
    .post('/orders')
    .send({ clientOrderId: randomUUID(), symbol: 'BTC-USDT', side: 'buy', ...fields });
const postLimitOrder = (trader) =>
  postOrder(trader, { type: 'limit', price: '40000', qty: '0.001' });

describe('treasury', () => {
  const allocate = (fields) =>
    admin.submitForm('/treasury/allocations', { destination: 'insuranceFund', ...fields });

  test('a deposit to the displayed address is credited to the operator', async () => {
    const html = await admin.getPage('/treasury?deposit=LTC-LTC');
    const [, address] = html.match(/class="address selectable">(\w+)</);
    await server.services.devChain.sendDeposit({
      asset: 'LTC',
      network: 'LTC',
      address,
      amount: '7',
    });
    expect(await waitUntil(() => getSystemBalance(operator, 'LTC'))).toBe('7');
  });

  test('a double submit allocates once and is audited once', async () => {
    await creditAccount(server, operator, { SOL: '100' });
    const fields = { asset: 'SOL', amount: '30', submissionId: randomUUID() };
    await Promise.all([allocate(fields), allocate(fields)]);

    expect(await getSystemBalance(insuranceFund, 'SOL')).toBe('30');
    const entries = (await listEntries('funds_allocated')).filter(
      ({ details }) => details.asset === 'SOL',
    );
    expect(entries).toMatchObject([{ staffEmail: admin.email, details: { amount: '30' } }]);
  });

  test('accepts an amount with spaces and a decimal comma', async () => {
    await creditAccount(server, operator, { DOGE: '2000' });
    await allocate({ asset: 'DOGE', amount: ' 1 234,50 ' });
    expect(await getSystemBalance(insuranceFund, 'DOGE')).toBe('1234.5');
  });

  test.each([
    ['1,234', 'The separator is ambiguous. Type 1234 or 1.234.'],
    ['-5', 'Enter a number, such as 1234.5.'],
    ['0', 'Enter a number above 0.'],
    ['0.000000001', 'Use at most 8 decimal places.'],
    ['5', 'The operator account does not hold enough BTC.'],
  ])('refuses amount=%s and keeps it in the form', async (amount, expectedMessage) => {
    await creditAccount(server, operator, { BTC: '0.1' });
    const { text } = await allocate({ asset: 'BTC', amount });
    expect(text).toContain(expectedMessage);
    expect(text).toContain(`<input value="${amount}"`);
  });
});

describe('markets', () => {
  test('a halted market refuses orders until it is resumed, and still cancels them', async () => {
    const trader = await server.createTestUser({ balances: { USDT: '100' } });
    const { body: order } = await postLimitOrder(trader).expect(200);

    await admin.submitForm('/markets/BTC-USDT/halt');
    expect((await postLimitOrder(trader)).body.code).toBe('market_halted');
    await trader.api.delete(`/orders/${order.id}`).expect(200);

    await admin.submitForm('/markets/BTC-USDT/open');
    await postLimitOrder(trader).expect(200);
  });

  test('funding a pool moves both assets from the operator', async () => {
    await creditAccount(server, operator, { ETH: '10', USDT: '30000' });
    await admin.submitForm('/markets/ETH-USDT/pool', {
      baseAmount: '10',
      initialPrice: '3 000',
      gridSpacingPct: '0,05',
    });
    const pools = await server.services.engine.execute('listPools');
    expect(pools.find(({ symbol }) => symbol === 'ETH-USDT')).toMatchObject({
      baseBalance: '10',
      quoteBalance: '30000',
      gridSpacing: '0.0005',
    });
    expect(await getSystemBalance(operator, 'ETH')).toBeUndefined();
  });

  test.each([
    ['25 000', '25000'],
    ['', null],
  ])(
    'the position limit "%s" appears in GET /markets as %s',
    async (maxPositionNotional, expectedLimit) => {
      await admin.submitForm('/markets/BTCUSDT/position-limit', { maxPositionNotional });
      const { body } = await server.api.get('/markets');
      expect(body.items.find(({ symbol }) => symbol === 'BTCUSDT').maxPositionNotional).toBe(
        expectedLimit,
      );
    },
  );
});

describe('freezing', () => {
  test('cancels open orders', async () => {
    const trader = await server.createTestUser({ balances: { USDT: '100' } });
    await postLimitOrder(trader).expect(200);
    await admin.submitForm(`/traders/${trader.userId}/freeze`);
    expect(await getBalance(trader, 'USDT')).toEqual({ available: '100', locked: '0' });
  });

  test('refuses orders until the account is unfrozen', async () => {
    const trader = await server.createTestUser({ balances: { USDT: '100' } });
    await admin.submitForm(`/traders/${trader.userId}/freeze`);
    expect((await postLimitOrder(trader)).body.code).toBe('account_frozen');
    await admin.submitForm(`/traders/${trader.userId}/unfreeze`);
    await postLimitOrder(trader).expect(200);
  });
});

describe('withdrawals above the threshold', () => {
  async function requestLargeWithdrawal() {
    await admin.submitForm('/withdrawals/thresholds/USDT', { amount: '50' });
    const trader = await server.createTestUser({ pin: TEST_PIN, balances: { USDT: '100' } });
    const address = createFakeAddress('TRC20', trader.userId);
    const { id } = await requestWithdrawal(server, trader, {
      asset: 'USDT',
      network: 'TRC20',
      address,
      amount: '60',
    });
    expect(await admin.getPage('/withdrawals')).toContain(address);
    return { trader, id };
  }

  test('an approved withdrawal is sent', async () => {
    const { trader, id } = await requestLargeWithdrawal();
    await admin.submitForm(`/withdrawals/${id}/approve`);
    expect(await waitForTransfer(trader, { status: 'completed' })).toMatchObject({ id });
  });

  test('the queue marks a frozen trader', async () => {
    const { trader } = await requestLargeWithdrawal();
    await admin.submitForm(`/traders/${trader.userId}/freeze`);
    expect(await admin.getPage('/withdrawals')).toContain('>Frozen<');
  });

  test('a rejected withdrawal returns its funds', async () => {
    const { trader, id } = await requestLargeWithdrawal();
    await admin.submitForm(`/withdrawals/${id}/reject`);
    expect(await getBalance(trader, 'USDT')).toEqual({ available: '100', locked: '0' });
  });
});

describe('held deposits', () => {
  async function sendUntaggedDeposit() {
    const trader = await server.createTestUser();
    const { address } = await getDepositAddress(trader, { asset: 'XRP', network: 'XRP' });
    const { txHash } = await server.services.devChain.sendDeposit({
      asset: 'XRP',
      network: 'XRP',
      address,
      amount: '25',
    });
    const deposit = await waitUntil(async () => {
      const { items } = await server.services.wallet.listHeldDeposits({ limit: 50 });
      return items.find((item) => item.txHash === txHash);
    });
    return {
      trader,
      assignDeposit: (text) => admin.submitForm(`/deposits/${deposit.id}/assign`, { trader: text }),
    };
  }

  test('a repeated assignment credits the trader once', async () => {
    const { trader, assignDeposit } = await sendUntaggedDeposit();
    await assignDeposit(` ${trader.email.toUpperCase()} `);
    expect((await assignDeposit(trader.email)).text).toContain(
      'This deposit has already been assigned.',
    );
    expect((await getBalance(trader, 'XRP')).available).toBe('25');
  });

  test('the start of an e-mail address does not identify a trader', async () => {
    const { trader, assignDeposit } = await sendUntaggedDeposit();
    expect((await assignDeposit(trader.email.slice(0, 20))).text).toContain(
      'No trader has this e-mail address or ID.',
    );
  });
});

describe('solvency', () => {
  test('shows the result of a requested reconciliation', async () => {
    await admin.submitForm('/solvency/reconcile');
    expect(await waitForPageText('/solvency', 'The ledger is balanced')).toBe(true);
  });

  test('shows a shortfall when traders are owed more than is on chain', async () => {
    await server.createTestUser({ balances: { BTC: '1.5' } });
    vi.spyOn(server.chainGateways.BTC, 'getHotWalletBalance').mockResolvedValue('1');
    await admin.submitForm('/solvency/holdings');
    expect(await waitForPageText('/solvency/holdings', 'Short by 0.5<')).toBe(true);
  });

  test('shows an alert until it is dismissed', async () => {
    await raiseAlert(server.pool, {
      key: 'test:alert',
      message: 'A node is down',
      raisedAt: server.clock.now(),
    });
    expect(await admin.getPage('/solvency')).toContain('A node is down');
    await admin.submitForm('/solvency/alerts/test%3Aalert/dismiss');
    expect(await admin.getPage('/solvency')).not.toContain('A node is down');
  });
});
