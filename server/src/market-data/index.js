export function createMarketDataFeature() {
  return {};
}
