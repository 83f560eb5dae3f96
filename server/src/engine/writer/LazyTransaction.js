import { setTimeout as delay } from 'node:timers/promises';

const STATUS_POLL_INTERVAL_MS = 100;
const STATUS_TIMEOUT_MS = 3000;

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
   */
  async resolveStatus(pool) {
    if (!this.#hasSentCommit) {
      return 'aborted';
    }
    const id = await this.#idPromise;
    const timeoutSignal = AbortSignal.timeout(STATUS_TIMEOUT_MS);
    while (!timeoutSignal.aborted) {
      const result = await pool
        .query('SELECT pg_xact_status($1) AS status', [id])
        .catch(() => null);
      const status = result?.rows[0].status;
      if (status === 'committed' || status === 'aborted') {
        return status;
      }
      await delay(STATUS_POLL_INTERVAL_MS);
    }
    return 'unknown';
  }
}
