import { creditDeposit } from '../deposits/creditDeposit.js';
import {
  listConfirmingDeposits,
  markDepositHeld,
  upsertConfirmingDeposit,
} from '../deposits/depositRepository.js';
import { runTransferTransaction } from '../runTransferTransaction.js';
import { lockTransfer, markTransferFailed } from '../transferRepository.js';
import { scheduleSweep } from './sweepRepository.js';

const getDepositKey = ({ txHash, asset, address, outputIndex }) =>
  [txHash, asset, address, outputIndex].join(':');

/** Stores the current state of a deposit and, once it is final, credits or holds it. */
export function recordDeposit(context, { gateway }, deposit) {
  return runTransferTransaction(context, async (transaction) => {
    const { client, now, publishTransfer } = transaction;
    const transfer = await upsertConfirmingDeposit(client, deposit, now);
    if (!transfer) {
      return;
    }
    if (transfer.confirmations < transfer.requiredConfirmations) {
      publishTransfer(transfer);
      return;
    }
    const creditedTransfer =
      transfer.userId && (await creditDeposit(transaction, transfer, transfer.userId));
    if (!creditedTransfer) {
      await markDepositHeld(client, transfer.id);
    }
    if (gateway.sweeper) {
      await scheduleSweep(client, transfer, now);
    }
  });
}

/** Fails the confirming deposits that are not among `scannedDeposits` any more. */
export async function failMissingDeposits(context, { network, tipHeight }, scannedDeposits) {
  const scannedKeys = new Set(scannedDeposits.map(getDepositKey));
  const storedDeposits = await listConfirmingDeposits(context.pool, network.code, tipHeight);
  for (const { id } of storedDeposits.filter(
    (deposit) => !scannedKeys.has(getDepositKey(deposit)),
  )) {
    await runTransferTransaction(context, async ({ client, now, publishTransfer }) => {
      const deposit = await lockTransfer(client, id);
      if (deposit.status === 'confirming') {
        publishTransfer(
          await markTransferFailed(client, {
            ...deposit,
            failureReason: 'reorganized',
            finishedAt: now,
          }),
        );
      }
    });
  }
}
