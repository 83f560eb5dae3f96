// Clients that retry a refusal at once would fill each event loop turn and starve the admitted
// requests. Such a retry is therefore held until the refusal's Retry-After has elapsed.
import { DEFAULT_RETRY_AFTER_SECONDS } from './errorHandler.js';

const refusalsBySocket = new WeakMap();

export function recordRefusal({ socket, ip }) {
  refusalsBySocket.set(socket, {
    ip,
    retryAtMs: performance.now() + DEFAULT_RETRY_AFTER_SECONDS * 1000,
  });
}

/** Returns how long `request` must wait. A proxy's connection also carries other clients' requests. */
export function consumeRetryDelayMs(request) {
  const refusal = refusalsBySocket.get(request.socket);
  if (!refusal || refusal.ip !== request.ip) {
    return 0;
  }
  refusalsBySocket.delete(request.socket);
  return Math.max(0, refusal.retryAtMs - performance.now());
}
