import { expect, onTestFinished, test } from 'vitest';
import { replaceDatabaseName } from '../../dev/database.js';
import { loadDevConfig } from '../../dev/devConfig.js';
import { isTransientDatabaseError } from '../../src/db/isTransientDatabaseError.js';
import { createPool } from '../../src/db/pool.js';
import { overrideQueryTimeout, queryRow } from '../../src/db/queries.js';
import { createLogger } from '../../src/logger.js';

const QUERY_TIMEOUT_MS = 1000;
const SLOW_QUERY = 'SELECT true AS is_complete FROM pg_sleep(2)';

function createTestPool() {
  const databaseUrl = replaceDatabaseName(loadDevConfig().databaseUrl, 'postgres');
  const logger = createLogger({ logLevel: 'silent' });
  const pool = createPool({ databaseUrl, queryTimeoutMs: QUERY_TIMEOUT_MS }, logger);
  onTestFinished(() => pool.end());
  return pool;
}

test('a query without a reply within queryTimeoutMs fails with a transient error', async () => {
  await expect(createTestPool().query(SLOW_QUERY)).rejects.toSatisfy(isTransientDatabaseError);
});

test('the connection of a timed-out query leaves the pool', async () => {
  const pool = createTestPool();

  await expect(pool.query(SLOW_QUERY)).rejects.toThrow();

  expect(pool.totalCount).toBe(0);
});

test('overrideQueryTimeout lets a query run past queryTimeoutMs', async () => {
  const db = overrideQueryTimeout(createTestPool(), 60_000);

  expect(await queryRow(db, SLOW_QUERY)).toEqual({ isComplete: true });
});

test('PostgreSQL probes a pooled connection after 5 s of silence', async () => {
  expect(await queryRow(createTestPool(), 'SHOW tcp_keepalives_idle')).toEqual({
    tcpKeepalivesIdle: '5',
  });
});
