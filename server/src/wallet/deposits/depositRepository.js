import { queryRow, queryRows } from '../../db/queries.js';
import { TRANSFER_COLUMNS } from '../transferRepository.js';

/**
 * Stores a deposit as `confirming`, which revives one that a reorganization removed. Returns null
 * if nothing changed, or if the deposit is already credited or held.
 */
export function upsertConfirmingDeposit(client, deposit, createdAt) {
  return queryRow(
    client,
    `INSERT INTO transfers (type, status, account_id, asset, network, address, memo, amount, tx_hash,
       output_index, block_height, confirmations, required_confirmations, created_at)
     VALUES ('deposit', 'confirming', $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (network, tx_hash, asset, address, output_index) WHERE type = 'deposit' DO UPDATE
     SET status = 'confirming', failure_reason = NULL, finished_at = NULL, amount = $6,
       block_height = $9, confirmations = $10, required_confirmations = $11
     WHERE transfers.status = 'failed' OR (transfers.status = 'confirming' AND
       (transfers.block_height, transfers.confirmations, transfers.required_confirmations) IS DISTINCT FROM ($9, $10, $11))
     RETURNING ${TRANSFER_COLUMNS}`,
    [
      deposit.accountId,
      deposit.asset,
      deposit.network,
      deposit.address,
      deposit.memo,
      deposit.amount,
      deposit.txHash,
      deposit.outputIndex,
      deposit.blockHeight,
      deposit.confirmations,
      deposit.requiredConfirmations,
      createdAt,
    ],
  );
}

/** Lists the confirming deposits that are unmined or in a block up to `maxBlockHeight`. */
export function listConfirmingDeposits(db, network, maxBlockHeight) {
  return queryRows(
    db,
    `SELECT id, tx_hash, asset, address, output_index FROM transfers
     WHERE type = 'deposit' AND status = 'confirming' AND network = $1 AND coalesce(block_height, 0) <= $2`,
    [network, maxBlockHeight],
  );
}

export async function markDepositHeld(client, id) {
  await client.query("UPDATE transfers SET status = 'pending', account_id = NULL WHERE id = $1", [
    id,
  ]);
}

export async function lockAccount(client, accountId) {
  await client.query('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [accountId]);
}

/** True for the operator, and for a user who has not requested deletion. */
export async function canReceiveDeposits(db, accountId) {
  const { rowCount } = await db.query(
    `SELECT FROM accounts LEFT JOIN users ON users.id = accounts.id
     WHERE accounts.id = $1 AND (kind = 'operator' OR (users.id IS NOT NULL AND deletion_requested_at IS NULL))`,
    [accountId],
  );
  return rowCount > 0;
}

export function listHeldDeposits(db, { cursor = 0, limit }) {
  return queryRows(
    db,
    `SELECT ${TRANSFER_COLUMNS},
       CASE WHEN EXISTS (
         SELECT FROM deposit_addresses AS own WHERE own.network = transfers.network
           AND own.address = transfers.address AND coalesce(own.memo, '') = coalesce(transfers.memo, '')
       ) THEN 'account_deleted' ELSE 'unknown_memo' END AS hold_reason
     FROM transfers WHERE type = 'deposit' AND status = 'pending' AND id > $1 ORDER BY id LIMIT $2`,
    [cursor, limit + 1],
  );
}
