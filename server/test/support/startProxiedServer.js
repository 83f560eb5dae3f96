import { startDatabaseProxy } from './startDatabaseProxy.js';
import { createTestConfig, startTestServer } from './startTestServer.js';

/** Starts a test `server` that reaches its database through `proxy`. It does not log the injected faults. */
export async function startProxiedServer() {
  const proxy = await startDatabaseProxy((await createTestConfig()).databaseUrl);
  const server = await startTestServer({
    config: { databaseUrl: proxy.databaseUrl, logLevel: 'silent' },
  });
  return { proxy, server };
}
