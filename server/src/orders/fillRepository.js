import { defineBulkTable } from '../db/bulkTable.js';
import { queryRows } from '../db/queries.js';

export const fillTable = defineBulkTable({
  name: 'fills',
  types: {
    id: 'bigint',
    orderId: 'bigint',
    userId: 'uuid',
    symbol: 'text',
    kind: 'text',
    side: 'text',
    price: 'numeric',
    qty: 'numeric',
    quoteQty: 'numeric',
    fee: 'numeric',
    feeAsset: 'text',
    realisedPnl: 'numeric',
    isMaker: 'boolean',
    createdAt: 'timestamptz',
  },
  privateKeys: ['userId'],
});

/** Lists up to `limit + 1` fills, newest first. */
export function listFills(db, { userId, orderId, kind, symbol, cursor, limit }) {
  // With `user_id = $1` the planner may scan the primary key backward through other users' fills.
  return queryRows(
    db,
    `SELECT ${fillTable.publicColumns} FROM fills
     WHERE user_id = ANY(ARRAY[$1::uuid])
       AND ($2::bigint IS NULL OR order_id = $2)
       AND ($3::text IS NULL OR kind = $3)
       AND ($4::text IS NULL OR symbol = $4)
       AND ($5::bigint IS NULL OR id < $5)
     ORDER BY user_id DESC, id DESC LIMIT $6`,
    [userId, orderId, kind, symbol, cursor, limit + 1],
  );
}
