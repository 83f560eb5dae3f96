import { queryRow } from '../../db/queries.js';

/** Creates or re-enables a staff member. An omitted `name` or `role` keeps its stored value. */
export function upsertStaff(db, { email, name, role }) {
  return queryRow(
    db,
    `INSERT INTO staff (email, name, role)
     VALUES ($1, coalesce($2, split_part($1, '@', 1)), coalesce($3, 'agent'))
     ON CONFLICT (email) DO UPDATE
       SET name = coalesce($2, staff.name), role = coalesce($3, staff.role), disabled_at = NULL
     RETURNING id, email, name, role`,
    [email, name, role],
  );
}

/** Disables a staff member and deletes their sessions. Returns null for an unknown `email`. */
export function markStaffDisabled(db, email, disabledAt) {
  return queryRow(
    db,
    `WITH disabled_staff AS (
       UPDATE staff SET disabled_at = $2 WHERE email = $1 RETURNING id, email
     ), deleted_sessions AS (
       DELETE FROM staff_sessions WHERE staff_id IN (SELECT id FROM disabled_staff)
     )
     SELECT * FROM disabled_staff`,
    [email, disabledAt],
  );
}

export function findEnabledStaff(db, email) {
  return queryRow(db, 'SELECT id FROM staff WHERE email = $1 AND disabled_at IS NULL', [email]);
}

export function findStaffBySession(db, tokenHash, now) {
  return queryRow(
    db,
    `SELECT id, email, name, role FROM staff_sessions JOIN staff ON staff.id = staff_id
     WHERE token_hash = $1 AND expires_at > $2 AND disabled_at IS NULL`,
    [tokenHash, now],
  );
}

export async function insertStaffSession(db, { tokenHash, staffId, expiresAt }) {
  await db.query(
    'INSERT INTO staff_sessions (token_hash, staff_id, expires_at) VALUES ($1, $2, $3)',
    [tokenHash, staffId, expiresAt],
  );
}

export async function deleteStaffSession(db, tokenHash) {
  await db.query('DELETE FROM staff_sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteExpiredStaffSessions(db, now) {
  await db.query('DELETE FROM staff_sessions WHERE expires_at <= $1', [now]);
}
