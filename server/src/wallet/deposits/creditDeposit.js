import { SYSTEM_ACCOUNT_IDS } from '../../ledger/systemAccounts.js';
import { markTransferCompleted } from '../transferRepository.js';
import { canReceiveDeposits, lockAccount } from './depositRepository.js';

/**
 * Credits a locked, confirmed `deposit` to `accountId`. Returns the completed transfer, or null if
 * the account cannot receive deposits.
 */
export async function creditDeposit(
  { client, now, updateLedger, publishTransfer },
  deposit,
  accountId,
) {
  // The account lock orders this check after a concurrent deletion request.
  await lockAccount(client, accountId);
  if (!(await canReceiveDeposits(client, accountId))) {
    return null;
  }
  await updateLedger(accountId, (batch) =>
    batch.transferFunds({
      fromAccountId: SYSTEM_ACCOUNT_IDS.external,
      toAccountId: accountId,
      asset: deposit.asset,
      amount: deposit.amount,
      type: 'deposit',
      referenceId: deposit.id,
    }),
  );
  return publishTransfer(
    await markTransferCompleted(client, { ...deposit, accountId, finishedAt: now }),
  );
}
