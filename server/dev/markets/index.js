export function createDevMarketsFeature() {
  return {};
}
