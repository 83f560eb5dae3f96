import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { replaceDatabaseName } from '../../../dev/database.js';
import { countFailedJobs } from '../../../src/jobs/countFailedJobs.js';
import { createSmtpMailer } from '../../../src/mail/smtpMailer.js';
import { waitForEmail } from '../../support/emails.js';
import { FAULT_TIMEOUT_MS } from '../../support/faults/faultSettings.js';
import { expectOrdersAppliedOnce, runLoadWithFaults } from '../../support/faults/orderLoad.js';
import { findFreePort } from '../../support/findFreePort.js';
import { createEmailAddress } from '../../support/signIn.js';
import { startSmtpServer } from '../../support/startSmtpServer.js';
import { startTestServer } from '../../support/startTestServer.js';
import { expectReconciled } from '../../support/trading.js';
import { waitUntil } from '../../support/waitUntil.js';

let databaseName;
let maintenancePool;
let smtpPort;
let server;

beforeAll(async () => {
  smtpPort = await findFreePort();
  server = await startTestServer({
    config: { logLevel: 'silent' },
    mailer: createSmtpMailer({
      smtpUrl: `smtp://127.0.0.1:${smtpPort}`,
      mailFrom: 'no-reply@daric.test',
      isTlsRequired: false,
    }),
  });
  const { databaseUrl } = server.config;
  databaseName = new URL(databaseUrl).pathname.slice(1);
  maintenancePool = new pg.Pool({ connectionString: replaceDatabaseName(databaseUrl, 'postgres') });
});

afterAll(async () => {
  await expectReconciled(server);
  await server.stop();
  await maintenancePool.end();
});

const dropConnections = () =>
  maintenancePool.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
    [databaseName],
  );

const setConnectionsAllowed = (isAllowed) =>
  maintenancePool.query(
    `ALTER DATABASE ${pg.escapeIdentifier(databaseName)} ALLOW_CONNECTIONS ${isAllowed}`,
  );

async function startDatabaseOutage() {
  await setConnectionsAllowed(false);
  await waitUntil(async () => (await dropConnections()).rowCount === 0);
}

async function endDatabaseOutage() {
  await setConnectionsAllowed(true);
  await waitUntil(async () => (await server.api.get('/health')).ok);
}

test(
  'each order of a running load is applied once after dropped connections',
  { timeout: FAULT_TIMEOUT_MS },
  async () => {
    const load = await runLoadWithFaults(server, dropConnections);

    await expectOrdersAppliedOnce(server.pool, load);
  },
);

describe('a database outage', () => {
  test('gives a 503 with Retry-After', async () => {
    const trader = await server.createTestUser();
    onTestFinished(endDatabaseOutage);
    await startDatabaseOutage();

    const { body } = await trader.api.get('/balances').expect(503).expect('Retry-After', '1');

    expect(body.code).toBe('service_unavailable');
  });

  test('that begins during a job does not stop later jobs', async () => {
    const smtpServer = await startSmtpServer(smtpPort);
    onTestFinished(smtpServer.stop);
    vi.spyOn(server.mailer, 'sendMail').mockImplementationOnce(startDatabaseOutage);
    await server.api.post('/auth/code').send({ email: createEmailAddress() });
    await waitUntil(() => !server.services.engine.isLeader());
    await endDatabaseOutage();

    const email = createEmailAddress();
    await server.api.post('/auth/code').send({ email }).expect(204);

    expect(await waitForEmail(smtpServer, email)).toMatchObject({ to: email });
  });
});

test('an e-mail that is requested while SMTP is down arrives once it is back', async () => {
  const email = createEmailAddress();
  const failedJobCount = await countFailedJobs(server.pool);
  await server.api.post('/auth/code').send({ email }).expect(204);
  await waitUntil(async () => (await countFailedJobs(server.pool)) > failedJobCount);

  const smtpServer = await startSmtpServer(smtpPort);
  onTestFinished(smtpServer.stop);

  expect(await waitForEmail(smtpServer, email)).toMatchObject({ to: email });
});
