import { Decimal } from '@daric/trading-rules/decimal';
import {
  ChainNodeError,
  SigningDeferredError,
  WithdrawalRefusedError,
} from '../../chains/chainGateway.js';
import { getFinalHeight } from './confirmations.js';
import { insertOutgoingTransaction, listPendingVersions } from './outgoingTransactionRepository.js';
import { setAlert } from './setAlert.js';
import { finishSweep, listDueSweeps, scheduleSweep } from './sweepRepository.js';

const MAX_SWEEPS_PER_POLL = 20;
const RETRY_DELAY_MS = 60_000;
const RETRYABLE_ERRORS = [SigningDeferredError, WithdrawalRefusedError, ChainNodeError];

async function sweepSource({ pool, clock }, { gateway, network, tipHeight }, source) {
  if (!gateway.supportsAsset(source.asset)) {
    throw new SigningDeferredError(`asset=${source.asset} is no longer configured`);
  }
  // Only final funds are swept: a reorganization would leave a larger sweep unpayable.
  const amount = await gateway.sweeper.getAddressBalance({
    ...source,
    blockHeight: getFinalHeight(tipHeight, network),
  });
  // A smaller amount is not worth its network fee, and waits for the next deposit.
  if (Decimal(amount).lt(source.minWithdraw) || Decimal(amount).eq(0)) {
    await finishSweep(pool, source, amount);
    return;
  }
  const signedTransaction = await gateway.sweeper.signSweepStep(
    { ...source, amount },
    await listPendingVersions(pool, network.code),
  );
  await insertOutgoingTransaction(pool, {
    network: network.code,
    sweepAddress: source.address,
    signedTransaction,
    signedAt: clock.now(),
  });
}

/** Signs and stores the next transaction that moves each credited deposit to the hot wallet. */
export async function sweepDeposits(context, chain) {
  const now = context.clock.now();
  const sources = await listDueSweeps(context.pool, {
    network: chain.network.code,
    now,
    limit: MAX_SWEEPS_PER_POLL,
  });
  for (const source of sources) {
    const alertKey = `sweep_deferred:${source.network}:${source.asset}`;
    try {
      await sweepSource(context, chain, source);
      await setAlert(context, alertKey, null);
    } catch (error) {
      if (!RETRYABLE_ERRORS.some((errorClass) => error instanceof errorClass)) {
        throw error;
      }
      await scheduleSweep(context.pool, source, new Date(now.getTime() + RETRY_DELAY_MS));
      await setAlert(
        context,
        alertKey,
        `Sweeps of asset=${source.asset} on network=${source.network} are delayed. ${error.message}`,
      );
    }
  }
}
