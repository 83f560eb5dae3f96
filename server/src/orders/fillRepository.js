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
  // The conditions and the sort key select the index, as in `listOrders`.
  return queryRows(
    db,
    `SELECT ${fillTable.publicColumns} FROM fills
     WHERE user_id = ANY(ARRAY[$1::uuid])
       AND ($2::bigint IS NULL OR order_id = $2)
       AND ($3::text IS NULL OR kind BETWEEN $3 AND $3)
       AND ($4::text IS NULL OR symbol BETWEEN $4 AND $4)
       AND ($5::bigint IS NULL OR id < $5)
     ORDER BY user_id DESC,
       CASE WHEN $4 IS NOT NULL THEN symbol WHEN $3 IS NOT NULL THEN kind END DESC,
       id DESC
     LIMIT $6`,
    [userId, orderId, kind, symbol, cursor, limit + 1],
  );
}
