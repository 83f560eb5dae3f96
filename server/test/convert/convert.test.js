import { Decimal, roundDown } from '@daric/trading-rules/decimal';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { LARGE_QUOTE_LIMIT } from '../../src/convert/quoteCapacity.js';
import { convertAmount, createQuote, postExecution, postQuote } from '../support/convert.js';
import { startTestServer } from '../support/startTestServer.js';
import { expectReconciled, placeOrder } from '../support/trading.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
  await server.services.devMarkets.fundPools(['BTC', 'ETH', 'XRP', 'SOL']);
});
// Releases the pool capacity that the test's quotes hold.
afterEach(() => server.clock.advanceBy(10_000));
afterAll(() => server.stop());

const createTrader = (balances) => server.createTestUser({ balances });

async function getAvailableByAsset(trader) {
  const { body } = await trader.api.get('/balances').expect(200);
  return Object.fromEntries(body.items.map(({ asset, available }) => [asset, available]));
}

async function getBestPrices(symbol) {
  const { bids, asks } = await server.services.engine.execute('getBook', { symbol, depth: 1 });
  return { bid: bids[0][0], ask: asks[0][0] };
}

describe('POST /convert/quote', () => {
  test("quotes the pool's ask for 10 s with no fee", async () => {
    const trader = await createTrader({ USDT: '10' });
    const { ask } = await getBestPrices('BTC-USDT');
    expect(await createQuote(trader, '10', 'USDT', 'BTC')).toMatchObject({
      toAmount: roundDown(Decimal(10).div(ask), 8).toString(),
      fee: '0',
      status: 'quoted',
      expiresInMs: 10_000,
    });
  });

  test('sells at one bid and buys at the other ask when neither side is USDT', async () => {
    const trader = await createTrader({ BTC: '0.001' });
    const { bid } = await getBestPrices('BTC-USDT');
    const { ask } = await getBestPrices('ETH-USDT');
    const { toAmount } = await createQuote(trader, '0.001', 'BTC', 'ETH');
    expect(toAmount).toBe(roundDown(Decimal(bid).times('0.001').div(ask), 8).toString());
  });

  test("ignores traders' orders", async () => {
    const trader = await createTrader({ USDT: '10' });
    const seller = await createTrader({ BTC: '1' });
    const { toAmount: expectedAmount } = await createQuote(trader, '10', 'USDT', 'BTC');
    const price = Decimal((await getBestPrices('BTC-USDT')).bid)
      .plus('0.1')
      .toString();
    const order = await placeOrder(seller, {
      symbol: 'BTC-USDT',
      side: 'sell',
      type: 'limit',
      price,
      qty: '1',
    });
    const { toAmount } = await createQuote(trader, '10', 'USDT', 'BTC');
    await seller.api.delete(`/orders/${order.id}`).expect(200);
    expect(toAmount).toBe(expectedAmount);
  });

  test.each([
    ['1', 'USDT', 'USDT', 'same_asset'],
    ['10.00000001', 'USDT', 'BTC', 'insufficient_balance'],
    ['0', 'USDT', 'BTC', 'convert_amount_too_small'],
    ['0.00000001', 'USDT', 'BTC', 'convert_amount_too_small'],
    ['1.000000001', 'USDT', 'BTC', 'convert_amount_too_precise'],
    ['1', 'USDT', 'DOGE', 'convert_unavailable'],
    ['1', 'UNLISTED', 'BTC', 'convert_unavailable'],
  ])('refuses %s %s to %s with %s', async (fromAmount, fromAsset, toAsset, expectedCode) => {
    const trader = await createTrader({ USDT: '10' });
    const { body } = await postQuote(trader, fromAmount, fromAsset, toAsset).expect(422);
    expect(body.code).toBe(expectedCode);
  });

  test('returns 403 for an unverified trader', async () => {
    const trader = await server.createTestUser({ kycStatus: 'none', balances: { USDT: '10' } });
    const { body } = await postQuote(trader, '10', 'USDT', 'BTC').expect(403);
    expect(body.code).toBe('kyc_required');
  });

  test.each([
    ['USDT', 'BTC'],
    ['BTC', 'USDT'],
    ['BTC', 'XRP'],
  ])('answers too much %s to %s with the largest amount that works', async (fromAsset, toAsset) => {
    const trader = await createTrader({ [fromAsset]: '1000000' });
    const { body } = await postQuote(trader, '1000000', fromAsset, toAsset).expect(422);
    expect(body.code).toBe('convert_limit_exceeded');
    await postQuote(trader, Decimal(body.maxFromAmount).plus('1e-8'), fromAsset, toAsset).expect(
      422,
    );
    await postQuote(trader, body.maxFromAmount, fromAsset, toAsset).expect(200);
  });

  test("limits the sum of simultaneous traders' quotes to a quarter of a level", async () => {
    // A level of the BTC pool is worth 250,000 USDT, so two of these quotes fit.
    const traders = await Promise.all(
      Array.from({ length: 6 }, () => createTrader({ USDT: '30000' })),
    );
    const responses = await Promise.all(
      traders.map((trader) => postQuote(trader, '30000', 'USDT', 'BTC')),
    );
    expect(responses.filter((response) => response.ok)).toHaveLength(2);
  });

  test("replaces the trader's previous quote", async () => {
    const trader = await createTrader({ USDT: '120000' });
    const previousQuote = await createQuote(trader, '60000', 'USDT', 'BTC');
    await createQuote(trader, '60000', 'USDT', 'BTC');
    const { body } = await postExecution(trader, previousQuote).expect(422);
    expect(body.code).toBe('quote_expired');
  });
});

