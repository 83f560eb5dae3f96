import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { createPool } from './db/pool.js';
import { FEATURE_FACTORIES } from './features.js';
import { createAdmissionControl } from './http/admissionControl.js';
import { createHttpServer } from './http/createHttpServer.js';
import { mountRoutes } from './http/mountRoutes.js';
import { addTradingRateLimits } from './http/tradingRateLimit.js';
import { startJobRunner } from './jobs/jobRunner.js';
import { createLogger } from './logger.js';

const MAX_CONNECTION_COUNT = 40_000;
const LISTEN_BACKLOG = 4096;
const DRAIN_TIMEOUT_MS = 10_000;
const CLOSE_TIMEOUT_MS = 2000;

/**
 * Assembles the server from its features and the dependencies that the entry point passes in.
 * @param {object} [dependencies.extraFeatureFactories] Features that start after the built-in ones.
 */
export function createServer({
  config,
  clock,
  mailer,
  chainGateways,
  messageBus,
  logger = createLogger(config),
  extraFeatureFactories = {},
}) {
  const { app, httpServer } = createHttpServer(config);
  const pool = createPool(config, logger);
  const services = {};
  const context = {
    config,
    clock,
    mailer,
    chainGateways,
    messageBus,
    logger,
    pool,
    httpServer,
    services,
  };

  const features = Object.entries({ ...FEATURE_FACTORIES, ...extraFeatureFactories }).map(
    ([name, createFeature]) => {
      const feature = createFeature(context);
      services[name] = feature.service;
      return feature;
    },
  );
  const mergeFeatureMaps = (key) => Object.assign({}, ...features.map((feature) => feature[key]));
  const admissionControl = createAdmissionControl(context);
  mountRoutes(app, {
    ...context,
    admissionControl,
    handlers: addTradingRateLimits(config, mergeFeatureMaps('handlers')),
    routers: features.flatMap((feature) => feature.router ?? []),
  });
  httpServer.maxConnections = MAX_CONNECTION_COUNT;
  httpServer.on('request', app);

  let jobRunner;
  return {
    context,

    /** Resolves with the port once the server listens. */
    async start() {
      for (const feature of features) {
        await feature.start?.();
      }
      jobRunner = await startJobRunner({
        config,
        logger,
        isEnabled: services.cluster.isActive,
        jobs: mergeFeatureMaps('jobs'),
        schedules: mergeFeatureMaps('schedules'),
      });
      await once(httpServer.listen(config.port, config.host, LISTEN_BACKLOG), 'listening');
      return httpServer.address().port;
    },

    /** Finishes the admitted requests and the running jobs, then the engine's queue. */
    async stop() {
      const closePromise = once(httpServer.close(), 'close');
      const drainPromise = Promise.all([admissionControl.drainRequests(), jobRunner?.stop()]);
      await Promise.race([drainPromise, delay(DRAIN_TIMEOUT_MS, undefined, { ref: false })]);
      for (const feature of features.toReversed()) {
        await feature.stop?.();
      }
      // The engine has drained. Give the last responses time to leave before cutting connections.
      httpServer.closeIdleConnections();
      const closeTimer = setTimeout(() => httpServer.closeAllConnections(), CLOSE_TIMEOUT_MS);
      await closePromise;
      clearTimeout(closeTimer);
      await drainPromise;
      await messageBus.close();
      await pool.end();
    },
  };
}
