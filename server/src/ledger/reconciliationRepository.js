import { QUOTE_ASSET } from '@daric/trading-rules/notional';
import { toColumns } from '../db/bulkTable.js';
import { queryRow, queryRows } from '../db/queries.js';
import { ENTRY_ONLY_ACCOUNT_IDS, SYSTEM_ACCOUNT_IDS } from './systemAccounts.js';

const MAX_MISMATCH_COUNT = 100;

/** Runs a query of `(subject, expected, actual)` rows, and returns those whose amounts differ. */
function listMismatches(db, query, values) {
  return queryRows(
    db,
    `SELECT * FROM (${query}) AS comparison (subject, expected, actual)
     WHERE expected <> actual ORDER BY subject LIMIT ${MAX_MISMATCH_COUNT}`,
    values,
  );
}

export const listEntrySumMismatches = (db) =>
  listMismatches(db, 'SELECT asset, 0::numeric, sum(amount) FROM ledger_entries GROUP BY asset');

export const listBalanceMismatches = (db) =>
  listMismatches(
    db,
    `SELECT account_id || ' ' || asset, coalesce(total, 0), coalesce(available + locked, 0)
     FROM balances FULL JOIN (
       SELECT account_id, asset, sum(amount) AS total FROM ledger_entries
       WHERE account_id <> ALL($1) GROUP BY account_id, asset
     ) AS entry_totals USING (account_id, asset)`,
    [[...ENTRY_ONLY_ACCOUNT_IDS]],
  );

export function listWithdrawalLocks(db) {
  return queryRows(
    db,
    `SELECT account_id, asset, amount + fee AS amount FROM transfers
     WHERE type = 'withdrawal' AND status IN ('pending', 'confirming')`,
  );
}

/** @param {{ accountId: string, asset: string, amount: string }[]} locks */
export const listLockMismatches = (db, locks) =>
  listMismatches(
    db,
    `SELECT account_id || ' ' || asset, coalesce(total, 0), coalesce(locked, 0)
     FROM balances FULL JOIN (
       SELECT account_id, asset, sum(amount) AS total
       FROM unnest($1::uuid[], $2::text[], $3::numeric[]) AS locks (account_id, asset, amount)
       GROUP BY account_id, asset
     ) AS lock_totals USING (account_id, asset)`,
    toColumns(locks, ['accountId', 'asset', 'amount']),
  );

export const listOpenInterestMismatches = (db) =>
  listMismatches(
    db,
    `SELECT symbol, coalesce(sum(qty) FILTER (WHERE side = 'long'), 0),
       coalesce(sum(qty) FILTER (WHERE side = 'short'), 0)
     FROM positions WHERE status = 'open' GROUP BY symbol`,
  );

export const listSettlementMismatches = (db) =>
  listMismatches(
    db,
    `SELECT $1::text,
       (SELECT coalesce(sum(CASE side WHEN 'short' THEN entry_value ELSE -entry_value END), 0)
        FROM positions WHERE status = 'open'),
       (SELECT coalesce(sum(amount), 0) FROM ledger_entries WHERE account_id = $2)`,
    [QUOTE_ASSET, SYSTEM_ACCOUNT_IDS.futuresSettlement],
  );

/** Lists the fee income, and the bad debt as a negative amount, per asset. */
export function listSystemTotals(db) {
  return queryRows(
    db,
    `SELECT account_id, asset, sum(amount) AS amount FROM ledger_entries
     WHERE account_id = ANY($1) GROUP BY account_id, asset ORDER BY account_id, asset`,
    [[SYSTEM_ACCOUNT_IDS.fees, SYSTEM_ACCOUNT_IDS.badDebt]],
  );
}

export async function insertReconciliation(
  db,
  { isBalanced, discrepancies, systemTotals, checkedAt },
) {
  await db.query(
    'INSERT INTO reconciliations (is_balanced, discrepancies, system_totals, checked_at) VALUES ($1, $2, $3, $4)',
    [isBalanced, JSON.stringify(discrepancies), JSON.stringify(systemTotals), checkedAt],
  );
}

export function findLastReconciliation(db) {
  return queryRow(
    db,
    'SELECT is_balanced, discrepancies, system_totals, checked_at FROM reconciliations ORDER BY id DESC LIMIT 1',
  );
}
