import { queryRows } from '../../db/queries.js';

/** `details` must hold no personal data or free text: entries outlive a trader's purge. */
export async function insertAuditEntry(
  db,
  { staffId, action, targetId, details = {}, submissionId, createdAt },
) {
  await db.query(
    `INSERT INTO audit_entries (staff_id, action, target_id, details, submission_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [staffId, action, targetId, details, submissionId, createdAt],
  );
}

/** Returns the Set of those `submissionIds` that already have an entry. */
export async function findUsedSubmissionIds(db, submissionIds) {
  const rows = await queryRows(
    db,
    'SELECT submission_id FROM audit_entries WHERE submission_id = ANY($1)',
    [submissionIds],
  );
  return new Set(rows.map((row) => row.submissionId));
}

export function listAuditEntries(db, { action, cursor, limit }) {
  return queryRows(
    db,
    `SELECT entries.id, staff.name AS staff_name, staff.email AS staff_email, action, target_id,
       details, created_at
     FROM audit_entries AS entries LEFT JOIN staff ON staff.id = staff_id
     WHERE ($1::text IS NULL OR action = $1) AND ($2::bigint IS NULL OR entries.id < $2)
     ORDER BY entries.id DESC LIMIT $3`,
    [action, cursor, limit],
  );
}
