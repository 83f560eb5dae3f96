import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { ApiError } from '../../http/ApiError.js';

export const MAX_QUEUE_LENGTH = 10_000;
const MAX_BATCH_SIZE = 500;

/** The bounded queue of commands that wait for the writer. */
export class CommandQueue {
  #requests = [];
  #retries = [];
  #resolveWait = null;

  get length() {
    return this.#requests.length + this.#retries.length;
  }

  /** Resolves with the command's reply once its batch has committed. */
  enqueue(command, payload) {
    if (this.length >= MAX_QUEUE_LENGTH) {
      throw new ApiError(
        503,
        'engine_overloaded',
        `The command queue is full: length=${this.length}`,
      );
    }
    return new Promise((resolve, reject) => {
      this.#requests.push({ command, payload, resolve, reject, isRetry: false });
      this.interruptWait();
    });
  }

  /** Puts the requests of a failed batch first. Each runs alone, so only the faulty one fails. */
  enqueueRetries(requests) {
    this.#retries.push(...requests.map((request) => ({ ...request, isRetry: true })));
  }

  /** Resolves with the next batch, which is empty if the wait was interrupted. */
  async takeBatch() {
    if (this.length === 0) {
      await new Promise((resolve) => {
        this.#resolveWait = resolve;
      });
    }
    // Requests that arrive in the same turn of the event loop join this batch.
    await yieldToEventLoop();
    return this.#retries.length > 0
      ? this.#retries.splice(0, 1)
      : this.#requests.splice(0, MAX_BATCH_SIZE);
  }

  interruptWait() {
    this.#resolveWait?.();
    this.#resolveWait = null;
  }

  rejectAll(error) {
    for (const { reject } of [...this.#retries.splice(0), ...this.#requests.splice(0)]) {
      reject(error);
    }
  }
}
