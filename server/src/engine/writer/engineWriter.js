import { setTimeout as delay } from 'node:timers/promises';
import { ApiError } from '../../http/ApiError.js';
import { COMMANDS_SUBJECT } from '../subjects.js';
import { CommandQueue } from './CommandQueue.js';
import { createUnavailableError, WriterSession } from './WriterSession.js';

const LOCK_RETRY_DELAY_MS = 200;

// A leader that loses its connection keeps its queue for this many attempts to get the lock back.
const MAX_RECONNECT_ATTEMPT_COUNT = 5;

/** Runs the engine while this process holds the writer lock, and waits as a standby otherwise. */
export function createEngineWriter(context, { commands, leaderTasks }) {
  const { logger, messageBus } = context;
  const queue = new CommandQueue();
  let unregisterResponder = null;
  let failedAttemptCount = 0;
  let isStopping = false;
  let startup;
  let writerLoop;

  function enqueueCommand({ type, payload }) {
    if (!commands.has(type)) {
      throw new ApiError(503, 'service_unavailable', `type=${type} is not a registered command`);
    }
    return queue.enqueue(commands.get(type), payload);
  }

  function acquireLeadership() {
    failedAttemptCount = 0;
    unregisterResponder ??= messageBus.reply(COMMANDS_SUBJECT, enqueueCommand);
    leaderTasks.startAll();
    startup.resolve();
  }

  function refuseNewCommands() {
    unregisterResponder?.();
    unregisterResponder = null;
  }

  async function releaseLeadership() {
    refuseNewCommands();
    queue.rejectAll(createUnavailableError());
    await leaderTasks.stopAll();
  }

  async function waitForNextAttempt() {
    failedAttemptCount += 1;
    if (failedAttemptCount === MAX_RECONNECT_ATTEMPT_COUNT) {
      await releaseLeadership();
    }
    await delay(LOCK_RETRY_DELAY_MS);
  }

  async function processQueue(session) {
    while (session.isConnected && (!isStopping || queue.length > 0)) {
      await session.processRequests(await queue.takeBatch());
    }
  }

  async function runSession(session) {
    await session.connect();
    while (!isStopping && !(await session.tryAcquireLock())) {
      startup.resolve();
      await waitForNextAttempt();
    }
    if (!isStopping) {
      acquireLeadership();
      await processQueue(session);
    }
  }

  async function runWriterLoop() {
    while (!isStopping) {
      const session = new WriterSession(context, queue);
      try {
        await runSession(session).finally(() => session.close());
      } catch (err) {
        logger.warn({ err }, 'Engine session ended');
        startup.reject(err);
        await waitForNextAttempt();
      }
    }
    await releaseLeadership();
  }

  /** Commits the queued commands, then releases the lock. */
  async function stop() {
    await leaderTasks.stopAll();
    refuseNewCommands();
    isStopping = true;
    queue.interruptWait();
    await writerLoop;
  }

  /** Resolves once this process is the leader or a standby. */
  async function start() {
    const firstAttempt = new Promise((resolve, reject) => {
      startup = { resolve, reject };
    });
    writerLoop = runWriterLoop();
    try {
      await firstAttempt;
    } catch (error) {
      await stop();
      throw error;
    }
  }

  return {
    start,
    stop,
    isLeader: () => unregisterResponder !== null,
    getQueueLength: () => queue.length,
  };
}
