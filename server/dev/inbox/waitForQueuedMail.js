import { setTimeout as delay } from 'node:timers/promises';
import { SEND_MAIL_JOB } from '../../src/mail/mailService.js';

const TIMEOUT_MS = 3000;
const POLL_INTERVAL_MS = 25;

async function hasQueuedMail(pool) {
  const { rowCount } = await pool.query(
    'SELECT FROM graphile_worker.jobs WHERE task_identifier = $1 AND last_error IS NULL LIMIT 1',
    [SEND_MAIL_JOB],
  );
  return rowCount > 0;
}

/** Waits up to TIMEOUT_MS for delivery, so that a client can read a code right after requesting it. */
export async function waitForQueuedMail(pool) {
  const deadline = AbortSignal.timeout(TIMEOUT_MS);
  while (!deadline.aborted && (await hasQueuedMail(pool))) {
    await delay(POLL_INTERVAL_MS);
  }
}
