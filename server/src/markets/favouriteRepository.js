import { queryRows } from '../db/queries.js';

export function listFavourites(db, userId) {
  return queryRows(
    db,
    'SELECT user_id, symbol FROM favourites WHERE user_id = $1 ORDER BY symbol',
    [userId],
  );
}

export async function insertFavourite(db, userId, symbol) {
  await db.query(
    'INSERT INTO favourites (user_id, symbol) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [userId, symbol],
  );
}

export async function deleteFavourite(db, userId, symbol) {
  await db.query('DELETE FROM favourites WHERE user_id = $1 AND symbol = $2', [userId, symbol]);
}
