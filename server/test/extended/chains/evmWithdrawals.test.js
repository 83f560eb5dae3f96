import { parseGwei } from 'viem';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { listPendingVersions } from '../../../src/wallet/sync/outgoingTransactionRepository.js';
import { startAnvil } from '../../support/chains/startAnvil.js';
import { createGateways, mineUntilFinished } from '../../support/chains/testChain.js';
import { startTestServer } from '../../support/startTestServer.js';
import { expectReconciled } from '../../support/trading.js';
import {
  findOpenAlert,
  getBalance,
  listTransfers,
  requestWithdrawal,
  TEST_PIN,
} from '../../support/transfers.js';
import { waitUntil } from '../../support/waitUntil.js';

const MINUTE_MS = 60_000;

let chain;
let server;
let trader;
let recipient;

async function setBaseFee(gwei) {
  await chain.client.setNextBlockBaseFeePerGas({ baseFeePerGas: parseGwei(gwei) });
  await chain.mineBlocks(1);
}

/** Resolves with the newest stored version once the node has it, skipping `previousVersion`. */
function waitForBroadcast(previousVersion) {
  return waitUntil(async () => {
    const [version] = await listPendingVersions(server.pool, 'ERC20');
    const isNew = version && version.txHash !== previousVersion?.txHash;
    return (
      isNew &&
      (await chain.client.request({
        method: 'eth_getTransactionByHash',
        params: [version.txHash],
      })) &&
      version
    );
  });
}

const withdrawUsdt = () => requestWithdrawal(server, trader, { ...recipient, amount: '50' });

beforeAll(async () => {
  chain = await startAnvil();
  await chain.fundGas();
  await chain.sendPayment({ asset: 'USDT', address: chain.hotWalletAddress, amount: '1000' });
  server = await startTestServer({ chainGateways: createGateways(chain) });
});
beforeEach(async () => {
  await setBaseFee('1');
  trader = await server.createTestUser({ pin: TEST_PIN, balances: { USDT: '100', ETH: '1' } });
  recipient = { asset: 'USDT', network: 'ERC20', address: await chain.createRecipient() };
});
afterEach(() => expectReconciled(server));
afterAll(async () => {
  await server.stop();
  await chain.stop();
});

test('a transaction that the node drops is broadcast again', async () => {
  await withdrawUsdt();
  const { txHash } = await waitForBroadcast();
  await chain.client.dropTransaction({ hash: txHash });

  expect(await mineUntilFinished(chain, trader, 'withdrawal')).toMatchObject({
    status: 'completed',
    txHash,
  });
});

test('an underpriced transaction is replaced, and pays once', async () => {
  await withdrawUsdt();
  const original = await waitForBroadcast();
  await setBaseFee('50');
  server.clock.advanceBy(3 * MINUTE_MS);
  const { txHash } = await waitForBroadcast(original);

  expect(await mineUntilFinished(chain, trader, 'withdrawal')).toMatchObject({
    status: 'completed',
    txHash,
  });
  expect(await chain.getBalance(recipient)).toBe('50');
});

test('a withdrawal completes when its original is mined instead of its replacement', async () => {
  await withdrawUsdt();
  const { txHash, rawTransaction } = await waitForBroadcast();
  const broadcastSpy = vi
    .spyOn(server.chainGateways.ERC20, 'broadcastTransaction')
    .mockResolvedValue();
  onTestFinished(() => broadcastSpy.mockRestore());
  await setBaseFee('50');
  server.clock.advanceBy(3 * MINUTE_MS);
  await waitUntil(() => broadcastSpy.mock.calls.some(([version]) => version.txHash !== txHash));
  await setBaseFee('1');
  // anvil has dropped the underpriced original; on a real network a peer can still hold it.
  await chain.client.sendRawTransaction({ serializedTransaction: rawTransaction });

  expect(await mineUntilFinished(chain, trader, 'withdrawal')).toMatchObject({
    status: 'completed',
    txHash,
  });
});

test('a transaction that cannot be replaced within maxFee raises an alert and is not refunded', async () => {
  await withdrawUsdt();
  const { txHash } = await waitForBroadcast();
  await setBaseFee('5000');
  server.clock.advanceBy(15 * MINUTE_MS);
  await waitUntil(() => findOpenAlert(server, 'transaction_stuck:ERC20'));
  await setBaseFee('1');

  expect(await mineUntilFinished(chain, trader, 'withdrawal')).toMatchObject({
    status: 'completed',
    txHash,
  });
});

test('a fee above maxFee delays signing', async () => {
  await setBaseFee('5000');
  await withdrawUsdt();
  const { message } = await waitUntil(() => findOpenAlert(server, 'withdrawals_deferred:ERC20'));
  expect(message).toContain('exceeds maxFee=0.02');
  expect(await listTransfers(trader)).toMatchObject([{ status: 'pending' }]);

  await setBaseFee('1');
  await mineUntilFinished(chain, trader, 'withdrawal');
});

test.each([
  ['refuses it', 'forwarder'],
  ['needs more than the gas limit', 'gasConsumer'],
])(
  'ETH to a contract that %s is refunded without a transaction',
  async (_description, contractName) => {
    await requestWithdrawal(server, trader, {
      asset: 'ETH',
      network: 'ERC20',
      address: chain[contractName].address,
      amount: '0.1',
    });

    expect(await mineUntilFinished(chain, trader, 'withdrawal')).toMatchObject({
      failureReason: 'refused_by_network',
      txHash: null,
    });
    expect(await getBalance(trader, 'ETH')).toEqual({ available: '1', locked: '0' });
  },
);

test('a token transfer that succeeds without a Transfer event is refunded', async () => {
  await chain.client.writeContract({
    ...chain.token,
    functionName: 'ignoreRecipient',
    args: [recipient.address],
  });
  await chain.mineBlocks(1);
  await withdrawUsdt();

  expect((await mineUntilFinished(chain, trader, 'withdrawal')).failureReason).toBe(
    'refused_by_network',
  );
  expect(await getBalance(trader, 'USDT')).toEqual({ available: '100', locked: '0' });
});
