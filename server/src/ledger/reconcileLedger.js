import { overrideQueryTimeout, runTransaction } from '../db/queries.js';
import { listMarginLocks } from '../futures/positionRepository.js';
import { listOrderLocks } from '../orders/orderRepository.js';
import {
  listBalanceMismatches,
  listEntrySumMismatches,
  listLockMismatches,
  listOpenInterestMismatches,
  listSettlementMismatches,
  listSystemTotals,
  listWithdrawalLocks,
} from './reconciliationRepository.js';

// The checks read the whole ledger, which can take longer than the pool's timeout.
const QUERY_TIMEOUT_MS = 60 * 60 * 1000;

/** Everything that holds locked funds. Each function lists `{ accountId, asset, amount }`. */
const LOCK_SOURCES = [listOrderLocks, listMarginLocks, listWithdrawalLocks];

async function listAllLocks(db) {
  const lockLists = [];
  for (const listLocks of LOCK_SOURCES) {
    lockLists.push(await listLocks(db));
  }
  return lockLists.flat();
}

const CHECKS = {
  entries_sum_to_zero: listEntrySumMismatches,
  balance_equals_entries: listBalanceMismatches,
  locked_equals_locks: async (db) => listLockMismatches(db, await listAllLocks(db)),
  long_qty_equals_short_qty: listOpenInterestMismatches,
  settlement_equals_entry_values: listSettlementMismatches,
};

/**
 * Checks the ledger's invariants in one snapshot.
 * A discrepancy is `{ check, subject, expected, actual }`.
 */
export function reconcileLedger(pool) {
  return runTransaction(pool, async (client) => {
    await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    const db = overrideQueryTimeout(client, QUERY_TIMEOUT_MS);
    const discrepancies = [];
    for (const [check, listMismatches] of Object.entries(CHECKS)) {
      const mismatches = await listMismatches(db);
      discrepancies.push(...mismatches.map((mismatch) => ({ check, ...mismatch })));
    }
    const systemTotals = await listSystemTotals(db);
    return { isBalanced: discrepancies.length === 0, discrepancies, systemTotals };
  });
}
