import { queryRow } from '../db/queries.js';

/** Locks the user until the transaction ends, which serializes their PIN attempts. */
export function lockPin(client, userId) {
  return queryRow(
    client,
    'SELECT pin_hash, pin_failure_count FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId],
  );
}

export async function updatePinFailureCount(db, userId, failureCount) {
  await db.query(
    'UPDATE users SET pin_failure_count = $2 WHERE id = $1 AND pin_failure_count <> $2',
    [userId, failureCount],
  );
}

/** Returns false if the user already has a PIN. */
export async function saveFirstPin(db, userId, { pinHash, changedAt }) {
  const { rowCount } = await db.query(
    'UPDATE users SET pin_hash = $2, pin_changed_at = $3 WHERE id = $1 AND pin_hash IS NULL',
    [userId, pinHash, changedAt],
  );
  return rowCount > 0;
}

export async function updatePin(db, userId, { pinHash, changedAt, holdUntil }) {
  await db.query(
    `UPDATE users SET pin_hash = $2, pin_changed_at = $3, pin_failure_count = 0, withdrawal_hold_until = $4
     WHERE id = $1`,
    [userId, pinHash, changedAt, holdUntil],
  );
}

export async function findActiveHoldEnd(db, userId, now) {
  const row = await queryRow(
    db,
    'SELECT withdrawal_hold_until FROM users WHERE id = $1 AND withdrawal_hold_until > $2',
    [userId, now],
  );
  return row?.withdrawalHoldUntil ?? null;
}