describe('the limit on unexecuted large quotes', () => {
  const BALANCE = '1000000';

  async function getMaxFromAmount(trader) {
    const { body } = await postQuote(trader, BALANCE, 'USDT', 'BTC').expect(422);
    return body.maxFromAmount;
  }

  async function createLargestQuotes(trader, quoteCount) {
    for (let index = 0; index < quoteCount; index += 1) {
      await createQuote(trader, await getMaxFromAmount(trader), 'USDT', 'BTC');
    }
  }

  test("leaves half of the pool's capacity to other traders", async () => {
    const trader = await createTrader({ USDT: BALANCE });
    const otherTrader = await createTrader({ USDT: BALANCE });
    const capacity = await getMaxFromAmount(trader);
    await createLargestQuotes(trader, LARGE_QUOTE_LIMIT.maxUnexecutedCount + 1);
    expect(Number(await getMaxFromAmount(otherTrader))).toBeCloseTo(capacity / 2);
  });

  test('ends after its window', async () => {
    const trader = await createTrader({ USDT: BALANCE });
    const capacity = await getMaxFromAmount(trader);
    await createLargestQuotes(trader, LARGE_QUOTE_LIMIT.maxUnexecutedCount);
    server.clock.advanceBy(LARGE_QUOTE_LIMIT.windowMs + 10_000);
    expect(await getMaxFromAmount(trader)).toBe(capacity);
  });

  test('does not count small quotes', async () => {
    const trader = await createTrader({ USDT: BALANCE });
    const capacity = await getMaxFromAmount(trader);
    await Promise.all(Array.from({ length: 10 }, () => createQuote(trader, '100', 'USDT', 'BTC')));
    expect(await getMaxFromAmount(trader)).toBe(capacity);
  });
});

