import { createDevServer } from './createDevServer.js';
import { createDatabaseIfMissing } from './database.js';
import { loadDevConfig } from './devConfig.js';

const config = { ...loadDevConfig(), isInboxLogEnabled: true };

try {
  await createDatabaseIfMissing(config.databaseUrl);
} catch (error) {
  console.error(
    `Cannot reach PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/daric_dev in the environment or in .env.`,
  );
  process.exit(1);
}

const server = await createDevServer({ config });
const port = await server.start();
console.log(`Daric server:  http://localhost:${port}`);
console.log(`Agent console: http://localhost:${port}/console (sign in as admin@example.com)`);
console.log('E-mail codes are printed here.');

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => server.stop().finally(() => process.exit()));
}
