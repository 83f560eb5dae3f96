import { defineBulkTable } from '../db/bulkTable.js';
import { queryRows } from '../db/queries.js';

export const fundingIntervalTable = defineBulkTable({
  name: 'funding_intervals',
  types: {
    symbol: 'text',
    endsAt: 'timestamptz',
    premiumSum: 'numeric',
    sampleCount: 'integer',
    rate: 'numeric',
    markPrice: 'numeric',
  },
  primaryKey: ['symbol', 'endsAt'],
  mutableKeys: ['premiumSum', 'sampleCount', 'rate', 'markPrice'],
});

/** Lists each market's latest interval, which is unpaid: paying one also stores the next. */
export async function listCurrentFundingIntervals(db) {
  const rows = await queryRows(
    db,
    `SELECT latest.* FROM markets, LATERAL (
       SELECT * FROM funding_intervals WHERE symbol = markets.symbol ORDER BY ends_at DESC LIMIT 1
     ) AS latest`,
  );
  return rows.map(fundingIntervalTable.parseRow);
}
