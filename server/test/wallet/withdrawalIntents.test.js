import { generateKeyPairSync, sign } from 'node:crypto';
import { CODE_TTL_MS } from '@daric/trading-rules/credentials';
import { classicAddressToXAddress } from 'ripple-address-codec';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createFakeAddress } from '../../dev/chain/fakeAddresses.js';
import { waitForEmail } from '../support/emails.js';
import { getWrongCode } from '../support/signIn.js';
import { startTestServer } from '../support/startTestServer.js';
import {
  createIntent,
  getBalance,
  listTransfers,
  requestWithdrawal,
  TEST_PIN,
} from '../support/transfers.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const OTHER_PIN = '246801';
const WITHDRAWAL = {
  asset: 'USDT',
  network: 'TRC20',
  address: createFakeAddress('TRC20', 'recipient'),
  amount: '20',
};
const XRP_ADDRESS = createFakeAddress('XRP', 'recipient');
const XRP_WITHDRAWAL = {
  asset: 'XRP',
  network: 'XRP',
  address: classicAddressToXAddress(XRP_ADDRESS, 0, false),
  amount: '20',
};
const biometricKey = generateKeyPairSync('rsa', { modulusLength: 2048 });

let server;
let trader;
beforeAll(async () => {
  server = await startTestServer();
  await server.services.devChain.stopMining();
});
beforeEach(async () => {
  trader = await server.createTestUser({ pin: TEST_PIN, balances: { USDT: '100', XRP: '100' } });
});
afterAll(() => server.stop());

const postIntent = (overrides, user = trader) =>
  user.api.post('/withdrawal-intents').send({ ...WITHDRAWAL, isDeviceRooted: false, ...overrides });

const confirmIntent = ({ id, code }, credential = { pin: TEST_PIN }) =>
  trader.api.post('/withdrawals').send({ intentId: id, code, ...credential });

const changePin = () => trader.api.post('/auth/pin').send({ pin: OTHER_PIN, currentPin: TEST_PIN });

const signChallenge = ({ challenge }) =>
  sign('sha256', Buffer.from(challenge), biometricKey.privateKey).toString('base64');

function registerBiometricKey() {
  const publicKey = biometricKey.publicKey
    .export({ type: 'spki', format: 'der' })
    .toString('base64');
  return trader.api.put('/auth/biometric-key').send({ pin: TEST_PIN, publicKey }).expect(200);
}

test('POST /addresses/parse returns the parts of a payment URI', async () => {
  const { body } = await trader.api
    .post('/addresses/parse')
    .send({ asset: 'XRP', network: 'XRP', addressOrUri: `ripple:${XRP_ADDRESS}?dt=7` })
    .expect(200);
  expect(body).toEqual({ address: XRP_ADDRESS, memo: '7', amount: null });
});

describe('POST /withdrawal-intents', () => {
  test('e-mails a code with the amount, network and address', async () => {
    await createIntent(server, trader, WITHDRAWAL);
    const { text } = await waitForEmail(server, trader.email, /withdrawal code/);

    expect(text).toContain('20 USDT');
    expect(text).toContain('Tron (TRC20)');
    expect(text).toContain(WITHDRAWAL.address);
  });

  test('e-mails the destination tag 0', async () => {
    await createIntent(server, trader, XRP_WITHDRAWAL);
    const { text } = await waitForEmail(server, trader.email, /withdrawal code/);
    expect(text).toContain('Destination tag: 0');
  });

  test.each([
    ['device_rooted', 'a rooted device', { isDeviceRooted: true }],
    ['network_unavailable', 'a network without the asset', { network: 'BTC' }],
    ['invalid_address', 'an address of another network', { network: 'ERC20' }],
    ['invalid_memo', 'a tag on a network without tags', { memo: '1' }],
    ['invalid_memo', 'a tag that contradicts the X-address', { ...XRP_WITHDRAWAL, memo: '1' }],
    ['below_min_withdraw', 'an amount below minWithdraw', { amount: '9.999999' }],
    ['too_many_decimals', 'an amount with 7 decimals', { amount: '20.0000001' }],
    ['insufficient_balance', 'an amount that leaves less than the fee', { amount: '99.000001' }],
  ])('returns %s for %s', async (expectedCode, _description, overrides) => {
    const { body } = await postIntent(overrides).expect(422);
    expect(body.code).toBe(expectedCode);
  });

  test('returns kyc_required for an unverified trader', async () => {
    const unverifiedTrader = await server.createTestUser({ kycStatus: 'pending' });
    const { body } = await postIntent({}, unverifiedTrader).expect(403);
    expect(body.code).toBe('kyc_required');
  });

  test('returns withdrawal_hold for 24 hours after a PIN change', async () => {
    await changePin();
    server.clock.advanceBy(DAY_MS - 60_000);
    expect((await postIntent()).body.code).toBe('withdrawal_hold');

    server.clock.advanceBy(60_000);
    await postIntent().expect(200);
  });
});

