import { calculateWithdrawalTotal } from '@daric/trading-rules/withdrawals';
import { SYSTEM_ACCOUNT_IDS } from '../../ledger/systemAccounts.js';
import { markTransferCompleted, markTransferFailed } from '../transferRepository.js';
import { enqueueWithdrawalMail } from './enqueueWithdrawalMail.js';

/** Debits the amount and fee of an unfinished withdrawal that `transaction` has locked. */
export async function completeWithdrawal(context, transaction, withdrawal) {
  const { client, now, updateLedger, publishTransfer } = transaction;
  const { id, userId, asset, amount, fee, txHash } = withdrawal;
  await updateLedger(userId, (batch) => {
    const debit = { fromAccountId: userId, asset, referenceId: id };
    batch.unlockBalance(userId, asset, calculateWithdrawalTotal(withdrawal));
    batch.transferFunds({
      ...debit,
      toAccountId: SYSTEM_ACCOUNT_IDS.external,
      amount,
      type: 'withdrawal',
    });
    batch.transferFunds({
      ...debit,
      toAccountId: SYSTEM_ACCOUNT_IDS.fees,
      amount: fee,
      type: 'withdrawal_fee',
    });
  });
  await enqueueWithdrawalMail(context, client, {
    template: 'transfers.withdrawalCompleted',
    withdrawal,
  });
  return publishTransfer(
    await markTransferCompleted(client, { id, accountId: userId, txHash, finishedAt: now }),
  );
}

/** Returns the amount and fee of an unfinished withdrawal that `transaction` has locked. */
export async function failWithdrawal(context, transaction, withdrawal, failureReason) {
  const { client, now, updateLedger, publishTransfer } = transaction;
  const { id, userId, asset, txHash } = withdrawal;
  await updateLedger(userId, (batch) =>
    batch.unlockBalance(userId, asset, calculateWithdrawalTotal(withdrawal)),
  );
  if (failureReason !== 'cancelled') {
    await enqueueWithdrawalMail(context, client, {
      template: 'transfers.withdrawalFailed',
      withdrawal,
    });
  }
  return publishTransfer(
    await markTransferFailed(client, { id, failureReason, txHash, finishedAt: now }),
  );
}
