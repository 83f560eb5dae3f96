import { QUOTE_ASSET } from '@daric/trading-rules/notional';
import { defineBulkTable } from '../db/bulkTable.js';
import { queryRow, queryRows } from '../db/queries.js';

const IMMUTABLE_TYPES = {
  id: 'bigint',
  userId: 'uuid',
  symbol: 'text',
  side: 'text',
  leverage: 'integer',
  createdAt: 'timestamptz',
};

const MUTABLE_TYPES = {
  status: 'text',
  qty: 'numeric',
  entryValue: 'numeric',
  entryPrice: 'numeric',
  margin: 'numeric',
  liqPrice: 'numeric',
  bankruptcyPrice: 'numeric',
  tp: 'numeric',
  sl: 'numeric',
  trailingStopPct: 'numeric',
  trailingStopPrice: 'numeric',
  pendingExit: 'text',
  closedQty: 'numeric',
  exitValue: 'numeric',
  exitPrice: 'numeric',
  deleveragedQty: 'numeric',
  realisedPnl: 'numeric',
  fee: 'numeric',
  funding: 'numeric',
  closeReason: 'text',
  liquidationMarkPrice: 'numeric',
  marginCallAt: 'timestamptz',
  updatedAt: 'timestamptz',
  closedAt: 'timestamptz',
};

export const positionTable = defineBulkTable({
  name: 'positions',
  types: { ...IMMUTABLE_TYPES, ...MUTABLE_TYPES },
  mutableKeys: Object.keys(MUTABLE_TYPES),
  privateKeys: ['pendingExit', 'exitValue'],
});

export async function listOpenPositionRecords(db) {
  const rows = await queryRows(db, "SELECT * FROM positions WHERE status = 'open' ORDER BY id");
  return rows.map(positionTable.parseRow);
}

export function findPosition(db, userId, positionId) {
  return queryRow(
    db,
    `SELECT ${positionTable.publicColumns} FROM positions WHERE id = $1 AND user_id = $2`,
    [positionId, userId],
  );
}

/** Lists up to `limit + 1` positions, newest first. The status `closed` includes `liquidated`. */
export function listPositions(db, { userId, status, symbol, cursor, limit }) {
  // With `user_id = $1` the planner may scan the primary key backward through other traders' rows.
  return queryRows(
    db,
    `SELECT ${positionTable.publicColumns} FROM positions
     WHERE user_id = ANY(ARRAY[$1::uuid])
       AND ($2::text IS NULL OR status = $2 OR ($2 = 'closed' AND status = 'liquidated'))
       AND ($3::text IS NULL OR symbol = $3)
       AND ($4::bigint IS NULL OR id < $4)
     ORDER BY user_id DESC, id DESC LIMIT $5`,
    [userId, status, symbol, cursor, limit + 1],
  );
}

export function listMarginLocks(db) {
  return queryRows(
    db,
    `SELECT user_id AS account_id, $1::text AS asset, sum(margin) AS amount
     FROM positions WHERE status = 'open' GROUP BY user_id`,
    [QUOTE_ASSET],
  );
}
