import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { loadChainConfig } from './chains/chainConfig.js';
import { createChainGateways } from './chains/createChainGateways.js';
import { systemClock } from './clock.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { createLocalMessageBus } from './messaging/localMessageBus.js';
import { createMonitoringFeature } from './monitoring/index.js';
import { loadProductionConfig } from './productionConfig.js';
import { createServer } from './server.js';

function loadConfigOrExit() {
  try {
    return { config: loadProductionConfig(process.env), chainConfig: loadChainConfig(process.env) };
  } catch (error) {
    console.error(`Invalid configuration: ${error.message}`);
    process.exit(1);
  }
}

function createHttpServer({ tlsCertFile, tlsKeyFile }) {
  return tlsCertFile
    ? https.createServer({ cert: readFileSync(tlsCertFile), key: readFileSync(tlsKeyFile) })
    : http.createServer();
}

const { config, chainConfig } = loadConfigOrExit();
const logger = createLogger(config);
const server = createServer({
  config,
  logger,
  clock: systemClock,
  mailer: createSmtpMailer({
    smtpUrl: config.smtpUrl,
    mailFrom: config.mailFrom,
    isTlsRequired: config.isSmtpTlsRequired,
  }),
  chainGateways: createChainGateways(chainConfig),
  messageBus: createLocalMessageBus(),
  httpServer: createHttpServer(config),
  extraFeatureFactories: { monitoring: createMonitoringFeature },
});

logger.info({ port: await server.start() }, 'Server started');

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, async () => {
    logger.info({ signal }, 'Server stopping');
    await server.stop();
    process.exit();
  });
}
