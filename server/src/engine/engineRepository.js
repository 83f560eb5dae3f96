import { defineBulkTable } from '../db/bulkTable.js';
import { queryRow, queryRows } from '../db/queries.js';

export const tradeTable = defineBulkTable({
  name: 'trades',
  types: {
    id: 'bigint',
    symbol: 'text',
    price: 'numeric',
    qty: 'numeric',
    quoteQty: 'numeric',
    side: 'text',
    createdAt: 'timestamptz',
  },
});

/** Returns the highest stored value of each of the engine's counters. */
export async function getLastSerials(db) {
  const row = await queryRow(
    db,
    `SELECT (SELECT max(id) FROM orders) AS order,
       (SELECT max(priority) FROM orders
        WHERE status IN ('pending', 'open', 'partially_filled')) AS priority,
       (SELECT max(id) FROM trades) AS trade,
       (SELECT max(id) FROM fills) AS fill,
       (SELECT max(id) FROM positions) AS position`,
  );
  return Object.fromEntries(Object.entries(row).map(([name, value]) => [name, Number(value ?? 0)]));
}

/** Lists the last trade price of each spot market that has one. */
export function listLastPrices(db) {
  // With `=`, the planner may scan all trades by id for a market that has none.
  return queryRows(
    db,
    `SELECT markets.symbol, price FROM markets, LATERAL (
       SELECT price FROM trades WHERE symbol BETWEEN markets.symbol AND markets.symbol
       ORDER BY symbol DESC, id DESC LIMIT 1
     ) AS last_trade
     WHERE kind = 'spot'`,
  );
}

export async function updateMarketStatus(db, symbol, status) {
  await db.query('UPDATE markets SET status = $2 WHERE symbol = $1', [symbol, status]);
}

export async function updateMaxPositionNotional(db, symbol, maxPositionNotional) {
  await db.query('UPDATE markets SET max_position_notional = $2 WHERE symbol = $1', [
    symbol,
    maxPositionNotional,
  ]);
}
