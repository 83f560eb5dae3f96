import { randomBytes } from 'node:crypto';
import supertest from 'supertest';
import { createDevServer } from '../../dev/createDevServer.js';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from '../../dev/database.js';
import { loadDevConfig } from '../../dev/devConfig.js';
import { createTestClock } from './createTestClock.js';

/** Returns the configuration of a server on a free port and a new, empty database. */
export async function createTestConfig(overrides) {
  const devConfig = loadDevConfig();
  const config = {
    ...devConfig,
    databaseUrl: replaceDatabaseName(
      devConfig.databaseUrl,
      `daric_test_${randomBytes(8).toString('hex')}`,
    ),
    host: '127.0.0.1',
    port: 0,
    logLevel: 'error',
    validateResponses: true,
    areRateLimitsEnabled: false,
    isSimulationEnabled: false,
    isMarketSeedEnabled: false,
    ...overrides,
  };
  await createDatabaseIfMissing(config.databaseUrl);
  return config;
}

/**
 * Starts the dev server on a temporary database. The result has the members of the server's
 * context (`pool`, `clock`, `services`, `messageBus`), `url`, and `api`, an anonymous supertest agent.
 */
export async function startTestServer({
  config: configOverrides,
  clock = createTestClock(),
  ...dependencies
} = {}) {
  const config = await createTestConfig(configOverrides);
  let server;

  async function startOnPort(port) {
    server = await createDevServer({ config: { ...config, port }, clock, ...dependencies });
    const boundPort = await server.start();
    const url = `http://127.0.0.1:${boundPort}`;
    Object.assign(testServer, server.context, { port: boundPort, url, api: supertest(url) });
  }

  const testServer = {
    /** Takes the body of POST /dev/users. The result's `api` agent sends the user's token. */
    async createTestUser(options) {
      const user = await testServer.services.devUsers.createUser(options);
      return { ...user, api: supertest.agent(testServer.url).auth(user.token, { type: 'bearer' }) };
    },
    async restart() {
      await server.stop();
      await startOnPort(testServer.port);
    },
    async stop() {
      await server.stop();
      await dropDatabase(config.databaseUrl);
    },
  };

  await startOnPort(0);
  return testServer;
}