describe('POST /withdrawals', () => {
  test('locks the amount and the fee', async () => {
    const transfer = await requestWithdrawal(server, trader, WITHDRAWAL);

    expect(transfer).toMatchObject({
      ...WITHDRAWAL,
      type: 'withdrawal',
      status: 'pending',
      fee: '1',
    });
    expect(await getBalance(trader, 'USDT')).toEqual({ available: '79', locked: '21' });
  });

  test('splits an X-address into its address and tag', async () => {
    expect(await requestWithdrawal(server, trader, XRP_WITHDRAWAL)).toMatchObject({
      address: XRP_ADDRESS,
      memo: '0',
    });
  });

  test('accepts a biometric signature of the challenge', async () => {
    await registerBiometricKey();
    const intent = await createIntent(server, trader, WITHDRAWAL);
    await confirmIntent(intent, { signature: signChallenge(intent) }).expect(200);
  });

  test('refuses the signature of another intent', async () => {
    await registerBiometricKey();
    const otherIntent = await createIntent(server, trader, WITHDRAWAL);
    const intent = await createIntent(server, trader, WITHDRAWAL);

    const { body } = await confirmIntent(intent, { signature: signChallenge(otherIntent) });
    expect(body.code).toBe('invalid_signature');
  });

  test('refuses the code of another intent', async () => {
    const otherIntent = await createIntent(server, trader, WITHDRAWAL);
    const intent = await createIntent(server, trader, WITHDRAWAL);

    const { body } = await confirmIntent({ ...intent, code: otherIntent.code });
    expect(body.code).toBe('invalid_code');
  });

  test('refuses a code without a PIN or a signature', async () => {
    await confirmIntent(await createIntent(server, trader, WITHDRAWAL), {}).expect(400);
  });

  test('does not check the PIN when the code is wrong', async () => {
    const intent = await createIntent(server, trader, WITHDRAWAL);
    const { body } = await confirmIntent(
      { ...intent, code: getWrongCode(intent.code) },
      { pin: OTHER_PIN },
    );
    expect(body.code).toBe('invalid_code');
  });

  test('keeps the code usable after a wrong PIN', async () => {
    const intent = await createIntent(server, trader, WITHDRAWAL);

    expect((await confirmIntent(intent, { pin: OTHER_PIN })).body.code).toBe('invalid_pin');
    await confirmIntent(intent).expect(200);
  });

  test('refuses an expired intent', async () => {
    const intent = await createIntent(server, trader, WITHDRAWAL);
    server.clock.advanceBy(CODE_TTL_MS);
    expect((await confirmIntent(intent)).body.code).toBe('withdrawal_intent_expired');
  });

  test('refuses an intent from before a PIN change', async () => {
    const intent = await createIntent(server, trader, WITHDRAWAL);
    await changePin();
    expect((await confirmIntent(intent, { pin: OTHER_PIN })).body.code).toBe('withdrawal_hold');
  });

  test("returns 404 for another trader's intent", async () => {
    const owner = await server.createTestUser({ balances: { USDT: '100' } });
    await confirmIntent(await createIntent(server, owner, WITHDRAWAL)).expect(404);
  });

  test('returns one transfer to simultaneous and later repeats', async () => {
    const intent = await createIntent(server, trader, WITHDRAWAL);
    const responses = await Promise.all([1, 2, 3].map(() => confirmIntent(intent).expect(200)));
    responses.push(await confirmIntent(intent).expect(200));

    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
    expect(await getBalance(trader, 'USDT')).toEqual({ available: '79', locked: '21' });
  });

  test('does not overspend for simultaneous intents', async () => {
    const intents = [];
    for (let index = 0; index < 4; index += 1) {
      intents.push(await createIntent(server, trader, { ...WITHDRAWAL, amount: '40' }));
    }
    await Promise.all(intents.map((intent) => confirmIntent(intent)));

    expect(await listTransfers(trader)).toHaveLength(2);
    expect(await getBalance(trader, 'USDT')).toEqual({ available: '18', locked: '82' });
  });
});
