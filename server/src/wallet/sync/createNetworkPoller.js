import { findNetwork } from '../networkRepository.js';
import { createStallDetector } from './createStallDetector.js';
import { hasOutgoingWork } from './outgoingTransactionRepository.js';
import { scanDeposits } from './scanDeposits.js';
import { setAlert } from './setAlert.js';
import { signWithdrawals } from './signWithdrawals.js';
import { sweepDeposits } from './sweepDeposits.js';
import { trackTransactions } from './trackTransactions.js';
import { verifyGateway } from './verifyGateway.js';

/** Returns a function that synchronizes one network once, and raises an alert while that fails. */
export function createNetworkPoller(context, networkCode) {
  const { pool, logger, chainGateways } = context;
  const gateway = chainGateways[networkCode];
  const alertKey = `chain_sync_failed:${networkCode}`;
  const checkTip = createStallDetector(context, networkCode);
  let isNodeVerified = false;
  // The tip at which the last poll left nothing to do.
  let idleTipHash = null;

  async function syncNetwork() {
    if (!isNodeVerified) {
      await verifyGateway(pool, gateway, networkCode);
      isNodeVerified = true;
    }
    const tipHeight = await gateway.getTipHeight();
    const tipHash = await gateway.getBlockHash(tipHeight);
    await checkTip(tipHash);
    const hasWork = gateway.listsUnminedPayments || (await hasOutgoingWork(pool, networkCode));
    if (!hasWork && tipHash === idleTipHash) {
      return;
    }

    const chain = { gateway, tipHeight, network: await findNetwork(pool, networkCode) };
    // A failed scan also stops signing, because the node's state cannot be trusted.
    const hasReachedTip = await scanDeposits(context, chain);
    await signWithdrawals(context, chain);
    if (gateway.sweeper) {
      await sweepDeposits(context, chain);
    }
    await trackTransactions(context, chain);
    await setAlert(context, alertKey, null);
    idleTipHash = hasReachedTip && !hasWork ? tipHash : null;
  }

  return async function pollNetwork() {
    try {
      await syncNetwork();
    } catch (err) {
      isNodeVerified = false;
      idleTipHash = null;
      logger.warn({ err, network: networkCode }, 'Chain synchronization failed');
      await setAlert(
        context,
        alertKey,
        `Deposits and withdrawals on network=${networkCode} are delayed. ${err.message}`,
      );
    }
  };
}
