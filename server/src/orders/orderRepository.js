import { defineBulkTable } from '../db/bulkTable.js';
import { queryRow, queryRows } from '../db/queries.js';

const IS_OPEN = "status IN ('pending', 'open', 'partially_filled')";

const IMMUTABLE_TYPES = {
  id: 'bigint',
  clientOrderId: 'uuid',
  userId: 'uuid',
  symbol: 'text',
  kind: 'text',
  origin: 'text',
  side: 'text',
  type: 'text',
  timeInForce: 'text',
  protectionPrice: 'numeric',
  leverage: 'integer',
  tp: 'numeric',
  sl: 'numeric',
  positionId: 'bigint',
  feeAsset: 'text',
  lockedAsset: 'text',
  createdAt: 'timestamptz',
};

const MUTABLE_TYPES = {
  price: 'numeric',
  triggerPrice: 'numeric',
  triggerDirection: 'text',
  qty: 'numeric',
  quoteQty: 'numeric',
  status: 'text',
  cancelReason: 'text',
  filledQty: 'numeric',
  filledQuoteQty: 'numeric',
  filledNotional: 'numeric',
  averagePrice: 'numeric',
  fee: 'numeric',
  lockPrice: 'numeric',
  lockedAmount: 'numeric',
  priority: 'bigint',
  triggeredAt: 'timestamptz',
  updatedAt: 'timestamptz',
};

export const orderTable = defineBulkTable({
  name: 'orders',
  types: { ...IMMUTABLE_TYPES, ...MUTABLE_TYPES },
  mutableKeys: Object.keys(MUTABLE_TYPES),
  privateKeys: ['filledNotional', 'lockPrice', 'priority'],
});

/** Lists every open order in time priority. */
export async function listOpenOrderRecords(db) {
  const rows = await queryRows(db, `SELECT * FROM orders WHERE ${IS_OPEN} ORDER BY priority`);
  return rows.map(orderTable.parseRow);
}

/** Lists the stored orders that have the `userId` and `clientOrderId` of one of `requests`. */
export function listOrdersByClientOrderId(db, requests) {
  // LIMIT keeps the index lookup, even in a plan that was cached while the table was empty.
  return queryRows(db, {
    name: 'list-orders-by-client-order-id',
    text: `
      SELECT stored.* FROM unnest($1::uuid[], $2::uuid[]) AS request (user_id, client_order_id),
      LATERAL (
        SELECT ${orderTable.publicColumns} FROM orders
        WHERE user_id = request.user_id AND client_order_id = request.client_order_id LIMIT 1
      ) AS stored`,
    values: [
      requests.map(({ userId }) => userId),
      requests.map(({ clientOrderId }) => clientOrderId),
    ],
  });
}

export function findOrder(db, userId, orderId) {
  return queryRow(
    db,
    `SELECT ${orderTable.publicColumns} FROM orders WHERE id = $1 AND user_id = $2`,
    [orderId, userId],
  );
}

/** Lists up to `limit + 1` orders, newest first. `status` is `open` or `closed`. */
export function listOrders(db, { userId, status, kind, symbol, positionId, cursor, limit }) {
  // The sort key names the columns of the index that fits the filters. With `=` the planner would
  // drop them from the key, and might then filter a scan of a wider index or of the primary key.
  return queryRows(
    db,
    `SELECT ${orderTable.publicColumns} FROM orders
     WHERE user_id = ANY(ARRAY[$1::uuid])
       AND ($2::text IS NULL OR (${IS_OPEN}) = ($2 = 'open'))
       AND ($3::text IS NULL OR kind BETWEEN $3 AND $3)
       AND ($4::text IS NULL OR symbol BETWEEN $4 AND $4)
       AND ($5::bigint IS NULL OR position_id = $5)
       AND ($6::bigint IS NULL OR id < $6)
     ORDER BY user_id DESC,
       CASE WHEN $2 = 'open' THEN NULL WHEN $4 IS NOT NULL THEN symbol WHEN $3 IS NOT NULL THEN kind END DESC,
       id DESC
     LIMIT $7`,
    [userId, status, kind, symbol, positionId, cursor, limit + 1],
  );
}

export function listOrderLocks(db) {
  return queryRows(
    db,
    `SELECT user_id AS account_id, locked_asset AS asset, sum(locked_amount) AS amount
     FROM orders WHERE ${IS_OPEN} GROUP BY user_id, locked_asset`,
  );
}
