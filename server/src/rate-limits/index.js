import { createRateLimitService } from './rateLimitService.js';

export function createRateLimitsFeature(context) {
  const { consumeRateLimit, deleteExpiredCounters } = createRateLimitService(context);
  return {
    service: { consumeRateLimit },
    jobs: { delete_expired_rate_limits: deleteExpiredCounters },
    schedules: { delete_expired_rate_limits: '5 * * * *' },
  };
}
