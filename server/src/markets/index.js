export function createMarketsFeature() {
  return {};
}
