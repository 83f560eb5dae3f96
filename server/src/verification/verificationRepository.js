import { queryRow, queryRows } from '../db/queries.js';

const SELECT_VERIFICATIONS =
  'SELECT verifications.*, email FROM verifications JOIN users ON users.id = user_id';

export async function insertVerification(db, verification) {
  await db.query(
    `INSERT INTO verifications
       (user_id, legal_name, date_of_birth, country, document_upload_id, selfie_upload_id, submitted_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [
      verification.userId,
      verification.legalName,
      verification.dateOfBirth,
      verification.country,
      verification.documentUploadId,
      verification.selfieUploadId,
      verification.submittedAt,
    ],
  );
}

export function findVerification(db, verificationId) {
  return queryRow(db, `${SELECT_VERIFICATIONS} WHERE verifications.id = $1`, [verificationId]);
}

export function listUserVerifications(db, userId) {
  return queryRows(
    db,
    `${SELECT_VERIFICATIONS} WHERE user_id = $1 ORDER BY verifications.id DESC`,
    [userId],
  );
}

export function listPendingVerifications(db, { afterId, rowCount }) {
  return queryRows(
    db,
    `${SELECT_VERIFICATIONS} WHERE status = 'pending' AND verifications.id > $1 ORDER BY verifications.id LIMIT $2`,
    [afterId, rowCount],
  );
}

export async function countPendingVerifications(db) {
  const { count } = await queryRow(
    db,
    "SELECT count(*)::integer FROM verifications WHERE status = 'pending'",
  );
  return count;
}

/** Returns the user's id, or null unless the verification was pending. */
export async function saveReview(db, { verificationId, status, reason, reviewedAt }) {
  const row = await queryRow(
    db,
    `UPDATE verifications SET status = $2, rejection_reason = $3, reviewed_at = $4
     WHERE id = $1 AND status = 'pending' RETURNING user_id`,
    [verificationId, status, reason, reviewedAt],
  );
  return row?.userId ?? null;
}
