import { expect, onTestFinished, test } from 'vitest';
import { startNatsServer } from '../../support/cluster/startNatsServer.js';
import {
  createProductionSetup,
  runScript,
  startProductionProcess,
} from '../../support/production/productionProcess.js';

test.each([
  [
    'an unmigrated database',
    {},
    'The database lacks migration=0001_ledger; run npm run migrate --prefix server',
  ],
  [
    'an invalid chain setting',
    { BTC_RPC_URL: 'ftp://127.0.0.1' },
    'BTC_RPC_URL: The scheme must be https, or http on loopback',
  ],
])('%s stops the start with one line', async (name, overrides, expectedMessage) => {
  const { environment } = await createProductionSetup();

  await expect(runScript({ ...environment, ...overrides }, 'src/main.js')).rejects.toMatchObject({
    code: 1,
    stderr: `Cannot start: ${expectedMessage}\n`,
  });
});

test('the server connects to NATS over TLS, and stops cleanly while NATS is down', async () => {
  const { environment, certificate } = await createProductionSetup();
  const { certFile, keyFile } = certificate;
  const nats = await startNatsServer(['--tls', '--tlscert', certFile, '--tlskey', keyFile]);
  onTestFinished(nats.stop);
  await runScript(environment, 'src/cli/migrate.js');
  const server = await startProductionProcess({
    ...environment,
    NATS_URL: `tls://localhost:${nats.port}`,
    NODE_EXTRA_CA_CERTS: certFile,
  });

  await nats.stop();

  expect(await server.sendSignal('SIGTERM')).toBe(0);
  expect(server.getLog()).toContain('NATS connection lost');
});
