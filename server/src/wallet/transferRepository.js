import { queryRow, queryRows } from '../db/queries.js';

/** The columns of the API's Transfer. */
export const TRANSFER_COLUMNS = `
  transfers.id, account_id AS user_id, type, asset, network, address, memo, amount, fee, tx_hash, status,
  failure_reason, confirmations, required_confirmations, is_awaiting_review, transfers.created_at, sent_at, finished_at`;

// With `account_id = $1`, PostgreSQL drops that sort key and can scan the primary key backward.
export function listTransfers(db, { accountId, type = null, status, cursor = null, limit }) {
  return queryRows(
    db,
    `SELECT ${TRANSFER_COLUMNS} FROM transfers
     WHERE account_id = ANY(ARRAY[$1::uuid])
       AND ($2::text IS NULL OR type = $2) AND ($3::bigint IS NULL OR id < $3)
       AND (NOT $4 OR status IN ('pending', 'confirming'))
     ORDER BY account_id DESC, id DESC LIMIT $5`,
    [accountId, type, cursor, status === 'unfinished', limit + 1],
  );
}

export function findTransfer(db, id) {
  return queryRow(db, `SELECT ${TRANSFER_COLUMNS} FROM transfers WHERE id = $1`, [id]);
}

/** Lock order: a transfer, then its account. */
export function lockTransfer(client, id) {
  return queryRow(
    client,
    `SELECT ${TRANSFER_COLUMNS} FROM transfers WHERE id = $1 FOR NO KEY UPDATE`,
    [id],
  );
}

export function markTransferCompleted(client, { id, accountId, txHash, finishedAt }) {
  return queryRow(
    client,
    `UPDATE transfers
     SET status = 'completed', confirmations = required_confirmations, account_id = $2, tx_hash = $3, finished_at = $4
     WHERE id = $1 RETURNING ${TRANSFER_COLUMNS}`,
    [id, accountId, txHash, finishedAt],
  );
}

export function markTransferFailed(client, { id, failureReason, txHash, finishedAt }) {
  return queryRow(
    client,
    `UPDATE transfers
     SET status = 'failed', confirmations = 0, is_awaiting_review = false, failure_reason = $2, tx_hash = $3, finished_at = $4
     WHERE id = $1 RETURNING ${TRANSFER_COLUMNS}`,
    [id, failureReason, txHash, finishedAt],
  );
}
