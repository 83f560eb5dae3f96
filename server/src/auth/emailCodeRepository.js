import { queryRow } from '../db/queries.js';

/** Stores a code, unless the previous one was issued after `replaceableUntil`. Returns whether it did. */
export async function upsertEmailCode(db, { keyHash, codeHash, issuedAt, replaceableUntil }) {
  const { rowCount } = await db.query(
    `INSERT INTO email_codes (key_hash, code_hash, failure_count, issued_at) VALUES ($1, $2, 0, $3)
     ON CONFLICT (key_hash) DO UPDATE SET code_hash = $2, failure_count = 0, issued_at = $3
     WHERE email_codes.issued_at <= $4`,
    [keyHash, codeHash, issuedAt, replaceableUntil],
  );
  return rowCount > 0;
}

export function findEmailCode(db, keyHash) {
  return queryRow(db, 'SELECT issued_at FROM email_codes WHERE key_hash = $1', [keyHash]);
}

/** Compares and counts in one statement, so concurrent attempts cannot exceed `maxFailures`. */
export async function matchEmailCode(db, { keyHash, codeHash, issuedAfter, maxFailures }) {
  const row = await queryRow(
    db,
    `UPDATE email_codes SET failure_count = failure_count + (code_hash <> $2)::integer
     WHERE key_hash = $1 AND issued_at > $3 AND failure_count < $4
     RETURNING code_hash = $2 AS is_match`,
    [keyHash, codeHash, issuedAfter, maxFailures],
  );
  return row?.isMatch ?? false;
}

/** Returns whether the code existed. */
export async function deleteEmailCode(db, keyHash) {
  const { rowCount } = await db.query('DELETE FROM email_codes WHERE key_hash = $1', [keyHash]);
  return rowCount > 0;
}

export async function deleteEmailCodesIssuedBefore(db, time) {
  await db.query('DELETE FROM email_codes WHERE issued_at < $1', [time]);
}
