import { randomUUID } from 'node:crypto';
import { createFakeGateway, createFakeTxHash } from '../../../dev/chain/createFakeGateway.js';
import { createFakeAddress } from '../../../dev/chain/fakeAddresses.js';
import {
  createFakeChainTables,
  mineBlocks,
  mineTransaction,
  sumReceivedAmount,
} from '../../../dev/chain/fakeChainRepository.js';
import { dropDatabase } from '../../../dev/database.js';
import { migrateDatabase } from '../../../src/db/migrate.js';
import { createPool } from '../../../src/db/pool.js';
import { createLogger } from '../../../src/logger.js';
import { createTestConfig } from '../startTestServer.js';

/**
 * Starts the dev fake chain on a database of its own. It has a `gateway` instead of an `environment`.
 * @returns {Promise<import('./testChain.js').TestChain>}
 */
export async function startFakeChain({ network }) {
  const config = await createTestConfig();
  const logger = createLogger(config);
  await migrateDatabase(config, logger);
  const pool = createPool(config, logger);
  await createFakeChainTables(pool);

  return {
    network,
    gateway: createFakeGateway(pool, network),
    createRecipient: async () => createFakeAddress(network, randomUUID()),
    async sendPayment(output) {
      const txHash = createFakeTxHash(network);
      await mineTransaction(pool, { network, txHash, outputs: [output] });
      return txHash;
    },
    mineBlocks: (blockCount) => mineBlocks(pool, network, blockCount),
    getBalance: (recipient) => sumReceivedAmount(pool, { ...recipient, network }),
    async stop() {
      await pool.end();
      await dropDatabase(config.databaseUrl);
    },
  };
}
