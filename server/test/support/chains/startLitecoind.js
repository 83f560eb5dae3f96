import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Decimal } from '@daric/trading-rules/decimal';
import { createRpcCaller } from '../../../src/chains/bitcoin/createRpcCaller.js';
import { findFreePort } from '../findFreePort.js';
import { startNodeProcess } from './startNodeProcess.js';
import { TEST_POLL_INTERVAL_MS } from './testChain.js';

const OFFLINE_ARGUMENTS = [
  '-networkactive=0',
  '-connect=0',
  '-listen=0',
  '-listenonion=0',
  '-discover=0',
  '-dnsseed=0',
  '-dns=0',
  '-upnp=0',
];

// A coinbase output can be spent after 100 more blocks.
const INITIAL_BLOCK_COUNT = 110;

/**
 * Starts litecoind in regtest with no peers and an empty exchange wallet. `callPayerRpc` calls the
 * node with a second, funded wallet.
 * @returns {Promise<import('./testChain.js').TestChain>}
 */
export async function startLitecoind() {
  const port = await findFreePort();
  const password = randomUUID();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'daric-litecoind-'));
  const nodeUrl = `http://daric:${password}@127.0.0.1:${port}`;
  const callNodeRpc = createRpcCaller(nodeUrl);
  const callPayerRpc = createRpcCaller(`${nodeUrl}/wallet/payer`);
  const stopProcess = await startNodeProcess(
    'litecoind',
    [
      '-regtest',
      '-fallbackfee=0.0002',
      '-walletrbf=1',
      '-mempoolreplacement=1',
      `-datadir=${dataDirectory}`,
      '-rpcbind=127.0.0.1',
      '-rpcallowip=127.0.0.1',
      `-rpcport=${port}`,
      '-rpcuser=daric',
      `-rpcpassword=${password}`,
      ...OFFLINE_ARGUMENTS,
    ],
    () => callNodeRpc('getblockcount'),
  );

  await callNodeRpc('createwallet', 'exchange');
  await callNodeRpc('createwallet', 'payer');
  // A new address each time makes a block that replaces an invalidated one differ from it.
  const mineBlocks = async (blockCount) =>
    callNodeRpc('generatetoaddress', blockCount, await callPayerRpc('getnewaddress'));
  await mineBlocks(INITIAL_BLOCK_COUNT);

  return {
    network: 'LTC',
    environment: {
      CHAIN_POLL_INTERVAL_MS: TEST_POLL_INTERVAL_MS,
      LTC_RPC_URL: `${nodeUrl}/wallet/exchange`,
      LTC_CHAIN: 'regtest',
    },
    callPayerRpc,
    mineBlocks,
    createRecipient: () => callPayerRpc('getnewaddress'),
    sendPayment: ({ address, amount }) => callPayerRpc('sendtoaddress', address, amount),
    getBalance: async ({ address }) =>
      Decimal(await callPayerRpc('getreceivedbyaddress', address)).toString(),
    async stop() {
      await stopProcess();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
