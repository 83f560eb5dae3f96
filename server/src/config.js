import { host, makeValidator, port, str } from 'envalid';
import { createUrlValidator, readEnvironment } from './readEnvironment.js';

const natsUrl = createUrlValidator('nats', 'tls');
const httpUrl = createUrlValidator('http', 'https');
const nonNegativeInteger = makeValidator((text) => {
  if (!/^\d+$/.test(text)) {
    throw new Error(`value=${text} is not a non-negative integer`);
  }
  return Number(text);
});

/** Validates the environment variables that every entry point needs. */
export function loadConfig(environment) {
  const variables = readEnvironment(environment, {
    DATABASE_URL: str({ desc: 'PostgreSQL connection URL' }),
    NATS_URL: natsUrl({ default: undefined }),
    HOST: host({ default: '127.0.0.1' }),
    PORT: port({ default: 4000 }),
    PUBLIC_URL: httpUrl({ desc: 'Origin at which clients reach this server' }),
    SECRET_KEY: str({ desc: 'Root key of keyed hashes and of the mail queue' }),
    TRUSTED_PROXY_COUNT: nonNegativeInteger({
      default: 0,
      desc: 'Number of reverse proxies in front of the server',
    }),
    APPLE_APP_ID: str({ default: '', example: 'TEAMID1234.com.daric.app' }),
    ANDROID_PACKAGE_NAME: str({ default: 'com.daric.app' }),
    ANDROID_CERT_FINGERPRINTS: str({ default: '', desc: 'Comma-separated SHA-256 fingerprints' }),
    LOG_LEVEL: str({ default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent'] }),
  });
  return {
    databaseUrl: variables.DATABASE_URL,
    natsUrl: variables.NATS_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    secretKey: variables.SECRET_KEY,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    appleAppId: variables.APPLE_APP_ID,
    androidPackageName: variables.ANDROID_PACKAGE_NAME,
    androidCertFingerprints: variables.ANDROID_CERT_FINGERPRINTS.match(/[^\s,]+/g) ?? [],
    logLevel: variables.LOG_LEVEL,
    areRateLimitsEnabled: true,
    validateResponses: false,
  };
}
