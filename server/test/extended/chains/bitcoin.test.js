import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { ChainConfigError, SigningDeferredError } from '../../../src/chains/chainGateway.js';
import { startLitecoind } from '../../support/chains/startLitecoind.js';
import { createGateways } from '../../support/chains/testChain.js';
import { startTestServer } from '../../support/startTestServer.js';
import {
  getBalance,
  getDepositAddress,
  listTransfers,
  requestWithdrawal,
  TEST_PIN,
  waitForTransfer,
} from '../../support/transfers.js';
import { waitUntil } from '../../support/waitUntil.js';

const LTC = { asset: 'LTC', network: 'LTC' };
const CONFIRMATION_COUNT = 6;

let chain;
let server;
let trader;
let address;

async function confirmTransfer(txHash) {
  await chain.mineBlocks(CONFIRMATION_COUNT);
  await waitForTransfer(trader, { txHash, status: 'completed' });
}

function waitForMempoolTransaction(excludedTxHash) {
  return waitUntil(async () =>
    (await chain.callPayerRpc('getrawmempool')).find((txHash) => txHash !== excludedTxHash),
  );
}

beforeAll(async () => {
  chain = await startLitecoind();
  server = await startTestServer({ chainGateways: createGateways(chain) });
});
beforeEach(async () => {
  trader = await server.createTestUser({ pin: TEST_PIN });
  ({ address } = await getDepositAddress(trader, LTC));
});
afterAll(async () => {
  await server.stop();
  await chain.stop();
});

test('a deposit that its sender replaces fails, and the replacement is credited', async () => {
  const txHash = await chain.sendPayment({ address, amount: '5' });
  await waitForTransfer(trader, { txHash, confirmations: 0 });
  const { txid: replacementTxHash } = await chain.callPayerRpc('bumpfee', txHash);
  await confirmTransfer(replacementTxHash);

  await waitForTransfer(trader, { txHash, status: 'failed' });
  expect((await getBalance(trader, 'LTC')).available).toBe('5');
});

test('a deposit whose block is invalidated is credited once', async () => {
  const txHash = await chain.sendPayment({ address, amount: '5' });
  const [blockHash] = await chain.mineBlocks(2);
  await waitForTransfer(trader, { confirmations: 2 });
  await chain.callPayerRpc('invalidateblock', blockHash);
  await waitForTransfer(trader, { confirmations: 0 });
  await confirmTransfer(txHash);

  expect(await listTransfers(trader)).toHaveLength(1);
  expect((await getBalance(trader, 'LTC')).available).toBe('5');
});

test('an unmined withdrawal is replaced with a higher fee, and pays once', async () => {
  await confirmTransfer(await chain.sendPayment({ address, amount: '5' }));
  const withdrawal = { ...LTC, address: await chain.createRecipient(), amount: '1' };
  await requestWithdrawal(server, trader, withdrawal);
  const originalTxHash = await waitForMempoolTransaction();
  server.clock.advanceBy(10 * 60_000);
  await confirmTransfer(await waitForMempoolTransaction(originalTxHash));

  expect(await chain.getBalance(withdrawal)).toBe('1');
});

test('a withdrawal to another trader credits them the amount and not the change', async () => {
  await confirmTransfer(await chain.sendPayment({ address, amount: '5' }));
  const payee = await server.createTestUser();
  await requestWithdrawal(server, trader, {
    ...LTC,
    ...(await getDepositAddress(payee, LTC)),
    amount: '1',
  });
  await confirmTransfer(await waitForMempoolTransaction());

  expect(await listTransfers(payee)).toMatchObject([{ amount: '1', status: 'completed' }]);
});

test('unconfirmed outputs do not fund a withdrawal', async () => {
  const txHash = await chain.sendPayment({ address, amount: '100' });
  const withdrawal = { address: await chain.createRecipient(), amount: '90' };

  await expect(server.chainGateways.LTC.signWithdrawal(withdrawal, [])).rejects.toThrow(
    SigningDeferredError,
  );
  await confirmTransfer(txHash);
});

test('verifyNode refuses a regtest node for mainnet', async () => {
  await expect(createGateways(chain, { LTC_CHAIN: 'main' }).LTC.verifyNode(null)).rejects.toThrow(
    ChainConfigError,
  );
});

test('verifyNode refuses a Litecoin node for BTC', async () => {
  const { BTC } = createGateways(chain, {
    BTC_RPC_URL: chain.environment.LTC_RPC_URL,
    BTC_CHAIN: 'regtest',
  });
  await expect(BTC.verifyNode(null)).rejects.toThrow(ChainConfigError);
});
