import { existsSync } from 'node:fs';
import { loadConfig } from '../src/config.js';

const ENV_FILE = new URL('../../.env', import.meta.url);

const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/daric_dev',
  PUBLIC_URL: 'http://localhost:5173',
  SECRET_KEY: 'development-only-secret-key-0123456789',
  LOG_LEVEL: 'warn',
};

/** Reads the environment, then the root .env file, then the dev defaults. */
export function loadDevConfig() {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  return {
    ...loadConfig({ ...DEV_DEFAULTS, ...process.env }),
    areRateLimitsEnabled: process.env.DEV_RATE_LIMITS !== 'off',
    isSimulationEnabled: process.env.DEV_SIMULATION !== 'off',
    isMarketSeedEnabled: true,
  };
}
