import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../support/startTestServer.js';
import { expectProblem, listItems, readBody } from '../support/trading.js';
import { createSoftwareAuthenticator } from './createSoftwareAuthenticator.js';

const PIN = '135790';
const PUBLIC_URL = 'https://api.daric.test';
const APPLE_APP_ID = 'ABCDE12345.com.daric.app';
const ANDROID_FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';

let server;
let trader;
let authenticator;
let passkey;

const requestRegistrationOptions = (user, pin) =>
  user.api.post('/auth/passkey/register-options').send({ pin });
const sendRegistration = (user, credential) =>
  user.api.post('/auth/passkey/register').send({ credential });
const sendAssertion = (credential) => server.api.post('/auth/passkey/assert').send({ credential });

async function createAssertion(overrides) {
  return authenticator.getCredential(
    await readBody(server.api.post('/auth/passkey/assert-options')),
    overrides,
  );
}

beforeAll(async () => {
  server = await startTestServer({
    config: {
      publicUrl: PUBLIC_URL,
      appleAppId: APPLE_APP_ID,
      androidCertFingerprints: [ANDROID_FINGERPRINT],
    },
  });
});
beforeEach(async () => {
  trader = await server.createTestUser({ pin: PIN });
  authenticator = createSoftwareAuthenticator(PUBLIC_URL);
  const options = await readBody(requestRegistrationOptions(trader, PIN));
  passkey = await readBody(sendRegistration(trader, authenticator.createCredential(options)));
});
afterAll(() => server.stop());

test('registration is refused with a wrong PIN', async () => {
  await expectProblem(requestRegistrationOptions(trader, '000000'), 422, 'invalid_pin');
});

test("registration is refused with another session's challenge", async () => {
  const options = await readBody(requestRegistrationOptions(trader, PIN));
  const credential = createSoftwareAuthenticator(PUBLIC_URL).createCredential(options);
  await expectProblem(
    sendRegistration(await server.createTestUser(), credential),
    422,
    'invalid_passkey',
  );
});

test.each([PUBLIC_URL, ANDROID_ORIGIN])('an assertion from origin=%s signs in', async (origin) => {
  const { user } = await readBody(sendAssertion(await createAssertion({ origin })));
  expect(user.id).toBe(trader.userId);
});

test.each([{ origin: 'https://other.test' }, { isUserVerified: false }])(
  'an assertion with %j is refused',
  async (overrides) => {
    await expectProblem(sendAssertion(await createAssertion(overrides)), 422, 'invalid_passkey');
  },
);

test('an assertion signed by another key is refused', async () => {
  authenticator = createSoftwareAuthenticator(PUBLIC_URL);
  const assertion = {
    ...(await createAssertion()),
    id: passkey.credentialId,
    rawId: passkey.credentialId,
  };
  await expectProblem(sendAssertion(assertion), 422, 'invalid_passkey');
});

test('an assertion works once', async () => {
  const assertion = await createAssertion();
  await sendAssertion(assertion).expect(200);
  await expectProblem(sendAssertion(assertion), 422, 'invalid_passkey');
});

test('GET /passkeys shows when a passkey was last used', async () => {
  await sendAssertion(await createAssertion()).expect(200);
  expect(await listItems(trader, '/passkeys')).toEqual([
    { ...passkey, lastUsedAt: expect.any(String) },
  ]);
});

test('a removed passkey does not sign in', async () => {
  await trader.api.delete(`/passkeys/${passkey.id}`).expect(204);
  await expectProblem(sendAssertion(await createAssertion()), 422, 'invalid_passkey');
});

test('apple-app-site-association names the iOS app', async () => {
  const body = await readBody(server.api.get('/.well-known/apple-app-site-association'));
  expect(body).toEqual({ webcredentials: { apps: [APPLE_APP_ID] } });
});

test('assetlinks.json names the Android signing certificate', async () => {
  const [statement] = await readBody(server.api.get('/.well-known/assetlinks.json'));
  expect(statement.target.sha256_cert_fingerprints).toEqual([ANDROID_FINGERPRINT]);
});
