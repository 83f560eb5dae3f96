import { queryRows } from '../db/queries.js';

/** Raises an operator alert, or updates the message of the open alert with the same `key`. */
export async function raiseAlert(db, { key, message, raisedAt }) {
  await db.query(
    `INSERT INTO alerts (key, message, raised_at) VALUES ($1, $2, $3)
     ON CONFLICT (key) WHERE resolved_at IS NULL DO UPDATE SET message = excluded.message`,
    [key, message, raisedAt],
  );
}

export async function resolveAlert(db, { key, resolvedAt }) {
  await db.query('UPDATE alerts SET resolved_at = $2 WHERE key = $1 AND resolved_at IS NULL', [
    key,
    resolvedAt,
  ]);
}

export function listOpenAlerts(db) {
  return queryRows(
    db,
    'SELECT key, message, raised_at FROM alerts WHERE resolved_at IS NULL ORDER BY id DESC',
  );
}
