import { runTransaction } from '../src/db/queries.js';
import { openLedgerBatch, saveLedgerBatch } from '../src/ledger/ledgerRepository.js';
import { SYSTEM_ACCOUNT_IDS } from '../src/ledger/systemAccounts.js';

/** Credits `amountsByAsset`, such as `{ USDT: '100' }`, from the external account. */
export function creditAccount({ pool, clock }, accountId, amountsByAsset) {
  return runTransaction(pool, async (client) => {
    const batch = await openLedgerBatch(client, [accountId]);
    for (const [asset, amount] of Object.entries(amountsByAsset)) {
      batch.transferFunds({
        fromAccountId: SYSTEM_ACCOUNT_IDS.external,
        toAccountId: accountId,
        asset,
        amount,
        type: 'deposit',
      });
    }
    await saveLedgerBatch(client, batch, clock.now());
  });
}
