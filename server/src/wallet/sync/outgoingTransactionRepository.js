import { queryRows } from '../../db/queries.js';

export async function insertOutgoingTransaction(
  db,
  { network, transferId = null, sweepAddress = null, signedTransaction, signedAt },
) {
  await db.query(
    `INSERT INTO outgoing_transactions (network, transfer_id, sweep_address, versions, created_at, last_signed_at)
     VALUES ($1, $2, $3, $4, $5, $5)`,
    [network, transferId, sweepAddress, JSON.stringify([signedTransaction]), signedAt],
  );
}

/** `firstSignedAt` includes the expired transactions of the same withdrawal. */
export function listPendingTransactions(db, network) {
  return queryRows(
    db,
    `SELECT id, transfer_id, versions, last_signed_at,
       least(created_at, (SELECT min(created_at) FROM outgoing_transactions WHERE transfer_id = pending.transfer_id)) AS first_signed_at
     FROM outgoing_transactions AS pending WHERE network = $1 AND status = 'pending' ORDER BY id`,
    [network],
  );
}

/** Lists the newest version of each pending transaction, as a gateway needs them for signing. */
export async function listPendingVersions(db, network) {
  const transactions = await listPendingTransactions(db, network);
  return transactions.map(({ versions }) => versions.at(-1));
}

export async function appendTransactionVersion(db, { id, signedTransaction, signedAt }) {
  await db.query(
    'UPDATE outgoing_transactions SET versions = versions || $2, last_signed_at = $3 WHERE id = $1',
    [id, JSON.stringify([signedTransaction]), signedAt],
  );
}

/** Returns false if the transaction was already finished. */
export async function finishOutgoingTransaction(db, id, status) {
  const { rowCount } = await db.query(
    "UPDATE outgoing_transactions SET status = $2 WHERE id = $1 AND status = 'pending'",
    [id, status],
  );
  return rowCount > 0;
}

export async function listSweepTxHashes(db, network, addresses) {
  const rows = await queryRows(
    db,
    `SELECT version ->> 'txHash' AS tx_hash FROM outgoing_transactions, jsonb_array_elements(versions) AS version
     WHERE network = $1 AND sweep_address = ANY($2)`,
    [network, addresses],
  );
  return rows.map(({ txHash }) => txHash);
}

/** True if `network` has a withdrawal, a pending transaction or a sweep to process. */
export async function hasOutgoingWork(db, network) {
  const { rowCount } = await db.query({
    name: 'has-outgoing-work',
    text: `SELECT WHERE EXISTS (SELECT FROM outgoing_transactions WHERE network = $1 AND status = 'pending')
      OR EXISTS (SELECT FROM sweep_sources WHERE network = $1 AND due_at IS NOT NULL)
      OR EXISTS (SELECT FROM transfers WHERE network = $1 AND type = 'withdrawal' AND status = 'pending' AND NOT is_awaiting_review)`,
    values: [network],
  });
  return rowCount > 0;
}
