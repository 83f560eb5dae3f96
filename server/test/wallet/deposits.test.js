import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createFakeTxHash } from '../../dev/chain/createFakeGateway.js';
import {
  mineBlocks,
  mineTransaction,
  orphanTransaction,
} from '../../dev/chain/fakeChainRepository.js';
import { SYSTEM_ACCOUNT_IDS } from '../../src/ledger/systemAccounts.js';
import { USER_EVENTS_SUBJECT } from '../../src/messaging/userEvents.js';
import { startTestServer } from '../support/startTestServer.js';
import {
  getBalance,
  getDepositAddress,
  listTransfers,
  waitForTransfer,
} from '../support/transfers.js';
import { waitUntil } from '../support/waitUntil.js';

const USDT_ERC20 = { asset: 'USDT', network: 'ERC20' };
const XRP = { asset: 'XRP', network: 'XRP' };

let server;
beforeAll(async () => {
  server = await startTestServer();
  await server.services.devChain.stopMining();
});
afterAll(() => server.stop());

/** Mines a transaction with one output per amount, and returns it. */
async function sendToTrader(trader, { asset, network }, ...amounts) {
  const recipient = await getDepositAddress(trader, { asset, network });
  const outputs = amounts.map((amount) => ({ ...recipient, asset, amount }));
  const transaction = { network, txHash: createFakeTxHash(network), outputs };
  await mineTransaction(server.pool, transaction);
  return transaction;
}

function waitForHeldDeposit(txHash) {
  return waitUntil(async () => {
    const { items } = await server.services.wallet.listHeldDeposits({ limit: 50 });
    return items.find((deposit) => deposit.txHash === txHash);
  });
}

async function createHeldDeposit(trader, memo) {
  const { address } = await getDepositAddress(trader, XRP);
  const { body } = await server.api
    .post('/dev/deposits')
    .send({ ...XRP, address, memo, amount: '25' })
    .expect(200);
  return waitForHeldDeposit(body.txHash);
}

describe('GET /deposit-address', () => {
  test('returns one address to simultaneous first requests', async () => {
    const trader = await server.createTestUser();
    const results = await Promise.all([1, 2, 3].map(() => getDepositAddress(trader, USDT_ERC20)));
    expect(new Set(results.map(({ address }) => address)).size).toBe(1);
  });

  test('gives two traders the same XRP address and different tags', async () => {
    const first = await getDepositAddress(await server.createTestUser(), XRP);
    const second = await getDepositAddress(await server.createTestUser(), XRP);
    expect(second.address).toBe(first.address);
    expect(second.memo).not.toBe(first.memo);
  });

  test('returns 422 for an asset that is not on the network', async () => {
    const trader = await server.createTestUser();
    const { body } = await trader.api.get('/deposit-address?asset=BTC&network=ERC20').expect(422);
    expect(body.code).toBe('network_unavailable');
  });
});

