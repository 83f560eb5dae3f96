import { Decimal } from '@daric/trading-rules/decimal';
import { PURGE_DELAY_MS } from '@daric/trading-rules/deletion';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { creditAccount } from '../../dev/creditAccount.js';
import { listOpenAlerts } from '../../src/alerts/alertRepository.js';
import { signInByEmail } from '../support/signIn.js';
import { startTestServer } from '../support/startTestServer.js';
import {
  createTestMarket,
  expectProblem,
  expectReconciled,
  listItems,
  placeOrder,
  readBody,
} from '../support/trading.js';
import { waitForTransfer } from '../support/transfers.js';
import { sendVerification } from '../support/verifications.js';
import { listTablesContaining } from './listTablesContaining.js';
import {
  createEvmAddress,
  openSupportRequest,
  PIN,
  registerPasskey,
  withdrawUsdt,
} from './traderActivity.js';

const HOUR_MS = 60 * 60 * 1000;

let server;
let market;
beforeAll(async () => {
  server = await startTestServer();
  market = await createTestMarket(server, { price: '64000' });
});
afterAll(() => server.stop());

const requestDeletion = (trader) => trader.api.post('/account/deletion');
const sendForfeit = (trader, body) => trader.api.post('/account/forfeits').send(body);
const findUser = (trader) => server.services.accounts.findUser(trader.userId);

async function listBlockers(trader) {
  const { body } = await requestDeletion(trader);
  expect(body).toMatchObject({ status: 409, code: 'deletion_blocked' });
  return body.blockers;
}

async function runPurgeAfter(delayMs) {
  server.clock.advanceBy(delayMs);
  await server.services.deletion.purgeDueUsers();
}

describe('blockers', () => {
  test.each([
    { asset: 'USDT', amount: '100', resolution: 'withdraw' },
    { asset: 'USDT', amount: '0.5', resolution: 'forfeit' },
    { asset: 'ADA', amount: '100', resolution: 'convert' },
  ])(
    'a balance of $amount $asset has resolution=$resolution',
    async ({ asset, amount, resolution }) => {
      const trader = await server.createTestUser({ balances: { [asset]: amount } });
      expect(await listBlockers(trader)).toEqual([{ type: 'balance', asset, amount, resolution }]);
    },
  );

  test('a trade-only balance worth under 0.01 USDT can be forfeited', async () => {
    const trader = await server.createTestUser({ balances: { [market.base]: '0.0000001' } });
    expect(await listBlockers(trader)).toMatchObject([{ resolution: 'forfeit' }]);
  });

  test('an open order is listed', async () => {
    const trader = await server.createTestUser({ balances: { USDT: '100' } });
    await placeOrder(trader, {
      symbol: market.spotSymbol,
      side: 'buy',
      price: '10000',
      qty: '0.01',
    });
    expect(await listBlockers(trader)).toContainEqual({
      type: 'order',
      symbol: market.spotSymbol,
      asset: market.base,
    });
  });

  test('an open position is listed', async () => {
    const trader = await server.createTestUser({ balances: { USDT: '100' } });
    await placeOrder(trader, {
      symbol: market.futuresSymbol,
      side: 'buy',
      qty: '0.001',
      leverage: 2,
    });
    expect(await listBlockers(trader)).toContainEqual(
      expect.objectContaining({ type: 'position', symbol: market.futuresSymbol, side: 'long' }),
    );
  });

  test('a withdrawal that awaits review is listed', async () => {
    const trader = await server.createTestUser({ pin: PIN, balances: { USDT: '60000' } });
    const { transfer } = await withdrawUsdt(server, trader, { amount: '50000' });
    expect(await listBlockers(trader)).toContainEqual({
      type: 'transfer',
      id: transfer.id,
      asset: 'USDT',
      amount: '50000',
    });
  });
});

