import { expect, test } from 'vitest';
import { loadProductionConfig } from '../src/productionConfig.js';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://daric@127.0.0.1/daric',
  PUBLIC_URL: 'https://api.daric.test',
  SECRET_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:25',
  MAIL_FROM: 'no-reply@daric.test',
  TRUSTED_PROXY_COUNT: '1',
};

const loadConfigWith = (overrides) => loadProductionConfig({ ...VALID_ENVIRONMENT, ...overrides });

test.each([
  [{ TRUSTED_PROXY_COUNT: '0' }, 'TLS is required'],
  [{ TRUSTED_PROXY_COUNT: '1.5' }, 'not a non-negative integer'],
  [{ TRUSTED_PROXY_COUNT: '10.0.0.1' }, 'not a non-negative integer'],
  [{ PUBLIC_URL: 'https://' }, 'PUBLIC_URL: The value is not a URL'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'must be set together'],
  [{ PUBLIC_URL: 'http://api.daric.test' }, 'must use https'],
  [{ SMTP_URL: undefined, MAIL_FROM: '' }, 'SMTP_URL is required; MAIL_FROM is required'],
  [
    { NATS_URL: 'user:password@host' },
    /^NATS_URL: The value is not a URL with the scheme nats or tls$/,
  ],
  [{ SECRET_KEY: 'short' }, 'at least 32 characters'],
  [{ DATABASE_URL: 'postgres://db.daric.test/daric?sslmode=disable' }, 'sslmode=verify-full'],
])('%j is refused', (overrides, expectedMessage) => {
  expect(() => loadConfigWith(overrides)).toThrow(expectedMessage);
});

test.each(['postgres://db.daric.test/daric', 'postgres://localhost/daric?host=db.daric.test'])(
  'the remote database %s gets sslmode=verify-full',
  (DATABASE_URL) => {
    expect(loadConfigWith({ DATABASE_URL }).databaseUrl).toContain('sslmode=verify-full');
  },
);

test('a loopback database URL is unchanged', () => {
  expect(loadConfigWith().databaseUrl).toBe(VALID_ENVIRONMENT.DATABASE_URL);
});

test('a remote SMTP server requires TLS', () => {
  expect(loadConfigWith({ SMTP_URL: 'smtp://mail.daric.test:587' }).isSmtpTlsRequired).toBe(true);
});
