import { listBalances } from '../../ledger/ledgerRepository.js';
import { throwNotFound } from '../http/errors.js';

/** Loads a trader's account, balances and one page of their transfers. */
export async function loadTraderOverview({ pool, services }, userId, transferPageQuery) {
  const [trader, balances, transfers] = await Promise.all([
    services.accounts.findUser(userId),
    listBalances(pool, userId),
    services.wallet.listTransfers({ accountId: userId, ...transferPageQuery }),
  ]);
  return { trader: trader ?? throwNotFound(), balances, transfers };
}
