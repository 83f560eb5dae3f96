import { ApiError } from '../http/ApiError.js';
import { startPeriodicTask } from '../jobs/startPeriodicTask.js';
import { RESYNC_SUBJECT } from '../messaging/resync.js';

const LEADER_PROBE_SUBJECT = 'cluster.leader-probe';
const PROBE_INTERVAL_MS = 200;

/**
 * A process is active while it is the leader or reaches the leader over the bus. Any other process
 * is a standby: it misses invalidations and its events reach nobody, so it must do no work.
 */
export function createClusterFeature({ logger, messageBus, services }) {
  let isLeaderReachable = null;
  let stopFunctions = [];

  const isActive = () => services.engine.isLeader() || isLeaderReachable === true;

  function assertActive() {
    if (!isActive()) {
      throw new ApiError(
        503,
        'service_unavailable',
        'This process cannot reach the engine; retry the request',
      );
    }
  }

  function announceLeadership() {
    // The previous leader may have died between a COMMIT and its events.
    messageBus.publish(RESYNC_SUBJECT, {});
    return messageBus.reply(LEADER_PROBE_SUBJECT, () => ({}));
  }

  async function probeLeader() {
    const wasLeaderReachable = isLeaderReachable;
    isLeaderReachable = await messageBus.request(LEADER_PROBE_SUBJECT, {}).then(
      () => true,
      () => false,
    );
    if (isLeaderReachable !== wasLeaderReachable) {
      logger.info(isLeaderReachable ? 'Process is active' : 'Process is a standby');
    }
  }

  return {
    service: { isActive, assertActive },
    async start() {
      const unregisterTask = await services.engine.registerLeaderTask(announceLeadership);
      await probeLeader();
      stopFunctions = [startPeriodicTask(logger, PROBE_INTERVAL_MS, probeLeader), unregisterTask];
    },
    stop: () => Promise.all(stopFunctions.map((stop) => stop())),
  };
}
