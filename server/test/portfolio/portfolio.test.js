import { Decimal, sumDecimals } from '@daric/trading-rules/decimal';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createFakeAddress } from '../../dev/chain/fakeAddresses.js';
import { creditAccount } from '../../dev/creditAccount.js';
import { queryRow, queryRows } from '../../src/db/queries.js';
import { convertAmount } from '../support/convert.js';
import { startTestServer } from '../support/startTestServer.js';
import { expectProblem, getBalance, listItems, placeOrder, readBody } from '../support/trading.js';
import { requestWithdrawal, TEST_PIN, waitForTransfer } from '../support/transfers.js';

const REVIEW_THRESHOLD = '50';

let server;
beforeAll(async () => {
  server = await startTestServer();
  await server.services.devMarkets.fundPools(['BTC', 'ETH']);
  await server.services.wallet.setReviewThreshold('USDT', REVIEW_THRESHOLD);
  await moveBtcPrice('64000');
});
afterAll(() => server.stop());

const createTrader = (balances) => server.createTestUser({ pin: TEST_PIN, balances });

const moveBtcPrice = (price) => server.services.devMarkets.movePrice({ symbol: 'BTC-USDT', price });

const openLong = (trader) =>
  placeOrder(trader, { symbol: 'BTCUSDT', side: 'buy', qty: '0.01', leverage: 5 });

const withdrawUsdt = (trader, amount) =>
  requestWithdrawal(server, trader, {
    asset: 'USDT',
    network: 'TRC20',
    address: createFakeAddress('TRC20', trader.userId),
    amount,
  });

const getPortfolio = (trader) =>
  readBody(trader.api.get('/portfolio').query({ since: server.clock.now().toISOString() }));

describe('GET /portfolio', () => {
  test('counts every deposit of a trader without snapshots', async () => {
    const trader = await createTrader({ USDT: '100', BTC: '0.5' });
    expect(await getPortfolio(trader)).toMatchObject({
      openingValue: '0',
      depositedValue: '32100',
      withdrawnValue: '0',
    });
  });

  test('counts only the transfers after the opening snapshot', async () => {
    const trader = await createTrader({ USDT: '100' });
    await server.services.portfolio.takeSnapshots();
    await creditAccount(server, trader.userId, { USDT: '40' });
    await withdrawUsdt(trader, '20');
    await waitForTransfer(trader, { status: 'completed' });
    expect(await getPortfolio(trader)).toMatchObject({
      openingValue: '100',
      depositedValue: '40',
      withdrawnValue: '20',
    });
  });

  test('values a deposit at the price of its time', async () => {
    const trader = await createTrader({ BTC: '1' });
    server.clock.advanceBy(60_000);
    await moveBtcPrice('64500');
    expect((await getPortfolio(trader)).depositedValue).toBe('64000');
  });
});

describe('snapshots', () => {
  async function createTraderWithSnapshots(dayCount) {
    const trader = await createTrader();
    await server.pool.query(
      `INSERT INTO portfolio_snapshots (user_id, taken_at, last_entry_id, value)
       SELECT $1, date_bin('15 minutes', $2::timestamptz, 'epoch') - age * interval '15 minutes', 0, age
       FROM generate_series(0, $3 * 96 - 1) AS age`,
      [trader.userId, server.clock.now(), dayCount],
    );
    return trader;
  }

  test('a new trader has none', async () => {
    expect(await listItems(await createTrader(), '/portfolio/snapshots', { range: '1y' })).toEqual(
      [],
    );
  });

  test('a snapshot includes unrealised PnL at the mark price', async () => {
    const trader = await createTrader({ USDT: '1000' });
    await openLong(trader);
    await moveBtcPrice('65000');
    await server.services.portfolio.takeSnapshots();

    const [position] = await listItems(trader, '/positions');
    const { markPrice } = (await listItems(trader, '/tickers')).find(
      ({ symbol }) => symbol === 'BTCUSDT',
    );
    const pnl = Decimal(markPrice).minus(position.entryPrice).times(position.qty);
    const { available, locked } = await getBalance(trader, 'USDT');
    const [snapshot] = await listItems(trader, '/portfolio/snapshots', { range: '1d' });
    expect(snapshot.value).toBe(sumDecimals([available, locked, pnl]).toString());
  });

  test('a long range is sampled down to 120 points', async () => {
    const trader = await createTraderWithSnapshots(40);
    expect(await listItems(trader, '/portfolio/snapshots', { range: '1M' })).toHaveLength(120);
  });

  test('pruning keeps a full week, and four a day for the rest of a year', async () => {
    const { userId } = await createTraderWithSnapshots(370);
    await server.services.portfolio.pruneSnapshots();
    const { rowCount } = await server.pool.query(
      'SELECT FROM portfolio_snapshots WHERE user_id = $1',
      [userId],
    );
    expect(rowCount).toBe(7 * 96 + 358 * 4);
  });
});

