import { queryRows } from '../db/queries.js';

export function listPoolRows(db) {
  return queryRows(
    db,
    'SELECT symbol, account_id, initial_base, initial_price, grid_spacing FROM pools',
  );
}

/** Stores a pool's grid, and creates its account on the first call. */
export async function savePool(db, { symbol, accountId, initialBase, initialPrice, gridSpacing }) {
  await db.query(
    `WITH pool_account AS (
       INSERT INTO accounts (id, kind) VALUES ($2, 'pool') ON CONFLICT DO NOTHING
     )
     INSERT INTO pools (symbol, account_id, initial_base, initial_price, grid_spacing)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (symbol) DO UPDATE SET initial_base = $3, initial_price = $4, grid_spacing = $5`,
    [symbol, accountId, initialBase, initialPrice, gridSpacing],
  );
}
