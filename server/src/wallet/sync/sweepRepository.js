import { queryRow, queryRows } from '../../db/queries.js';

export async function scheduleSweep(db, { network, asset, address }, dueAt) {
  await db.query(
    `INSERT INTO sweep_sources (network, asset, address, due_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (network, asset, address) DO UPDATE SET due_at = $4, dust_amount = 0`,
    [network, asset, address, dueAt],
  );
}

/** Lists due sources, one per address, except addresses that have a pending transaction. */
export function listDueSweeps(db, { network, now, limit }) {
  return queryRows(
    db,
    `SELECT DISTINCT ON (address) network, asset, address, address_index, min_withdraw
     FROM sweep_sources AS source
     JOIN deposit_addresses USING (network, address) JOIN asset_networks USING (network, asset)
     WHERE network = $1 AND due_at <= $2 AND NOT EXISTS (
       SELECT FROM outgoing_transactions WHERE network = $1 AND sweep_address = source.address AND status = 'pending'
     )
     ORDER BY address, due_at LIMIT $3`,
    [network, now, limit],
  );
}

export async function finishSweep(db, { network, asset, address }, dustAmount) {
  await db.query(
    'UPDATE sweep_sources SET due_at = NULL, dust_amount = $4 WHERE network = $1 AND asset = $2 AND address = $3',
    [network, asset, address, dustAmount],
  );
}

/** Returns the total `dustAmount` on swept addresses, and the `dueAddresses` that await a sweep. */
export function getUnsweptFunds(db, { network, asset }) {
  return queryRow(
    db,
    `SELECT coalesce(sum(dust_amount), 0) AS dust_amount,
       coalesce(array_agg(address) FILTER (WHERE due_at IS NOT NULL), '{}') AS due_addresses
     FROM sweep_sources WHERE network = $1 AND asset = $2`,
    [network, asset],
  );
}
