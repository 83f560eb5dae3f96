import { ChainNodeError } from '../../chains/chainGateway.js';
import { startPeriodicTask } from '../../jobs/startPeriodicTask.js';
import { createNetworkPoller } from './createNetworkPoller.js';
import { createSyncLock } from './createSyncLock.js';
import { verifyGateway } from './verifyGateway.js';

const LOCK_RETRY_INTERVAL_MS = 1000;

// An unreachable node must not stop trading; its poller verifies it once it answers.
async function verifyIfReachable(pool, gateway, networkCode) {
  try {
    await verifyGateway(pool, gateway, networkCode);
  } catch (error) {
    if (!(error instanceof ChainNodeError)) {
      throw error;
    }
  }
}

/** Starts polling every configured network. Resolves with an async function that stops it. */
export async function startChainSync(context) {
  const { pool, logger, chainGateways } = context;
  const gatewayEntries = Object.entries(chainGateways);
  await Promise.all(
    gatewayEntries.map(([networkCode, gateway]) => verifyIfReachable(pool, gateway, networkCode)),
  );

  const lock = createSyncLock(context);
  await lock.tryAcquire();
  const stopFunctions = [startPeriodicTask(logger, LOCK_RETRY_INTERVAL_MS, lock.tryAcquire)];
  for (const [networkCode, { pollIntervalMs }] of gatewayEntries) {
    const pollNetwork = createNetworkPoller(context, networkCode);
    stopFunctions.push(
      startPeriodicTask(logger, pollIntervalMs, async () => {
        if (lock.isHeld()) {
          await pollNetwork();
        }
      }),
    );
  }

  return async function stopChainSync() {
    await Promise.all(stopFunctions.map((stopTask) => stopTask()));
    await lock.release();
    await Promise.all(gatewayEntries.map(([, gateway]) => gateway.close?.()));
  };
}
