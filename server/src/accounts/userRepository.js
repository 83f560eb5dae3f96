import { queryRow, queryRows } from '../db/queries.js';
import { insertAccount } from '../ledger/ledgerRepository.js';

const USER_COLUMNS = `
  id, auth_id, email, language, created_at, kyc_status, kyc_rejection_reason,
  pin_hash IS NOT NULL AS has_pin, pin_changed_at, pin_failure_count, withdrawal_hold_until,
  terms_accepted_at, leverage_risk_accepted_at, frozen_at, deletion_requested_at`;

/** Creates a user and their ledger account. Returns the id that both share. */
export async function insertUser(db, { email, language = 'en', createdAt }) {
  const userId = await insertAccount(db, 'trader');
  await db.query('INSERT INTO users (id, email, language, created_at) VALUES ($1, $2, $3, $4)', [
    userId,
    email,
    language,
    createdAt,
  ]);
  return userId;
}

export function findUser(db, userId) {
  return queryRow(db, `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

/** Like `findUser`, and locks the row until the transaction ends. */
export function lockUser(client, userId) {
  return queryRow(client, `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`, [
    userId,
  ]);
}

export function findUserByEmail(db, email) {
  return queryRow(db, `SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email]);
}

export function listUsersByEmailPrefix(db, prefix, limit) {
  return queryRows(
    db,
    `SELECT ${USER_COLUMNS} FROM users WHERE starts_with(email, $1) ORDER BY email LIMIT $2`,
    [prefix, limit],
  );
}

/** An omitted value is left unchanged, and an acceptance keeps its first time. */
export async function updateUserSettings(
  db,
  userId,
  { language, termsAcceptedAt, leverageRiskAcceptedAt },
) {
  await db.query(
    `UPDATE users SET
       language = coalesce($2, language),
       terms_accepted_at = coalesce(terms_accepted_at, $3),
       leverage_risk_accepted_at = coalesce(leverage_risk_accepted_at, $4)
     WHERE id = $1`,
    [userId, language, termsAcceptedAt, leverageRiskAcceptedAt],
  );
}

export async function updateKycStatus(db, userId, kycStatus, rejectionReason = null) {
  await db.query('UPDATE users SET kyc_status = $2, kyc_rejection_reason = $3 WHERE id = $1', [
    userId,
    kycStatus,
    rejectionReason,
  ]);
}

export async function updateFrozenAt(db, userId, frozenAt) {
  await db.query('UPDATE users SET frozen_at = $2 WHERE id = $1', [userId, frozenAt]);
}
