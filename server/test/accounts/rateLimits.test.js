import { CODE_RESEND_DELAY_MS } from '@daric/trading-rules/credentials';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  CODE_ATTEMPT_LIMIT,
  CODE_REQUEST_LIMIT,
  DAILY_CODE_ATTEMPT_LIMIT,
  PIN_ATTEMPT_LIMIT,
} from '../../src/auth/authRateLimits.js';
import { createRateLimitService } from '../../src/rate-limits/rateLimitService.js';
import { UPLOAD_LIMIT } from '../../src/uploads/uploadService.js';
import { createEmailAddress } from '../support/signIn.js';
import { startTestServer } from '../support/startTestServer.js';
import { expectProblem } from '../support/trading.js';

const SINGLE_USE_LIMIT = {
  name: 'single_use',
  durationSeconds: 3600,
  perAccount: 1,
  perAddress: 1,
};

let server;

async function clearCounters() {
  await server.pool.query('DELETE FROM rate_limits');
}

beforeAll(async () => {
  server = await startTestServer({ config: { areRateLimitsEnabled: true } });
});
beforeEach(clearCounters);
afterAll(() => server.stop());

const requestCode = (email) => server.api.post('/auth/code').send({ email });
const consumeLimit = (subjects) =>
  server.services.rateLimits.consumeRateLimit(SINGLE_USE_LIMIT, subjects);

/** Sends `maxCount` + 1 simultaneous requests and expects exactly one to be refused. */
async function expectLimit(maxCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: maxCount + 1 }, sendRequest));
  expect(responses.filter(({ body }) => body.code === 'rate_limited')).toHaveLength(1);
}

test('a code can be resent only after 60 s', async () => {
  const email = createEmailAddress();
  await requestCode(email).expect(204);
  await expectProblem(requestCode(email), 429, 'code_resend_too_soon');
  server.clock.advanceBy(CODE_RESEND_DELAY_MS);
  await requestCode(email).expect(204);
});

test('code requests are limited per account', async () => {
  const email = createEmailAddress();
  await expectLimit(CODE_REQUEST_LIMIT.perAccount, () => requestCode(email));
});

test('code attempts are limited per client address, whatever X-Forwarded-For says', async () => {
  await expectLimit(CODE_ATTEMPT_LIMIT.perAddress, (_, index) =>
    server.api
      .post('/auth/verify')
      .set('X-Forwarded-For', `192.0.2.${index}`)
      .send({ email: createEmailAddress(), code: '000000' }),
  );
});

test('code attempts are limited per account and day', async () => {
  const email = createEmailAddress();
  await Promise.all(
    Array.from({ length: DAILY_CODE_ATTEMPT_LIMIT.perAccount }, () =>
      server.services.rateLimits.consumeRateLimit(DAILY_CODE_ATTEMPT_LIMIT, { account: email }),
    ),
  );
  await expectProblem(
    server.api.post('/auth/verify').send({ email, code: '000000' }),
    429,
    'rate_limited',
  );
});

test('PIN attempts are limited per account', async () => {
  const { api } = await server.createTestUser({ pin: '135790' });
  await clearCounters();
  await expectLimit(PIN_ATTEMPT_LIMIT.perAccount, () =>
    api.post('/auth/pin/verify').send({ pin: '000000' }),
  );
});

test('uploads are limited per account', async () => {
  const { api } = await server.createTestUser();
  const sendUpload = () => api.post('/uploads').attach('file', Buffer.from('text'), 'photo.jpg');
  // In sequence, because simultaneous uploads have a lower limit of their own.
  for (let index = 0; index < UPLOAD_LIMIT.perAccount; index += 1) {
    await expectProblem(sendUpload(), 422, 'unsupported_image');
  }
  await expectProblem(sendUpload(), 429, 'rate_limited');
});

test('another process sees the same counters', async () => {
  await createRateLimitService(server).consumeRateLimit(SINGLE_USE_LIMIT, { account: 'user-1' });
  await expect(consumeLimit({ account: 'user-1' })).rejects.toMatchObject({ status: 429 });
});

test('addresses in one IPv6 /64 share a counter', async () => {
  await consumeLimit({ address: '2001:db8::1' });
  await expect(consumeLimit({ address: '2001:db8:0:0:1:2:3:4' })).rejects.toMatchObject({
    status: 429,
  });
});

test('IPv4-mapped addresses have a counter each', async () => {
  await consumeLimit({ address: '::ffff:192.0.2.1' });
  await expect(consumeLimit({ address: '::ffff:192.0.2.2' })).resolves.toBeUndefined();
});
