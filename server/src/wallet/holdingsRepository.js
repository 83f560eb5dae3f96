import { queryRows } from '../db/queries.js';

/** Lists, per asset, the balances of traders and of all accounts that have balance rows. */
export function listLiabilities(db) {
  return queryRows(
    db,
    `SELECT asset, coalesce(sum(available + locked) FILTER (WHERE kind = 'trader'), 0) AS owed_to_traders,
       sum(available + locked) AS ledger_total
     FROM balances JOIN accounts ON accounts.id = account_id GROUP BY asset`,
  );
}