describe('a deposit', () => {
  test('is not credited one confirmation short of the count', async () => {
    const trader = await server.createTestUser();
    await sendToTrader(trader, USDT_ERC20, '100');
    await mineBlocks(server.pool, 'ERC20', 10);

    const transfer = await waitForTransfer(trader, { confirmations: 11 });
    expect(transfer).toMatchObject({ status: 'confirming', requiredConfirmations: 12 });
    expect(await getBalance(trader, 'USDT')).toEqual({ available: '0', locked: '0' });
  });

  test('is credited to an unverified trader at the confirmation count', async () => {
    const trader = await server.createTestUser({ kycStatus: 'none' });
    await sendToTrader(trader, USDT_ERC20, '100');
    await mineBlocks(server.pool, 'ERC20', 11);

    await waitForTransfer(trader, { status: 'completed' });
    expect(await getBalance(trader, 'USDT')).toEqual({ available: '100', locked: '0' });
  });

  test('publishes one frame for each change', async () => {
    const trader = await server.createTestUser();
    const events = [];
    onTestFinished(
      server.messageBus.subscribe(USER_EVENTS_SUBJECT, (batch) => events.push(...batch)),
    );
    await sendToTrader(trader, USDT_ERC20, '100');
    await waitForTransfer(trader, { confirmations: 1 });
    await mineBlocks(server.pool, 'ERC20', 11);
    await waitForTransfer(trader, { status: 'completed' });

    expect(
      events.filter(({ userId }) => userId === trader.userId).map(({ frame }) => frame),
    ).toMatchObject([
      { t: 'transfer', status: 'confirming', confirmations: 1 },
      { t: 'balance', available: '100' },
      { t: 'transfer', status: 'completed', confirmations: 12 },
    ]);
  });

  test('with two outputs, each reported twice, is credited twice', async () => {
    const trader = await server.createTestUser();
    await sendToTrader(trader, { asset: 'BTC', network: 'BTC' }, '0.1', '0.2');
    await waitForTransfer(trader, { amount: '0.2', status: 'confirming' });
    await mineBlocks(server.pool, 'BTC', 2);
    await waitForTransfer(trader, { amount: '0.2', status: 'completed' });

    expect(await listTransfers(trader)).toHaveLength(2);
    expect((await getBalance(trader, 'BTC')).available).toBe('0.3');
  });

  test('that a reorganization removes fails', async () => {
    const trader = await server.createTestUser();
    const transaction = await sendToTrader(trader, USDT_ERC20, '100');
    await waitForTransfer(trader, { status: 'confirming' });
    await orphanTransaction(server.pool, transaction);

    expect((await waitForTransfer(trader, { status: 'failed' })).failureReason).toBe('reorganized');
    expect((await getBalance(trader, 'USDT')).available).toBe('0');
  });

  test('that is seen, orphaned and mined again is credited once', async () => {
    const trader = await server.createTestUser();
    const transaction = await sendToTrader(trader, USDT_ERC20, '100');
    await waitForTransfer(trader, { status: 'confirming' });
    await orphanTransaction(server.pool, transaction);
    await waitForTransfer(trader, { status: 'failed' });
    await mineTransaction(server.pool, transaction);
    await mineBlocks(server.pool, 'ERC20', 11);
    await waitForTransfer(trader, { status: 'completed' });

    expect(await listTransfers(trader)).toMatchObject([{ failureReason: null }]);
    expect((await getBalance(trader, 'USDT')).available).toBe('100');
  });

  test('is not credited again after the cursor is rewound', async () => {
    const trader = await server.createTestUser();
    await sendToTrader(trader, XRP, '10');
    await waitForTransfer(trader, { status: 'completed' });
    await server.pool.query(
      "UPDATE chain_cursors SET block_height = 0, block_hash = NULL WHERE network = 'XRP'",
    );
    await sendToTrader(trader, XRP, '1');
    await waitForTransfer(trader, { amount: '1', status: 'completed' });

    expect((await getBalance(trader, 'XRP')).available).toBe('11');
  });

  test("on BEP20 to the trader's ERC20 address is credited", async () => {
    const trader = await server.createTestUser();
    const { address } = await getDepositAddress(trader, USDT_ERC20);
    await server.services.devChain.sendDeposit({
      asset: 'USDT',
      network: 'BEP20',
      address,
      amount: '40',
    });
    await mineBlocks(server.pool, 'BEP20', 14);

    expect(await waitForTransfer(trader, { status: 'completed' })).toMatchObject({
      network: 'BEP20',
      amount: '40',
    });
  });

  test('is rounded down to the precision of its asset', async () => {
    const trader = await server.createTestUser();
    await sendToTrader(
      trader,
      { asset: 'ETH', network: 'ERC20' },
      '0.000000001',
      '1.123456789999999999',
    );
    await waitForTransfer(trader, { status: 'confirming' });

    expect(await listTransfers(trader)).toMatchObject([{ amount: '1.12345678' }]);
  });

  test("to the operator's address is credited to the operator", async () => {
    const accountId = SYSTEM_ACCOUNT_IDS.operator;
    const { wallet, devChain } = server.services;
    await devChain.sendDeposit({
      ...XRP,
      ...(await wallet.getDepositAddress({ ...XRP, accountId })),
      amount: '500',
    });

    await expect
      .poll(() => wallet.listTransfers({ accountId, limit: 1 }), { timeout: 30_000 })
      .toMatchObject({ items: [{ status: 'completed', amount: '500' }] });
  });
});

