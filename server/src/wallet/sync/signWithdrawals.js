import {
  ChainNodeError,
  SigningDeferredError,
  WithdrawalRefusedError,
} from '../../chains/chainGateway.js';
import { runTransferTransaction } from '../runTransferTransaction.js';
import { lockTransfer } from '../transferRepository.js';
import {
  listSendableWithdrawals,
  markWithdrawalSent,
} from '../withdrawals/withdrawalRepository.js';
import { failWithdrawal } from '../withdrawals/withdrawalSettlement.js';
import { insertOutgoingTransaction, listPendingVersions } from './outgoingTransactionRepository.js';
import { setAlert } from './setAlert.js';

const MAX_WITHDRAWALS_PER_ASSET_AND_POLL = 50;

/** Runs `callback` with the withdrawal locked, unless it was cancelled or signed since it was listed. */
function updateIfPending(context, { id }, callback) {
  return runTransferTransaction(context, async (transaction) => {
    const { status } = await lockTransfer(transaction.client, id);
    if (status === 'pending') {
      await callback(transaction);
    }
  });
}

async function signWithdrawal(context, gateway, withdrawal) {
  const { id, network } = withdrawal;
  const signedTransaction = await gateway.signWithdrawal(
    withdrawal,
    await listPendingVersions(context.pool, network),
  );
  await updateIfPending(context, withdrawal, async ({ client, now, publishTransfer }) => {
    await insertOutgoingTransaction(client, {
      network,
      transferId: id,
      signedTransaction,
      signedAt: now,
    });
    publishTransfer(
      await markWithdrawalSent(client, { id, txHash: signedTransaction.txHash, sentAt: now }),
    );
  });
}

// A library's error message can contain the recipient's address, so only its name is reported.
function describeDelay({ id, asset, network }, error) {
  const isExpected = error instanceof SigningDeferredError || error instanceof ChainNodeError;
  const cause = isExpected ? error.message : `Signing transferId=${id} threw error=${error.name}`;
  return `Withdrawals of asset=${asset} on network=${network} are delayed. ${cause}.`;
}

/**
 * Signs pending withdrawals and stores their transactions. It broadcasts nothing: only what
 * `trackTransactions` reads back from the database reaches the node, so a crash cannot pay twice.
 */
export async function signWithdrawals(context, { gateway, network }) {
  const withdrawals = await listSendableWithdrawals(
    context.pool,
    network.code,
    MAX_WITHDRAWALS_PER_ASSET_AND_POLL,
  );
  const delayMessagesByAsset = new Map();
  for (const withdrawal of withdrawals) {
    try {
      await signWithdrawal(context, gateway, withdrawal);
    } catch (error) {
      if (error instanceof WithdrawalRefusedError) {
        context.logger.warn(
          { transferId: withdrawal.id, reason: error.message },
          'Withdrawal refused',
        );
        await updateIfPending(context, withdrawal, (transaction) =>
          failWithdrawal(context, transaction, withdrawal, 'refused_by_network'),
        );
      } else {
        // An error can be specific to one withdrawal, so it must not stop the others.
        delayMessagesByAsset.set(withdrawal.asset, describeDelay(withdrawal, error));
      }
    }
  }
  await setAlert(
    context,
    `withdrawals_deferred:${network.code}`,
    [...delayMessagesByAsset.values()].join(' '),
  );
}
