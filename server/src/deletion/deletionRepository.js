import { queryRows } from '../db/queries.js';

export function listPositionBlockers(db, userId) {
  return queryRows(
    db,
    `SELECT 'position' AS type, id, symbol, side, base AS asset FROM positions JOIN markets USING (symbol)
     WHERE user_id = $1 AND positions.status = 'open' ORDER BY id`,
    [userId],
  );
}

/** Returns one blocker per market with open orders. */
export function listOrderBlockers(db, userId) {
  return queryRows(
    db,
    `SELECT DISTINCT 'order' AS type, symbol, base AS asset FROM orders JOIN markets USING (symbol)
     WHERE user_id = $1 AND orders.status IN ('pending', 'open', 'partially_filled') ORDER BY symbol`,
    [userId],
  );
}

export function listTransferBlockers(db, userId) {
  return queryRows(
    db,
    `SELECT 'transfer' AS type, id, asset, amount FROM transfers
     WHERE account_id = $1 AND status IN ('pending', 'confirming') ORDER BY id`,
    [userId],
  );
}

export async function updateDeletionRequestedAt(db, userId, requestedAt) {
  await db.query('UPDATE users SET deletion_requested_at = $2 WHERE id = $1', [
    userId,
    requestedAt,
  ]);
}

export async function listDueUserIds(db, requestedUntil) {
  const rows = await queryRows(db, 'SELECT id FROM users WHERE deletion_requested_at <= $1', [
    requestedUntil,
  ]);
  return rows.map((row) => row.id);
}

/** Deletes the user and, by cascade, their personal data. Returns false if they cancelled meanwhile. */
export async function deleteDueUser(db, userId, requestedUntil) {
  const { rowCount } = await db.query(
    'DELETE FROM users WHERE id = $1 AND deletion_requested_at <= $2',
    [userId, requestedUntil],
  );
  return rowCount > 0;
}
