export function createFuturesFeature() {
  return {};
}
