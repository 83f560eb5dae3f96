import { once } from 'node:events';
import express from 'express';
import { createMetrics } from './metrics.js';

/** Records each request in the log and the metrics, and serves the metrics on a private port. */
export function createMonitoringFeature(context) {
  const { config, httpServer, logger } = context;
  const { registry, requestDuration } = createMetrics(context);
  let metricsServer;

  httpServer.on('request', (request, response) => {
    const stopTimer = requestDuration.startTimer();
    response.once('finish', () => {
      // Only the route pattern is recorded: URLs, headers and bodies can hold personal data.
      const labels = {
        method: request.method,
        route: request.route?.path ?? 'unmatched',
        status: response.statusCode,
      };
      logger.info(
        { ...labels, durationMs: Math.round(stopTimer(labels) * 1000) },
        'Request finished',
      );
    });
  });

  return {
    async start() {
      const app = express().get('/metrics', async (request, response) => {
        response.type(registry.contentType).send(await registry.metrics());
      });
      metricsServer = app.listen(config.metricsPort, config.metricsHost);
      await once(metricsServer, 'listening');
    },
    stop: () => metricsServer?.close(),
  };
}
