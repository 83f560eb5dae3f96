import { once } from 'node:events';
import express from 'express';
import { english, generateMnemonic } from 'viem/accounts';
import { expect, onTestFinished, test } from 'vitest';
import { createGateways } from '../support/chains/testChain.js';

/** Starts a JSON-RPC server that replies with `resultsByMethod`, and returns its URL. */
async function startStubNode(resultsByMethod) {
  const server = express()
    .use(express.json(), ({ body }, response) =>
      response.json({ id: body.id, result: resultsByMethod[body.method] }),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  return `http://127.0.0.1:${server.address().port}`;
}

test.each([
  [
    'ERC20',
    { eth_chainId: '0x1', eth_syncing: { currentBlock: '0x0', highestBlock: '0x1500000' } },
  ],
  [
    'BTC',
    {
      getblockchaininfo: { chain: 'main', initialblockdownload: true },
      getnetworkinfo: { subversion: '/Satoshi:28.0.0/' },
    },
  ],
])('verifyNode refuses a %s node that is synchronizing', async (network, resultsByMethod) => {
  const environment = {
    EVM_MNEMONIC: generateMnemonic(english),
    [`${network}_RPC_URL`]: await startStubNode(resultsByMethod),
  };
  const gateway = createGateways({ environment })[network];

  await expect(gateway.verifyNode(null)).rejects.toMatchObject({ code: 'syncing' });
});