describe('GET /balances/{asset}/locks', () => {
  test('lists the position, withdrawal and order that add up to the locked amount', async () => {
    const trader = await createTrader({ USDT: '1000' });
    await openLong(trader);
    await withdrawUsdt(trader, '60');
    await placeOrder(trader, { symbol: 'BTC-USDT', side: 'buy', price: '40000', qty: '0.001' });

    const locks = await listItems(trader, '/balances/USDT/locks');
    const { locked } = await getBalance(trader, 'USDT');
    expect(locks.map((lock) => lock.type)).toEqual(['position', 'transfer', 'order']);
    expect(sumDecimals(locks.map((lock) => lock.amount)).toString()).toBe(locked);
  });

  test('sums the locks beyond the largest 100', async () => {
    const trader = await createTrader({ USDT: '10000' });
    const order = { symbol: 'BTC-USDT', side: 'buy', price: '10000', qty: '0.001' };
    await Promise.all(Array.from({ length: 102 }, () => placeOrder(trader, order)));
    const { unlistedAmount } = await readBody(trader.api.get('/balances/USDT/locks'));
    expect(unlistedAmount).toBe('20');
  });
});

describe('GET /ledger-entries', () => {
  let trader;
  let order;
  let conversion;
  beforeAll(async () => {
    trader = await createTrader({ USDT: '100' });
    order = await placeOrder(trader, { symbol: 'BTC-USDT', side: 'buy', quoteQty: '50' });
    conversion = await convertAmount(trader, '10', 'USDT', 'ETH');
  });

  test("gives an asset's entries newest first, with the balance after each and its cause", async () => {
    expect(await listItems(trader, '/ledger-entries', { asset: 'USDT' })).toMatchObject([
      {
        type: 'conversion',
        amount: '-10',
        balanceAfter: '40',
        reference: { type: 'conversion', id: conversion.id, toAsset: 'ETH' },
      },
      {
        type: 'trade',
        amount: '-50',
        balanceAfter: '50',
        reference: { type: 'order', id: order.id, side: 'buy' },
      },
      { type: 'deposit', amount: '100', balanceAfter: '100' },
    ]);
  });

  test.each([
    [{ category: 'fee' }, ['trade_fee BTC']],
    [{ category: 'conversion' }, ['conversion ETH', 'conversion USDT']],
    [{ category: 'trade', asset: 'BTC' }, ['trade BTC']],
    [{ category: 'funding' }, []],
  ])('filters by %j', async (filters, expectedEntries) => {
    const entries = await listItems(trader, '/ledger-entries', filters);
    expect(entries.map(({ type, asset }) => `${type} ${asset}`)).toEqual(expectedEntries);
  });

  test.each([{}, { asset: 'USDT' }])(
    'continues from the cursor with the filters %j',
    async (filters) => {
      const firstPage = await readBody(
        trader.api.get('/ledger-entries').query({ ...filters, limit: 2 }),
      );
      const laterEntries = await listItems(trader, '/ledger-entries', {
        ...filters,
        cursor: firstPage.nextCursor,
      });
      expect([...firstPage.items, ...laterEntries]).toEqual(
        await listItems(trader, '/ledger-entries', filters),
      );
    },
  );

  test("the filter index holds traders' entries and no pool's or system account's", async () => {
    const { predicate } = await queryRow(
      server.pool,
      `SELECT pg_get_expr(indpred, indrelid) AS predicate FROM pg_index
       WHERE indexrelid = 'ledger_entries_by_asset_and_type'::regclass`,
    );
    const indexedKinds = await queryRows(
      server.pool,
      `SELECT DISTINCT kind FROM ledger_entries JOIN accounts ON accounts.id = account_id
       WHERE ${predicate}`,
    );
    expect(indexedKinds).toEqual([{ kind: 'trader' }]);
  });

  test('shows an entry only to its owner', async () => {
    const [entry] = await listItems(trader, '/ledger-entries');
    expect(await readBody(trader.api.get(`/ledger-entries/${entry.id}`))).toEqual(entry);
    await expectProblem(
      (await createTrader()).api.get(`/ledger-entries/${entry.id}`),
      404,
      'not_found',
    );
  });
});
