import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { FAULT_TIMEOUT_MS } from '../../support/faults/faultSettings.js';
import { expectOrdersAppliedOnce, runLoadWithFaults } from '../../support/faults/orderLoad.js';
import { startProxiedServer } from '../../support/startProxiedServer.js';
import { expectProblem, expectReconciled, listItems } from '../../support/trading.js';
import { waitUntil } from '../../support/waitUntil.js';

let proxy;
let server;

beforeAll(async () => {
  ({ proxy, server } = await startProxiedServer());
});

afterAll(async () => {
  await expectReconciled(server);
  await server.stop();
  proxy.close();
});

describe('each order of a running load is applied once', { timeout: FAULT_TIMEOUT_MS }, () => {
  test.each([
    ['a lost COMMIT', false],
    ['a lost COMMIT reply', true],
  ])('after %s', async (name, isCommitDelivered) => {
    const load = await runLoadWithFaults(server, async ({ traders }) => {
      proxy.breakAtCommit({ marker: traders[0].userId, isCommitDelivered });
      await waitUntil(() => !proxy.hasPendingFault());
    });

    await expectOrdersAppliedOnce(server.pool, load);
  });
});

test('a lost COMMIT reply outside the engine gives 503, and the retry stores nothing twice', async () => {
  const trader = await server.createTestUser();
  const clientRequestId = randomUUID();
  const sendRequest = () =>
    trader.api
      .post('/support-requests')
      .send({ clientRequestId, category: 'other', subject: 'Fees', description: 'Which apply?' });
  proxy.breakAtCommit({ marker: clientRequestId, isCommitDelivered: true });

  await expectProblem(sendRequest(), 503, 'service_unavailable');
  await sendRequest().expect(200);

  expect(await listItems(trader, '/support-requests')).toHaveLength(1);
});
