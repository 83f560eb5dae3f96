import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  SESSIONS_INVALIDATED_SUBJECT,
  SESSIONS_REVOKED_SUBJECT,
} from '../../src/auth/sessionEvents.js';
import { waitForEmail } from '../support/emails.js';
import {
  createEmailAddress,
  getWrongCode,
  requestSignInCode,
  signInByEmail,
} from '../support/signIn.js';
import { startTestServer } from '../support/startTestServer.js';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const verifyCode = (email, code) => server.api.post('/auth/verify').send({ email, code });

async function requestCodeForNewAddress() {
  const email = createEmailAddress();
  return { email, code: await requestSignInCode(server, email) };
}

describe('e-mail code sign-in', () => {
  test('the first sign-in creates an unverified account without a PIN or accepted terms', async () => {
    const email = createEmailAddress();
    const { isNewUser, user } = await signInByEmail(server, email);
    expect(isNewUser).toBe(true);
    expect(user).toMatchObject({ email, kycStatus: 'none', hasPin: false, termsAcceptedAt: null });
  });

  test('an address with spaces and capitals signs in to the same account', async () => {
    const first = await signInByEmail(server, 'trader@example.com');
    const second = await signInByEmail(server, ' Trader@Example.com ');
    expect(second).toMatchObject({ isNewUser: false, user: { id: first.user.id } });
  });

  test.each(['trader', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'POST /auth/code returns 400 for %j',
    async (email) => {
      const { body } = await server.api.post('/auth/code').send({ email }).expect(400);
      expect(body.code).toBe('invalid_email');
    },
  );

  test('a code pasted with a space is accepted', async () => {
    const { email, code } = await requestCodeForNewAddress();
    await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`).expect(200);
  });

  test('simultaneous requests can use a code only once', async () => {
    const { email, code } = await requestCodeForNewAddress();
    const responses = await Promise.all([1, 2, 3].map(() => verifyCode(email, code)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  test('a code expires after 10 minutes', async () => {
    const { email, code } = await requestCodeForNewAddress();
    server.clock.advanceBy(10 * MINUTE_MS);
    const { body } = await verifyCode(email, code).expect(422);
    expect(body.code).toBe('invalid_code');
  });

  test.each([
    { failureCount: 4, expectedStatus: 200 },
    { failureCount: 5, expectedStatus: 422 },
  ])(
    'the right code returns $expectedStatus after $failureCount failures',
    async ({ failureCount, expectedStatus }) => {
      const { email, code } = await requestCodeForNewAddress();
      await Promise.all(
        Array.from({ length: failureCount }, () => verifyCode(email, getWrongCode(code))),
      );
      await verifyCode(email, code).expect(expectedStatus);
    },
  );

  test('a code is refused for another address', async () => {
    const { code } = await requestCodeForNewAddress();
    await verifyCode(createEmailAddress(), code).expect(422);
  });

  test('a sign-in to an existing account e-mails the name of the device', async () => {
    const { email } = await server.createTestUser();
    await signInByEmail(server, email, { name: 'Pixel 9', platform: 'android' });
    const { text } = await waitForEmail(server, email, /new device/);
    expect(text).toContain('Pixel 9');
  });
});

describe('sessions', () => {
  test('GET /devices lists the current device first', async () => {
    const trader = await server.createTestUser();
    await signInByEmail(server, trader.email, { name: 'Pixel 9' });
    const { body } = await trader.api.get('/devices').expect(200);
    expect(body.items).toMatchObject([{ isCurrent: true }, { name: 'Pixel 9', isCurrent: false }]);
  });

  test('a cached session is refused as soon as another device revokes it', async () => {
    const trader = await server.createTestUser();
    const otherDevice = await signInByEmail(server, trader.email);
    const { body } = await otherDevice.api.get('/devices').expect(200);
    await trader.api.delete(`/devices/${body.items[0].id}`).expect(204);
    await otherDevice.api.get('/account').expect(401);
  });

  test('signing out publishes the revoked session', async () => {
    const trader = await server.createTestUser();
    const session = await server.services.auth.authenticate(`Bearer ${trader.token}`);
    const listener = vi.fn();
    server.messageBus.subscribe(SESSIONS_REVOKED_SUBJECT, listener);
    await trader.api.delete('/auth/session').expect(204);
    expect(listener).toHaveBeenCalledWith({ userId: trader.userId, sessionIds: [session.id] });
  });

  test('an invalidation from another process drops the cached session', async () => {
    const { api, userId } = await server.createTestUser();
    await api.get('/account').expect(200);
    await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
    server.messageBus.publish(SESSIONS_INVALIDATED_SUBJECT, { userId });
    await api.get('/account').expect(401);
  });

  test('a session expires after 30 idle days', async () => {
    const { api } = await server.createTestUser();
    await api.get('/account').expect(200);
    server.clock.advanceBy(30 * DAY_MS);
    await api.get('/account').expect(401);
  });

  test('activity extends a session', async () => {
    const { api } = await server.createTestUser();
    server.clock.advanceBy(20 * DAY_MS);
    await api.get('/account').expect(200);
    server.clock.advanceBy(20 * DAY_MS);
    await api.get('/account').expect(200);
  });
});

describe('PATCH /account', () => {
  test('stores the language and the acceptance of the terms', async () => {
    const { api } = await signInByEmail(server, createEmailAddress());
    const { body } = await api
      .patch('/account')
      .send({ language: 'tr', hasAcceptedTerms: true })
      .expect(200);
    expect(body).toMatchObject({
      language: 'tr',
      termsAcceptedAt: expect.any(String),
      leverageRiskAcceptedAt: null,
    });
  });

  test('updates the cached session', async () => {
    const { api, token } = await signInByEmail(server, createEmailAddress());
    await api.patch('/account').send({ hasAcceptedLeverageRisk: true }).expect(200);
    const session = await server.services.auth.authenticate(`Bearer ${token}`);
    expect(session.leverageRiskAcceptedAt).not.toBeNull();
  });

  test('returns 400 for kycStatus', async () => {
    const { api } = await server.createTestUser({ kycStatus: 'none' });
    await api.patch('/account').send({ kycStatus: 'verified' }).expect(400);
  });
});

test('GET /dev/emails has the code as soon as POST /auth/code has returned', async () => {
  const email = 'immediate@example.com';
  await server.api.post('/auth/code').send({ email });

  const { body } = await server.api.get('/dev/emails').query({ to: email });

  expect(body.items[0].subject).toMatch(/^\d{6} /);
});
