import { host, port, str } from 'envalid';
import { loadConfig } from './config.js';
import { isLoopbackHost } from './isLoopbackHost.js';
import { createUrlValidator, readEnvironment } from './readEnvironment.js';

const MIN_SECRET_KEY_LENGTH = 32;
const QUERY_TIMEOUT_MS = 30_000;

const smtpUrl = createUrlValidator('smtp', 'smtps');

/** Returns `databaseUrl` with certificate verification on, unless the database is on this machine. */
function requireDatabaseTls(databaseUrl) {
  if (!URL.canParse(databaseUrl)) {
    throw new Error('DATABASE_URL must have the form postgres://user:password@host:port/database');
  }
  const parsedUrl = new URL(databaseUrl);
  // pg lets the `host` parameter override the URL's host. A path names a Unix socket.
  const hostname = parsedUrl.searchParams.getAll('host').at(-1) ?? parsedUrl.hostname;
  if (isLoopbackHost(hostname) || hostname.startsWith('/')) {
    return databaseUrl;
  }
  const sslMode = parsedUrl.searchParams.get('sslmode') ?? 'verify-full';
  if (sslMode !== 'verify-full') {
    throw new Error(
      `DATABASE_URL has sslmode=${sslMode}, but host=${hostname} requires sslmode=verify-full`,
    );
  }
  parsedUrl.searchParams.set('sslmode', sslMode);
  return parsedUrl.href;
}

function assertSecureConfig({ publicUrl, secretKey, tlsCertFile, tlsKeyFile, trustedProxyCount }) {
  if (!publicUrl.startsWith('https://')) {
    throw new Error(`PUBLIC_URL=${publicUrl} must use https`);
  }
  if (secretKey.length < MIN_SECRET_KEY_LENGTH) {
    throw new Error(`SECRET_KEY must have at least ${MIN_SECRET_KEY_LENGTH} characters`);
  }
  if (Boolean(tlsCertFile) !== Boolean(tlsKeyFile)) {
    throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be set together');
  }
  if (!tlsCertFile && trustedProxyCount < 1) {
    throw new Error(
      'TLS is required: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXY_COUNT behind a proxy that terminates TLS',
    );
  }
}

/** Like `loadConfig`, with the settings and the TLS rules of the production entry point. */
export function loadProductionConfig(environment) {
  const baseConfig = loadConfig(environment);
  const variables = readEnvironment(environment, {
    SMTP_URL: smtpUrl({ example: 'smtps://user:password@mail.example.com' }),
    MAIL_FROM: str({ example: 'Daric <no-reply@example.com>' }),
    TLS_CERT_FILE: str({ default: '' }),
    TLS_KEY_FILE: str({ default: '' }),
    METRICS_HOST: host({ default: '127.0.0.1' }),
    METRICS_PORT: port({ default: 9464 }),
  });
  const config = {
    ...baseConfig,
    databaseUrl: requireDatabaseTls(baseConfig.databaseUrl),
    queryTimeoutMs: QUERY_TIMEOUT_MS,
    smtpUrl: variables.SMTP_URL,
    isSmtpTlsRequired: !isLoopbackHost(new URL(variables.SMTP_URL).hostname),
    mailFrom: variables.MAIL_FROM,
    tlsCertFile: variables.TLS_CERT_FILE,
    tlsKeyFile: variables.TLS_KEY_FILE,
    metricsHost: variables.METRICS_HOST,
    metricsPort: variables.METRICS_PORT,
  };
  assertSecureConfig(config);
  return config;
}

/** The settings of the command-line tools, which need only the database. */
export function loadCliConfig(environment) {
  const { DATABASE_URL } = readEnvironment(environment, {
    DATABASE_URL: str({ desc: 'PostgreSQL connection URL' }),
  });
  return { databaseUrl: requireDatabaseTls(DATABASE_URL), logLevel: 'warn' };
}
