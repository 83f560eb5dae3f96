import pg from 'pg';
import { isTransientDatabaseError } from '../../db/isTransientDatabaseError.js';
import { getConnectionOptions } from '../../db/pool.js';
import { ApiError } from '../../http/ApiError.js';
import { loadEngineState } from '../state/loadEngineState.js';
import { applyCommands } from './applyCommands.js';
import { CommandBatch } from './CommandBatch.js';
import { getStatsResetTime, LazyTransaction } from './LazyTransaction.js';

export const WRITER_APPLICATION_NAME = 'daric-engine';

const WRITER_LOCK_ID = 0x4441524943;
const QUERY_TIMEOUT_MS = 30_000;

// These make PostgreSQL release the lock within 4 s when the writer's machine stops answering.
const SESSION_SETTINGS = `
  SET tcp_keepalives_idle = 1;
  SET tcp_keepalives_interval = 1;
  SET tcp_keepalives_count = 3;
  SET tcp_user_timeout = '4s'`;

export const createUnavailableError = () =>
  new ApiError(
    503,
    'service_unavailable',
    'The engine cannot write to the database; retry the request',
  );

/**
 * One PostgreSQL connection of the writer. It holds the advisory lock and performs the writes, so
 * a process that has lost the lock cannot commit.
 */
export class WriterSession {
  isConnected = true;
  #context;
  #queue;
  #client;
  #state = null;
  #statsResetTime = null;

  constructor(context, queue) {
    this.#context = context;
    this.#queue = queue;
    this.#client = new pg.Client({
      ...getConnectionOptions(context.config),
      application_name: WRITER_APPLICATION_NAME,
      query_timeout: QUERY_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: 1000,
      pipeline: true,
    });
    this.#client.on('error', (err) => {
      context.logger.warn({ err }, 'Engine connection failed');
      this.isConnected = false;
      queue.interruptWait();
    });
  }

  async connect() {
    await this.#client.connect();
    await this.#client.query(SESSION_SETTINGS);
    this.#statsResetTime = await getStatsResetTime(this.#client);
  }

  close() {
    return this.#client.end();
  }

  /** Takes the writer lock and loads the state, or returns false if another process has it. */
  async tryAcquireLock() {
    const { rows } = await this.#client.query('SELECT pg_try_advisory_lock($1) AS acquired', [
      WRITER_LOCK_ID,
    ]);
    if (rows[0].acquired) {
      this.#state = await loadEngineState(this.#client);
    }
    return rows[0].acquired;
  }

  /** Runs `requests` in one transaction. Throws only if the session can no longer be used. */
  async processRequests(requests) {
    const { clock, logger, pool, messageBus } = this.#context;
    const transaction = new LazyTransaction(this.#client);
    const batch = new CommandBatch({ state: this.#state, transaction, now: clock.now() });
    let outcomes;
    try {
      outcomes = await applyCommands(batch, requests);
      await batch.commit();
    } catch (err) {
      const status = await transaction.resolveStatus(pool, this.#statsResetTime);
      logger.error({ err, status, commandCount: requests.length }, 'Engine batch failed');
      if (status !== 'committed') {
        await this.#recoverFromFailure(requests, status, err);
        return;
      }
    }
    outcomes.forEach(({ reply, refusal }, index) =>
      refusal ? requests[index].reject(refusal) : requests[index].resolve(reply),
    );
    batch.publishEvents(messageBus);
  }

  async #recoverFromFailure(requests, status, cause) {
    await this.#client.query('ROLLBACK').catch(() => {
      this.isConnected = false;
    });
    if (status === 'aborted' && !requests[0].isRetry) {
      this.#queue.enqueueRetries(requests);
    } else {
      const isRetryable = !this.isConnected || isTransientDatabaseError(cause);
      const error = isRetryable
        ? createUnavailableError()
        : new ApiError(500, 'internal_error', 'The engine failed to apply the command');
      requests.forEach(({ reject }) => reject(error));
    }
    this.#state = await loadEngineState(this.#client);
  }
}
