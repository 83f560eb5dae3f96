import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { createWorkerLogger } from '../jobs/jobRunner.js';
import { getConnectionOptions } from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'schema_migrations';
const UNDEFINED_TABLE_SQLSTATE = '42P01';

export async function migrateDatabase({ databaseUrl }, logger) {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: MIGRATIONS_TABLE,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  await runMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(logger) });
}

async function listMigrationFiles() {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  return fileNames.filter((name) => name.endsWith('.sql')).map((name) => path.parse(name).name);
}

async function listAppliedMigrations(config) {
  const pool = new pg.Pool(getConnectionOptions(config));
  try {
    const { rows } = await pool.query(`SELECT name FROM ${MIGRATIONS_TABLE}`);
    return rows.map(({ name }) => name);
  } catch (cause) {
    if (cause.code === UNDEFINED_TABLE_SQLSTATE) {
      return [];
    }
    throw new Error(`The connection to DATABASE_URL failed: ${cause.message || cause.code}`, {
      cause,
    });
  } finally {
    await pool.end();
  }
}

/** Throws unless the database has exactly the migrations of this release. */
export async function assertDatabaseMigrated(config) {
  const expectedNames = await listMigrationFiles();
  const appliedNames = await listAppliedMigrations(config);
  const pendingName = expectedNames.find((name) => !appliedNames.includes(name));
  if (pendingName) {
    throw new Error(
      `The database lacks migration=${pendingName}; run npm run migrate --prefix server`,
    );
  }
  const unknownName = appliedNames.find((name) => !expectedNames.includes(name));
  if (unknownName) {
    throw new Error(`The database has migration=${unknownName}, which is newer than this release`);
  }
}
