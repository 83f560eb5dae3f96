import { queryRow, queryRows } from '../db/queries.js';
import { ENTRY_TYPES_BY_CATEGORY } from './entryCategories.js';

/** The predicate of ledger_entries_by_asset_and_type. A query must repeat it to use that index. */
export const IS_TRADER_ENTRY = `entry.account_id > '00000000-0000-4000-8000-ffffffffffff'`;

const MAX_BIGINT = '9223372036854775807';
const ALL_ENTRY_TYPES = Object.values(ENTRY_TYPES_BY_CATEGORY).flat();

const ENTRY_COLUMNS = `
  entry.id, entry.type, entry.asset, entry.amount, entry.balance_after, entry.created_at,
  CASE
    WHEN entry.type IN ('trade', 'trade_fee') THEN (
      SELECT json_build_object('type', 'order', 'id', id::text, 'symbol', symbol, 'side', side)
      FROM orders WHERE id = entry.reference_id::bigint AND user_id = entry.account_id)
    WHEN entry.type IN ('futures_fee', 'realised_pnl', 'funding', 'liquidation') THEN (
      SELECT json_build_object('type', 'position', 'id', id::text, 'symbol', symbol, 'side', side)
      FROM positions WHERE id = entry.reference_id::bigint AND user_id = entry.account_id)
    WHEN entry.type IN ('deposit', 'withdrawal', 'withdrawal_fee') THEN (
      SELECT json_build_object('type', 'transfer', 'id', id::text, 'network', network)
      FROM transfers WHERE id = entry.reference_id::bigint AND account_id = entry.account_id)
    WHEN entry.type = 'conversion' THEN (
      SELECT json_build_object('type', 'conversion', 'id', id, 'fromAsset', from_asset, 'toAsset', to_asset)
      FROM convert_quotes WHERE id = entry.reference_id::uuid)
  END AS reference`;

function listAllEntries(db, { userId, cursor, limit }) {
  return queryRows(
    db,
    `SELECT ${ENTRY_COLUMNS} FROM ledger_entries AS entry
     WHERE account_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3`,
    [userId, cursor, limit + 1],
  );
}

/**
 * Merges the newest ids of each matching asset and type, so its cost is independent of the history's
 * length. The row comparison keeps the planner from filtering a scan of the primary key instead.
 */
function listMatchingEntries(db, { userId, asset = null, category, cursor, limit }) {
  return queryRows(
    db,
    `SELECT ${ENTRY_COLUMNS} FROM ledger_entries AS entry
     WHERE account_id = $1 AND id = ANY(ARRAY(
       SELECT newest.id FROM balances, unnest($5::text[]) AS requested (type), LATERAL (
         SELECT id FROM ledger_entries AS entry
         WHERE ${IS_TRADER_ENTRY} AND entry.account_id = $1 AND entry.asset = balances.asset
           AND entry.type >= requested.type
           AND (entry.type, entry.id) < (requested.type, $2)
         ORDER BY entry.type DESC, entry.id DESC LIMIT $3
       ) AS newest
       WHERE balances.account_id = $1 AND ($4::text IS NULL OR balances.asset = $4)
       ORDER BY newest.id DESC LIMIT $3
     ))
     ORDER BY id DESC`,
    [userId, cursor, limit + 1, asset, ENTRY_TYPES_BY_CATEGORY[category] ?? ALL_ENTRY_TYPES],
  );
}

/** Lists up to `limit + 1` entries, newest first. */
export function listEntries(db, { cursor = MAX_BIGINT, ...options }) {
  const list = options.asset || options.category ? listMatchingEntries : listAllEntries;
  return list(db, { cursor, ...options });
}

export function findEntry(db, { userId, entryId }) {
  return queryRow(
    db,
    `SELECT ${ENTRY_COLUMNS} FROM ledger_entries AS entry WHERE account_id = $1 AND id = $2`,
    [userId, entryId],
  );
}

/** Returns the id of the trader's newest entry before `time`, or '0'. */
export async function findLastEntryId(db, { userId, time }) {
  const row = await queryRow(
    db,
    'SELECT id FROM ledger_entries WHERE account_id = $1 AND created_at < $2 ORDER BY id DESC LIMIT 1',
    [userId, time],
  );
  return row?.id ?? '0';
}

/** Counts, up to `limit`, the entries with `afterId` < id <= `lastId`. */
export async function countEntriesInRange(db, { userId, afterId, lastId, limit }) {
  const { entryCount } = await queryRow(
    db,
    `SELECT count(*)::integer AS entry_count FROM (
       SELECT FROM ledger_entries WHERE account_id = $1 AND id > $2 AND id <= $3 LIMIT $4
     ) AS entries`,
    [userId, afterId, lastId, limit],
  );
  return entryCount;
}

/** Lists up to `limit` entries with `afterId` < id <= `lastId`, oldest first. */
export function listEntriesInRange(db, { userId, afterId, lastId, limit }) {
  return queryRows(
    db,
    `SELECT ${ENTRY_COLUMNS} FROM ledger_entries AS entry
     WHERE account_id = $1 AND id > $2 AND id <= $3 ORDER BY id LIMIT $4`,
    [userId, afterId, lastId, limit],
  );
}

/** Lists the trader's non-zero balances as they were just after the entry `entryId`. */
export function listBalancesAtEntry(db, { userId, entryId }) {
  return queryRows(
    db,
    `SELECT asset, sum(amount) AS amount FROM (
       SELECT asset, available + locked AS amount FROM balances WHERE account_id = $1
       UNION ALL
       SELECT asset, -amount FROM ledger_entries WHERE account_id = $1 AND id > $2
     ) AS amounts
     GROUP BY asset HAVING sum(amount) <> 0 ORDER BY asset`,
    [userId, entryId],
  );
}
