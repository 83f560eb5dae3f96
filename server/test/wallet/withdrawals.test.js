import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createFakeAddress } from '../../dev/chain/fakeAddresses.js';
import { sumReceivedAmount } from '../../dev/chain/fakeChainRepository.js';
import {
  ChainNodeError,
  SigningDeferredError,
  WithdrawalRefusedError,
} from '../../src/chains/chainGateway.js';
import { waitForEmail } from '../support/emails.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTestMarket, expectReconciled, placeOrder } from '../support/trading.js';
import {
  findOpenAlert,
  getBalance,
  getDepositAddress,
  listTransfers,
  requestWithdrawal,
  TEST_PIN,
  waitForTransfer,
} from '../support/transfers.js';
import { waitUntil } from '../support/waitUntil.js';

const USDT_TRC20 = { asset: 'USDT', network: 'TRC20' };
const REVIEW_THRESHOLD = '50';
const INITIAL_BALANCE = { available: '100', locked: '0' };

let server;
let gateway;
let trader;
let recipient;

const createTrader = () => server.createTestUser({ pin: TEST_PIN, balances: { USDT: '100' } });
const withdrawUsdt = (amount, user = trader) =>
  requestWithdrawal(server, user, { ...recipient, amount });
const getReceivedAmount = () => sumReceivedAmount(server.pool, recipient);

beforeAll(async () => {
  server = await startTestServer();
  gateway = server.chainGateways.TRC20;
  await server.pool.query("UPDATE networks SET confirmation_count = 1 WHERE code = 'TRC20'");
  await server.services.wallet.setReviewThreshold('USDT', REVIEW_THRESHOLD);
});
beforeEach(async () => {
  trader = await createTrader();
  recipient = { ...USDT_TRC20, address: createFakeAddress('TRC20', trader.userId) };
});
afterEach(async () => {
  vi.restoreAllMocks();
  await expectReconciled(server);
});
afterAll(() => server.stop());

describe('a completed withdrawal', () => {
  test('pays the amount and debits the amount plus the fee', async () => {
    await withdrawUsdt(REVIEW_THRESHOLD);
    await waitForTransfer(trader, { status: 'completed' });

    expect(await getReceivedAmount()).toBe('50');
    expect(await getBalance(trader, 'USDT')).toEqual({ available: '49', locked: '0' });
  });

  test('sends an e-mail with the transaction hash', async () => {
    await withdrawUsdt('20');
    const { txHash } = await waitForTransfer(trader, { status: 'completed' });
    expect((await waitForEmail(server, trader.email, /is complete/)).text).toContain(txHash);
  });

  test('leaves the lock of an open order', async () => {
    const { spotSymbol } = await createTestMarket(server);
    const order = await placeOrder(trader, {
      symbol: spotSymbol,
      side: 'buy',
      type: 'limit',
      price: '40',
      qty: '1',
    });
    await withdrawUsdt('20');
    await waitForTransfer(trader, { status: 'completed' });
    expect(await getBalance(trader, 'USDT')).toEqual({ available: '39', locked: '40' });

    await trader.api.delete(`/orders/${order.id}`);
    expect(await getBalance(trader, 'USDT')).toEqual({ available: '79', locked: '0' });
  });

  test("to another trader's address is their deposit", async () => {
    const payee = await server.createTestUser();
    recipient = { ...USDT_TRC20, ...(await getDepositAddress(payee, USDT_TRC20)) };
    await withdrawUsdt('20');
    expect(await waitForTransfer(payee, { status: 'completed' })).toMatchObject({
      type: 'deposit',
      amount: '20',
    });
  });

  test('makes its recipient a recent address', async () => {
    await withdrawUsdt('20');
    await waitForTransfer(trader, { status: 'completed' });
    const { body } = await trader.api.get('/addresses/recent?asset=USDT').expect(200);
    expect(body.items).toMatchObject([{ network: 'TRC20', address: recipient.address }]);
  });

  test('loses its recipient and hash when personal data is erased', async () => {
    const { id } = await withdrawUsdt('20');
    await waitForTransfer(trader, { status: 'completed' });
    await server.services.wallet.erasePersonalData(server.pool, trader.userId);
    expect(await server.services.wallet.getTransfer(trader.userId, id)).toMatchObject({
      amount: '20',
      address: null,
      txHash: null,
    });
  });
});

