import { queryRow } from '../db/queries.js';

export const HOLDINGS_SNAPSHOT_JOB = 'save_holdings_snapshot';

/** Runs as a job, because it sums every balance and waits for every node. */
export async function saveHoldingsSnapshot({ pool, clock, services }) {
  const holdings = await services.wallet.listHoldings();
  await pool.query(
    `INSERT INTO holdings_snapshot (holdings, checked_at) VALUES ($1, $2)
     ON CONFLICT (is_singleton) DO UPDATE SET holdings = $1, checked_at = $2`,
    [JSON.stringify(holdings), clock.now()],
  );
}

export const findHoldingsSnapshot = (db) =>
  queryRow(db, 'SELECT holdings, checked_at FROM holdings_snapshot');
