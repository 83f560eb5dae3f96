import { cleanEnv, str } from 'envalid';
import { createPool } from '../db/pool.js';
import { reconcileLedger } from '../ledger/reconcileLedger.js';
import { createLogger } from '../logger.js';

const { DATABASE_URL: databaseUrl } = cleanEnv(process.env, {
  DATABASE_URL: str({ desc: 'PostgreSQL connection URL' }),
});
const pool = createPool({ databaseUrl }, createLogger({ logLevel: 'warn' }));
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