describe('POST /convert/execute', () => {
  test.each([
    ['10', 'USDT', 'XRP'],
    ['0.00077922', 'BTC', 'USDT'],
    ['0.00000922', 'BTC', 'USDT'],
    ['0.00000922', 'BTC', 'ETH'],
  ])('turns all of %s %s into exactly the quoted %s', async (fromAmount, fromAsset, toAsset) => {
    const trader = await createTrader({ [fromAsset]: fromAmount });
    const quote = await createQuote(trader, fromAmount, fromAsset, toAsset);
    const { body } = await postExecution(trader, quote).expect(200);
    expect(body.status).toBe('executed');
    expect(await getAvailableByAsset(trader)).toEqual({ [toAsset]: quote.toAmount });
    await expectReconciled(server);
  });

  test('moves the money once for twenty simultaneous executions', async () => {
    const trader = await createTrader({ USDT: '1000' });
    const quote = await createQuote(trader, '10', 'USDT', 'XRP');
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => postExecution(trader, quote).expect(200)),
    );
    expect(new Set(responses.map((response) => response.text)).size).toBe(1);
    expect(await getAvailableByAsset(trader)).toEqual({ USDT: '990', XRP: quote.toAmount });
  });

  test('returns the same result for a repeat after the deadline', async () => {
    const trader = await createTrader({ USDT: '20' });
    const conversion = await convertAmount(trader, '10', 'USDT', 'XRP');
    server.clock.advanceBy(60_000);
    const { body } = await postExecution(trader, conversion).expect(200);
    expect(body).toEqual(conversion);
  });

  test('refuses a quote after 10 s with "Quote expired"', async () => {
    const trader = await createTrader({ USDT: '10' });
    const quote = await createQuote(trader, '10', 'USDT', 'XRP');
    server.clock.advanceBy(10_000);
    const { body } = await postExecution(trader, quote).expect(422);
    expect(body).toMatchObject({ code: 'quote_expired', title: 'Quote expired' });
    expect(await getAvailableByAsset(trader)).toEqual({ USDT: '10' });
  });

  test('keeps the quoted amount after the price moves', async () => {
    const trader = await createTrader({ USDT: '10' });
    const quote = await createQuote(trader, '10', 'USDT', 'ETH');
    await server.services.devMarkets.movePrice({ symbol: 'ETH-USDT', price: '3450' });
    await postExecution(trader, quote).expect(200);
    expect(await getAvailableByAsset(trader)).toEqual({ ETH: quote.toAmount });
  });

  test('refuses a quote whose funds an order has since locked', async () => {
    const trader = await createTrader({ USDT: '10' });
    const quote = await createQuote(trader, '10', 'USDT', 'XRP');
    await placeOrder(trader, {
      symbol: 'BTC-USDT',
      side: 'buy',
      type: 'limit',
      price: '6000',
      qty: '0.001',
    });
    const { body } = await postExecution(trader, quote).expect(422);
    expect(body.code).toBe('insufficient_balance');
  });

  test('refuses a quote whose market has since been halted', async () => {
    const trader = await createTrader({ USDT: '10' });
    const quote = await createQuote(trader, '10', 'USDT', 'SOL');
    await server.services.engine.execute('setMarketStatus', {
      symbol: 'SOL-USDT',
      status: 'halted',
    });
    const { body } = await postExecution(trader, quote).expect(422);
    expect(body).toMatchObject({ code: 'convert_unavailable', asset: 'SOL' });
  });

  test("returns 404 for another trader's quote", async () => {
    const quote = await createQuote(await createTrader({ USDT: '10' }), '10', 'USDT', 'XRP');
    const { body } = await postExecution(await createTrader({ USDT: '10' }), quote).expect(404);
    expect(body.code).toBe('not_found');
  });
});

describe('conversion history', () => {
  test('pages through executed quotes, newest first', async () => {
    const trader = await createTrader({ USDT: '10' });
    const older = await convertAmount(trader, '1', 'USDT', 'XRP');
    const newer = await convertAmount(trader, '2', 'USDT', 'BTC');
    await createQuote(trader, '3', 'USDT', 'ETH');

    const { body: firstPage } = await trader.api.get('/conversions').query({ limit: 1 });
    const { body: lastPage } = await trader.api
      .get('/conversions')
      .query({ cursor: firstPage.nextCursor });
    expect(firstPage.items).toEqual([newer]);
    expect(lastPage).toEqual({ items: [older], nextCursor: null });
  });

  test('shows a conversion only to its owner', async () => {
    const owner = await createTrader({ USDT: '10' });
    const conversion = await convertAmount(owner, '1', 'USDT', 'XRP');
    const { body } = await owner.api.get(`/conversions/${conversion.id}`).expect(200);
    expect(body).toEqual(conversion);
    await (await createTrader()).api.get(`/conversions/${conversion.id}`).expect(404);
  });

  test('the clean-up job deletes only unexecuted quotes', async () => {
    const trader = await createTrader({ USDT: '10' });
    const conversion = await convertAmount(trader, '1', 'USDT', 'XRP');
    await createQuote(trader, '1', 'USDT', 'XRP');
    server.clock.advanceBy(2 * 60 * 60_000);
    await server.services.convert.deleteUnusedQuotes();
    const { rows } = await server.pool.query('SELECT id FROM convert_quotes WHERE user_id = $1', [
      trader.userId,
    ]);
    expect(rows).toEqual([{ id: conversion.id }]);
  });
});