describe('a held deposit', () => {
  test.each([null, '0'])('results from the unknown memo=%s', async (memo) => {
    const deposit = await createHeldDeposit(await server.createTestUser(), memo);
    expect(deposit).toMatchObject({ userId: null, memo, holdReason: 'unknown_memo' });
  });

  test('does not result from dust without a memo', async () => {
    const trader = await server.createTestUser();
    const { address } = await getDepositAddress(trader, XRP);
    const { txHash } = await server.services.devChain.sendDeposit({
      ...XRP,
      address,
      amount: '0.000001',
    });
    await createHeldDeposit(trader, null);

    const { items } = await server.services.wallet.listHeldDeposits({ limit: 50 });
    expect(items).not.toContainEqual(expect.objectContaining({ txHash }));
  });

  test('results from a deposit after a deletion request', async () => {
    const trader = await server.createTestUser();
    await server.pool.query('UPDATE users SET deletion_requested_at = now() WHERE id = $1', [
      trader.userId,
    ]);
    const recipient = await server.services.wallet.getDepositAddress({
      ...XRP,
      accountId: trader.userId,
    });
    const { txHash } = await server.services.devChain.sendDeposit({
      ...XRP,
      ...recipient,
      amount: '25',
    });

    expect((await waitForHeldDeposit(txHash)).holdReason).toBe('account_deleted');
  });

  test('is credited once by simultaneous assignments', async () => {
    const trader = await server.createTestUser();
    const { id } = await createHeldDeposit(trader, null);
    const results = await Promise.allSettled(
      [1, 2].map(() => server.services.wallet.assignDeposit(id, trader.userId)),
    );

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['deposit_not_held']);
    expect((await getBalance(trader, 'XRP')).available).toBe('25');
  });

  test('cannot be assigned to the insurance fund', async () => {
    const { id } = await createHeldDeposit(await server.createTestUser(), null);
    await expect(
      server.services.wallet.assignDeposit(id, SYSTEM_ACCOUNT_IDS.insuranceFund),
    ).rejects.toMatchObject({ code: 'account_not_assignable' });
  });
});

test('GET /transfers pages from the newest transfer', async () => {
  const trader = await server.createTestUser();
  await sendToTrader(trader, XRP, '1', '2', '3');
  await waitForTransfer(trader, { amount: '3' });
  const { body: firstPage } = await trader.api.get('/transfers?limit=2').expect(200);

  expect(firstPage.items).toMatchObject([{ amount: '3' }, { amount: '2' }]);
  expect(await listTransfers(trader, { cursor: firstPage.nextCursor })).toMatchObject([
    { amount: '1' },
  ]);
});

test("GET /transfers/{id} returns 404 for another trader's transfer", async () => {
  const owner = await server.createTestUser();
  const otherTrader = await server.createTestUser();
  await sendToTrader(owner, XRP, '1');
  const { id } = await waitForTransfer(owner, { amount: '1' });

  await owner.api.get(`/transfers/${id}`).expect(200);
  await otherTrader.api.get(`/transfers/${id}`).expect(404);
});

test('a confirming deposit completes after a restart', async () => {
  const trader = await server.createTestUser();
  await sendToTrader(trader, USDT_ERC20, '100');
  await waitForTransfer(trader, { status: 'confirming' });
  await server.restart();
  onTestFinished(() => server.services.devChain.stopMining());

  await waitForTransfer(trader, { status: 'completed' });
  expect((await getBalance(trader, 'USDT')).available).toBe('100');
});
