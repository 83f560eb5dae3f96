import { setTimeout as delay } from 'node:timers/promises';
import { ApiError } from './ApiError.js';
import { createConcurrencyLimiter } from './concurrencyLimiter.js';
import { consumeRetryDelayMs, recordRefusal } from './retryPacing.js';

// docs/api.md states these limits.
export const REQUEST_LIMIT = { name: 'requests', maxCount: 4000, maxCountPerAddress: 200 };
export const UPLOAD_LIMIT = { name: 'uploads', maxCount: 32, maxCountPerAddress: 6 };
export const MAX_WAITING_QUERY_COUNT = 500;

const LIVENESS_PATH = '/health/live';
const DRAIN_POLL_INTERVAL_MS = 20;

const createUnavailableError = (reason) =>
  new ApiError(503, 'service_unavailable', `${reason}; retry the request`);

/** A pipelined response that is still queued when its socket closes never emits `close` itself. */
function onRequestEnd({ socket }, response, listener) {
  let hasEnded = false;
  function handleClose() {
    if (!hasEnded) {
      hasEnded = true;
      socket.off('close', handleClose);
      listener();
    }
  }
  socket.setMaxListeners(0).on('close', handleClose);
  response.on('close', handleClose);
}

/** Refuses a request before its body is read, when this process cannot serve it promptly. */
export function createAdmissionControl({ config, pool, services }) {
  const acquireRequestSlot = createConcurrencyLimiter(config, REQUEST_LIMIT);
  const acquireUploadSlot = createConcurrencyLimiter(config, UPLOAD_LIMIT);
  const openResponses = new Set();
  let isDraining = false;

  function assertCanServe(response) {
    if (isDraining) {
      response.setHeader('Connection', 'close');
      throw createUnavailableError('This process is stopping');
    }
    services.cluster.assertActive();
    if (pool.waitingCount >= MAX_WAITING_QUERY_COUNT) {
      throw createUnavailableError(`The database pool has waitingCount=${pool.waitingCount}`);
    }
  }

  function admitOrRefuse(request, response, next) {
    let releaseSlot;
    try {
      assertCanServe(response);
      releaseSlot = acquireRequestSlot(request);
    } catch (error) {
      recordRefusal(request);
      next(error);
      return;
    }
    openResponses.add(response);
    onRequestEnd(request, response, () => {
      openResponses.delete(response);
      releaseSlot();
    });
    next();
  }

  return {
    async admitRequest(request, response, next) {
      if (request.path === LIVENESS_PATH) {
        next();
        return;
      }
      const retryDelayMs = consumeRetryDelayMs(request);
      if (retryDelayMs > 0) {
        await delay(retryDelayMs);
      }
      if (!request.socket.destroyed) {
        admitOrRefuse(request, response, next);
      }
    },

    admitUpload(request, response, next) {
      // The socket can close during authentication, and would then never release its slot.
      if (!request.socket.destroyed) {
        onRequestEnd(request, response, acquireUploadSlot(request));
        next();
      }
    },

    /** Refuses new requests and waits for the admitted ones. It does not wait for event streams. */
    async drainRequests() {
      isDraining = true;
      while ([...openResponses].some((response) => !response.headersSent)) {
        await delay(DRAIN_POLL_INTERVAL_MS);
      }
    },
  };
}
