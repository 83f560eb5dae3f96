import { Logger, parseCronItems, run } from 'graphile-worker';

export function createWorkerLogger(logger) {
  return new Logger(
    () => (level, message) => (level === 'error' ? logger.error(message) : logger.debug(message)),
  );
}

/**
 * Starts the background workers.
 * @param {Record<string, (payload: object) => Promise<void>>} options.jobs Handlers by job name.
 * @param {Record<string, string>} options.schedules UTC cron expressions by job name.
 */
export function startJobRunner({ config, logger, jobs, schedules }) {
  return run({
    connectionString: config.databaseUrl,
    concurrency: 3,
    maxPoolSize: 4,
    noHandleSignals: true,
    logger: createWorkerLogger(logger),
    taskList: jobs,
    parsedCronItems: parseCronItems(
      Object.entries(schedules).map(([task, match]) => ({ task, match })),
    ),
  });
}
