import { loadChainConfig } from './chains/chainConfig.js';
import { createChainGateways } from './chains/createChainGateways.js';
import { systemClock } from './clock.js';
import { assertDatabaseMigrated } from './db/migrate.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { createMessageBus } from './messaging/createMessageBus.js';
import { createMonitoringFeature } from './monitoring/index.js';
import { loadProductionConfig } from './productionConfig.js';
import { createServer } from './server.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function stopOnSignals(server, logger) {
  let isStopping = false;

  // npm forwards a signal that the process group has already received.
  async function stopServer(signal) {
    if (isStopping) {
      return;
    }
    isStopping = true;
    logger.info({ signal }, 'Server stopping');
    setTimeout(() => {
      logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    await server.stop();
    logger.info('Server stopped');
    process.exit();
  }

  process.on('SIGINT', stopServer).on('SIGTERM', stopServer);
}

async function startServer() {
  const config = loadProductionConfig(process.env);
  const chainGateways = createChainGateways(loadChainConfig(process.env));
  const logger = createLogger(config);
  // Node's own report would print the members that the logger redacts.
  process.on('uncaughtException', (err) => {
    logger.fatal({ err }, 'Uncaught exception');
    process.exit(1);
  });

  await assertDatabaseMigrated(config);
  const server = createServer({
    config,
    logger,
    chainGateways,
    clock: systemClock,
    mailer: createSmtpMailer({
      smtpUrl: config.smtpUrl,
      mailFrom: config.mailFrom,
      isTlsRequired: config.isSmtpTlsRequired,
    }),
    messageBus: await createMessageBus(config, logger),
    extraFeatureFactories: { monitoring: createMonitoringFeature },
  });
  const port = await server.start();
  stopOnSignals(server, logger);
  logger.info({ port }, 'Server started');
}

try {
  await startServer();
} catch (error) {
  console.error(`Cannot start: ${error.message}`);
  process.exit(1);
}
