import { Decimal } from '@daric/trading-rules/decimal';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { encodeAccountID } from 'xrpl';
import { SigningDeferredError } from '../../../src/chains/chainGateway.js';
import { startXrpStandIn } from '../../support/chains/startXrpStandIn.js';
import { createGateways, mineUntilFinished } from '../../support/chains/testChain.js';
import { startTestServer } from '../../support/startTestServer.js';
import {
  findOpenAlert,
  getDepositAddress,
  listTransfers,
  requestWithdrawal,
  TEST_PIN,
  waitForTransfer,
} from '../../support/transfers.js';
import { waitUntil } from '../../support/waitUntil.js';

const XRP = { asset: 'XRP', network: 'XRP' };
const VALIDITY_LEDGER_COUNT = 20;
const MINUTE_MS = 60_000;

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

test('a withdrawal that expires repeatedly raises an alert', async () => {
  await completeDeposit('100');
  await requestWithdrawal(server, trader, withdrawal);
  const expiredAttempt = await waitForTransfer(trader, { status: 'confirming' });
  server.clock.advanceBy(8 * MINUTE_MS);
  await chain.mineBlocks(VALIDITY_LEDGER_COUNT, { discardsSubmissions: true });
  await waitUntil(async () => {
    const [{ txHash }] = await listTransfers(trader);
    return txHash !== null && txHash !== expiredAttempt.txHash;
  });
  server.clock.advanceBy(8 * MINUTE_MS);

  const { message } = await waitUntil(() => findOpenAlert(server, 'transaction_stuck:XRP'));
  expect(message).toContain(`firstSignedAt=${expiredAttempt.sentAt}`);
  await mineUntilFinished(chain, trader, 'withdrawal');
});

test('a node that validates no ledger raises an alert until it validates one', async () => {
  const findStallAlert = () => findOpenAlert(server, 'chain_stalled:XRP');
  await sendDeposit('1');
  await chain.mineBlocks(1);
  await waitForTransfer(trader, { status: 'completed' });
  server.clock.advanceBy(10 * MINUTE_MS);
  await waitUntil(findStallAlert);
  await chain.mineBlocks(1);

  await expect.poll(findStallAlert, { timeout: 30_000 }).toBeUndefined();
});

test('a withdrawal to ACCOUNT_ZERO is refused', async () => {
  const { body } = await trader.api
    .post('/withdrawal-intents')
    .send({
      ...XRP,
      address: encodeAccountID(new Uint8Array(20)),
      amount: '20',
      isDeviceRooted: false,
    })
    .expect(422);
  expect(body).toMatchObject({ code: 'invalid_address', reason: 'blocked' });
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
