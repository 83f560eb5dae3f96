import { Decimal } from '@daric/trading-rules/decimal';
import { getTotalBalance } from '@daric/trading-rules/valuation';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createFakeAddress } from '../../dev/chain/fakeAddresses.js';
import { creditAccount } from '../../dev/creditAccount.js';
import { MAX_STATEMENT_ENTRIES } from '../../src/portfolio/statementService.js';
import { convertAmount } from '../support/convert.js';
import { waitForEmail } from '../support/emails.js';
import { startTestServer } from '../support/startTestServer.js';
import { expectProblem, listItems, placeOrder, readBody } from '../support/trading.js';
import { requestWithdrawal, TEST_PIN, waitForTransfer } from '../support/transfers.js';

const ALL_TIME = { from: '2000-01-01T00:00:00Z', to: '3000-01-01T00:00:00Z' };
const HOUR_MS = 60 * 60_000;

let server;
beforeAll(async () => {
  server = await startTestServer();
  await server.services.devMarkets.fundPools(['BTC', 'ETH', 'XRP']);
});
afterAll(() => server.stop());

const postStatement = (trader, period) =>
  trader.api.post('/statements').send({ ...ALL_TIME, ...period });

async function receiveStatement(trader, period) {
  await readBody(postStatement(trader, period));
  const { attachments } = await waitForEmail(server, trader.email, /statement/);
  const lines = attachments[0].content.trimEnd().split(/\r?\n/).slice(1);
  return lines.map((line) => {
    const [, type, asset, amount, balanceAfter] = line.split(',');
    return { type, asset, amount, balanceAfter };
  });
}

/** Each action takes a trader and a size from 1 to 999. */
const RANDOM_ACTIONS = [
  (trader, size) => creditAccount(server, trader.userId, { XRP: `${size}.000001` }),
  (trader, size) =>
    placeOrder(trader, { symbol: 'BTC-USDT', side: 'buy', quoteQty: `1${size}.37` }),
  (trader, size) => placeOrder(trader, { symbol: 'ETH-USDT', side: 'sell', qty: `0.0${size}` }),
  (trader, size) => convertAmount(trader, `${size}.123`, 'USDT', 'XRP'),
  (trader, size) => convertAmount(trader, `0.00${size}`, 'ETH', 'BTC'),
  async (trader, size) => {
    const order = {
      symbol: 'BTCUSDT',
      qty: Decimal(size % 20)
        .plus(1)
        .div(1000)
        .toString(),
    };
    await placeOrder(trader, { ...order, side: 'sell', leverage: 10 });
    const [position] = await listItems(trader, '/positions', { status: 'open' });
    await placeOrder(trader, { ...order, side: 'buy', positionId: position.id });
  },
];

async function payFundingAndLiquidate(trader) {
  await placeOrder(trader, { symbol: 'BTCUSDT', side: 'buy', qty: '0.01', leverage: 100 });
  await server.services.engine.execute('sampleMarkPrices', {});
  server.clock.advanceBy(8 * HOUR_MS);
  await server.services.engine.execute('sampleMarkPrices', {});
  await server.services.devMarkets.movePrice({ symbol: 'BTC-USDT', price: '63500' });
}

test('the rows of a seeded random history add up to the balances exactly', async () => {
  const trader = await server.createTestUser({
    pin: TEST_PIN,
    balances: { USDT: '100000', ETH: '10' },
  });
  const steps = fc.tuple(fc.constantFrom(...RANDOM_ACTIONS), fc.integer({ min: 1, max: 999 }));
  for (const [runAction, size] of fc.sample(steps, { seed: 20260331, numRuns: 200 })) {
    await runAction(trader, size);
  }
  await payFundingAndLiquidate(trader);
  const address = createFakeAddress('TRC20', trader.userId);
  await requestWithdrawal(server, trader, {
    asset: 'USDT',
    network: 'TRC20',
    address,
    amount: '20',
  });
  await waitForTransfer(trader, { status: 'completed' });

  const rows = await receiveStatement(trader);
  const sumsByAsset = {};
  for (const { asset, amount, balanceAfter } of rows) {
    sumsByAsset[asset] = Decimal(amount)
      .plus(sumsByAsset[asset] ?? 0)
      .toString();
    expect(balanceAfter).toBe(sumsByAsset[asset]);
  }
  const balances = await listItems(trader, '/balances');
  expect(sumsByAsset).toEqual(
    Object.fromEntries(
      balances.map((balance) => [balance.asset, getTotalBalance(balance).toString()]),
    ),
  );
  expect([...new Set(rows.map((row) => row.type))].sort()).toEqual([
    'conversion',
    'deposit',
    'funding',
    'futures_fee',
    'liquidation',
    'realised_pnl',
    'trade',
    'trade_fee',
    'withdrawal',
    'withdrawal_fee',
  ]);
});

test('a period starts with its opening balances and omits later entries', async () => {
  const trader = await server.createTestUser({ balances: { USDT: '100' } });
  server.clock.advanceBy(HOUR_MS);
  const from = server.clock.now();
  await creditAccount(server, trader.userId, { USDT: '20' });
  server.clock.advanceBy(HOUR_MS);
  const to = server.clock.now();
  await creditAccount(server, trader.userId, { USDT: '3', BTC: '1' });

  expect(await receiveStatement(trader, { from, to })).toEqual([
    { type: 'opening_balance', asset: 'USDT', amount: '100', balanceAfter: '100' },
    { type: 'deposit', asset: 'USDT', amount: '20', balanceAfter: '120' },
  ]);
});

test.each([
  [{ from: '2020-02-01T00:00:00Z', to: '2020-01-01T00:00:00Z' }, 422, 'invalid_period'],
  [{ from: '2999-01-01T00:00:00Z' }, 422, 'invalid_period'],
  [{ from: '2016-12-31T23:59:60Z' }, 400, 'invalid_request'],
])('the period %j is refused with %i %s', async (period, status, code) => {
  await expectProblem(postStatement(await server.createTestUser(), period), status, code);
});

test('a period with too many entries is refused', async () => {
  const trader = await server.createTestUser();
  await server.pool.query(
    `INSERT INTO ledger_entries (created_at, account_id, asset, amount, balance_after, type)
     SELECT $2, $1, 'USDT', 1, balance, 'deposit' FROM generate_series(1, $3) AS balance`,
    [trader.userId, server.clock.now(), MAX_STATEMENT_ENTRIES + 1],
  );
  await expectProblem(postStatement(trader), 413, 'statement_too_large');
});

test('the eleventh statement within an hour is rate limited', async () => {
  server.config.areRateLimitsEnabled = true;
  onTestFinished(() => {
    server.config.areRateLimitsEnabled = false;
  });
  const trader = await server.createTestUser();
  await Promise.all(Array.from({ length: 10 }, () => readBody(postStatement(trader))));
  await expectProblem(postStatement(trader), 429, 'rate_limited');
});
