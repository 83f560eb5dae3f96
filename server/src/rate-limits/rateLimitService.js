import { isIPv6 } from 'node:net';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../http/ApiError.js';
import { createKeyedHasher } from '../secrets.js';

/**
 * @typedef {object} RateLimit
 * @property {string} name Unique among limits.
 * @property {number} durationSeconds The length of the fixed window.
 * @property {number} [perAccount] Requests per window for one user id or e-mail address.
 * @property {number} [perAddress] Requests per window for one client address.
 */

const IPV6_GROUP_COUNT = 8;

/** An IPv6 subscriber controls a whole /64, so its addresses share one counter. */
export function getClientNetwork(address) {
  if (!isIPv6(address) || address.includes('.')) {
    return address;
  }
  const [head, tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeroGroups = Array(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeroGroups, ...tail].slice(0, IPV6_GROUP_COUNT / 2).join(':');
}

export function createRateLimitService({ config, pool }) {
  // Hashed, so that the table holds no e-mail or client address.
  const hashKey = createKeyedHasher(config.secretKey, 'rate-limits');

  const createLimiter = (points, duration) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      points,
      duration,
    });

  async function consumePoint({ name, durationSeconds }, maxCount, subject) {
    try {
      await createLimiter(maxCount, durationSeconds).consume(hashKey(`${name}:${subject}`));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      throw new ApiError(
        429,
        'rate_limited',
        `limit=${name} allows maxCount=${maxCount} requests in durationSeconds=${durationSeconds}`,
        { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
      );
    }
  }

  return {
    /**
     * Counts one request, or throws 429. It takes its own connection: call it outside a transaction.
     * @param {RateLimit} limit
     */
    async consumeRateLimit(limit, { account, address }) {
      if (!config.areRateLimitsEnabled) {
        return;
      }
      // The address goes first, so that a refused client cannot use up an account's allowance.
      if (address && limit.perAddress) {
        await consumePoint(limit, limit.perAddress, `address:${getClientNetwork(address)}`);
      }
      if (account && limit.perAccount) {
        await consumePoint(limit, limit.perAccount, `account:${account}`);
      }
    },

    // The library stamps counters with the system time, not with `clock`.
    deleteExpiredCounters: () => createLimiter(1, 1).clearExpired(Date.now()),
  };
}
