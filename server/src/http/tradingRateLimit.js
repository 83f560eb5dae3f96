import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from './ApiError.js';

// docs/api.md states this limit.
export const TRADING_RATE_LIMIT = { maxCount: 300, durationSeconds: 10 };

// Cancellations have their own counter, so a trader who is over the limit can still reduce risk.
const OPERATION_IDS_BY_LIMIT_NAME = {
  trading: ['placeOrder', 'amendOrder', 'updatePosition', 'createQuote', 'executeQuote'],
  cancellation: ['cancelOrder', 'cancelAllOrders'],
};

function limitHandlers(limitName, operationIds, handlers) {
  const { maxCount, durationSeconds } = TRADING_RATE_LIMIT;
  const limiter = new RateLimiterMemory({ points: maxCount, duration: durationSeconds });

  function throwRateLimitError({ msBeforeNext }) {
    throw new ApiError(
      429,
      'rate_limited',
      `limit=${limitName} allows maxCount=${maxCount} requests in durationSeconds=${durationSeconds}`,
      { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) },
    );
  }

  return operationIds.map((operationId) => [
    operationId,
    async (request, response) => {
      await limiter.consume(request.session.userId).catch(throwRateLimitError);
      return handlers[operationId](request, response);
    },
  ]);
}

/**
 * Returns `handlers` with a per-account limit on those that send engine commands. The counters are
 * in this process's memory, because a database write per order would cost more than the order.
 */
export function addTradingRateLimits(config, handlers) {
  if (!config.areRateLimitsEnabled) {
    return handlers;
  }
  const limitedEntries = Object.entries(OPERATION_IDS_BY_LIMIT_NAME).flatMap(
    ([limitName, operationIds]) => limitHandlers(limitName, operationIds, handlers),
  );
  return { ...handlers, ...Object.fromEntries(limitedEntries) };
}
