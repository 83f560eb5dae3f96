import { systemClock } from '../src/clock.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createLogger } from '../src/logger.js';
import { createMessageBus } from '../src/messaging/createMessageBus.js';
import { createServer } from '../src/server.js';
import { createFakeChains } from './chain/index.js';
import { startDevInbox } from './inbox/index.js';
import { createDevMarketsFeature } from './markets/index.js';
import { createDevSupportFeature } from './support/index.js';
import { createDevUsersFeature } from './users/index.js';

/** Migrates the database and assembles the server with the dev stand-ins and dev routes. */
export async function createDevServer({
  config,
  clock = systemClock,
  logger = createLogger(config),
  messageBus,
  ...overrides
}) {
  await migrateDatabase(config, logger);
  const inbox = await startDevInbox({ config });
  const fakeChains = await createFakeChains({ config, clock, logger });
  return createServer({
    config,
    clock,
    logger,
    mailer: inbox.mailer,
    chainGateways: fakeChains.chainGateways,
    messageBus: messageBus ?? (await createMessageBus(config, logger)),
    extraFeatureFactories: {
      devInbox: inbox.createFeature,
      devChain: fakeChains.createFeature,
      devUsers: createDevUsersFeature,
      devSupport: createDevSupportFeature,
      devMarkets: createDevMarketsFeature,
    },
    ...overrides,
  });
}
