import { once } from 'node:events';
import http from 'node:http';
import { createPool } from './db/pool.js';
import { FEATURE_FACTORIES } from './features.js';
import { createApp } from './http/createApp.js';
import { startJobRunner } from './jobs/jobRunner.js';
import { createLogger } from './logger.js';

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
  httpServer = http.createServer(),
  extraFeatureFactories = {},
}) {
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
  const routers = features.flatMap((feature) => feature.router ?? []);
  httpServer.on(
    'request',
    createApp({ ...context, handlers: mergeFeatureMaps('handlers'), routers }),
  );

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
        jobs: mergeFeatureMaps('jobs'),
        schedules: mergeFeatureMaps('schedules'),
      });
      await once(httpServer.listen(config.port, config.host), 'listening');
      return httpServer.address().port;
    },

    async stop() {
      const closePromise = once(httpServer.close(), 'close');
      await jobRunner?.stop();
      for (const feature of features.toReversed()) {
        await feature.stop?.();
      }
      // The engine has drained. Give the last responses time to leave before cutting connections.
      httpServer.closeIdleConnections();
      const closeTimer = setTimeout(() => httpServer.closeAllConnections(), CLOSE_TIMEOUT_MS);
      await closePromise;
      clearTimeout(closeTimer);
      await pool.end();
    },
  };
}
