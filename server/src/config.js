import { cleanEnv, host, port, str } from 'envalid';

/** Validates the environment variables that every entry point needs. */
export function loadConfig(environment) {
  const variables = cleanEnv(environment, {
    DATABASE_URL: str({ desc: 'PostgreSQL connection URL' }),
    HOST: host({ default: '127.0.0.1' }),
    PORT: port({ default: 4000 }),
    PUBLIC_URL: str({ desc: 'Origin at which clients reach this server' }),
    SECRET_KEY: str({ desc: 'Key for keyed hashes of e-mail codes' }),
    LOG_LEVEL: str({ default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent'] }),
  });
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    secretKey: variables.SECRET_KEY,
    logLevel: variables.LOG_LEVEL,
    areRateLimitsEnabled: true,
    validateResponses: false,
  };
}
