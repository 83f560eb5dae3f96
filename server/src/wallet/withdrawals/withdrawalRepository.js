import { queryRow, queryRows } from '../../db/queries.js';
import { TRANSFER_COLUMNS } from '../transferRepository.js';

const RECENT_WITHDRAWAL_COUNT = 200;
const MAX_RECENT_ADDRESS_COUNT = 10;

export function insertWithdrawal(client, withdrawal) {
  return queryRow(
    client,
    `INSERT INTO transfers (type, status, account_id, asset, network, address, memo, amount, fee,
       is_awaiting_review, required_confirmations, created_at)
     VALUES ('withdrawal', 'pending', $1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING ${TRANSFER_COLUMNS}`,
    [
      withdrawal.userId,
      withdrawal.asset,
      withdrawal.network,
      withdrawal.address,
      withdrawal.memo,
      withdrawal.amount,
      withdrawal.fee,
      withdrawal.isAwaitingReview,
      withdrawal.requiredConfirmations,
      withdrawal.createdAt,
    ],
  );
}

/** The limit applies per asset, so that one short asset does not delay the others. */
export function listSendableWithdrawals(db, network, limitPerAsset) {
  return queryRows(
    db,
    `SELECT * FROM (
       SELECT ${TRANSFER_COLUMNS}, row_number() OVER (PARTITION BY asset ORDER BY transfers.id) AS queue_position
       FROM transfers JOIN users ON users.id = account_id
       WHERE type = 'withdrawal' AND status = 'pending' AND network = $1 AND NOT is_awaiting_review AND frozen_at IS NULL
     ) AS queue WHERE queue_position <= $2 ORDER BY id`,
    [network, limitPerAsset],
  );
}

export function markWithdrawalSent(client, { id, txHash, sentAt }) {
  return queryRow(
    client,
    `UPDATE transfers SET status = 'confirming', tx_hash = $2, sent_at = $3 WHERE id = $1 RETURNING ${TRANSFER_COLUMNS}`,
    [id, txHash, sentAt],
  );
}

export function markWithdrawalUnsent(client, id) {
  return queryRow(
    client,
    `UPDATE transfers SET status = 'pending', tx_hash = NULL, sent_at = NULL, confirmations = 0
     WHERE id = $1 RETURNING ${TRANSFER_COLUMNS}`,
    [id],
  );
}

/** A null `txHash` keeps the stored one. Returns null if nothing changed. */
export function updateWithdrawalProgress(client, { id, txHash, confirmations }) {
  return queryRow(
    client,
    `UPDATE transfers SET tx_hash = coalesce($2, tx_hash), confirmations = $3
     WHERE id = $1 AND status = 'confirming' AND (tx_hash, confirmations) <> (coalesce($2, tx_hash), $3)
     RETURNING ${TRANSFER_COLUMNS}`,
    [id, txHash, confirmations],
  );
}

// With `account_id = $1`, PostgreSQL drops that sort key and can scan the primary key backward.
export function listRecentAddresses(db, { accountId, asset }) {
  return queryRows(
    db,
    `SELECT network, address, memo, max(created_at) AS last_used_at
     FROM (
       SELECT * FROM transfers WHERE account_id = ANY(ARRAY[$1::uuid]) AND type = 'withdrawal'
       ORDER BY account_id DESC, id DESC LIMIT $3
     ) AS recent
     WHERE status = 'completed' AND network IN (SELECT network FROM asset_networks WHERE asset = $2)
     GROUP BY network, address, memo ORDER BY last_used_at DESC LIMIT $4`,
    [accountId, asset, RECENT_WITHDRAWAL_COUNT, MAX_RECENT_ADDRESS_COUNT],
  );
}

/** Erases the recipients of an account's finished withdrawals, and the transactions that name them. */
export async function eraseWithdrawalRecipients(db, accountId) {
  await db.query(
    `WITH erased AS (
       UPDATE transfers SET address = NULL, memo = NULL, tx_hash = NULL
       WHERE account_id = $1 AND type = 'withdrawal' AND status IN ('completed', 'failed') RETURNING id
     )
     DELETE FROM outgoing_transactions WHERE transfer_id IN (SELECT id FROM erased)`,
    [accountId],
  );
}
