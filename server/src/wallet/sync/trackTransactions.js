import { ChainNodeError } from '../../chains/chainGateway.js';
import { runTransferTransaction } from '../runTransferTransaction.js';
import { lockTransfer } from '../transferRepository.js';
import {
  markWithdrawalUnsent,
  updateWithdrawalProgress,
} from '../withdrawals/withdrawalRepository.js';
import { completeWithdrawal, failWithdrawal } from '../withdrawals/withdrawalSettlement.js';
import { countConfirmations } from './confirmations.js';
import {
  appendTransactionVersion,
  finishOutgoingTransaction,
  listPendingTransactions,
} from './outgoingTransactionRepository.js';
import { setAlert } from './setAlert.js';

const REPLACEMENT_DELAY = { blockCount: 3, minDurationMs: 3 * 60_000 };
const STUCK_ALERT_DELAY = { blockCount: 12, minDurationMs: 15 * 60_000 };

function hasElapsed({ blockCount, minDurationMs }, { since, now, network }) {
  return now - new Date(since) >= Math.max(blockCount * network.blockTimeMs, minDurationMs);
}

async function findVersionOutcome(gateway, versions) {
  for (const version of versions.toReversed()) {
    const outcome = await gateway.findOutcome(version);
    if (outcome) {
      return { ...outcome, txHash: version.txHash };
    }
  }
  return null;
}

function settleTransaction(context, { id, transferId }, { status, txHash }) {
  return runTransferTransaction(context, async (transaction) => {
    const wasPending = await finishOutgoingTransaction(transaction.client, id, status);
    if (!wasPending || !transferId) {
      return;
    }
    const withdrawal = { ...(await lockTransfer(transaction.client, transferId)), txHash };
    if (status === 'succeeded') {
      await completeWithdrawal(context, transaction, withdrawal);
    } else if (status === 'failed') {
      await failWithdrawal(context, transaction, withdrawal, 'refused_by_network');
    } else {
      transaction.publishTransfer(await markWithdrawalUnsent(transaction.client, transferId));
    }
  });
}

async function reportProgress(context, { transferId }, progress) {
  if (!transferId) {
    return;
  }
  await runTransferTransaction(context, async ({ client, publishTransfer }) => {
    const changedTransfer = await updateWithdrawalProgress(client, { id: transferId, ...progress });
    if (changedTransfer) {
      publishTransfer(changedTransfer);
    }
  });
}

/** Returns the version to broadcast: the newest, or a stored replacement if that has waited too long. */
async function prepareVersion(
  { pool, clock },
  { gateway, network },
  { id, versions, lastSignedAt },
) {
  const now = clock.now();
  const isOverdue = hasElapsed(REPLACEMENT_DELAY, { since: lastSignedAt, now, network });
  const replacement = isOverdue ? await gateway.signReplacement?.(versions.at(-1)) : null;
  if (!replacement) {
    return versions.at(-1);
  }
  await appendTransactionVersion(pool, { id, signedTransaction: replacement, signedAt: now });
  return replacement;
}

/** Returns the node's refusal, or null. A refusal proves nothing: another node may hold the transaction. */
async function tryBroadcast(gateway, version) {
  try {
    await gateway.broadcastTransaction(version);
    return null;
  } catch (error) {
    if (error instanceof ChainNodeError) {
      return error;
    }
    throw error;
  }
}

/** Advances one transaction. Returns null if it is mined, or else a description of the node's reply. */
async function trackTransaction(context, chain, transaction) {
  const { gateway, network, tipHeight } = chain;
  const outcome = await findVersionOutcome(gateway, transaction.versions);
  if (outcome) {
    const confirmations = countConfirmations(outcome.blockHeight, tipHeight, network);
    if (confirmations === network.confirmationCount) {
      await settleTransaction(context, transaction, outcome);
    } else {
      await reportProgress(context, transaction, { txHash: outcome.txHash, confirmations });
    }
    return null;
  }

  const version = await prepareVersion(context, chain, transaction);
  const refusal = await tryBroadcast(gateway, version);
  // The trader keeps seeing the previous hash until the node accepts a replacement.
  await reportProgress(context, transaction, {
    txHash: refusal ? null : version.txHash,
    confirmations: 0,
  });
  return refusal?.message ?? 'The node accepted it';
}

// A node error can be specific to one transaction, so it must not stop the others.
async function tryTrackTransaction(context, chain, transaction) {
  try {
    return await trackTransaction(context, chain, transaction);
  } catch (error) {
    if (error instanceof ChainNodeError) {
      return error.message;
    }
    throw error;
  }
}

/** Broadcasts stored transactions until they are mined, and settles them once they are final. */
export async function trackTransactions(context, chain) {
  const { network } = chain;
  let oldestStuckDescription = null;
  for (const transaction of await listPendingTransactions(context.pool, network.code)) {
    const { id, firstSignedAt } = transaction;
    const nodeMessage = await tryTrackTransaction(context, chain, transaction);
    const now = context.clock.now();
    if (nodeMessage && hasElapsed(STUCK_ALERT_DELAY, { since: firstSignedAt, now, network })) {
      oldestStuckDescription ??= `Outgoing transaction id=${id} on network=${network.code} is unmined since firstSignedAt=${firstSignedAt}. ${nodeMessage}.`;
    }
  }
  await setAlert(context, `transaction_stuck:${network.code}`, oldestStuckDescription);
}
