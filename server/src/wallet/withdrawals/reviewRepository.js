import { queryRow, queryRows } from '../../db/queries.js';
import { TRANSFER_COLUMNS } from '../transferRepository.js';

export function listWithdrawalsInReview(db, { cursor = 0, limit }) {
  return queryRows(
    db,
    `SELECT ${TRANSFER_COLUMNS}, email, frozen_at FROM transfers JOIN users ON users.id = account_id
     WHERE type = 'withdrawal' AND status = 'pending' AND is_awaiting_review AND transfers.id > $1
     ORDER BY transfers.id LIMIT $2`,
    [cursor, limit + 1],
  );
}

export function markWithdrawalApproved(client, id) {
  return queryRow(
    client,
    `UPDATE transfers SET is_awaiting_review = false WHERE id = $1 RETURNING ${TRANSFER_COLUMNS}`,
    [id],
  );
}

export function listReviewThresholds(db) {
  return queryRows(
    db,
    `SELECT symbol AS asset, withdrawal_approval_threshold AS amount FROM assets
     WHERE symbol IN (SELECT asset FROM asset_networks) ORDER BY rank`,
  );
}

/** Returns false if `asset` does not exist. */
export async function updateReviewThreshold(db, asset, amount) {
  const { rowCount } = await db.query(
    'UPDATE assets SET withdrawal_approval_threshold = $2 WHERE symbol = $1',
    [asset, amount],
  );
  return rowCount > 0;
}
