export function createSupportFeature() {
  return {};
}
