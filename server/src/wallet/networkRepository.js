import { queryRow, queryRows } from '../db/queries.js';

const SELECT_ASSET_NETWORKS = `
  SELECT asset, network, networks.name AS network_name, precision, decimals, min_withdraw, withdraw_fee,
    deposit_enabled, withdraw_enabled, confirmation_count, uses_memo, withdrawal_approval_threshold
  FROM asset_networks JOIN assets ON symbol = asset JOIN networks ON code = network`;

export function findNetwork(db, code) {
  return queryRow(
    db,
    'SELECT code, name, confirmation_count, block_time_ms, uses_memo FROM networks WHERE code = $1',
    [code],
  );
}

export function findAssetNetwork(db, { asset, network }) {
  return queryRow(db, `${SELECT_ASSET_NETWORKS} WHERE asset = $1 AND network = $2`, [
    asset,
    network,
  ]);
}

export function listAssetNetworks(db, network = null) {
  return queryRows(
    db,
    `${SELECT_ASSET_NETWORKS} WHERE $1::text IS NULL OR network = $1 ORDER BY assets.rank, networks.rank`,
    [network],
  );
}
