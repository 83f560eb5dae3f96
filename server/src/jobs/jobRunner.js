import { Logger, parseCronItems, run } from 'graphile-worker';
import { startPeriodicTask } from './startPeriodicTask.js';

const SUPERVISION_INTERVAL_MS = 500;

export function createWorkerLogger(logger) {
  return new Logger(
    () => (level, message) => (level === 'error' ? logger.error(message) : logger.debug(message)),
  );
}

function startWorkers({ config, logger, jobs, schedules }) {
  return run({
    connectionString: config.databaseUrl,
    concurrency: 3,
    maxPoolSize: 4,
    noHandleSignals: true,
    // Unbatched, a database outage while a job's result is stored is an unhandled rejection.
    // Batched, it only stops the workers.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createWorkerLogger(logger),
    taskList: jobs,
    parsedCronItems: parseCronItems(
      Object.entries(schedules).map(([task, match]) => ({ task, match })),
    ),
  });
}

/**
 * Runs the background workers while `isEnabled()` is true, and restarts them after a failure.
 * @param {Record<string, (payload: object) => Promise<void>>} options.jobs Handlers by job name.
 * @param {Record<string, string>} options.schedules UTC cron expressions by job name.
 */
export async function startJobRunner({ isEnabled, ...options }) {
  let workers = null;

  async function stopWorkers() {
    await workers?.stop();
  }

  async function superviseWorkers() {
    if (!isEnabled()) {
      await stopWorkers();
    } else if (!workers) {
      workers = await startWorkers(options);
      workers.events.once('stop', () => {
        workers = null;
      });
    }
  }

  await superviseWorkers();
  const stopSupervision = startPeriodicTask(
    options.logger,
    SUPERVISION_INTERVAL_MS,
    superviseWorkers,
  );
  return {
    /** Resolves once the running jobs have ended. */
    stop: () => stopSupervision().then(stopWorkers),
  };
}
