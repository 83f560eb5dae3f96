import { setTimeout as delay } from 'node:timers/promises';

const STATUS_POLL_INTERVAL_MS = 100;
const STATUS_TIMEOUT_MS = 3000;

// After a crash or a failover, PostgreSQL reuses the id of a transaction that it has lost, so
// `pg_xact_status` would describe another transaction.
const STATUS_QUERY = `
  SELECT CASE WHEN stats_reset IS DISTINCT FROM $2 THEN 'unknown' ELSE pg_xact_status($1) END AS status
  FROM pg_stat_bgwriter`;

/** Returns when PostgreSQL last reset its statistics. A crash or a failover changes this time. */
export async function getStatsResetTime(db) {
  const { rows } = await db.query('SELECT stats_reset::text AS time FROM pg_stat_bgwriter');
  return rows[0].time;
}

/** A transaction that begins with its first query, so a batch that stores nothing does no I/O. */
export class LazyTransaction {
  #client;
  #idPromise = null;
  #hasSentCommit = false;

  /** @param {import('pg').Client} client A client in pipeline mode. */
  constructor(client) {
    this.#client = client;
  }

  async #begin() {
    const [, { rows }] = await this.#client.query('BEGIN; SELECT pg_current_xact_id() AS id');
    return rows[0].id;
  }

  async query(query, values) {
    this.#idPromise ??= this.#begin();
    const [, result] = await Promise.all([this.#idPromise, this.#client.query(query, values)]);
    return result;
  }

  async commit() {
    if (this.#idPromise) {
      this.#hasSentCommit = true;
      await this.#client.query('COMMIT');
    }
  }

  /**
   * After a failure, returns `aborted`, `committed` (only the COMMIT reply was lost) or `unknown`.
   * It asks through `pool`, because the transaction's own connection may be gone.
   * @param {string} statsResetTime The result of `getStatsResetTime` on that connection.
   */
  async resolveStatus(pool, statsResetTime) {
    if (!this.#hasSentCommit) {
      return 'aborted';
    }
    const id = await this.#idPromise;
    const timeoutSignal = AbortSignal.timeout(STATUS_TIMEOUT_MS);
    while (!timeoutSignal.aborted) {
      const result = await pool.query(STATUS_QUERY, [id, statsResetTime]).catch(() => null);
      const status = result?.rows[0].status;
      if (status && status !== 'in progress') {
        return status;
      }
      await delay(STATUS_POLL_INTERVAL_MS);
    }
    return 'unknown';
  }
}
