import { queryRow } from '../../db/queries.js';

export async function insertIntent(
  db,
  { id, userId, asset, network, address, memo, amount, fee, challenge, expiresAt },
) {
  await db.query(
    `INSERT INTO withdrawal_intents (id, user_id, asset, network, address, memo, amount, fee, challenge, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [id, userId, asset, network, address, memo, amount, fee, challenge, expiresAt],
  );
}

export function findIntent(db, { id, userId }) {
  return queryRow(db, 'SELECT * FROM withdrawal_intents WHERE id = $1 AND user_id = $2', [
    id,
    userId,
  ]);
}

export async function linkIntentToTransfer(client, id, transferId) {
  await client.query('UPDATE withdrawal_intents SET transfer_id = $2 WHERE id = $1', [
    id,
    transferId,
  ]);
}

export async function deleteUnconfirmedIntents(db, expiredBefore) {
  await db.query('DELETE FROM withdrawal_intents WHERE transfer_id IS NULL AND expires_at < $1', [
    expiredBefore,
  ]);
}
