import { ZERO } from '@daric/trading-rules/decimal';
import { settleMarket } from '../engine/matching/settleMarket.js';
import { ApiError } from '../http/ApiError.js';
import { SYSTEM_ACCOUNT_IDS } from '../ledger/systemAccounts.js';
import { addPoolFunds } from './poolFunding.js';

const ALLOCATION_DESTINATIONS = ['futuresMarketMaker', 'insuranceFund'];

function applyTransfer(batch, transfer) {
  if (ZERO.gte(transfer.amount)) {
    throw new ApiError(400, 'invalid_request', `amount=${transfer.amount} is not positive`);
  }
  batch.ledger.transferFunds(transfer);
  // The levels of a pool and of the market maker depend on their balances.
  batch.state
    .listMarkets('spot')
    .filter(({ base, quote }) => transfer.asset === base || transfer.asset === quote)
    .forEach((market) => settleMarket(batch, market));
  return {};
}

export const fundPool = {
  listAccountIds: () => [SYSTEM_ACCOUNT_IDS.operator],
  apply(batch, payload) {
    const market = batch.state.getMarket(payload.symbol);
    addPoolFunds(batch, market, payload);
    return market.pool.serialize();
  },
};

export const listPools = {
  apply: ({ state }) => state.listMarkets('spot').flatMap(({ pool }) => pool?.serialize() ?? []),
};

/** Moves operator funds to the futures market maker or the insurance fund. */
export const allocateFunds = {
  listAccountIds: () => [SYSTEM_ACCOUNT_IDS.operator],
  apply(batch, { destination, asset, amount }) {
    if (!ALLOCATION_DESTINATIONS.includes(destination)) {
      throw new ApiError(400, 'invalid_request', `destination=${destination} is not allocatable`);
    }
    return applyTransfer(batch, {
      fromAccountId: SYSTEM_ACCOUNT_IDS.operator,
      toAccountId: SYSTEM_ACCOUNT_IDS[destination],
      asset,
      amount,
      type: 'allocation',
    });
  },
};

export const transferFunds = {
  listAccountIds: ({ fromAccountId, toAccountId }) => [fromAccountId, toAccountId],
  apply: applyTransfer,
};
