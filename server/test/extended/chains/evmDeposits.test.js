import { parseEther } from 'viem';
import { english, generateMnemonic } from 'viem/accounts';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { ChainConfigError } from '../../../src/chains/chainGateway.js';
import { hasOutgoingWork } from '../../../src/wallet/sync/outgoingTransactionRepository.js';
import { startChainSync } from '../../../src/wallet/sync/startChainSync.js';
import { startAnvil } from '../../support/chains/startAnvil.js';
import { createGateways, mineUntil, mineUntilFinished } from '../../support/chains/testChain.js';
import { startTestServer } from '../../support/startTestServer.js';
import {
  findOpenAlert,
  getBalance,
  getDepositAddress,
  listTransfers,
  waitForTransfer,
} from '../../support/transfers.js';
import { waitUntil } from '../../support/waitUntil.js';

const CONFIRMATION_COUNT = 12;

let chain;
let server;
let trader;
let address;

const mineUntilSwept = () =>
  mineUntil(chain, async () => !(await hasOutgoingWork(server.pool, 'ERC20')));

const callForwarder = (functionName) =>
  chain.client.writeContract({
    ...chain.forwarder,
    functionName,
    args: [address],
    value: parseEther('1'),
    gas: 200_000n,
  });

/** Mines a deposit, waits until the server has seen it, and removes it by a reorganization. Returns its raw transaction. */
async function orphanDeposit(asset) {
  const snapshotId = await chain.client.snapshot();
  const txHash = await chain.sendPayment({ asset, address, amount: '50' });
  await chain.mineBlocks(2);
  const rawTransaction = await chain.client.request({
    method: 'eth_getRawTransactionByHash',
    params: [txHash],
  });
  await waitForTransfer(trader, { confirmations: 2 });
  await chain.client.revert({ id: snapshotId });
  await chain.mineBlocks(CONFIRMATION_COUNT + 1);
  await waitForTransfer(trader, { status: 'failed' });
  return rawTransaction;
}

beforeAll(async () => {
  chain = await startAnvil();
  await chain.fundGas();
  server = await startTestServer({ chainGateways: createGateways(chain) });
});
beforeEach(async () => {
  await mineUntilSwept();
  trader = await server.createTestUser();
  ({ address } = await getDepositAddress(trader, { asset: 'ETH', network: 'ERC20' }));
});
afterAll(async () => {
  await server.stop();
  await chain.stop();
});

describe.each(['ETH', 'USDT'])('a reorganized %s deposit', (asset) => {
  test('is never credited', async () => {
    await orphanDeposit(asset);
    expect((await getBalance(trader, asset)).available).toBe('0');
  });

  test('is credited once when it is mined again', async () => {
    await chain.client.sendRawTransaction({ serializedTransaction: await orphanDeposit(asset) });
    await chain.mineBlocks(CONFIRMATION_COUNT);
    await waitForTransfer(trader, { status: 'completed' });

    expect(await listTransfers(trader)).toHaveLength(1);
    expect((await getBalance(trader, asset)).available).toBe('50');
  });
});

test('ETH that a contract sends is credited', async () => {
  await callForwarder('forwardValue');
  expect(await mineUntilFinished(chain, trader, 'deposit')).toMatchObject({
    status: 'completed',
    amount: '1',
  });
});

test('ETH that a reverted nested call sends is not credited', async () => {
  await callForwarder('forwardInRevertedCall');
  await chain.sendPayment({ asset: 'ETH', address, amount: '2' });
  await mineUntilFinished(chain, trader, 'deposit');

  expect(await listTransfers(trader)).toMatchObject([{ amount: '2' }]);
});

test('a deposit is found behind more blocks than one scan covers', async () => {
  await chain.sendPayment({ asset: 'USDT', address, amount: '50' });
  await chain.mineBlocks(250);
  expect((await waitForTransfer(trader, { status: 'completed' })).amount).toBe('50');
});

test('a token sweep empties the address, and its gas is not credited', async () => {
  await chain.sendPayment({ asset: 'USDT', address, amount: '50' });
  await mineUntilFinished(chain, trader, 'deposit');
  await mineUntilSwept();

  expect(await chain.getBalance({ asset: 'USDT', address })).toBe('0');
  expect(await listTransfers(trader)).toMatchObject([{ asset: 'USDT' }]);
});

test('a deposit below minWithdraw is not swept, and counts in the holdings', async () => {
  const getUsdtHoldings = async () =>
    (await server.services.wallet.listHoldings()).find(({ asset }) => asset === 'USDT');
  await chain.sendPayment({ asset: 'USDT', address, amount: '0.5' });
  await mineUntilFinished(chain, trader, 'deposit');
  await mineUntilSwept();

  const { onChain, owedToTraders } = await getUsdtHoldings();
  expect(await chain.getBalance({ asset: 'USDT', address })).toBe('0.5');
  expect(onChain).toBe(owedToTraders);
});

test.each([
  ['another chain id', () => ({ ERC20_CHAIN_ID: '1' })],
  ['other token decimals', () => ({ ERC20_TOKENS: `USDT:${chain.token.address}:18` })],
  ['a token address without code', () => ({ ERC20_TOKENS: `USDT:${address}:6` })],
  ['another mnemonic', () => ({ EVM_MNEMONIC: generateMnemonic(english) })],
])('the wallet feature does not start with %s', async (_description, getVariables) => {
  await expect(
    startChainSync({ ...server, chainGateways: createGateways(chain, getVariables()) }),
  ).rejects.toThrow(ChainConfigError);
});

test('a reorganization of a final block halts the network until the cursor is reset', async () => {
  const alertKey = 'chain_sync_failed:ERC20';
  const forkHeight = await chain.client.getBlockNumber();
  const snapshotId = await chain.client.snapshot();
  await chain.sendPayment({ asset: 'ETH', address, amount: '0.001' });
  await chain.mineBlocks(CONFIRMATION_COUNT);
  await waitForTransfer(trader, { status: 'completed' });
  await chain.client.revert({ id: snapshotId });
  await chain.mineBlocks(CONFIRMATION_COUNT + 1);
  await waitUntil(async () =>
    (await findOpenAlert(server, alertKey))?.message.includes('reorganization'),
  );

  await server.pool.query('UPDATE chain_cursors SET block_height = $1, block_hash = NULL', [
    forkHeight,
  ]);
  await expect.poll(() => findOpenAlert(server, alertKey), { timeout: 30_000 }).toBeUndefined();
});
