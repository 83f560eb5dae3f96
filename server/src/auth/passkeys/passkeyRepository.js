import { queryRow, queryRows } from '../../db/queries.js';

const PASSKEY_COLUMNS = 'id, credential_id, device_name, created_at, last_used_at';

export async function insertChallenge(db, { challenge, sessionId, expiresAt }) {
  await db.query(
    'INSERT INTO passkey_challenges (challenge, session_id, expires_at) VALUES ($1, $2, $3)',
    [challenge, sessionId, expiresAt],
  );
}

/** Returns whether the challenge was outstanding for `sessionId`, which is null for a sign-in. */
export async function consumeChallenge(db, { challenge, sessionId, now }) {
  const { rowCount } = await db.query(
    'DELETE FROM passkey_challenges WHERE challenge = $1 AND session_id IS NOT DISTINCT FROM $2 AND expires_at > $3',
    [challenge, sessionId, now],
  );
  return rowCount > 0;
}

export async function deleteExpiredChallenges(db, now) {
  await db.query('DELETE FROM passkey_challenges WHERE expires_at <= $1', [now]);
}

/** Returns null if the credential is already registered. */
export function insertPasskey(db, { userId, credential, deviceName, createdAt }) {
  return queryRow(
    db,
    `INSERT INTO passkeys (user_id, credential_id, public_key, signature_counter, device_name, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (credential_id) DO NOTHING RETURNING ${PASSKEY_COLUMNS}`,
    [userId, credential.id, credential.publicKey, credential.counter, deviceName, createdAt],
  );
}

export function listPasskeys(db, userId) {
  return queryRows(
    db,
    `SELECT ${PASSKEY_COLUMNS} FROM passkeys WHERE user_id = $1 ORDER BY created_at DESC`,
    [userId],
  );
}

export function findPasskeyByCredentialId(db, credentialId) {
  return queryRow(
    db,
    'SELECT id, user_id, public_key, signature_counter FROM passkeys WHERE credential_id = $1',
    [credentialId],
  );
}

export async function recordPasskeyUse(db, passkeyId, { signatureCounter, usedAt }) {
  await db.query('UPDATE passkeys SET signature_counter = $2, last_used_at = $3 WHERE id = $1', [
    passkeyId,
    signatureCounter,
    usedAt,
  ]);
}

/** Returns whether the passkey existed. */
export async function deletePasskey(db, userId, passkeyId) {
  const { rowCount } = await db.query('DELETE FROM passkeys WHERE user_id = $1 AND id = $2', [
    userId,
    passkeyId,
  ]);
  return rowCount > 0;
}
