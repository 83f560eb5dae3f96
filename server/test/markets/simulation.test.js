import { MINUTE_MS, MINUTES_BY_INTERVAL } from '@daric/trading-rules/candleIntervals';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { seedHistory } from '../../dev/simulation/seedHistory.js';
import { startSimulation } from '../../dev/simulation/startSimulation.js';
import { reconcileLedger } from '../../src/ledger/reconcileLedger.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const INTERVALS = Object.keys(MINUTES_BY_INTERVAL);

let server;
beforeAll(async () => {
  server = await startTestServer();
  await server.services.devMarkets.fundPools(['BTC', 'ELON']);
  await seedHistory(server);
});
afterAll(() => server.stop());

const listItems = async (path) => (await server.api.get(path).expect(200)).body.items;
const listCandles = (symbol, interval) =>
  listItems(`/markets/${symbol}/candles?interval=${interval}&limit=200`);

/** Lists the candles that do not start at the time and price at which the previous one ends. */
function listDiscontinuities(candles, interval) {
  return candles.slice(0, -1).filter((candle, index) => {
    const previous = candles[index + 1];
    const distanceMs = Date.parse(candle.openTime) - Date.parse(previous.openTime);
    return (
      distanceMs !== MINUTES_BY_INTERVAL[interval] * MINUTE_MS || candle.open !== previous.close
    );
  });
}

describe('seeded history', () => {
  test.each(INTERVALS)('has 200 continuous %s candles', async (interval) => {
    const candles = await listCandles('BTC-USDT', interval);

    expect(candles).toHaveLength(200);
    expect(listDiscontinuities(candles, interval)).toEqual([]);
  });

  test.each(['BTC-USDT', 'BTCUSDT', 'ELON-USDT'])(
    'of %s ends inside the live spread',
    async (symbol) => {
      const [{ close }] = await listCandles(symbol, '1m');

      const { body: book } = await server.api.get(`/markets/${symbol}/book`).expect(200);
      expect(Number(close)).toBeGreaterThanOrEqual(Number(book.bids[0][0]));
      expect(Number(close)).toBeLessThanOrEqual(Number(book.asks[0][0]));
    },
  );

  test('has the same prices for futures and spot', async () => {
    const listCloses = async (symbol) =>
      (await listCandles(symbol, '1h')).map(({ close }) => close);

    expect(await listCloses('BTCUSDT')).toEqual(await listCloses('BTC-USDT'));
  });

  test.each([37, 5003])('is continuous after a downtime of %i minutes', async (downtimeMinutes) => {
    server.clock.advanceBy(downtimeMinutes * MINUTE_MS);
    const restartTime = server.clock.now();

    await seedHistory(server);

    const [latestCandle] = await listCandles('BTC-USDT', '1m');
    expect(restartTime - Date.parse(latestCandle.openTime)).toBeLessThan(2 * MINUTE_MS);
    for (const interval of INTERVALS) {
      expect(listDiscontinuities(await listCandles('BTC-USDT', interval), interval)).toEqual([]);
    }
  });
});

describe('simulated traders', () => {
  const SYMBOLS = ['BTC-USDT', 'BTCUSDT', 'ELON-USDT'];

  beforeAll(async () => {
    const stopSimulation = await startSimulation(server);
    await waitUntil(async () => (await listItems('/markets/BTC-USDT/trades')).length > 0);
    await stopSimulation();
  });

  test.each(SYMBOLS)('fill market orders and rest limit orders in %s', async (symbol) => {
    const { rows } = await server.pool.query('SELECT type, status FROM orders WHERE symbol = $1', [
      symbol,
    ]);

    expect(rows).toContainEqual({ type: 'market', status: 'filled' });
    expect(rows).toContainEqual({ type: 'limit', status: 'open' });
  });

  test('leave the ledger reconciled', async () => {
    expect((await reconcileLedger(server.pool)).discrepancies).toEqual([]);
  });
});
