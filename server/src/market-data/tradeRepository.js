import { queryRows } from '../db/queries.js';

/** Lists up to `limit + 1` trades, newest first. */
export function listTrades(db, { symbol, cursor = null, limit }) {
  // With `symbol = $1` the planner may scan the primary key backward through other markets' trades.
  return queryRows(
    db,
    `SELECT id, symbol, price, qty, side, created_at FROM trades
     WHERE symbol = ANY(ARRAY[$1]) AND ($2::bigint IS NULL OR id < $2)
     ORDER BY symbol DESC, id DESC LIMIT $3`,
    [symbol, cursor, limit + 1],
  );
}
