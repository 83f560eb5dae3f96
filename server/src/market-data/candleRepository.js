import { CANDLE_ORIGIN, MINUTES_BY_INTERVAL } from '@daric/trading-rules/candleIntervals';
import { queryRow, queryRows } from '../db/queries.js';

const AGGREGATION_BATCH_SIZE = 10_000;

// Merges rows in trade order. A trade takes part as a candle with one price.
const MERGED_CANDLE_COLUMNS = `
  (array_agg(open ORDER BY last_trade_id))[1] AS open, max(high) AS high, min(low) AS low,
  (array_agg(close ORDER BY last_trade_id DESC))[1] AS close, sum(volume) AS volume,
  sum(quote_volume) AS quote_volume, max(last_trade_id) AS last_trade_id`;

const TRADE_AS_CANDLE_COLUMNS = `
  price AS open, price AS high, price AS low, price AS close, qty AS volume,
  quote_qty AS quote_volume, id AS last_trade_id`;

export const buildCandleInsert = (selectSql) => `
  INSERT INTO candles (
    symbol, interval_minutes, open_time, open, high, low, close, volume, quote_volume, last_trade_id
  )
  ${selectSql}`;

/** Builds the statement that merges the rows of `selectSql`, as later data, into stored candles. */
export const buildCandleUpsert = (selectSql) => `
  ${buildCandleInsert(selectSql)}
  ON CONFLICT (symbol, interval_minutes, open_time) DO UPDATE SET
    high = greatest(candles.high, excluded.high), low = least(candles.low, excluded.low),
    close = excluded.close, volume = candles.volume + excluded.volume,
    quote_volume = candles.quote_volume + excluded.quote_volume,
    last_trade_id = greatest(candles.last_trade_id, excluded.last_trade_id)`;

// Trade ids increase in commit order, so no trade can appear behind the cursor.
const AGGREGATE_TRADES_SQL = `
  WITH new_trades AS (
    SELECT symbol, created_at, ${TRADE_AS_CANDLE_COLUMNS} FROM trades
    WHERE id > (SELECT last_trade_id FROM candle_cursor FOR UPDATE) ORDER BY id LIMIT $1
  ), minute_candles AS (
    SELECT symbol, date_bin('1 minute', created_at, $2) AS open_time, ${MERGED_CANDLE_COLUMNS}
    FROM new_trades GROUP BY 1, 2
  ), saved_candles AS (
    ${buildCandleUpsert(`
      SELECT symbol, minutes, date_bin(make_interval(mins => minutes), open_time, $2), ${MERGED_CANDLE_COLUMNS}
      FROM minute_candles, unnest($3::integer[]) AS minutes GROUP BY 1, 2, 3`)}
  ), saved_cursor AS (
    UPDATE candle_cursor SET last_trade_id = (SELECT max(last_trade_id) FROM new_trades)
    WHERE EXISTS (SELECT FROM new_trades)
  )
  SELECT count(*)::integer AS trade_count FROM new_trades`;

/** Adds each stored trade to its candles exactly once, also across crashes and concurrent calls. */
export async function aggregateNewTrades(db) {
  const values = [AGGREGATION_BATCH_SIZE, CANDLE_ORIGIN, Object.values(MINUTES_BY_INTERVAL)];
  let tradeCount;
  do {
    ({ tradeCount } = await queryRow(db, AGGREGATE_TRADES_SQL, values));
  } while (tradeCount === AGGREGATION_BATCH_SIZE);
}

/**
 * Lists up to `limit + 1` candles, newest first, including the trades that are not yet aggregated.
 * @param {Date | null} options.openedBefore
 */
export function listCandles(db, { symbol, interval, openedBefore, limit }) {
  return queryRows(
    db,
    `SELECT open_time, ${MERGED_CANDLE_COLUMNS} FROM (
       (SELECT open_time, open, high, low, close, volume, quote_volume, last_trade_id FROM candles
        WHERE symbol = $1 AND interval_minutes = $2 AND open_time < $3 ORDER BY open_time DESC LIMIT $4)
       UNION ALL
       SELECT date_bin(make_interval(mins => $2), created_at, $5), ${TRADE_AS_CANDLE_COLUMNS} FROM trades
       WHERE symbol = $1 AND id > (SELECT last_trade_id FROM candle_cursor)
         -- The upper bound makes the planner expect few rows and use the index.
         AND id <= (SELECT max(id) FROM trades)
     ) AS parts
     WHERE open_time < $3 GROUP BY open_time ORDER BY open_time DESC LIMIT $4`,
    [symbol, MINUTES_BY_INTERVAL[interval], openedBefore ?? 'infinity', limit + 1, CANDLE_ORIGIN],
  );
}

/** Lists the first open and each close of the hourly candles since `startTime`, per traded market. */
export function listSparklines(db, symbols, startTime) {
  return queryRows(
    db,
    `SELECT symbol, prices FROM unnest($1::text[]) AS requested (symbol), LATERAL (
       SELECT (array_agg(trim_scale(open)::text ORDER BY open_time))[1:1]
         || array_agg(trim_scale(close)::text ORDER BY open_time) AS prices
       FROM candles WHERE symbol = requested.symbol AND interval_minutes = 60 AND open_time >= $2
     ) AS sparkline
     WHERE prices IS NOT NULL`,
    [symbols, startTime],
  );
}
