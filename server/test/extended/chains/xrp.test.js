import { Decimal } from '@daric/trading-rules/decimal';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { SigningDeferredError } from '../../../src/chains/chainGateway.js';
import { startXrpStandIn } from '../../support/chains/startXrpStandIn.js';
import { createGateways, mineUntilFinished } from '../../support/chains/testChain.js';
import { startTestServer } from '../../support/startTestServer.js';
import {
  getDepositAddress,
  listTransfers,
  requestWithdrawal,
  TEST_PIN,
  waitForTransfer,
} from '../../support/transfers.js';

const XRP = { asset: 'XRP', network: 'XRP' };
const VALIDITY_LEDGER_COUNT = 20;

let chain;
let server;
let gateway;
let trader;
let withdrawal;

async function sendDeposit(amount, meta) {
  await chain.sendPayment({ ...(await getDepositAddress(trader, XRP)), amount, meta });
}

async function completeDeposit(amount, meta) {
  await sendDeposit(amount, meta);
  return mineUntilFinished(chain, trader, 'deposit');
}

beforeAll(async () => {
  chain = await startXrpStandIn();
  server = await startTestServer({ chainGateways: createGateways(chain) });
  gateway = server.chainGateways.XRP;
});
beforeEach(async () => {
  trader = await server.createTestUser({ pin: TEST_PIN });
  withdrawal = { ...XRP, address: await chain.createRecipient(), memo: null, amount: '20' };
});
afterAll(async () => {
  await server.stop();
  await chain.stop();
});

test('a partial payment is credited with its delivered_amount', async () => {
  const deposit = await completeDeposit('1000000', {
    TransactionResult: 'tesSUCCESS',
    delivered_amount: '1',
  });
  expect(deposit.amount).toBe('0.000001');
});

test.each([
  [
    'a token payment',
    {
      TransactionResult: 'tesSUCCESS',
      delivered_amount: { currency: 'USD', issuer: 'rIssuer', value: '500' },
    },
  ],
  ['a failed payment', { TransactionResult: 'tecUNFUNDED_PAYMENT' }],
])('%s is not credited', async (_description, meta) => {
  await sendDeposit('500', meta);
  await completeDeposit('1');
  expect(await listTransfers(trader)).toMatchObject([{ amount: '1' }]);
});

test('deposits on every page of account_tx are credited', async () => {
  for (const amount of ['1', '2', '3', '4', '5']) {
    await sendDeposit(amount);
  }
  await chain.mineBlocks(1);
  await waitForTransfer(trader, { amount: '5' });
  expect(await listTransfers(trader)).toHaveLength(5);
});

test('a deposit is credited after the connection drops', async () => {
  await sendDeposit('7');
  chain.dropConnections();
  expect((await mineUntilFinished(chain, trader, 'deposit')).amount).toBe('7');
});

test('a withdrawal carries the destination tag 0', async () => {
  await completeDeposit('100');
  await requestWithdrawal(server, trader, { ...withdrawal, memo: '0' });
  const { txHash } = await mineUntilFinished(chain, trader, 'withdrawal');

  expect(
    chain.ledger.validatedEntries.find(({ hash }) => hash === txHash).tx_json.DestinationTag,
  ).toBe(0);
});

test('an expired withdrawal is signed again, and pays once', async () => {
  await completeDeposit('100');
  await requestWithdrawal(server, trader, withdrawal);
  const expiredAttempt = await waitForTransfer(trader, { status: 'confirming' });
  await chain.mineBlocks(VALIDITY_LEDGER_COUNT, { discardsSubmissions: true });
  const { txHash } = await mineUntilFinished(chain, trader, 'withdrawal');

  expect(txHash).not.toBe(expiredAttempt.txHash);
  expect(await chain.getBalance(withdrawal)).toBe('20');
});

test('findOutcome does not report expiry when the node lacks part of the ledger range', async () => {
  await completeDeposit('100');
  const transaction = await gateway.signWithdrawal(withdrawal, []);
  await chain.mineBlocks(VALIDITY_LEDGER_COUNT);
  chain.ledger.firstLedger = transaction.firstLedger + 1;
  onTestFinished(() => {
    chain.ledger.firstLedger = 1;
  });

  await expect(gateway.findOutcome(transaction)).rejects.toMatchObject({
    code: 'incomplete_history',
  });
});

test('findOutcome reports a validated tec result as failed', async () => {
  await completeDeposit('100');
  const transaction = await gateway.signWithdrawal({ ...withdrawal, amount: '0.5' }, []);
  await gateway.broadcastTransaction(transaction);
  await chain.mineBlocks(1);

  expect((await gateway.findOutcome(transaction)).status).toBe('failed');
});

test('the account reserve does not fund a withdrawal', async () => {
  const amount = Decimal(await gateway.getHotWalletBalance('XRP'))
    .minus('0.5')
    .toString();
  await expect(gateway.signWithdrawal({ ...withdrawal, amount }, [])).rejects.toThrow(
    SigningDeferredError,
  );
});
