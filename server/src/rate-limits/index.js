export function createRateLimitsFeature() {
  return {};
}
