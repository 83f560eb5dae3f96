import { queryRows } from '../db/queries.js';

export function listAssets(db) {
  return queryRows(db, 'SELECT symbol, name, precision, rank FROM assets ORDER BY rank');
}

export function listAssetNetworks(db) {
  return queryRows(
    db,
    `SELECT asset, code, name, confirmation_count, block_time_ms, uses_memo, decimals,
       min_withdraw, withdraw_fee, deposit_enabled, withdraw_enabled
     FROM asset_networks JOIN networks ON code = network ORDER BY rank`,
  );
}