describe('POST /account/forfeits', () => {
  test('clears dust, which unblocks the deletion', async () => {
    const trader = await server.createTestUser({ balances: { USDT: '0.5' } });
    await sendForfeit(trader, { asset: 'USDT', amount: '0.5' }).expect(204);
    await requestDeletion(trader).expect(204);
    await expectReconciled(server);
  });

  test.each([
    { amount: '100', status: 422, code: 'not_dust' },
    { amount: '0.5', status: 409, code: 'balance_changed' },
  ])('returns $code for amount=$amount of a 100 USDT balance', async ({ amount, status, code }) => {
    const trader = await server.createTestUser({ balances: { USDT: '100' } });
    await expectProblem(sendForfeit(trader, { asset: 'USDT', amount }), status, code);
  });
});

describe('a deletion request', () => {
  async function createLeavingTrader() {
    const trader = await server.createTestUser();
    await requestDeletion(trader).expect(204);
    return trader;
  }

  test('signs the trader out', async () => {
    const trader = await createLeavingTrader();
    await trader.api.get('/account').expect(401);
  });

  test('is purged after 14 days and no sooner', async () => {
    const trader = await createLeavingTrader();
    await runPurgeAfter(PURGE_DELAY_MS - HOUR_MS);
    expect(await findUser(trader)).not.toBeNull();
    await runPurgeAfter(HOUR_MS);
    expect(await findUser(trader)).toBeNull();
  });

  test('can be cancelled after signing in', async () => {
    const trader = await createLeavingTrader();
    const { api } = await signInByEmail(server, trader.email);
    await api.delete('/account/deletion').expect(200);
    await runPurgeAfter(PURGE_DELAY_MS);
    expect(await findUser(trader)).toMatchObject({ deletionRequestedAt: null });
  });

  test('raises an alert instead of purging an account that has received funds', async () => {
    const trader = await createLeavingTrader();
    await creditAccount(server, trader.userId, { USDT: '100' });
    await runPurgeAfter(PURGE_DELAY_MS);
    expect(await findUser(trader)).not.toBeNull();
    expect(await listOpenAlerts(server.pool)).toContainEqual(
      expect.objectContaining({ key: `purge_blocked:${trader.userId}` }),
    );
  });
});

describe('the purge', () => {
  const PERSONAL_DATA = {
    email: 'purged-trader@example.com',
    legalName: 'Purged Legalname',
    dateOfBirth: '1983-07-21',
    deviceName: 'Purged Devicename',
    supportText: 'Purged support description',
    recipientAddress: createEvmAddress(),
  };
  let trader;

  async function withdrawEverything() {
    const { networks } = (await listItems(trader, '/assets')).find(
      ({ symbol }) => symbol === 'USDT',
    );
    const { withdrawFee } = networks.find(({ code }) => code === 'ERC20');
    const amount = Decimal(100).minus(withdrawFee).toString();
    await withdrawUsdt(server, trader, { amount, address: PERSONAL_DATA.recipientAddress });
    await waitForTransfer(trader, { type: 'withdrawal', status: 'completed' });
  }

  async function storePersonalData({ email, legalName, dateOfBirth, deviceName, supportText }) {
    const user = await server.createTestUser({
      email,
      pin: PIN,
      kycStatus: 'none',
      balances: { USDT: '100' },
    });
    trader = { ...user, api: (await signInByEmail(server, email, { name: deviceName })).api };
    await readBody(sendVerification(trader, { legalName, dateOfBirth }));
    await server.services.devUsers.setKycStatus({ email, kycStatus: 'verified' });
    await registerPasskey(server, trader);
    await openSupportRequest(trader, supportText);
    await withdrawEverything();
  }

  beforeAll(async () => {
    await storePersonalData(PERSONAL_DATA);
    for (const value of Object.values(PERSONAL_DATA)) {
      expect(await listTablesContaining(server.pool, value), value).not.toEqual([]);
    }
    await requestDeletion(trader).expect(204);
    await runPurgeAfter(PURGE_DELAY_MS);
  });

  test.each(Object.keys(PERSONAL_DATA))('leaves %s in no table', async (field) => {
    expect(await listTablesContaining(server.pool, PERSONAL_DATA[field])).toEqual([]);
  });

  test('removes the uploads', async () => {
    expect(await listTablesContaining(server.pool, trader.userId)).not.toContain('uploads');
  });

  test('keeps the ledger whole', async () => {
    expect(await listTablesContaining(server.pool, trader.userId)).toContain('ledger_entries');
    await expectReconciled(server);
  });
});
