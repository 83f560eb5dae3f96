import { createAccountsFeature } from './accounts/index.js';
import { createAgentConsoleFeature } from './agent-console/index.js';
import { createAuthFeature } from './auth/index.js';
import { createClusterFeature } from './cluster/index.js';
import { createConvertFeature } from './convert/index.js';
import { createDeletionFeature } from './deletion/index.js';
import { createEngineFeature } from './engine/index.js';
import { createFuturesFeature } from './futures/index.js';
import { createHealthFeature } from './health/index.js';
import { createLedgerFeature } from './ledger/index.js';
import { createMailFeature } from './mail/index.js';
import { createMarketDataFeature } from './market-data/index.js';
import { createMarketsFeature } from './markets/index.js';
import { createOrdersFeature } from './orders/index.js';
import { createPortfolioFeature } from './portfolio/index.js';
import { createRateLimitsFeature } from './rate-limits/index.js';
import { createRealtimeFeature } from './realtime/index.js';
import { createSupportFeature } from './support/index.js';
import { createUploadsFeature } from './uploads/index.js';
import { createVerificationFeature } from './verification/index.js';
import { createWalletFeature } from './wallet/index.js';

/**
 * @typedef {object} Feature
 * @property {object} [service] Exposed to other features as `services[name]`.
 * @property {Record<string, Function>} [handlers] HTTP handlers by `operationId`.
 * @property {import('express').Router} [router] Routes outside openapi.yaml.
 * @property {Record<string, Function>} [jobs] Background job handlers by job name.
 * @property {Record<string, string>} [schedules] UTC cron expressions by job name.
 * @property {() => Promise<void>} [start] Runs before the server listens.
 * @property {() => Promise<void>} [stop]
 */

/** Feature factories by name. Features start in this order and stop in reverse. */
export const FEATURE_FACTORIES = {
  ledger: createLedgerFeature,
  mail: createMailFeature,
  rateLimits: createRateLimitsFeature,
  auth: createAuthFeature,
  accounts: createAccountsFeature,
  uploads: createUploadsFeature,
  verification: createVerificationFeature,
  deletion: createDeletionFeature,
  markets: createMarketsFeature,
  engine: createEngineFeature,
  cluster: createClusterFeature,
  marketData: createMarketDataFeature,
  orders: createOrdersFeature,
  futures: createFuturesFeature,
  convert: createConvertFeature,
  portfolio: createPortfolioFeature,
  wallet: createWalletFeature,
  support: createSupportFeature,
  agentConsole: createAgentConsoleFeature,
  realtime: createRealtimeFeature,
  health: createHealthFeature,
};