describe('a withdrawal above the review threshold', () => {
  test('is sent only after approval', async () => {
    const { id } = await withdrawUsdt('60');
    const laterWithdrawal = await withdrawUsdt('20');
    await waitForTransfer(trader, { id: laterWithdrawal.id, status: 'completed' });
    const { items } = await server.services.wallet.listWithdrawalsInReview({ limit: 50 });
    expect(items).toMatchObject([{ id, status: 'pending', email: trader.email }]);

    await server.services.wallet.approveWithdrawal(id);
    await waitForTransfer(trader, { id, status: 'completed' });
  });

  test('is refunded on rejection', async () => {
    const { id } = await withdrawUsdt('60');
    expect(await server.services.wallet.rejectWithdrawal(id)).toMatchObject({
      status: 'failed',
      failureReason: 'rejected',
    });
    expect(await getBalance(trader, 'USDT')).toEqual(INITIAL_BALANCE);
  });

  test('cannot be approved after it is cancelled', async () => {
    const { id } = await withdrawUsdt('60');
    await trader.api.delete(`/withdrawals/${id}`).expect(200);
    await expect(server.services.wallet.approveWithdrawal(id)).rejects.toMatchObject({
      code: 'withdrawal_not_in_review',
    });
  });
});

describe('DELETE /withdrawals/{id}', () => {
  test('refunds once for simultaneous requests', async () => {
    const { id } = await withdrawUsdt('60');
    await Promise.all([1, 2].map(() => trader.api.delete(`/withdrawals/${id}`).expect(200)));
    expect(await getBalance(trader, 'USDT')).toEqual(INITIAL_BALANCE);
  });

  test('returns 409 once the withdrawal is signed', async () => {
    vi.spyOn(gateway, 'broadcastTransaction').mockRejectedValue(
      new ChainNodeError('broadcast', 'ECONNRESET'),
    );
    const { id } = await withdrawUsdt('20');
    await waitForTransfer(trader, { status: 'confirming' });
    await trader.api.delete(`/withdrawals/${id}`).expect(409);

    vi.restoreAllMocks();
    await waitForTransfer(trader, { status: 'completed' });
  });

  test('during signing discards the signed transaction', async () => {
    const { signWithdrawal } = gateway;
    vi.spyOn(gateway, 'signWithdrawal').mockImplementationOnce(async (withdrawal) => {
      await trader.api.delete(`/withdrawals/${withdrawal.id}`).expect(200);
      return signWithdrawal(withdrawal);
    });
    await withdrawUsdt('30');
    await withdrawUsdt('20');
    await waitForTransfer(trader, { amount: '20', status: 'completed' });

    expect(await getReceivedAmount()).toBe('20');
  });

  test("returns 404 for another trader's withdrawal", async () => {
    const { id } = await withdrawUsdt('60', await createTrader());
    await trader.api.delete(`/withdrawals/${id}`).expect(404);
  });
});

test('a withdrawal that the network refuses is refunded', async () => {
  vi.spyOn(gateway, 'signWithdrawal').mockRejectedValue(
    new WithdrawalRefusedError('The call reverts'),
  );
  await withdrawUsdt('20');
  await waitForTransfer(trader, { failureReason: 'refused_by_network' });
  expect(await getBalance(trader, 'USDT')).toEqual(INITIAL_BALANCE);
});

test.each([
  [
    'a short hot wallet',
    'signWithdrawal',
    new SigningDeferredError('balance=0'),
    'withdrawals_deferred:TRC20',
  ],
  [
    'an unreachable node',
    'getTipHeight',
    new ChainNodeError('getTipHeight', 'ECONNREFUSED'),
    'chain_sync_failed:TRC20',
  ],
])(
  '%s delays a withdrawal and raises an alert until it recovers',
  async (_cause, method, error, alertKey) => {
    vi.spyOn(gateway, method).mockRejectedValue(error);
    await withdrawUsdt('20');
    await waitUntil(() => findOpenAlert(server, alertKey));
    expect(await listTransfers(trader)).toMatchObject([{ status: 'pending' }]);

    vi.restoreAllMocks();
    await waitForTransfer(trader, { status: 'completed' });
    expect(await findOpenAlert(server, alertKey)).toBeUndefined();
  },
);

test.each([
  ['signWithdrawal', new TypeError('Invalid field')],
  ['findOutcome', new ChainNodeError('account_tx', 'incomplete_history')],
])('an error of %s for one withdrawal does not delay the next', async (method, error) => {
  const faultyAddress = createFakeAddress('TRC20', method);
  const callOriginal = gateway[method];
  vi.spyOn(gateway, method).mockImplementation((input) =>
    JSON.stringify(input).includes(faultyAddress) ? Promise.reject(error) : callOriginal(input),
  );
  await requestWithdrawal(server, trader, { ...USDT_TRC20, address: faultyAddress, amount: '30' });
  await withdrawUsdt('20');

  expect((await waitForTransfer(trader, { status: 'completed' })).amount).toBe('20');
});

test('the withdrawal of a frozen account is not sent', async () => {
  const { id } = await withdrawUsdt('60');
  await server.services.accounts.setFrozen({ userId: trader.userId, isFrozen: true });
  await server.services.wallet.approveWithdrawal(id);
  const otherTrader = await createTrader();
  await withdrawUsdt('20', otherTrader);
  await waitForTransfer(otherTrader, { status: 'completed' });

  expect(await getReceivedAmount()).toBe('20');
});
