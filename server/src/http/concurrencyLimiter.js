import getProxiedAddress from 'proxy-addr';
import { getClientNetwork } from '../rate-limits/rateLimitService.js';
import { ApiError } from './ApiError.js';

/**
 * Limits the concurrent uses of a resource in this process. Returns `acquireSlot(request)`, which
 * throws 429 or 503, or returns the function that releases the slot.
 */
export function createConcurrencyLimiter(config, { name, maxCount, maxCountPerAddress }) {
  const countsByNetwork = new Map();
  let totalCount = 0;

  const isTrustedProxy = (address, hopIndex) => hopIndex < config.trustedProxyCount;

  function addToCounts(network, delta) {
    totalCount += delta;
    const networkCount = (countsByNetwork.get(network) ?? 0) + delta;
    if (networkCount === 0) {
      countsByNetwork.delete(network);
    } else {
      countsByNetwork.set(network, networkCount);
    }
  }

  return function acquireSlot(request) {
    // A WebSocket upgrade does not pass through Express, so it has no `request.ip`.
    const network = getClientNetwork(getProxiedAddress(request, isTrustedProxy));
    if (config.areRateLimitsEnabled && countsByNetwork.get(network) >= maxCountPerAddress) {
      throw new ApiError(
        429,
        'rate_limited',
        `limit=${name} allows maxCountPerAddress=${maxCountPerAddress} at a time`,
        { retryAfterSeconds: 1 },
      );
    }
    if (totalCount >= maxCount) {
      throw new ApiError(
        503,
        'service_unavailable',
        `limit=${name} has reached maxCount=${maxCount}; retry the request`,
      );
    }
    addToCounts(network, 1);
    return () => addToCounts(network, -1);
  };
}
