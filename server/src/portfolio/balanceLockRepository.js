import { queryRows } from '../db/queries.js';

/** Returns the `limit` largest `locks` on a balance, and the `total` of all of them. */
export async function listLargestLocks(db, { userId, asset, limit }) {
  // `OFFSET 0` keeps the planner from scanning the unfinished withdrawals of every account.
  const rows = await queryRows(
    db,
    `SELECT *, sum(amount) OVER () AS total FROM (
       SELECT 'order' AS type, id, locked_amount AS amount, created_at, symbol, side, NULL AS network
       FROM orders
       WHERE user_id = $1 AND status IN ('pending', 'open', 'partially_filled') AND locked_asset = $2
       UNION ALL
       SELECT 'position', id, margin, created_at, symbol, side, NULL FROM positions
       WHERE user_id = $1 AND status = 'open' AND $2 = 'USDT'
       UNION ALL
       SELECT 'transfer', id, amount + fee, created_at, NULL, NULL, network FROM (
         SELECT * FROM transfers WHERE account_id = $1 AND status IN ('pending', 'confirming') OFFSET 0
       ) AS unfinished
       WHERE type = 'withdrawal' AND asset = $2
     ) AS locks
     WHERE amount > 0 ORDER BY amount DESC, id LIMIT $3`,
    [userId, asset, limit],
  );
  return { locks: rows.map(({ total, ...lock }) => lock), total: rows[0]?.total ?? '0' };
}
