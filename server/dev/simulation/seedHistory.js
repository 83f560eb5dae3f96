import { getOpenTimeMs, MINUTE_MS } from '@daric/trading-rules/candleIntervals';
import { queryRow } from '../../src/db/queries.js';
import {
  aggregateNewTrades,
  buildCandleInsert,
  buildCandleUpsert,
} from '../../src/market-data/candleRepository.js';
import { listFundedProfiles } from '../markets/marketProfiles.js';
import { generateCandles } from './generateCandles.js';

const CONNECTION_COUNT = 3;
const VOLUME_FACTORS = { spot: 1, futures: 0.4 };

/** Returns the time and price at which the stored candles of `markets` end, if there are any. */
async function findHistoryEnd(db, markets) {
  const candle = await queryRow(
    db,
    `SELECT open_time, close FROM unnest($1::text[]) AS requested (symbol), LATERAL (
       SELECT open_time, close FROM candles
       WHERE symbol = requested.symbol AND interval_minutes = 1 ORDER BY open_time DESC LIMIT 1
     ) AS latest
     ORDER BY open_time DESC LIMIT 1`,
    [markets.map(({ symbol }) => symbol)],
  );
  return candle && { timeMs: Date.parse(candle.openTime) + MINUTE_MS, price: Number(candle.close) };
}

/** Stores `candles` for each of `markets`, which share a tick size. Prices are sent as tick counts. */
async function saveCandles(db, markets, candles, buildStatement) {
  const [{ tickSize }] = markets;
  const toIntegerArray = (field, unit = 1) =>
    `{${candles.map((candle) => Math.round(candle[field] / unit))}}`;
  await db.query(
    buildStatement(`
      SELECT symbol, minutes, to_timestamp(open_seconds), open * tick, high * tick, low * tick,
        close * tick, volume_thousandths * 0.001 * factor, quote_volume * factor, 0
      FROM CAST($1 AS numeric) AS tick,
        unnest($2::text[], $3::numeric[]) AS seeded_markets (symbol, factor),
        unnest(
          $4::integer[], $5::bigint[], $6::bigint[], $7::bigint[], $8::bigint[], $9::bigint[],
          $10::numeric[], $11::bigint[]
        ) AS generated (minutes, open_seconds, open, high, low, close, volume_thousandths, quote_volume)`),
    [
      tickSize,
      markets.map(({ symbol }) => symbol),
      markets.map(({ kind }) => VOLUME_FACTORS[kind]),
      toIntegerArray('intervalMinutes'),
      toIntegerArray('openTimeMs', 1000),
      ...['open', 'high', 'low', 'close'].map((field) => toIntegerArray(field, Number(tickSize))),
      toIntegerArray('volume', 0.001),
      toIntegerArray('quoteVolume'),
    ],
  );
}

async function seedAssetHistory({ pool, clock, services }, profile) {
  const markets = services.markets.listMarkets().filter(({ base }) => base === profile.base);
  const end = { timeMs: getOpenTimeMs(clock.now().getTime(), 1), price: profile.price };
  const start = await findHistoryEnd(pool, markets);
  const candles = generateCandles(profile, end, start);
  if (candles.length > 0) {
    // The first seed has no conflicts, and a plain INSERT is faster than an upsert.
    await saveCandles(pool, markets, candles, start ? buildCandleUpsert : buildCandleInsert);
  }
}

/** Extends the candles of each market with a pool, and of its perpetual, to the pool's current price. */
export async function seedHistory(context) {
  await aggregateNewTrades(context.pool);
  const pendingProfiles = await listFundedProfiles(context);

  async function seedPendingProfiles() {
    while (pendingProfiles.length > 0) {
      await seedAssetHistory(context, pendingProfiles.shift());
    }
  }

  await Promise.all(Array.from({ length: CONNECTION_COUNT }, seedPendingProfiles));
  await context.services.marketData.reloadMarketData();
}
