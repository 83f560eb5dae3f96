import { setTimeout as delay } from 'node:timers/promises';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createDevServer } from '../dev/createDevServer.js';
import { dropDatabase } from '../dev/database.js';
import { enqueueJob } from '../src/jobs/enqueueJob.js';
import { BLOCKED_PATH, blockRequests } from './support/blockRequests.js';
import { connectTestSocket } from './support/connectTestSocket.js';
import { createTestConfig, startTestServer } from './support/startTestServer.js';
import { expectProblem } from './support/trading.js';
import { waitUntil } from './support/waitUntil.js';

// A worker is notified of a new job at once.
const JOB_START_TIMEOUT_MS = 700;

test('a stopping server keeps its engine until the admitted requests are answered', async () => {
  const server = await startTestServer();
  const { unblock, waitForNewRequests } = blockRequests(server);
  const responsePromise = fetch(server.url + BLOCKED_PATH);
  await waitForNewRequests(1);

  const stopPromise = server.stop();
  await delay(500);
  const wasLeader = server.services.engine.isLeader();
  unblock();
  await stopPromise;

  expect(wasLeader).toBe(true);
  expect((await responsePromise).status).toBe(200);
});

describe('a standby without NATS', () => {
  async function startServer(config, overrides) {
    const server = await createDevServer({ config, ...overrides });
    const url = `http://127.0.0.1:${await server.start()}`;
    return { ...server.context, url, api: supertest(url), stop: server.stop };
  }

  describe('beside a running leader', () => {
    let leader;
    let standby;

    beforeAll(async () => {
      leader = await startTestServer();
      standby = await startServer(leader.config);
    });
    afterAll(() => standby.stop().then(leader.stop));

    test('is alive but not healthy', async () => {
      await standby.api.get('/health/live').expect(204);
      await standby.api.get('/health').expect(503);
    });

    test('honours no session', async () => {
      const { token } = await leader.createTestUser();

      await expectProblem(
        standby.api.get('/balances').auth(token, { type: 'bearer' }),
        503,
        'service_unavailable',
      );
    });

    test('closes a socket with 1013', async () => {
      const socket = await connectTestSocket(standby, await leader.createTestUser());

      expect(await socket.waitForClose()).toBe(1013);
    });
  });

  test('runs jobs only after it takes over', async () => {
    const runJob = vi.fn();
    const config = await createTestConfig();
    const leader = await startServer(config);
    const standby = await startServer(config, {
      extraFeatureFactories: { test: () => ({ jobs: { standby_job: runJob } }) },
    });
    onTestFinished(() => standby.stop().then(() => dropDatabase(config.databaseUrl)));

    await enqueueJob(leader.pool, 'standby_job', {});
    await delay(JOB_START_TIMEOUT_MS);
    expect(runJob).not.toHaveBeenCalled();
    await leader.stop();

    await waitUntil(() => runJob.mock.calls.length === 1);
  });
});
