import { loadCliConfig } from '../productionConfig.js';
import { migrateDatabase } from '../db/migrate.js';
import { createLogger } from '../logger.js';

const config = loadCliConfig(process.env);
await migrateDatabase(config, createLogger(config));
console.log('The database schema is up to date.');
