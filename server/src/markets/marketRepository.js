import { queryRows } from '../db/queries.js';

/** Lists every market, including hidden ones. */
export function listAllMarkets(db) {
  return queryRows(
    db,
    `SELECT markets.symbol, base, quote, base_asset.name AS base_name, base_asset.rank, kind, status,
       tick_size, step_size, min_notional, base_asset.precision AS base_precision,
       quote_asset.precision AS quote_precision, qty_display_precision, max_leverage,
       maint_margin_rate, max_position_notional
     FROM markets
     JOIN assets AS base_asset ON base_asset.symbol = base
     JOIN assets AS quote_asset ON quote_asset.symbol = quote
     ORDER BY base_asset.rank, kind DESC`,
  );
}
