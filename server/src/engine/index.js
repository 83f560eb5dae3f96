export function createEngineFeature() {
  return {};
}
