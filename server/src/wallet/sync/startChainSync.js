import { ChainNodeError } from '../../chains/chainGateway.js';
import { startPeriodicTask } from '../../jobs/startPeriodicTask.js';
import { createNetworkPoller } from './createNetworkPoller.js';
import { verifyGateway } from './verifyGateway.js';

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

// Not a leader task: the engine would wait for a slow node each time it reconnects.
function startPoller(context, networkCode) {
  const { logger, chainGateways, services } = context;
  const pollNetwork = createNetworkPoller(context, networkCode);
  return startPeriodicTask(logger, chainGateways[networkCode].pollIntervalMs, async () => {
    if (services.engine.isLeader()) {
      await pollNetwork();
    }
  });
}

/**
 * Polls every configured network while this process is the leader, so that two processes do not
 * sign with one nonce. Paying and crediting exactly once rest on row locks, not on leadership.
 * Resolves with an async function that stops it.
 */
export async function startChainSync(context) {
  const { pool, chainGateways } = context;
  await Promise.all(
    Object.entries(chainGateways).map(([networkCode, gateway]) =>
      verifyIfReachable(pool, gateway, networkCode),
    ),
  );
  const stopFunctions = Object.keys(chainGateways).map((networkCode) =>
    startPoller(context, networkCode),
  );

  return async function stopChainSync() {
    await Promise.all(stopFunctions.map((stopPoller) => stopPoller()));
    await Promise.all(Object.values(chainGateways).map((gateway) => gateway.close?.()));
  };
}
