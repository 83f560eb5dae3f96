import { createPool } from '../db/pool.js';
import { reconcileLedger } from '../ledger/reconcileLedger.js';
import { createLogger } from '../logger.js';
import { loadCliConfig } from '../productionConfig.js';

const config = loadCliConfig(process.env);
const pool = createPool(config, createLogger(config));
const { isBalanced, discrepancies } = await reconcileLedger(pool).finally(() => pool.end());

if (isBalanced) {
  console.log('The ledger reconciles.');
} else {
  console.error('The ledger does not reconcile:');
  for (const { check, subject, expected, actual } of discrepancies) {
    console.error(`  check=${check} subject="${subject}" expected=${expected} actual=${actual}`);
  }
  process.exitCode = 1;
}
