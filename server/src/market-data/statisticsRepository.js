import { getOpenTimeMs, MINUTE_MS } from '@daric/trading-rules/candleIntervals';
import { queryRows } from '../db/queries.js';

const WINDOW_MS = 24 * 60 * MINUTE_MS;

/** Returns the start of the rolling 24 h window, which advances once a minute. */
export const getWindowStartMs = (now) => getOpenTimeMs(now.getTime(), 1) - WINDOW_MS;

function roundUpToInterval(timeMs, intervalMinutes) {
  return new Date(getOpenTimeMs(timeMs - 1, intervalMinutes) + intervalMinutes * MINUTE_MS);
}

/**
 * Lists the trade statistics of each symbol since `windowStartMs`. The window is covered by 1m
 * candles up to a quarter hour, 15m candles up to a full hour and then 1h candles: at most 41 rows.
 */
export function listStatistics(db, symbols, windowStartMs) {
  return queryRows(
    db,
    `SELECT symbol, coalesce(latest.last_trade_id, 0) AS last_trade_id, latest.close AS last_price,
       coalesce(totals.open, latest.close) AS open_price,
       coalesce(totals.high, latest.close) AS high_price,
       coalesce(totals.low, latest.close) AS low_price,
       round((latest.close / coalesce(totals.open, latest.close) - 1) * 100, 2) AS change_pct,
       coalesce(totals.volume, 0) AS volume, coalesce(totals.quote_volume, 0) AS quote_volume
     FROM unnest($1::text[]) AS requested (symbol)
     LEFT JOIN LATERAL (
       SELECT close, last_trade_id FROM candles
       WHERE symbol = requested.symbol AND interval_minutes = 60 ORDER BY open_time DESC LIMIT 1
     ) AS latest ON true
     CROSS JOIN LATERAL (
       SELECT (array_agg(open ORDER BY open_time))[1] AS open, max(high) AS high, min(low) AS low,
         sum(volume) AS volume, sum(quote_volume) AS quote_volume
       FROM (
         SELECT * FROM candles WHERE interval_minutes = 1 AND open_time >= $2 AND open_time < $3
         UNION ALL
         SELECT * FROM candles WHERE interval_minutes = 15 AND open_time >= $3 AND open_time < $4
         UNION ALL
         SELECT * FROM candles WHERE interval_minutes = 60 AND open_time >= $4
       ) AS window_candles
       WHERE symbol = requested.symbol
     ) AS totals`,
    [
      symbols,
      new Date(windowStartMs),
      roundUpToInterval(windowStartMs, 15),
      roundUpToInterval(windowStartMs, 60),
    ],
  );
}
