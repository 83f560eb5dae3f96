import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { createWorkerLogger } from '../jobs/jobRunner.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase({ databaseUrl }, logger) {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  await runMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
}
