/** The ledger entry types that can reach a trader, by history filter. */
export const ENTRY_TYPES_BY_CATEGORY = {
  deposit: ['deposit'],
  withdrawal: ['withdrawal'],
  trade: ['trade'],
  conversion: ['conversion'],
  futures: ['realised_pnl', 'liquidation'],
  funding: ['funding'],
  fee: ['trade_fee', 'futures_fee', 'withdrawal_fee'],
  other: ['forfeit'],
};
