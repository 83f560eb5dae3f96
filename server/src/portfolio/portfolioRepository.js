import { queryRow, queryRows } from '../db/queries.js';
import { IS_TRADER_ENTRY } from './historyRepository.js';

// The holdings of the row of `users`. Amounts are cast to text, which JSON parsing leaves exact.
const HOLDINGS_COLUMNS = `
  (SELECT coalesce(json_agg(json_build_object(
     'userId', account_id, 'asset', asset,
     'available', trim_scale(available)::text, 'locked', trim_scale(locked)::text
   ) ORDER BY asset), '[]')
   FROM balances WHERE account_id = users.id AND available + locked > 0) AS balances,
  (SELECT coalesce(json_agg(json_build_object(
     'symbol', symbol, 'side', side, 'qty', trim_scale(qty)::text,
     'entryValue', trim_scale(entry_value)::text, 'margin', trim_scale(margin)::text
   ) ORDER BY id), '[]')
   FROM positions WHERE user_id = users.id AND status = 'open') AS positions`;

/**
 * Reads, in one statement, the trader's holdings, their last snapshot at or before `since`, and the
 * `transfers` after it as `{ asset, amount, price }`. `price` is that of the transfer's minute, or null.
 */
export function findPortfolio(db, { userId, since }) {
  return queryRow(
    db,
    `SELECT ${HOLDINGS_COLUMNS}, coalesce(opening.value, 0) AS opening_value,
       (SELECT coalesce(json_agg(json_build_object(
          'asset', entry.asset, 'amount', entry.amount::text,
          'price', (SELECT close::text FROM candles
                    WHERE symbol = entry.asset || '-USDT' AND interval_minutes = 1
                      AND open_time <= entry.created_at
                    ORDER BY open_time DESC LIMIT 1)
        )), '[]')
        FROM ledger_entries AS entry
        WHERE ${IS_TRADER_ENTRY} AND entry.account_id = $1
          AND entry.asset = ANY(ARRAY(SELECT asset FROM balances WHERE account_id = $1))
          AND entry.type IN ('deposit', 'withdrawal')
          AND entry.id > coalesce(opening.last_entry_id, 0)) AS transfers
     FROM users LEFT JOIN LATERAL (
       SELECT value, last_entry_id FROM portfolio_snapshots
       WHERE user_id = $1 AND taken_at <= $2 ORDER BY taken_at DESC LIMIT 1
     ) AS opening ON true
     WHERE users.id = $1`,
    [userId, since],
  );
}

/** Lists, in id order, the holdings of the traders after `afterUserId` who have ever had a balance. */
export function listHoldings(db, { afterUserId = null, limit }) {
  return queryRows(
    db,
    `SELECT id AS user_id, ${HOLDINGS_COLUMNS},
       (SELECT coalesce(max(id), 0) FROM ledger_entries WHERE account_id = users.id) AS last_entry_id
     FROM users
     WHERE ($1::uuid IS NULL OR id > $1) AND EXISTS (SELECT FROM balances WHERE account_id = users.id)
     ORDER BY id LIMIT $2`,
    [afterUserId, limit],
  );
}

/** Skips a snapshot that already exists, so a retried job keeps the values of its first attempt. */
export async function insertSnapshots(db, snapshots) {
  await db.query(
    `INSERT INTO portfolio_snapshots (user_id, taken_at, last_entry_id, value)
     SELECT * FROM json_to_recordset($1)
       AS snapshot ("userId" uuid, "takenAt" timestamptz, "lastEntryId" bigint, value numeric)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(snapshots)],
  );
}

/** Divides the time from the first snapshot after `from` until `to` into buckets, and lists each one's first. */
export function listSampledSnapshots(db, { userId, from, to, bucketCount }) {
  return queryRows(
    db,
    `SELECT DISTINCT ON (bucket) taken_at AS time, value FROM (
       SELECT taken_at, value, width_bucket(
         date_part('epoch', taken_at), date_part('epoch', min(taken_at) OVER ()),
         date_part('epoch', $3::timestamptz), $4
       ) AS bucket
       FROM portfolio_snapshots WHERE user_id = $1 AND taken_at >= $2 AND taken_at < $3
     ) AS snapshots
     ORDER BY bucket, taken_at`,
    [userId, from, to, bucketCount],
  );
}

/** Deletes the snapshots before `expiredBefore`, and keeps one in 6 hours before `downsampledBefore`. */
export async function deleteOldSnapshots(db, { downsampledBefore, expiredBefore }) {
  await db.query(
    `DELETE FROM portfolio_snapshots
     WHERE taken_at < $2 OR (taken_at < $1 AND taken_at <> date_bin('6 hours', taken_at, 'epoch'))`,
    [downsampledBefore, expiredBefore],
  );
}
