import { generateKeyPairSync, sign } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { readEmailCode, waitForEmail } from '../support/emails.js';
import { getWrongCode, requestSignInCode, signInByEmail } from '../support/signIn.js';
import { startTestServer } from '../support/startTestServer.js';
import { expectProblem, readBody } from '../support/trading.js';

const PIN = '135790';
const OTHER_PIN = '246801';
const HOUR_MS = 60 * 60 * 1000;

const keyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });
const publicKey = keyPair.publicKey.export({ type: 'spki', format: 'der' }).toString('base64');

let server;
let trader;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  trader = await server.createTestUser({ pin: PIN });
});
afterAll(() => server.stop());

const verifyPin = (device, pin) => device.api.post('/auth/pin/verify').send({ pin });
const registerKey = (pin) => trader.api.put('/auth/biometric-key').send({ pin, publicKey });
const assertNoHold = () => server.services.auth.assertNoWithdrawalHold(server.pool, trader.userId);

const sendWrongPins = (device, count) =>
  Promise.all(Array.from({ length: count }, () => verifyPin(device, OTHER_PIN)));

async function requestResetCode() {
  const { code } = await readEmailCode(server, trader.email, () =>
    trader.api.post('/auth/pin-reset/code').expect(204),
  );
  return code;
}

const changePin = () =>
  readBody(trader.api.post('/auth/pin').send({ pin: OTHER_PIN, currentPin: PIN }));
const sendReset = (code) => trader.api.post('/auth/pin-reset').send({ pin: OTHER_PIN, code });
const resetPin = async () => readBody(sendReset(await requestResetCode()));

describe('PIN', () => {
  test('is stored as an Argon2id hash', async () => {
    const { rows } = await server.pool.query('SELECT pin_hash FROM users WHERE id = $1', [
      trader.userId,
    ]);
    expect(rows[0].pin_hash).toMatch(/^\$argon2id\$/);
  });

  test('setting the first one starts no withdrawal hold', async () => {
    await expect(assertNoHold()).resolves.toBeUndefined();
  });

  test.each([undefined, OTHER_PIN])('is not replaced with currentPin=%s', async (currentPin) => {
    await expectProblem(
      trader.api.post('/auth/pin').send({ pin: OTHER_PIN, currentPin }),
      422,
      'invalid_pin',
    );
    await verifyPin(trader, PIN).expect(200);
  });

  test('locks after five failures across sessions', async () => {
    await sendWrongPins(trader, 3);
    await sendWrongPins(await signInByEmail(server, trader.email), 2);
    await expectProblem(verifyPin(trader, PIN), 422, 'pin_locked');
  });

  test('is compared at most five times under simultaneous attempts', async () => {
    const responses = await sendWrongPins(trader, 12);
    expect(responses.filter(({ body }) => body.code === 'invalid_pin')).toHaveLength(5);
  });

  test('the right one clears the failure count', async () => {
    await sendWrongPins(trader, 4);
    await verifyPin(trader, PIN).expect(200);
    const { body } = await verifyPin(trader, OTHER_PIN);
    expect(body.remainingAttempts).toBe(4);
  });

  test('a reset unlocks it', async () => {
    await sendWrongPins(trader, 5);
    await resetPin();
    await verifyPin(trader, OTHER_PIN).expect(200);
  });

  test('a reset refuses a wrong code', async () => {
    await expectProblem(sendReset(getWrongCode(await requestResetCode())), 422, 'invalid_code');
  });

  test('a reset refuses a sign-in code', async () => {
    await expectProblem(
      sendReset(await requestSignInCode(server, trader.email)),
      422,
      'invalid_code',
    );
  });
});

describe.each([
  ['a PIN change', changePin],
  ['a PIN reset', resetPin],
])('%s', (_title, replacePin) => {
  test('holds withdrawals for 24 hours', async () => {
    await replacePin();
    server.clock.advanceBy(23.9 * HOUR_MS);
    await expect(assertNoHold()).rejects.toMatchObject({ code: 'withdrawal_hold' });
    server.clock.advanceBy(0.1 * HOUR_MS);
    await expect(assertNoHold()).resolves.toBeUndefined();
  });

  test('signs out the other devices only', async () => {
    const otherDevice = await signInByEmail(server, trader.email);
    await replacePin();
    await otherDevice.api.get('/account').expect(401);
    await trader.api.get('/account').expect(200);
  });

  test('removes the biometric key', async () => {
    await registerKey(PIN).expect(200);
    expect(await replacePin()).toMatchObject({ biometricEnabled: false });
  });

  test('e-mails the end of the hold', async () => {
    await replacePin();
    const { text } = await waitForEmail(server, trader.email, /PIN was changed/);
    expect(text).toMatch(/on hold until .+ UTC/);
  });
});

describe('biometric key', () => {
  async function verifySignature(device, { signedPayload, payload }) {
    const session = await server.services.auth.authenticate(`Bearer ${device.token}`);
    const signature = sign('sha256', Buffer.from(signedPayload), keyPair.privateKey).toString(
      'base64',
    );
    return server.services.auth.verifyBiometricSignature({
      sessionId: session.id,
      payload,
      signature,
    });
  }

  test('is not registered with a wrong PIN', async () => {
    await expectProblem(registerKey(OTHER_PIN), 422, 'invalid_pin');
  });

  test('is not registered unless it is an RSA-2048 key', async () => {
    await trader.api.put('/auth/biometric-key').send({ pin: PIN, publicKey: 'AAAA' }).expect(400);
  });

  test('verifies a signature of the payload', async () => {
    await registerKey(PIN).expect(200);
    await expect(
      verifySignature(trader, { signedPayload: 'a', payload: 'a' }),
    ).resolves.toBeUndefined();
  });

  test('refuses a signature of another payload', async () => {
    await registerKey(PIN).expect(200);
    await expect(
      verifySignature(trader, { signedPayload: 'a', payload: 'b' }),
    ).rejects.toMatchObject({ code: 'invalid_signature' });
  });

  test('refuses a signature sent by another session', async () => {
    await registerKey(PIN).expect(200);
    const otherDevice = await signInByEmail(server, trader.email);
    await expect(
      verifySignature(otherDevice, { signedPayload: 'a', payload: 'a' }),
    ).rejects.toMatchObject({ code: 'invalid_signature' });
  });
});
