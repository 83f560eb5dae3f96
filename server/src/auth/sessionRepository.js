import { queryRow, queryRows } from '../db/queries.js';

export async function insertSession(db, { userId, tokenHash, device, createdAt, expiresAt }) {
  await db.query(
    `INSERT INTO sessions (user_id, token_hash, device_name, device_platform, created_at, last_active_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $5, $6)`,
    [userId, tokenHash, device?.name, device?.platform, createdAt, expiresAt],
  );
}

export function findActiveSession(db, tokenHash, now) {
  return queryRow(db, {
    name: 'find-active-session',
    text: `
      SELECT sessions.id, user_id, device_name, last_active_at, expires_at,
        kyc_status, frozen_at, leverage_risk_accepted_at
      FROM sessions JOIN users ON users.id = user_id WHERE token_hash = $1 AND expires_at > $2`,
    values: [tokenHash, now],
  });
}

export function renewSession(db, sessionId, { lastActiveAt, expiresAt }) {
  return queryRow(
    db,
    'UPDATE sessions SET last_active_at = $2, expires_at = $3 WHERE id = $1 RETURNING last_active_at, expires_at',
    [sessionId, lastActiveAt, expiresAt],
  );
}

export function listDevices(db, currentSession, now) {
  return queryRows(
    db,
    `SELECT id, device_name AS name, device_platform AS platform, created_at, last_active_at, id = $2 AS is_current
     FROM sessions WHERE user_id = $1 AND expires_at > $3 ORDER BY is_current DESC, last_active_at DESC`,
    [currentSession.userId, currentSession.id, now],
  );
}

/** Returns whether the session existed. */
export async function deleteSession(db, userId, sessionId) {
  const { rowCount } = await db.query('DELETE FROM sessions WHERE user_id = $1 AND id = $2', [
    userId,
    sessionId,
  ]);
  return rowCount > 0;
}

/** Returns the ids of the deleted sessions. */
export async function deleteUserSessions(db, userId, { exceptSessionId = null } = {}) {
  const rows = await queryRows(
    db,
    'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2 RETURNING id',
    [userId, exceptSessionId],
  );
  return rows.map((row) => row.id);
}

export async function deleteExpiredSessions(db, now) {
  await db.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}

export async function findBiometricKey(db, sessionId) {
  const row = await queryRow(db, 'SELECT biometric_public_key FROM sessions WHERE id = $1', [
    sessionId,
  ]);
  return row?.biometricPublicKey ?? null;
}

export async function updateBiometricKey(db, sessionId, publicKey) {
  await db.query('UPDATE sessions SET biometric_public_key = $2 WHERE id = $1', [
    sessionId,
    publicKey,
  ]);
}
