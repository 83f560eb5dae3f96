import { queryRow } from '../db/queries.js';

export async function insertSession(db, { userId, tokenHash, createdAt, expiresAt }) {
  await db.query(
    'INSERT INTO sessions (user_id, token_hash, created_at, expires_at) VALUES ($1, $2, $3, $4)',
    [userId, tokenHash, createdAt, expiresAt],
  );
}

export function findActiveSession(db, tokenHash, now) {
  return queryRow(
    db,
    `SELECT sessions.id, user_id, expires_at, kyc_status, frozen_at, leverage_risk_accepted_at
     FROM sessions JOIN users ON users.id = user_id WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
  );
}
