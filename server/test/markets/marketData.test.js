import { getMax, getMin, sumDecimals } from '@daric/trading-rules/decimal';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { aggregateNewTrades } from '../../src/market-data/candleRepository.js';
import { createSpotMarketFixture } from '../support/spotMarketFixture.js';
import { startTestServer } from '../support/startTestServer.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function listAllPages(path, query) {
  const items = [];
  let cursor;
  do {
    const { body } = await server.api
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

const findItem = async (path, symbol) =>
  (await listAllPages(path)).find((item) => item.symbol === symbol);
const pollTicker = (symbol) =>
  expect.poll(() => findItem('/tickers', symbol), { timeout: 30_000, interval: 200 });

describe('tickers', () => {
  test('a market without trades has null prices', async () => {
    const { symbol } = await createSpotMarketFixture(server);

    expect(await findItem('/tickers', symbol)).toMatchObject({
      lastPrice: null,
      changePct: null,
      volume: '0',
    });
  });

  test('a ticker summarizes the trades of the last 24 h', async () => {
    const { symbol, executeTrade } = await createSpotMarketFixture(server);
    await executeTrade('100', '1');
    await executeTrade('120', '2');
    server.clock.advanceBy(23 * HOUR_MS);
    await executeTrade('90', '1');
    await executeTrade('97.5', '0.5');

    await pollTicker(symbol).toMatchObject({
      openPrice: '100',
      highPrice: '120',
      lowPrice: '90',
      lastPrice: '97.5',
      changePct: '-2.5',
      volume: '4.5',
      quoteVolume: '478.75',
    });
  });

  test('the 24 h window excludes older trades to the minute', async () => {
    const { symbol, executeTrade } = await createSpotMarketFixture(server);
    const hourStartMs = Math.ceil(server.clock.now() / HOUR_MS) * HOUR_MS;
    const advanceToMinute = (minute) =>
      server.clock.advanceBy(hourStartMs + minute * MINUTE_MS - server.clock.now());
    for (const minute of [6, 7, 14, 15, 59, 60]) {
      advanceToMinute(minute);
      await executeTrade(String(100 + minute));
    }

    advanceToMinute(24 * 60 + 7);

    await pollTicker(symbol).toMatchObject({ openPrice: '107', lowPrice: '107', volume: '5' });
  });

  test('a market without a trade in 24 h keeps its last price', async () => {
    const { symbol, executeTrade } = await createSpotMarketFixture(server);
    await executeTrade('100');
    await executeTrade('110');

    server.clock.advanceBy(25 * HOUR_MS);

    await pollTicker(symbol).toMatchObject({ lastPrice: '110', changePct: '0', volume: '0' });
  });

  test('a futures ticker has the mark price and funding fields', async () => {
    const { symbol, futuresSymbol } = await createSpotMarketFixture(server);
    await server.services.devMarkets.movePrice({ symbol, price: '250' });

    expect(await findItem('/tickers', futuresSymbol)).toMatchObject({
      markPrice: '250',
      indexPrice: '250',
      fundingRate: '0.0001',
      nextFundingAt: expect.stringMatching(/T(00|08|16):00:00/),
    });
  });
});

test('a sparkline has the first open and each hourly close', async () => {
  const { symbol, executeTrade } = await createSpotMarketFixture(server);
  for (const price of ['100', '104.5', '102']) {
    await executeTrade(price);
    server.clock.advanceBy(HOUR_MS);
  }
  await server.services.marketData.reloadMarketData([symbol]);

  expect((await findItem('/sparklines', symbol)).prices).toEqual(['100', '100', '104.5', '102']);
});

test('the book lists depth levels per side, best first', async () => {
  const { symbol, placeLimitOrder } = await createSpotMarketFixture(server);
  for (const price of ['98', '99', '99', '97']) {
    await placeLimitOrder('buy', price);
  }
  await placeLimitOrder('sell', '101');

  const { body } = await server.api.get(`/markets/${symbol}/book?depth=2`).expect(200);

  expect(body).toEqual({
    bids: [
      ['99', '2'],
      ['98', '1'],
    ],
    asks: [['101', '1']],
  });
});

test('trades are paged newest first', async () => {
  const { symbol, executeTrade } = await createSpotMarketFixture(server);
  for (const price of ['100', '101', '102']) {
    await executeTrade(price);
  }

  const trades = await listAllPages(`/markets/${symbol}/trades`, { limit: 2 });

  expect(trades.map(({ price }) => price)).toEqual(['102', '101', '100']);
});

describe('candles', () => {
  const truncateTime = (durationMs) => (date) => new Date(date - (date % durationMs));
  const truncateToDay = truncateTime(24 * HOUR_MS);
  const TRUNCATE_FUNCTIONS = {
    '1m': truncateTime(MINUTE_MS),
    '5m': truncateTime(5 * MINUTE_MS),
    '15m': truncateTime(15 * MINUTE_MS),
    '1h': truncateTime(HOUR_MS),
    '4h': truncateTime(4 * HOUR_MS),
    '1d': truncateToDay,
    '1w': (date) => truncateToDay(date - ((date.getUTCDay() + 6) % 7) * 24 * HOUR_MS),
  };
  const INTERVALS = Object.keys(TRUNCATE_FUNCTIONS);
  let market;

  async function executeRandomTrades(seed, tradeCount) {
    const tradeArbitrary = fc.record({
      priceTicks: fc.integer({ min: 900, max: 1100 }),
      qtySteps: fc.integer({ min: 10_000, max: 900_000 }),
      delayMinutes: fc.constantFrom(0, 0, 0, 0.3, 1, 4, 20, 200, 1500),
    });
    for (const { priceTicks, qtySteps, delayMinutes } of fc.sample(tradeArbitrary, {
      seed,
      numRuns: tradeCount,
    })) {
      server.clock.advanceBy(delayMinutes * MINUTE_MS);
      await market.executeTrade(String(priceTicks / 10), String(qtySteps / 100_000));
    }
  }

  async function aggregateStoredTrades(interval) {
    const { rows } = await server.pool.query('SELECT * FROM trades WHERE symbol = $1 ORDER BY id', [
      market.symbol,
    ]);
    const getOpenTime = (row) =>
      TRUNCATE_FUNCTIONS[interval](new Date(row.created_at)).toISOString();
    return [...new Set(rows.map(getOpenTime))].reverse().map((openTime) => {
      const trades = rows.filter((row) => getOpenTime(row) === openTime);
      const prices = trades.map(({ price }) => price);
      return {
        openTime,
        open: prices[0],
        high: prices.reduce(getMax).toString(),
        low: prices.reduce(getMin).toString(),
        close: prices.at(-1),
        volume: sumDecimals(trades.map((trade) => trade.qty)).toString(),
        quoteVolume: sumDecimals(trades.map((trade) => trade.quote_qty)).toString(),
        lastTradeId: trades.at(-1).id,
      };
    });
  }

  async function expectCandlesToEqualTrades(interval) {
    const candles = await listAllPages(`/markets/${market.symbol}/candles`, {
      interval,
      limit: 25,
    });
    expect(candles.length).toBeGreaterThan(1);
    expect(candles).toEqual(await aggregateStoredTrades(interval));
  }

  /** Runs `callback` while a transaction blocks the publisher, then drops its connection. */
  async function runWithLockedCursor(callback) {
    const client = await server.pool.connect();
    try {
      await client.query('BEGIN; SELECT FROM candle_cursor FOR UPDATE');
      await callback(client);
    } finally {
      client.release(true);
    }
  }

  beforeAll(async () => {
    market = await createSpotMarketFixture(server);
    await executeRandomTrades(1, 100);
    await aggregateNewTrades(server.pool);
  });

  test.each(INTERVALS)('%s candles equal an independent aggregation of the trades', (interval) =>
    expectCandlesToEqualTrades(interval),
  );

  test('include the trades that the publisher has not aggregated yet', () =>
    runWithLockedCursor(async () => {
      await executeRandomTrades(2, 10);
      await Promise.all(INTERVALS.map(expectCandlesToEqualTrades));
    }));

  test('count each trade once after a crash during aggregation', async () => {
    await runWithLockedCursor(async (client) => {
      await executeRandomTrades(3, 10);
      await aggregateNewTrades(client);
    });
    await server.restart();

    await Promise.all(INTERVALS.map(expectCandlesToEqualTrades));
  });

  test('count each trade once when several processes aggregate at the same time', async () => {
    const aggregations = [];
    await runWithLockedCursor(async () => {
      for (const seed of [4, 5, 6]) {
        await executeRandomTrades(seed, 3);
        aggregations.push(aggregateNewTrades(server.pool));
      }
    });
    await Promise.all(aggregations);

    await Promise.all(INTERVALS.map(expectCandlesToEqualTrades));
  });

  test('a cursor beyond the range of dates returns the newest page', async () => {
    const path = `/markets/${market.symbol}/candles?interval=1w`;
    const { body } = await server.api.get(`${path}&cursor=${'9'.repeat(18)}`).expect(200);

    expect(body.items).toEqual(await aggregateStoredTrades('1w'));
  });
});
