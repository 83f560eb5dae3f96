export function createRealtimeFeature() {
  return {};
}
