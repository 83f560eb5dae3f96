/** The ids of the accounts below and of the pools start with this; a trader's id does not. */
export const SYSTEM_ACCOUNT_ID_PREFIX = '00000000-0000-4000-8000-';

/** Ids of the accounts that migration 0001 creates. */
export const SYSTEM_ACCOUNT_IDS = {
  external: '00000000-0000-4000-8000-000000000001',
  fees: '00000000-0000-4000-8000-000000000002',
  futuresSettlement: '00000000-0000-4000-8000-000000000003',
  badDebt: '00000000-0000-4000-8000-000000000004',
  operator: '00000000-0000-4000-8000-000000000005',
  futuresMarketMaker: '00000000-0000-4000-8000-000000000006',
  insuranceFund: '00000000-0000-4000-8000-000000000007',
};

// These accounts have entries but no balance rows, so they need no lock and can be negative.
export const ENTRY_ONLY_ACCOUNT_IDS = new Set([
  SYSTEM_ACCOUNT_IDS.external,
  SYSTEM_ACCOUNT_IDS.fees,
  SYSTEM_ACCOUNT_IDS.futuresSettlement,
  SYSTEM_ACCOUNT_IDS.badDebt,
]);

export const hasBalanceRows = (accountId) => !ENTRY_ONLY_ACCOUNT_IDS.has(accountId);
