import pg from 'pg';
import { getConnectionOptions } from '../../db/pool.js';

/**
 * Creates the session advisory lock whose holder polls the chains, so that two processes do not
 * sign with one nonce. Paying and crediting exactly once rest on row locks, not on this lock.
 */
export function createSyncLock({ config, logger }) {
  let client = null;
  let isHeld = false;

  async function release() {
    const endingClient = client;
    client = null;
    isHeld = false;
    await endingClient?.end();
  }

  async function connect() {
    client = new pg.Client(getConnectionOptions(config));
    client.on('error', (err) => {
      isHeld = false;
      logger.warn({ err }, 'Chain synchronization lock connection failed');
    });
    await client.connect();
  }

  return {
    isHeld: () => isHeld,
    release,

    async tryAcquire() {
      if (isHeld) {
        return;
      }
      try {
        if (!client) {
          await connect();
        }
        const { rows } = await client.query(
          "SELECT pg_try_advisory_lock(hashtext('chain_sync')) AS is_held",
        );
        isHeld = rows[0].is_held;
      } catch (error) {
        await release();
        throw error;
      }
    },
  };
}
