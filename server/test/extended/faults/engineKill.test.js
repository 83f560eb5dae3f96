import { setTimeout as delay } from 'node:timers/promises';
import { afterAll, beforeAll, test } from 'vitest';
import { createDevServer } from '../../../dev/createDevServer.js';
import { dropDatabase } from '../../../dev/database.js';
import { createPool } from '../../../src/db/pool.js';
import { forkServer } from '../../support/cluster/forkServer.js';
import { startNatsServer } from '../../support/cluster/startNatsServer.js';
import {
  createFaultRandom,
  FAULT_COUNT,
  FAULT_SEED,
  FAULT_TIMEOUT_MS,
} from '../../support/faults/faultSettings.js';
import {
  createLoadFixture,
  expectOrdersAppliedOnce,
  startOrderLoad,
} from '../../support/faults/orderLoad.js';
import { createTestConfig } from '../../support/startTestServer.js';
import { expectReconciled } from '../../support/trading.js';
import { waitUntil } from '../../support/waitUntil.js';

const PROCESS_COUNT = 3;

let nats;
let config;
let pool;
let fixture;
let servers = [];

beforeAll(async () => {
  nats = await startNatsServer();
  config = await createTestConfig({ natsUrl: nats.url });
  const setupServer = await createDevServer({ config });
  await setupServer.start();
  fixture = await createLoadFixture(setupServer.context);
  await setupServer.stop();
  pool = createPool(config, setupServer.context.logger);
  servers = await Promise.all(Array.from({ length: PROCESS_COUNT }, () => forkServer(config)));
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.kill()));
  await nats.stop();
  await pool.end();
  await dropDatabase(config.databaseUrl);
});

/** Resolves with the time from the SIGKILL until the engine answers another process's health check. */
async function killLeader() {
  const leaderFlags = await Promise.all(servers.map((server) => server.isLeader()));
  const leader = servers[leaderFlags.indexOf(true)];
  const killedAtMs = performance.now();
  await leader.kill();
  servers = servers.filter((server) => server !== leader);
  await waitUntil(async () => (await servers[0].api.get('/health')).ok);
  return Math.round(performance.now() - killedAtMs);
}

function reportTakeovers(durationsMs, orderCount) {
  const sortedDurationsMs = durationsMs.toSorted((first, second) => first - second);
  const medianMs = sortedDurationsMs[Math.floor(durationsMs.length / 2)];
  console.log(
    `seed=${FAULT_SEED} killCount=${durationsMs.length} orderCount=${orderCount}`,
    `medianTakeoverMs=${medianMs} maxTakeoverMs=${sortedDurationsMs.at(-1)}`,
  );
}

test(
  "SIGKILL of the engine's process under load loses and repeats no order",
  { timeout: FAULT_TIMEOUT_MS },
  async () => {
    const random = createFaultRandom('kills');
    const load = startOrderLoad(fixture, () => servers.map(({ url }) => url));
    const takeoverDurationsMs = [];

    for (let killIndex = 0; killIndex < FAULT_COUNT; killIndex += 1) {
      if (servers.length < PROCESS_COUNT) {
        servers.push(await forkServer(config));
      }
      await load.waitForAcknowledgement();
      await delay(random.sampleInteger(100, 1000));
      takeoverDurationsMs.push(await killLeader());
    }
    await load.waitForAcknowledgement();
    await load.stop();

    reportTakeovers(takeoverDurationsMs, load.acknowledgements.length);
    await expectOrdersAppliedOnce(pool, load);
    await expectReconciled({ pool });
  },
);
